import { AxiosError } from 'axios';

import { createApiClient } from '../../lib/api/apiClient';
import { describeError } from './describeError';

function requestRateLimitError(headers) {
  const data = { error: { code: 'rate_limited', message: '' } };
  const httpAdapter = (config) =>
    Promise.reject(new AxiosError('', '', config, null, { status: 429, headers, config, data }));
  return createApiClient({ apiUrl: '', httpAdapter })
    .requestPasswordReset({ email: 'ada@example.com' })
    .catch((error) => error);
}

it.each([
  [{ 'retry-after': '20' }, 'Too many tries. Try again in 1 minute.'],
  [{ 'retry-after': '3541' }, 'Too many tries. Try again in 60 minutes.'],
  [{}, 'Too many tries. Try again later.'],
])('names the wait of a 429 with the headers %j', async (headers, expectedMessage) => {
  expect(describeError(await requestRateLimitError(headers))).toBe(expectedMessage);
});
