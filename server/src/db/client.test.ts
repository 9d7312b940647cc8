import { once } from 'node:events';
import { expect, it } from 'vitest';
import { createTestDatabase, getDatabaseUrl } from '../../test/database';
import { connectThroughProxy } from '../../test/databaseProxy';
import { createTestServer } from '../../test/server';
import { createLogger } from '../logger';
import { isConnectionError } from './connectionErrors';

const database = await createTestDatabase();

async function createOutageFixture() {
  const proxy = await connectThroughProxy(getDatabaseUrl(database));
  const { sendRequest, signUp } = createTestServer(proxy.database, { logger: createLogger('silent') });
  const { token } = await signUp();
  proxy.stopProxy();
  return { ...proxy, sendRequest, token };
}

it.each([
  ['GET', '/health', undefined],
  ['GET', '/sync?since=0', undefined],
  ['POST', '/auth/login', { email: 'owner@example.com', password: 'any password' }],
])('responds to %s %s with 503 while PostgreSQL is down', async (method, path, body) => {
  const { sendRequest, token } = await createOutageFixture();

  const response = await sendRequest(method, path, { token, body });

  expect(response).toMatchObject({ status: 503, body: { error: { code: 'unavailable' } } });
});

it('serves the same session again after PostgreSQL restarts', async () => {
  const { restartProxy, sendRequest, token } = await createOutageFixture();
  await sendRequest('GET', '/health');

  await restartProxy();

  expect((await sendRequest('GET', '/sync?since=0', { token })).status).toBe(200);
});

it('releases the connection when BEGIN fails', async () => {
  const proxy = await connectThroughProxy(getDatabaseUrl(database));
  proxy.database.$client.once('acquire', proxy.stopProxy);

  await expect(proxy.database.transaction(async () => {})).rejects.toThrow('begin');

  expect(proxy.database.$client.totalCount).toBe(0);
});

it('classifies a backend terminated inside a transaction as a connection error', async () => {
  const result = database.transaction((transaction) =>
    transaction.execute('select pg_terminate_backend(pg_backend_pid())'),
  );

  await expect(result).rejects.toSatisfy(isConnectionError);
});

it('asks PostgreSQL to end a transaction that stays idle', async () => {
  const { rows } = await database.execute('show idle_in_transaction_session_timeout');

  expect(rows).toEqual([{ idle_in_transaction_session_timeout: '30s' }]);
});

it('classifies an idle transaction timeout as a connection error', async () => {
  const acquired = once(database.$client, 'acquire');

  const result = database.transaction(async (transaction) => {
    const [client] = await acquired;
    const terminated = once(client, 'error');
    await transaction.execute('set local idle_in_transaction_session_timeout = 1');
    await terminated;
  });

  await expect(result).rejects.toSatisfy(isConnectionError);
});

it('does not classify a failed statement as a connection error', async () => {
  await expect(database.execute('select 1 / 0')).rejects.not.toSatisfy(isConnectionError);
});
