import { expect, it } from 'vitest';
import { createTestDatabase } from '../test/database';
import { createTestServer } from '../test/server';
import { createDemoAccount, DEMO_CREDENTIALS } from './demoAccount';

const database = await createTestDatabase();
const { sendRequest } = createTestServer(database);

it('gives the demo login one copy of the demo homes when run twice', async () => {
  await createDemoAccount(database);
  await createDemoAccount(database);

  const { token } = (await sendRequest('POST', '/auth/login', { body: DEMO_CREDENTIALS })).body;
  const { records } = (await sendRequest('GET', '/sync?since=0', { token })).body;

  expect(records.home.map(({ name }) => name).sort()).toEqual(['Lake cabin', 'Main house']);
});
