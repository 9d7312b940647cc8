import { expect, it } from 'vitest';
import { buildChatContext, buildChatRequest } from '../../test/chat';
import { buildAssistantRequest } from './assistantRequest';

it.each([
  ['USD', { budget: '1234.56', actual: '10.00', variance: '-1224.56' }],
  ['JPY', { budget: '123456', actual: '1000', variance: '-122456' }],
  ['KWD', { budget: '123.456', actual: '1.000', variance: '-122.456' }],
])('states the totals and the variance in major units of %s', (currency, expectedAmounts) => {
  const context = buildChatContext({ budgetMinor: 123_456, actualMinor: 1_000 });

  expect(buildAssistantRequest(buildChatRequest({ context }), currency).project).toMatchObject(
    expectedAmounts,
  );
});
