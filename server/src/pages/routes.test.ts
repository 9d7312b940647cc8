import { expect, it } from 'vitest';
import { createTestDatabase } from '../../test/database';
import { createTestServer, TEST_PASSWORD } from '../../test/server';
import { createRateLimiter, PRODUCTION_RATE_LIMITS } from '../auth/rateLimiter';

const database = await createTestDatabase();
const { getSyncStatus, sendRequest, signUp } = createTestServer(database, {
  rateLimiter: createRateLimiter(database, PRODUCTION_RATE_LIMITS),
  supportEmail: 'privacy@example.com',
});

const submitDeletion = (email, password) =>
  sendRequest('POST', '/delete-account', {
    headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
    rawBody: new URLSearchParams({ email, password }).toString(),
  });

it('names the support address in the privacy policy', async () => {
  expect((await sendRequest('GET', '/privacy')).body).toContain('mailto:privacy@example.com');
});

it('serves the deletion form without an error', async () => {
  const { body } = await sendRequest('GET', '/delete-account');

  expect(body).toContain('<form method="post">');
  expect(body).not.toContain('role="alert"');
});

it('deletes the account for the correct password', async () => {
  const { token, user } = await signUp();

  const response = await submitDeletion(user.email, TEST_PASSWORD);

  expect(response.body).toContain('Your account is deleted');
  expect(await getSyncStatus(token)).toBe(401);
});

it('keeps the account for a wrong password', async () => {
  const { token, user } = await signUp();

  const response = await submitDeletion(user.email, 'wrong password');

  expect(response.body).toContain('role="alert"');
  expect(await getSyncStatus(token)).toBe(200);
});

it('returns the typed address to the form, escaped', async () => {
  const response = await submitDeletion('"><b>', 'any password');

  expect(response.body).toContain('value="&quot;&gt;&lt;b&gt;"');
});

it('shares the rate limit of sign-in', async () => {
  const { user } = await signUp();
  for (let index = 0; index < PRODUCTION_RATE_LIMITS.logIn.maxPerEmail; index++) {
    await sendRequest('POST', '/auth/login', { body: { email: user.email, password: 'wrong password' } });
  }

  expect((await submitDeletion(user.email, TEST_PASSWORD)).status).toBe(429);
});
