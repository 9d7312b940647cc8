import { createKitchenApp, createSignedOutApp, CREDENTIALS, launchApp } from '../../test/appFixture';
import { createAppRuntime } from '../runtime';

const NOW = Date.parse('2027-03-01T12:00:00Z');
const HOUR_MS = 3_600_000;

const flushPromises = () => jest.advanceTimersByTimeAsync(0);
const getDueAt = (hourCount: number) => new Date(NOW + hourCount * HOUR_MS).toISOString();

/** Returns an app with one scheduled reminder, "Call the plumber", an hour from now. */
async function createReminderApp() {
  const app = await createKitchenApp();
  async function addReminder(title: string, hourCount: number) {
    const id = await app.addItem({ title, dueAt: getDueAt(hourCount), reminderOffsetMin: 0 });
    await flushPromises();
    return id;
  }
  const itemId = await addReminder('Call the plumber', 1);
  await app.actions.requestSync();
  await flushPromises();
  return { ...app, itemId, addReminder, notifier: app.device.notifier };
}

async function listScheduledTitles({ device }) {
  await flushPromises();
  return device.notifier.scheduled.map(({ title }) => title);
}

async function signInSecondDevice({ server }) {
  const app = await createSignedOutApp(server);
  await app.actions.signIn(CREDENTIALS);
  await flushPromises();
  return app;
}

beforeEach(() => jest.setSystemTime(NOW));
afterEach(() => jest.clearAllTimers());

describe('after an edit', () => {
  it('schedules the title at the due time, with the project in the body', async () => {
    const { notifier, itemId } = await createReminderApp();

    expect(notifier.scheduled).toEqual([
      { id: itemId, itemId, title: 'Call the plumber', body: 'Due now · Kitchen', fireAt: NOW + HOUR_MS },
    ]);
  });

  it('subtracts 24 hours for a day across a daylight saving change', async () => {
    const { actions, notifier, itemId } = await createReminderApp();

    await actions.updateItem(itemId, {
      dueAt: new Date('2027-03-14T09:00:00-04:00').toISOString(),
      reminderOffsetMin: 1440,
    });
    await flushPromises();

    expect(notifier.scheduled).toMatchObject([{ fireAt: Date.parse('2027-03-13T13:00:00Z') }]);
  });

  it('reschedules a changed title', async () => {
    const app = await createReminderApp();

    await app.actions.updateItem(app.itemId, { title: 'Call Sam' });

    expect(await listScheduledTitles(app)).toEqual(['Call Sam']);
  });

  it('does not reschedule for a change that the notification does not show', async () => {
    const { actions, notifier, itemId } = await createReminderApp();

    await actions.updateItem(itemId, { budgetMinor: 100 });
    await flushPromises();

    expect(notifier.scheduleCalls).toHaveLength(1);
  });

  it.each([{ status: 'done' }, { dueAt: null }, { reminderOffsetMin: null }, { reminderOffsetMin: 1440 }])(
    'cancels after the change %j',
    async (changes) => {
      const app = await createReminderApp();

      await app.actions.updateItem(app.itemId, changes);

      expect(await listScheduledTitles(app)).toEqual([]);
    },
  );

  it.each(['item', 'project', 'home'])('cancels when the %s is deleted', async (entity) => {
    const app = await createReminderApp();

    await app.actions.deleteRecord(entity, app[`${entity}Id`]);

    expect(await listScheduledTitles(app)).toEqual([]);
  });

  it('saves the edit without waiting for the system', async () => {
    const { actions, notifier, itemId, getItem } = await createReminderApp();
    jest.spyOn(notifier, 'listScheduled').mockReturnValue(new Promise(() => undefined));

    await actions.updateItem(itemId, { title: 'Call Sam' });

    expect(getItem(itemId).title).toBe('Call Sam');
  });

  it('coalesces the edits made during a run into one more run', async () => {
    const { actions, notifier, itemId } = await createReminderApp();
    const slowList = new Promise((resolve) => setTimeout(resolve, 100, notifier.scheduled));
    const listScheduled = jest.spyOn(notifier, 'listScheduled').mockReturnValueOnce(slowList);

    for (const title of ['A', 'B', 'C', 'D']) await actions.updateItem(itemId, { title });
    await jest.advanceTimersByTimeAsync(100);

    expect(listScheduled).toHaveBeenCalledTimes(2);
  });
});

describe('with 70 future reminders', () => {
  async function createAppWith70Reminders() {
    const app = await createReminderApp();
    for (let hourCount = 70; hourCount >= 2; hourCount -= 1) await app.addReminder('Task', hourCount);
    return app;
  }
  const listScheduledHours = ({ scheduled }) =>
    scheduled.map(({ fireAt }) => (fireAt - NOW) / HOUR_MS).sort((first, second) => first - second);
  const list60HoursFrom = (firstHour: number) => Array.from({ length: 60 }, (_, index) => firstHour + index);

  it('schedules the earliest 60', async () => {
    const { notifier } = await createAppWith70Reminders();

    expect(listScheduledHours(notifier)).toEqual(list60HoursFrom(1));
  });

  it('schedules the rest on a later return to the foreground', async () => {
    const { notifier, device } = await createAppWith70Reminders();
    jest.setSystemTime(NOW + 10 * HOUR_MS);
    notifier.fireRemindersUntil(Date.now());

    device.setForeground(true);
    await flushPromises();

    expect(listScheduledHours(notifier)).toEqual(list60HoursFrom(11));
  });
});

