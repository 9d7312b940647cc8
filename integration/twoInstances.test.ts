import axios from 'axios';
import { Client } from 'pg';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { defineApiContractTests } from './support/apiContract';
import { buildServer } from './support/productionServer';
import type { ServerProcess } from './support/serverProcess';
import { createEmptyDatabase } from './support/temporaryDatabase';
import { createTestAccount } from './support/testAccount';
import { buildHomeEdit, buildProjectEdit, completeEdit } from './support/testEdits';

let databaseUrl: string;
let instances: ServerProcess[];
let requestCount = 0;

function getNextApiUrl() {
  requestCount += 1;
  return instances[requestCount % instances.length].apiUrl;
}

function postToNextInstance(path: string, body: unknown, headers = {}) {
  return axios.post(`${getNextApiUrl()}${path}`, body, { headers, proxy: false, validateStatus: null });
}

beforeAll(async () => {
  const database = await createEmptyDatabase();
  databaseUrl = database.databaseUrl;
  return database.dropDatabase;
});

beforeAll(async () => {
  const build = await buildServer();
  await build.migrateDatabase(databaseUrl);
  const env = { DATABASE_URL: databaseUrl };
  instances = await Promise.all([build.startInstance(env), build.startInstance(env)]);
  return build.dispose;
});

// Every test signs up from the same address, which the production rate limits count.
beforeEach(async () => {
  const client = new Client(databaseUrl);
  await client.connect();
  await client.query('delete from rate_limit_counters');
  await client.end();
});

describe('two built instances that serve alternate requests', () => {
  defineApiContractTests(() => ({ baseURL: getNextApiUrl() }));

  it('share the limit of 10 sign-in attempts', async () => {
    const credentials = { email: 'owner@example.com', password: 'wrong password' };

    const responses = await Promise.all(
      Array.from({ length: 12 }, () => postToNextInstance('/auth/login', credentials)),
    );

    expect(responses.filter(({ status }) => status === 429)).toHaveLength(2);
  });

  it('accept 3 of 10 free projects pushed in parallel', async () => {
    const account = await createTestAccount({ apiUrl: getNextApiUrl() });
    const home = buildHomeEdit();
    await account.pushEdits([home]);
    const edits = Array.from({ length: 10 }, () => completeEdit(buildProjectEdit(home)));
    const headers = { Authorization: `Bearer ${account.token}` };

    await Promise.all(edits.map((edit) => postToNextInstance('/sync', { edits: [edit] }, headers)));

    expect((await account.sendRequest('GET', '/sync?since=0')).records.project).toHaveLength(3);
  });
});
