import axios, { type AxiosAdapter } from 'axios';
import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';

import type { TestEdit } from './testAccount';
import {
  buildHomeEdit,
  buildItemEdit,
  buildPaymentEdit,
  buildPhotoEdit,
  buildPriceChangeEdit,
  buildProjectEdit,
  buildQuoteEdit,
  buildUpdateEdit,
  completeEdit,
} from './testEdits';

interface ContractTarget {
  baseURL?: string;
  adapter?: AxiosAdapter;
}

/**
 * Defines the tests of the routes' basic behaviour. `getTarget` is called for every request, so it can
 * name a server that a hook starts, or alternate between instances.
 */
export function defineApiContractTests(getTarget: () => ContractTarget): void {
  async function sendRequest(method: string, url: string, { token, data, params } = {}) {
    const headers = token ? { Authorization: `Bearer ${token}` } : {};
    const response = await axios({
      ...getTarget(),
      method,
      url,
      data,
      params,
      headers,
      proxy: false,
      validateStatus: null,
    });
    return { status: response.status, body: response.data };
  }

  async function signUp() {
    const credentials = { email: `${randomUUID()}@example.com`, password: 'correct horse battery' };
    const response = await sendRequest('POST', '/auth/signup', { data: { ...credentials, currency: 'USD' } });
    const { token, user } = response.body;
    return {
      response,
      credentials,
      token,
      user,
      pushEdits: async (...edits: TestEdit[]) =>
        (await sendRequest('POST', '/sync', { token, data: { edits: edits.map(completeEdit) } })).body,
      pullChanges: async (since = 0) =>
        (await sendRequest('GET', '/sync', { token, params: { since } })).body,
    };
  }

  function buildExpectedError(status: number, code: string) {
    return { status, body: { error: { code, message: expect.any(String) } } };
  }

  it('signs up a free user', async () => {
    const { response, credentials } = await signUp();

    const user = {
      id: expect.any(String),
      createdAt: expect.any(String),
      email: credentials.email,
      currency: 'USD',
      premium: false,
    };
    expect(response).toEqual({ status: 201, body: { token: expect.any(String), user } });
  });

  it('refuses a second sign-up with the same e-mail address', async () => {
    const { credentials } = await signUp();

    const response = await sendRequest('POST', '/auth/signup', { data: { ...credentials, currency: 'USD' } });

    expect(response).toEqual(buildExpectedError(409, 'email_taken'));
  });

  it('logs in with a token for the same account', async () => {
    const { credentials, user } = await signUp();

    const { token } = (await sendRequest('POST', '/auth/login', { data: credentials })).body;

    expect((await sendRequest('GET', '/sync', { token, params: { since: 0 } })).body.user).toEqual(user);
  });

  it('refuses a wrong password', async () => {
    const { credentials } = await signUp();

    const response = await sendRequest('POST', '/auth/login', {
      data: { ...credentials, password: 'wrong password' },
    });

    expect(response).toEqual(buildExpectedError(401, 'invalid_credentials'));
  });

  it('refuses a pull without a token', async () => {
    expect(await sendRequest('GET', '/sync', { params: { since: 0 } })).toEqual(
      buildExpectedError(401, 'unauthorized'),
    );
  });

  it('revokes the token on logout', async () => {
    const { token, pullChanges } = await signUp();

    const { status } = await sendRequest('POST', '/auth/logout', { token });

    expect(status).toBe(204);
    expect((await pullChanges()).error.code).toBe('unauthorized');
  });

  it('reports a deleted account to its token', async () => {
    const { token, pullChanges } = await signUp();

    await sendRequest('DELETE', '/account', { token });

    expect((await pullChanges()).error.code).toBe('account_deleted');
  });

  it('refuses a login after the account is deleted', async () => {
    const { token, credentials } = await signUp();

    const { status } = await sendRequest('DELETE', '/account', { token });

    expect(status).toBe(204);
    expect((await sendRequest('POST', '/auth/login', { data: credentials })).status).toBe(401);
  });

  it('accepts a reset request for an unknown e-mail address', async () => {
    const data = { email: `${randomUUID()}@example.com` };

    expect((await sendRequest('POST', '/auth/reset-request', { data })).status).toBe(204);
  });

  it('changes the currency', async () => {
    const { token, user } = await signUp();

    const response = await sendRequest('PATCH', '/account', { token, data: { currency: 'EUR' } });

    expect(response).toEqual({ status: 200, body: { user: { ...user, currency: 'EUR' } } });
  });

  it('gives a new account its usage and limits, and no records', async () => {
    const { user, pullChanges } = await signUp();

    const { records, serverTime, ...page } = await pullChanges();

    expect(Object.values(records).flat()).toEqual([]);
    expect(page).toEqual({
      user,
      usage: { month: serverTime.slice(0, 7), aiMessages: 0 },
      limits: { homes: 1, projects: 3, aiMessages: 20 },
      cursor: 0,
      hasMore: false,
    });
  });

  it('returns a pushed record', async () => {
    const { user, pushEdits, pullChanges } = await signUp();
    const home = { ...buildHomeEdit(), updatedAt: '2020-01-01T00:00:00.000Z' };

    expect(await pushEdits(home)).toEqual({ rejectedEdits: [] });

    expect((await pullChanges()).records.home).toEqual([
      { ...home.fields, id: home.recordId, ownerId: user.id, updatedAt: home.updatedAt, deletedAt: null },
    ]);
  });

  it.each([
    ['payment', buildPaymentEdit],
    ['quote', buildQuoteEdit],
    ['priceChange', buildPriceChangeEdit],
    ['photo', buildPhotoEdit],
  ])('returns a pushed %s', async (entity, buildEdit) => {
    const { pushEdits, pullChanges } = await signUp();
    const home = buildHomeEdit();
    const project = buildProjectEdit(home);
    const item = buildItemEdit(project);
    const edit = { ...buildEdit(item), updatedAt: '2020-01-01T00:00:00.000Z' };

    await pushEdits(home, project, item, edit);

    expect((await pullChanges()).records[entity]).toEqual([
      { ...edit.fields, id: edit.recordId, updatedAt: edit.updatedAt, deletedAt: null },
    ]);
  });

  it('changes only the fields of an update', async () => {
    const { pushEdits, pullChanges } = await signUp();
    const home = buildHomeEdit({ sortIndex: 7 });

    await pushEdits(home, buildUpdateEdit(home, { name: 'Cabin' }));

    expect((await pullChanges()).records.home).toMatchObject([{ name: 'Cabin', sortIndex: 7 }]);
  });

  it('returns only the records changed since the cursor', async () => {
    const { pushEdits, pullChanges } = await signUp();
    const home = buildHomeEdit();
    await pushEdits(home);
    const { cursor } = await pullChanges();

    await pushEdits(buildProjectEdit(home, { name: 'Porch' }));

    expect((await pullChanges(cursor)).records).toMatchObject({ home: [], project: [{ name: 'Porch' }] });
  });

  it('returns a deleted record with its deletedAt', async () => {
    const { pushEdits, pullChanges } = await signUp();
    const home = buildHomeEdit();
    const deletedAt = new Date().toISOString();

    await pushEdits(home, buildUpdateEdit(home, { deletedAt }));

    expect((await pullChanges()).records.home).toMatchObject([{ deletedAt }]);
  });

  it('changes nothing when an edit is sent again', async () => {
    const { pushEdits, pullChanges } = await signUp();
    const home = completeEdit(buildHomeEdit());
    await pushEdits(home);
    const { cursor } = await pullChanges();

    expect(await pushEdits(home)).toEqual({ rejectedEdits: [] });

    expect((await pullChanges(cursor)).records.home).toEqual([]);
  });

  it.each([
    ['a create under an unknown parent', () => buildProjectEdit(buildHomeEdit())],
    ['an update of an unknown record', () => buildUpdateEdit(buildHomeEdit(), { name: 'Cabin' })],
  ])('rejects %s and applies the next edit', async (_description, buildEdit) => {
    const { pushEdits, pullChanges } = await signUp();
    const edit = completeEdit(buildEdit());

    const { rejectedEdits } = await pushEdits(edit, buildHomeEdit());

    expect(rejectedEdits).toEqual([{ id: edit.id, code: 'not_found', message: expect.any(String) }]);
    expect((await pullChanges()).records.home).toHaveLength(1);
  });

  it("does not return another account's records", async () => {
    const owner = await signUp();
    const otherAccount = await signUp();
    await owner.pushEdits(buildHomeEdit());

    const { records } = await otherAccount.pullChanges();

    expect(records.home).toEqual([]);
  });
}
