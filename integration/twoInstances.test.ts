import axios from 'axios';
import { randomUUID } from 'node:crypto';
import { Client } from 'pg';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { defineApiContractTests } from './support/apiContract';
import { startProductionCluster, type ProductionCluster } from './support/productionCluster';
import { createTestAccount } from './support/testAccount';
import { buildHomeEdit, buildProjectEdit } from './support/testEdits';

let cluster: ProductionCluster;
let requestCount = 0;

function getNextApiUrl() {
  requestCount += 1;
  return cluster.apiUrls[requestCount % cluster.apiUrls.length];
}

function postToNextInstance(path: string, body: unknown, headers = {}) {
  return axios.post(`${getNextApiUrl()}${path}`, body, { headers, proxy: false, validateStatus: null });
}

beforeAll(async () => {
  cluster = await startProductionCluster(2);
  return cluster.stop;
});

// Every test signs up from the same address, which the production rate limits count.
beforeEach(async () => {
  const client = new Client(cluster.databaseUrl);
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
    const edits = Array.from({ length: 10 }, () => ({
      ...buildProjectEdit(home),
      id: randomUUID(),
      currency: 'USD',
      updatedAt: new Date().toISOString(),
    }));
    const headers = { Authorization: `Bearer ${account.token}` };

    await Promise.all(edits.map((edit) => postToNextInstance('/sync', { edits: [edit] }, headers)));

    expect((await account.sendRequest('GET', '/sync?since=0')).records.project).toHaveLength(3);
  });
});
