import { launchApp } from '../../test/appFixture';
import { createSyncedApp } from '../../test/syncFixture';
import { calculateSyncDelay, SyncScheduler } from './syncScheduler';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

describe('calculateSyncDelay', () => {
  it('doubles the delay with each failure, up to a minute', () => {
    const delays = [1, 2, 3, 6, 2_000].map((failureCount) => calculateSyncDelay(failureCount, 1));

    expect(delays).toEqual([2_000, 4_000, 8_000, 60_000, 60_000]);
  });

  it('shortens a delay by up to half at random', () => {
    expect(calculateSyncDelay(2, 0)).toBe(2_000);
  });
});

describe('SyncScheduler', () => {
  it('runs one more sync, after the current one, for any number of requests', async () => {
    const attemptSync = jest.fn(() => new Promise((resolve) => setTimeout(resolve, 1_000, true)));
    const scheduler = new SyncScheduler(attemptSync);
    void scheduler.requestSync();
    await jest.advanceTimersByTimeAsync(0);

    void scheduler.requestSync();
    void scheduler.requestSync();

    await jest.advanceTimersByTimeAsync(999);
    expect(attemptSync).toHaveBeenCalledTimes(1);
    await jest.advanceTimersByTimeAsync(5_000);
    expect(attemptSync).toHaveBeenCalledTimes(2);
  });

  it('backs off while syncs fail, then returns to polling', async () => {
    const randomSpy = jest.spyOn(Math, 'random').mockReturnValue(0);
    const startTime = Date.now();
    const attemptTimes: number[] = [];
    const scheduler = new SyncScheduler(async () => attemptTimes.push(Date.now() - startTime) > 3);

    void scheduler.requestSync();
    await jest.advanceTimersByTimeAsync(40_000);
    randomSpy.mockRestore();

    expect(attemptTimes).toEqual([0, 1_000, 3_000, 7_000, 37_000]);
  });

  it('syncs once on leaving the foreground and does not poll afterwards', async () => {
    const attemptSync = jest.fn(async () => true);

    new SyncScheduler(attemptSync).setForeground(false);
    await jest.advanceTimersByTimeAsync(600_000);

    expect(attemptSync).toHaveBeenCalledTimes(1);
  });
});

describe('the app syncs', () => {
  async function countPulls({ server }, trigger: () => unknown) {
    await jest.advanceTimersByTimeAsync(0);
    const pullSpy = jest.spyOn(server.routes, 'GET /sync');
    await trigger();
    await jest.advanceTimersByTimeAsync(1_000);
    return pullSpy.mock.calls.length;
  }

  it('once after a burst of edits', async () => {
    const app = await createSyncedApp();

    const pullCount = await countPulls(app, async () => {
      await app.addItem({ title: 'Grout' });
      await app.addItem({ title: 'Spacers' });
    });

    expect(pullCount).toBe(1);
  });

  it('on launch', async () => {
    const app = await createSyncedApp();
    await app.runtime.stop();

    expect(await countPulls(app, () => launchApp(app.device))).toBe(1);
  });

  it('on reconnect', async () => {
    const app = await createSyncedApp();
    app.device.setOnline(false);

    expect(await countPulls(app, () => app.device.setOnline(true))).toBe(1);
  });

  it('on a return to the foreground', async () => {
    const app = await createSyncedApp();
    app.device.setForeground(false);

    expect(await countPulls(app, () => app.device.setForeground(true))).toBe(1);
  });
});
