import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

import { MAX_EDITS_PER_PUSH } from '../../server/src/sync/limits';
import { completeEdit } from './testEdits';
import type { ServerInfo } from './testServer';

const PASSWORD = 'correct horse battery';

/** An edit of `POST /sync`. `pushEdits` supplies the optional properties. */
export interface TestEdit {
  entity: string;
  operation: 'create' | 'update';
  recordId: string;
  fields: Record<string, unknown>;
  id?: string;
  currency?: string;
  updatedAt?: string;
}

export type TestAccount = Awaited<ReturnType<typeof createTestAccount>>;

async function requestJson(url: string, method: string, body?: unknown, token?: string) {
  const response = await fetch(url, {
    method,
    headers: { 'Content-Type': 'application/json', ...(token && { Authorization: `Bearer ${token}` }) },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  assert(response.ok, `${method} ${url} returned ${response.status}: ${text}`);
  return text ? JSON.parse(text) : undefined;
}

/** Signs up a new user through the API. */
export async function createTestAccount(server: Pick<ServerInfo, 'apiUrl'>, { currency = 'USD' } = {}) {
  const credentials = { email: `${randomUUID().slice(0, 13)}@example.com`, password: PASSWORD };
  const { token, user } = await requestJson(`${server.apiUrl}/auth/signup`, 'POST', {
    ...credentials,
    currency,
  });

  /** Returns the parsed response body. Throws unless the status is 2xx. */
  function sendRequest(method: string, path: string, body?: unknown) {
    return requestJson(`${server.apiUrl}${path}`, method, body, token);
  }

  /** Throws if the server rejects an edit. */
  async function pushEdits(testEdits: TestEdit[]) {
    for (let index = 0; index < testEdits.length; index += MAX_EDITS_PER_PUSH) {
      const edits = testEdits
        .slice(index, index + MAX_EDITS_PER_PUSH)
        .map((edit) => completeEdit({ currency, ...edit }));
      const { rejectedEdits } = await sendRequest('POST', '/sync', { edits });
      assert.deepEqual(rejectedEdits, []);
    }
  }

  return { ...credentials, token, user, sendRequest, pushEdits };
}
