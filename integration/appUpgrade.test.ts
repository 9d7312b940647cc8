import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';

import { PullChangesResponse } from '../apps/mobile/lib/api/generated/schemas';
import { SCHEMA_CHANGES, SCHEMA_VERSION } from '../apps/mobile/lib/storage/schemaChanges';
import { ENTITIES } from '../apps/mobile/lib/store/entities';
import { launchApp } from '../apps/mobile/test/appFixture';
import { failWrites, listKeys } from '../apps/mobile/test/syncFixture';
import { createTestDevice } from '../apps/mobile/test/testDevice';
import { MIGRATION_0000_DUMP } from '../server/test/databaseDump';
import { TEST_PASSWORD } from '../server/test/server';
// Written by the app at schema version 0, for the account in `MIGRATION_0000_DUMP`. Never edit them.
import previousState from './fixtures/schemaVersion0/appState.json';
import signedInStorage from './fixtures/schemaVersion0/signedInStorage.json';
import signedOutStorage from './fixtures/schemaVersion0/signedOutStorage.json';
import { startInProcessServer, type InProcessServer } from './support/inProcessServer';
import { buildPaymentEdit, completeEdit } from './support/testEdits';

const { user } = previousState.account;
const CURSOR_KEY = `lintel/v1/${user.id}/cursor`;
const ADDED_FIELDS = {
  home: { spendingLimitMinor: null, contingencyPercent: null },
  item: { supplier: '', unit: '' },
};
const EXPECTED_RECORDS = Object.fromEntries(
  Object.entries(previousState.records).flatMap(([entity, records]) =>
    records.map((record) => [record.id, { ...record, ...ADDED_FIELDS[entity] }]),
  ),
);
/** The server lowers an `updatedAt` that is ahead of its clock. */
const EXPECTED_SYNCED_RECORDS = Object.fromEntries(
  Object.entries(EXPECTED_RECORDS).map(([id, record]) => [id, { ...record, updatedAt: expect.any(String) }]),
);
const REJECTED_EDITS = previousState.queue.filter((edit) => edit.rejection);

let server: InProcessServer;

beforeEach(async () => {
  server = await startInProcessServer(MIGRATION_0000_DUMP);
  return server.stop;
});

/** Launches the current app, offline, on storage that holds `storedValues`. */
async function upgradePhone(storedValues: Record<string, string>, { isDiskFull = false } = {}) {
  const adapter = vi.fn(server.adapter);
  const device = createTestDevice(adapter);
  await device.storage.multiSet(Object.entries(storedValues));
  await device.services.tokenStore.writeToken(await server.createToken(user.id));
  device.setOnline(false);
  if (isDiskFull) failWrites(device);
  let runtime = await launchApp(device);
  onTestFinished(() => runtime.stop());
  const getState = () => runtime.store.getState();

  return {
    device,
    getState,
    getRecordsById() {
      const records = ENTITIES.flatMap((entity) => getState().tables[entity].listRecords());
      return Object.fromEntries(records.map((record) => [record.id, record]));
    },
    countFullDownloads: () => adapter.mock.calls.filter(([config]) => config.params?.since === 0).length,
    async signIn() {
      device.setOnline(true);
      await runtime.actions.signIn({ email: user.email, password: TEST_PASSWORD });
    },
    requestSync() {
      device.setOnline(true);
      return runtime.actions.requestSync();
    },
    async restartOffline() {
      await runtime.stop();
      device.storage.beforeWrite = () => undefined;
      device.setOnline(false);
      runtime = await launchApp(device);
    },
  };
}

/** Returns the storage after version 0 pulled a payment: it dropped the record and advanced its cursor. */
async function createSkippedPayment() {
  const payment = buildPaymentEdit({ recordId: previousState.records.item[0].id });
  const edits = [completeEdit(payment)];
  const token = await server.createToken(user.id);
  await server.sendRequest('POST', '/sync', { token, body: { edits } });
  const page = (await server.sendRequest('GET', '/sync?since=0', { token })).body;
  const cursor = { ...JSON.parse(signedInStorage[CURSOR_KEY]), revision: page.cursor };
  return { payment, storedValues: { ...signedInStorage, [CURSOR_KEY]: JSON.stringify(cursor) } };
}