describe('at launch', () => {
  it('holds one notification per reminder after a lost schedule and two launches', async () => {
    const app = await createReminderApp();
    await app.runtime.stop();
    app.notifier.scheduled = [];

    await (await launchApp(app.device)).stop();
    await launchApp(app.device);

    expect(await listScheduledTitles(app)).toEqual(['Call the plumber']);
  });

  it('sets a listed reminder again, since a force stop drops its alarm', async () => {
    const { runtime, device, notifier } = await createReminderApp();
    await runtime.stop();

    await launchApp(device);
    await flushPromises();

    expect(notifier.scheduleCalls).toHaveLength(2);
  });

  it.each([
    ['is still loading', () => new Promise(() => undefined)],
    ['fails to load', () => Promise.reject(new Error('Read failed'))],
  ])('cancels nothing when the local copy %s', async (_state, getAllKeys) => {
    const app = await createReminderApp();
    await app.runtime.stop();
    app.device.storage.getAllKeys = getAllKeys;

    void createAppRuntime(app.device.services).start();
    app.device.setForeground(true);

    expect(await listScheduledTitles(app)).toEqual(['Call the plumber']);
  });

  it('cancels nothing while the records are being downloaded again', async () => {
    const app = await createReminderApp();
    app.server.routes['GET /sync'] = () => new Promise(() => undefined);

    await app.actions.signIn(CREDENTIALS);

    expect(app.getItem(app.itemId)).toBeUndefined();
    expect(await listScheduledTitles(app)).toEqual(['Call the plumber']);
  });
});

describe('after a sync', () => {
  it('schedules a reminder that another device set', async () => {
    const secondApp = await signInSecondDevice(await createReminderApp());

    expect(await listScheduledTitles(secondApp)).toEqual(['Call the plumber']);
  });

  it('cancels the reminder of an item that another device marked done', async () => {
    const app = await createReminderApp();
    const secondApp = await signInSecondDevice(app);
    await app.actions.updateItem(app.itemId, { status: 'done' });
    await app.actions.requestSync();

    await secondApp.actions.requestSync();

    expect(await listScheduledTitles(secondApp)).toEqual([]);
  });
});

describe('when the session ends', () => {
  it.each(['signOut', 'deleteAccount'])('cancels everything on %s', async (actionName) => {
    const app = await createReminderApp();

    await app.actions[actionName]();

    expect(await listScheduledTitles(app)).toEqual([]);
  });

  it('cancels everything on a 401', async () => {
    const app = await createReminderApp();
    app.server.endAllSessions();

    await app.actions.requestSync();

    expect(await listScheduledTitles(app)).toEqual([]);
  });

  it('removes delivered notifications', async () => {
    const { actions, notifier, itemId } = await createReminderApp();
    notifier.fireReminder(itemId);

    await actions.signOut();
    await flushPromises();

    expect(notifier.delivered).toEqual([]);
  });
});

describe('when the system’s state changes', () => {
  it('keeps a reminder that is pending past its time', async () => {
    const app = await createReminderApp();
    jest.setSystemTime(NOW + 1.5 * HOUR_MS);

    app.device.setForeground(true);

    expect(await listScheduledTitles(app)).toEqual(['Call the plumber']);
  });

  it('schedules the others when one schedule call fails', async () => {
    const app = await createReminderApp();
    await app.addReminder('Order tiles', 2);
    app.notifier.scheduled = [];
    jest.spyOn(app.notifier, 'schedule').mockRejectedValueOnce(new Error('Schedule failed'));

    app.device.setForeground(true);

    expect(await listScheduledTitles(app)).toEqual(['Order tiles']);
    expect(app.getState().hasReminderFailure).toBe(true);
  });

  it('schedules what was set while notifications were off, once they are on', async () => {
    const app = await createReminderApp();
    app.notifier.permission = 'denied';
    await app.addReminder('Order tiles', 2);

    app.notifier.permission = 'granted';
    app.device.setForeground(true);

    expect(await listScheduledTitles(app)).toEqual(['Call the plumber', 'Order tiles']);
  });

  it('reschedules after exact alarms are granted', async () => {
    const { actions, notifier } = await createReminderApp();
    notifier.exactAlarmPermission = 'denied';
    await actions.reconcileReminders();
    notifier.scheduleCalls = [];

    await actions.requestExactAlarmPermission();

    expect(notifier.scheduleCalls).toHaveLength(1);
  });
});
