import { readFileSync } from 'node:fs';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';

import {
  deployWithConnectionFailure,
  deployWithInstanceFailure,
  deployWithPostgresRestart,
  type Deployment,
} from './faults/deployments';
import { createLoadClient, type LoadClient } from './faults/loadClient';
import { buildServer, type ServerBuild } from './support/productionServer';

/** The directory of `initdb` and `pg_ctl`. Setting it adds the tests that restart a temporary cluster. */
const POSTGRES_BIN_DIRECTORY = process.env.POSTGRES_BIN_DIRECTORY;
const CLIENT_COUNT = 16;
const MIN_EDITS_PER_CLIENT = 10;
const TIMEOUT_MS = 60_000;

let build: ServerBuild;

beforeAll(async () => {
  build = await buildServer();
  return build.dispose;
});

function defineOutageTests(startDeployment: () => Promise<Deployment>) {
  let deployment: Deployment;
  let clients: LoadClient[] = [];

  // Every client has a failed sync when the outage ends, and nothing but its own scheduler retries it.
  beforeAll(async () => {
    deployment = await startDeployment();
    clients = await Promise.all(
      Array.from({ length: CLIENT_COUNT }, () => createLoadClient(deployment.apiUrl)),
    );
    const load = Promise.all(clients.map((client) => client.editUntilSyncFails()));
    await vi.waitUntil(
      () => clients.every((client) => client.savedTitles.length > MIN_EDITS_PER_CLIENT),
      TIMEOUT_MS,
    );
    await deployment.startOutage();
    await load;
    await deployment.endOutage();
  });

  afterAll(async () => {
    await Promise.all(clients.map((client) => client.stop()));
    await deployment?.dispose();
  });

  function countUnsyncedClients() {
    const states = clients.map((client) => client.getState());
    return states.filter((state) => state.syncFailure !== null || state.queue.length > 0).length;
  }

  const waitUntilSynced = () => vi.waitUntil(() => countUnsyncedClients() === 0, TIMEOUT_MS);

  it('every client syncs again by itself', async () => {
    await expect.poll(countUnsyncedClients, { timeout: TIMEOUT_MS }).toBe(0);
  });

  it('every client still shows each edit that it saved', async () => {
    await waitUntilSynced();

    for (const client of clients) expect(client.listLocalTitles()).toEqual(client.savedTitles);
  });

  it('a new device receives each saved edit', async () => {
    await waitUntilSynced();

    for (const client of clients) expect(await client.listTitlesOnNewDevice()).toEqual(client.savedTitles);
  });

  it('no request gets a 500', async () => {
    await waitUntilSynced();

    const logLines = deployment.getLogPaths().flatMap((logPath) => readFileSync(logPath, 'utf8').split('\n'));
    expect(logLines).toContainEqual(expect.stringContaining('"status":200'));
    expect(logLines.filter((line) => line.includes('"status":500'))).toEqual([]);
  });
}

describe('when a server instance is killed under load', () => {
  defineOutageTests(() => deployWithInstanceFailure(build));
});

describe('when the database connections are cut under load', () => {
  defineOutageTests(() => deployWithConnectionFailure(build));
});

describe.runIf(POSTGRES_BIN_DIRECTORY).each(['fast', 'immediate'] as const)(
  'when PostgreSQL restarts under load in %s mode',
  (mode) => {
    defineOutageTests(() => deployWithPostgresRestart(build, POSTGRES_BIN_DIRECTORY, mode));
  },
);
