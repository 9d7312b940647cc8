import { randomUUID } from 'node:crypto';
import { hash } from '@node-rs/argon2';
import { createDevServices } from '../dev/services';
import { serializeUser } from '../src/account/user';
import { createApp } from '../src/app';
import { createSession } from '../src/auth/sessions';
import { users } from '../src/db/accounts';
import type { Database } from '../src/db/client';
import type { Services } from '../src/services';

export const TEST_PASSWORD = 'correct horse battery';
const TEST_PASSWORD_HASH = await hash(TEST_PASSWORD);

interface RequestOptions {
  token?: string;
  /** Sent as JSON. */
  body?: unknown;
  rawBody?: string;
  headers?: Record<string, string>;
  remoteAddress?: string;
}

export type TestServer = ReturnType<typeof createTestServer>;

/** Creates the app in process, without a listening socket. */
export function createTestServer(database: Database, overrides: Partial<Services> = {}) {
  const services = { ...createDevServices(database), ...overrides };
  const app = createApp(services);

  async function sendRequest(method: string, path: string, options: RequestOptions = {}) {
    const { token, body, rawBody = JSON.stringify(body), remoteAddress = '127.0.0.1' } = options;
    const headers = new Headers({ 'Content-Type': 'application/json', ...options.headers });
    if (token) headers.set('Authorization', `Bearer ${token}`);

    const response = await app.request(
      path,
      { method, headers, body: rawBody },
      { incoming: { socket: { remoteAddress } } },
    );
    const text = await response.text();
    const isJson = text !== '' && response.headers.get('Content-Type')?.startsWith('application/json');
    return { status: response.status, headers: response.headers, body: isJson ? JSON.parse(text) : text };
  }

  /** Inserts a user whose password is `TEST_PASSWORD`, with one session. */
  async function signUp({ email = `${randomUUID()}@example.com`, currency = 'USD', premium = false } = {}) {
    const [row] = await database
      .insert(users)
      .values({ email, currency, premium, passwordHash: TEST_PASSWORD_HASH })
      .returning();
    return { token: await createSession(database, row.id), user: serializeUser(row) };
  }

  /** Returns 200 while `token` has a session, and 401 otherwise. */
  async function getSyncStatus(token?: string) {
    return (await sendRequest('GET', '/sync?since=0', { token })).status;
  }

  return { app, services, sendRequest, signUp, getSyncStatus };
}
