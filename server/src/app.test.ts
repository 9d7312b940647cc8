import { gunzipSync } from 'node:zlib';
import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { createTestDatabase } from '../test/database';
import { createRecordingLogger } from '../test/logger';
import { createTestServer, TEST_PASSWORD } from '../test/server';
import { createSyncFixture } from '../test/sync';

const database = await createTestDatabase();
const { app, sendRequest, signUp } = createTestServer(database);

it.each(['GET', 'HEAD'])('responds to %s /health with 200', async (method) => {
  expect((await sendRequest(method, '/health')).status).toBe(200);
});

it('responds to an unknown route in the error format', async () => {
  expect(await sendRequest('GET', '/unknown')).toMatchObject({
    status: 404,
    body: { error: { code: 'not_found' } },
  });
});

it.each(['{"email":', '', 'null'])('refuses the body %j', async (rawBody) => {
  const response = await sendRequest('POST', '/auth/login', { rawBody });

  expect(response.status).toBe(400);
  expect(response.body.error).toEqual({ code: 'invalid', message: expect.stringMatching(/^body: /) });
});

it.each([
  ['/auth/login', 16_384],
  ['/delete-account', 16_384],
  ['/sync', 4_194_304],
])('limits the body of %s to %i bytes', async (path, maxByteCount) => {
  const response = await sendRequest('POST', path, { rawBody: 'x'.repeat(maxByteCount + 1) });

  expect(response.status).toBe(413);
  expect(response.body.error.message).toContain(`${maxByteCount} bytes`);
});

it.each(['/privacy', '/sync?since=0'])('sets the security headers on %s', async (path) => {
  const { headers } = await sendRequest('GET', path);

  expect(Object.fromEntries(headers)).toMatchObject({
    'cache-control': 'no-store',
    'content-security-policy': expect.stringContaining("default-src 'none'"),
    'strict-transport-security': expect.stringContaining('max-age='),
    'x-content-type-options': 'nosniff',
  });
});

function pullWithGzip(token) {
  return app.request('/sync?since=0', {
    headers: { Authorization: `Bearer ${token}`, 'Accept-Encoding': 'gzip' },
  });
}

it('compresses a sync page', async () => {
  const { client } = await createSyncFixture({ sendRequest, signUp });

  const response = await pullWithGzip(client.token);

  expect(JSON.parse(gunzipSync(await response.arrayBuffer())).user).toEqual(client.user);
});

it('does not compress an empty sync page', async () => {
  const { token, user } = await signUp();

  const response = await pullWithGzip(token);

  expect((await response.json()).user).toEqual(user);
});

it('keeps an empty sync page out of caches', async () => {
  const response = await pullWithGzip((await signUp()).token);

  expect(response.headers.get('Cache-Control')).toContain('no-store');
});

describe('logging', () => {
  function createLoggingServer() {
    const { lines, logger } = createRecordingLogger();
    const server = createTestServer(database, { logger });
    server.app.get('/failing-query', () =>
      database.execute(sql`select ${'user-text\n    at user-text'}::integer`).execute(),
    );
    return { ...server, lines };
  }

  it("records the response's request id, the route and the status", async () => {
    const server = createLoggingServer();

    const { headers } = await server.sendRequest('GET', '/health');

    expect(JSON.parse(server.lines[0])).toMatchObject({
      requestId: headers.get('X-Request-Id'),
      route: '/health',
      status: 200,
    });
  });

  it('records no address, password or token', async () => {
    const server = createLoggingServer();
    const { token, user } = await signUp();

    await server.sendRequest('POST', `/auth/login?token=${token}`, {
      token,
      body: { email: user.email, password: TEST_PASSWORD },
    });

    expect(server.lines).toHaveLength(1);
    for (const secret of [user.email, TEST_PASSWORD, token]) expect(server.lines[0]).not.toContain(secret);
  });

  it("records a failed query's SQLSTATE but not its parameters", async () => {
    const server = createLoggingServer();

    await server.sendRequest('GET', '/failing-query');

    expect(server.lines[0]).toContain('22P02');
    expect(server.lines[0]).not.toContain('user-text');
  });

  it('keeps the details of an unexpected error out of the response', async () => {
    const response = await createLoggingServer().sendRequest('GET', '/failing-query');

    expect(response.status).toBe(500);
    expect(response.body).toEqual({ error: { code: 'internal', message: 'Internal server error.' } });
  });
});