describe('a local copy of schema version 0, offline', () => {
  it('shows every record, with the defaults of the added fields', async () => {
    const phone = await upgradePhone(signedInStorage);

    expect(phone.getRecordsById()).toEqual(EXPECTED_RECORDS);
  });

  it('keeps the account, the time of the last sync, and the queued and rejected edits', async () => {
    const phone = await upgradePhone(signedInStorage);

    const { account, lastSyncedAt, queue } = previousState;
    expect(phone.getState()).toEqual(expect.objectContaining({ account, lastSyncedAt, queue }));
  });

  it('opens on a full disk', async () => {
    const phone = await upgradePhone(signedInStorage, { isDiskFull: true });

    expect(phone.getRecordsById()).toEqual(EXPECTED_RECORDS);
  });
});

describe('the first sync after an upgrade', () => {
  it('delivers the queued edits and keeps the rejected ones', async () => {
    const phone = await upgradePhone(signedInStorage);

    await phone.requestSync();

    expect(phone.getState().queue).toMatchObject(REJECTED_EDITS);
    expect(phone.getRecordsById()).toEqual(EXPECTED_SYNCED_RECORDS);
  });

  it('delivers the queue that waited for a signed-out user', async () => {
    const phone = await upgradePhone(signedOutStorage);

    await phone.signIn();
    await phone.requestSync();

    expect(phone.getState().queue).toMatchObject(REJECTED_EDITS);
    expect(phone.getRecordsById()).toEqual(EXPECTED_SYNCED_RECORDS);
  });

  it('downloads a payment that is behind the stored cursor', async () => {
    const { payment, storedValues } = await createSkippedPayment();
    const phone = await upgradePhone(storedValues);

    await phone.requestSync();

    expect(phone.getRecordsById()[payment.recordId]).toMatchObject(payment.fields);
  });

  it('loses nothing in a crash at any write', async () => {
    const { payment, storedValues } = await createSkippedPayment();
    const expectedPayments = { [payment.recordId]: expect.objectContaining(payment.fields) };

    let hasCompleted = false;
    for (let writeCount = 0; !hasCompleted; writeCount++) {
      const phone = await upgradePhone(storedValues);
      failWrites(phone.device, writeCount);
      hasCompleted = await phone.requestSync();

      await phone.restartOffline();
      expect(phone.getRecordsById(), `after write ${writeCount}`).toMatchObject(EXPECTED_SYNCED_RECORDS);

      await phone.requestSync();
      expect(phone.getRecordsById()).toEqual({ ...EXPECTED_SYNCED_RECORDS, ...expectedPayments });
    }
  });

  it('is the only one that downloads from revision 0', async () => {
    const phone = await upgradePhone(signedInStorage);
    await phone.requestSync();

    await phone.restartOffline();
    await phone.requestSync();

    expect(phone.countFullDownloads()).toBe(1);
  });

  it('leaves no shard for a later launch to migrate', async () => {
    const { device, requestSync } = await upgradePhone(signedInStorage);

    await requestSync();

    const shards = listKeys(device, '/records/').map((key) => JSON.parse(device.storage.values.get(key)));
    expect(new Set(shards.map((shard) => shard.schemaVersion))).toEqual(new Set([SCHEMA_VERSION]));
  });
});

describe('SCHEMA_CHANGES', () => {
  it('names every entity that version 0 lacks', () => {
    const knownEntities = [previousState.records, ...SCHEMA_CHANGES].flatMap(Object.keys);

    expect(new Set(knownEntities)).toEqual(new Set(ENTITIES));
  });

  it('has a default for every field that version 0 lacks', async () => {
    const { tables } = (await upgradePhone(signedInStorage)).getState();

    const records = Object.fromEntries(ENTITIES.map((entity) => [entity, tables[entity].listRecords()]));

    expect(PullChangesResponse.shape.records.safeParse(records).error).toBeUndefined();
  });
});
