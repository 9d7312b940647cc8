import { expect, it } from 'vitest';
import { createTestDatabase } from '../test/database';
import { createTestServer } from '../test/server';
import { createDemoAccount, DEMO_CREDENTIALS } from './demoAccount';

const database = await createTestDatabase();
const { sendRequest } = createTestServer(database);

async function pullDemoRecords() {
  const { token } = (await sendRequest('POST', '/auth/login', { body: DEMO_CREDENTIALS })).body;
  return (await sendRequest('GET', '/sync?since=0', { token })).body.records;
}

it('gives the demo login one copy of the demo homes when run twice', async () => {
  await createDemoAccount(database);
  await createDemoAccount(database);

  const records = await pullDemoRecords();

  expect(records.home.map(({ name }) => name).sort()).toEqual(['Lake cabin', 'Main house']);
});

it.each([
  ['paid', 1_810_000],
  ['scheduled', 235_000],
])('has %s payments that total %i', async (status, expectedMinor) => {
  await createDemoAccount(database);

  const payments = (await pullDemoRecords()).payment.filter((payment) => payment.status === status);

  expect(payments.reduce((sum, payment) => sum + payment.amountMinor, 0)).toBe(expectedMinor);
});
