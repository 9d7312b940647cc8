import type { AxiosAdapter } from 'axios';
import fc from 'fast-check';
import { expect, vi } from 'vitest';

import type { User } from '../../apps/mobile/lib/api/generated/client';
import { ENTITIES } from '../../apps/mobile/lib/store/entities';
import type { InProcessServer } from '../support/inProcessServer';
import { buildEditDrafts } from './editDrafts';
import { FIELD_ARBITRARIES } from './entityFields';
import { Model } from './model';
import { DEVICE_COUNT, type EditStep, type Step, type SyncStep } from './schedule';
import { ignoreWriteFailure, SimulatedDevice } from './simulatedDevice';

const FAULTLESS_SYNC = { faults: [], concurrentSteps: [] };

/** Every device starts with two records of each entity, so that even a short schedule has conflicts. */
const INITIAL_EDITS = ENTITIES.flatMap((entity) =>
  fc
    .sample(fc.record(FIELD_ARBITRARIES[entity]), { numRuns: 2, seed: 1 })
    .map((fields) => ({ entity, operation: 'create', targetIndex: 0, fields })),
);

/** Runs one schedule on a new account, and throws when a device diverges from the model. */
export class Simulation {
  private readonly model = new Model();
  private readonly devices = Array.from(
    { length: DEVICE_COUNT },
    () => new SimulatedDevice(() => this.createId()),
  );
  /** Errors of steps that ran inside a request, where the app would treat them as network failures. */
  private readonly concurrentErrors: unknown[] = [];
  private idCount = 0;

  constructor(
    private readonly server: InProcessServer,
    private readonly user: User,
  ) {}

  async runSchedule(steps: readonly Step[]): Promise<void> {
    for (const device of this.devices) await device.restartApp();
    await this.syncDevice(this.devices[0], FAULTLESS_SYNC);
    for (const edit of INITIAL_EDITS) await this.saveEdit(this.devices[0], edit);
    await this.syncAllDevices();

    for (const step of steps) await this.runStep(step);

    for (const device of this.devices) device.writeFault = null;
    // The first round delivers every edit to the server, and the second to every device.
    await this.syncAllDevices();
    await this.syncAllDevices();
    await this.assertConvergence();
  }

  private createId(): string {
    this.idCount += 1;
    return `00000000-0000-4000-8000-${String(this.idCount).padStart(12, '0')}`;
  }

  private async runStep(step: Step): Promise<void> {
    const device = this.devices[step.deviceIndex];
    const previousIds = Object.keys(device.getRecordsById());
    vi.setSystemTime(Date.now() + step.delayMs);

    switch (step.type) {
      case 'edit':
        await this.saveEdit(device, step).catch(ignoreWriteFailure);
        break;
      case 'sync':
        if (!device.connection) await this.syncDevice(device, step);
        break;
      case 'writeFault':
        device.writeFault = { writeIndex: step.writeIndex, isCrash: step.isCrash };
        break;
      case 'restart':
        await device.restartApp();
        break;
      case 'upgradeApp':
        device.resetSchemaVersion();
        await device.restartApp();
        break;
      case 'expireSession':
        await this.server.revokeToken(await device.app.services.tokenStore.readToken());
        break;
      case 'corruptShard':
        device.corruptShard(step.shardIndex);
        await device.restartApp();
        break;
      case 'skewClock':
        device.platform.clockSkewMs = step.skewMs;
        device.hasCurrentClockOffset = false;
        break;
    }
    while (device.hasCrashed && !device.connection) await device.restartApp();

    const isDownloadComplete = device.getState().lastSyncedAt !== null;
    if (isDownloadComplete) {
      const records = device.getRecordsById();
      expect(
        previousIds.filter((id) => !records[id]),
        'records that disappeared',
      ).toEqual([]);
    }
  }

