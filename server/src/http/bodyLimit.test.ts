import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { text } from 'node:stream/consumers';
import { expect, it, onTestFinished } from 'vitest';
import { createTestDatabase } from '../../test/database';
import { createTestServer } from '../../test/server';
import { startHttpServer } from '../httpServer';

const { app, sendRequest } = createTestServer(await createTestDatabase());

/** Returns a function that posts without a token. Every call shares one connection, as behind a proxy. */
async function createKeepAliveClient() {
  const server = await startHttpServer(app, 0);
  const agent = new Agent({ keepAlive: true, maxSockets: 1 });
  onTestFinished(async () => {
    agent.destroy();
    await server.close();
  });

  return async function postBytes(path, byteCount) {
    const clientRequest = request(`http://127.0.0.1:${server.port}${path}`, { method: 'POST', agent });
    const [response] = await once(clientRequest.end(Buffer.alloc(byteCount)), 'response');
    await text(response);
    return response.statusCode;
  };
}

it.each([
  [401, '/sync'],
  [413, '/auth/login'],
])(
  'serves the next request on a connection after a %i from %s left the body unread',
  async (status, path) => {
    const postBytes = await createKeepAliveClient();

    expect([await postBytes(path, 500_000), await postBytes('/sync', 1)]).toEqual([status, 401]);
  },
);

it('closes the connection after a body without Content-Length exceeds the limit', async () => {
  const response = await sendRequest('POST', '/auth/login', { rawBody: 'x'.repeat(500_000) });

  expect(response.headers.get('Connection')).toBe('close');
});