  private async saveEdit(device: SimulatedDevice, step: EditStep): Promise<void> {
    const drafts = device.getState().account ? buildEditDrafts(device, step) : [];
    const previousRecords = device.getRecordsById();
    await device.app.saveEdits(drafts);

    drafts.forEach(({ recordId, fields }, index) => {
      const { id, updatedAt } = device.getState().queue.at(index - drafts.length);
      const timestamp = Date.parse(updatedAt);
      const minTimestamp = previousRecords[recordId]
        ? Date.parse(previousRecords[recordId].updatedAt) + 1
        : 0;
      expect(timestamp, 'timestamp of an edit').toBeGreaterThanOrEqual(minTimestamp);
      if (device.hasCurrentClockOffset) {
        expect(timestamp, 'timestamp of an edit').toBe(Math.max(Date.now(), minTimestamp));
      }
      expect(device.getRecordsById()[recordId], 'record after an edit').toMatchObject(fields);
      this.model.addSavedEdit({ id, recordId, fields, timestamp, isValid: step.operation !== 'invalid' });
    });
  }

  private createConnection({ faults, concurrentSteps }: SyncStep): AxiosAdapter {
    let requestCount = 0;
    return async (config) => {
      const requestIndex = requestCount++;
      const fault = faults[requestIndex];
      if (fault === 'droppedRequest') throw new Error('Request dropped');
      if (fault === 'portal') return { status: 200, statusText: 'OK', headers: {}, config, data: '<html>' };

      const response = await this.server.adapter(config);
      if (config.method === 'post') {
        for (const edit of JSON.parse(config.data).edits) this.model.recordArrival(edit.id, Date.now());
      }
      for (const step of concurrentSteps[requestIndex] ?? []) {
        await this.runStep(step).catch((error) => this.concurrentErrors.push(error));
      }
      if (fault === 'lostResponse') throw new Error('Response lost');
      return response;
    };
  }

  /** Signs in first if the device is signed out. Resolves to whether the sync succeeded. */
  private async syncDevice(device: SimulatedDevice, step: SyncStep): Promise<boolean> {
    const isIsolated = step.concurrentSteps.flat().length === 0;
    // A delayed response makes the measured offset inexact.
    if (!isIsolated) device.hasCurrentClockOffset = false;
    if (!device.app.sessions.findSession()) {
      device.hasCurrentClockOffset = false;
      const token = await this.server.createToken(this.user.id);
      await device.app.sessions.startSession(token, this.user).catch(ignoreWriteFailure);
      // The sync that a sign-in starts fails here, so that the step's faults apply to exactly one sync.
      await device.requestSync();
    }

    device.connection = this.createConnection(step);
    const hasSucceeded = await device.requestSync();
    device.connection = null;

    if (this.concurrentErrors.length > 0) throw this.concurrentErrors[0];
    if (hasSucceeded && isIsolated) {
      device.hasCurrentClockOffset = true;
      expect(device.getRecordsById(), 'records after a sync').toEqual(this.model.getExpectedRecords());
    }
    return hasSucceeded;
  }

  private async syncAllDevices(): Promise<void> {
    for (const device of this.devices) {
      // The first attempt fails if the session has expired.
      const hasSucceeded =
        (await this.syncDevice(device, FAULTLESS_SYNC)) || (await this.syncDevice(device, FAULTLESS_SYNC));
      expect(hasSucceeded, 'success of a sync without faults').toBe(true);
    }
  }

  private async assertConvergence(): Promise<void> {
    expect(this.model.listPendingEdits(), 'saved edits that never reached the server').toEqual([]);
    for (const device of this.devices) {
      await device.restartApp();
      expect(device.getRecordsById(), 'stored records').toEqual(this.model.getExpectedRecords());
    }
    const queuedIds = this.devices.flatMap((device) => device.getState().queue.map((edit) => edit.id));
    expect(queuedIds.sort(), 'edits still queued').toEqual(this.model.listInvalidEditIds().sort());
  }
}
