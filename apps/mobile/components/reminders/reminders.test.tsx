import { act, screen } from '@testing-library/react-native';

import { createAppRuntime } from '../../lib/runtime';
import { createKitchenApp } from '../../test/appFixture';
import { pickDueDate, pickReminder } from '../../test/itemForm';
import { pressButton, renderApp } from '../../test/renderApp';

const NOW = Date.parse('2027-03-01T12:00:00Z');
const DUE_TIME = NOW + 2 * 60_000;
const REMINDER_FIELDS = { dueAt: new Date(DUE_TIME).toISOString(), reminderOffsetMin: 0 };
const DENIED_MESSAGE = 'Notifications are off, so you won’t get reminders.';

async function createTaskApp({ fields = {}, ...notifierState } = {}) {
  const app = await createKitchenApp();
  const notifier = Object.assign(app.device.notifier, notifierState);
  const itemId = await app.addItem({ title: 'Call the plumber', ...fields });
  await app.actions.reconcileReminders();
  return { ...app, notifier, itemId };
}

async function openTaskForm(options = {}) {
  const app = await createTaskApp(options);
  await renderApp(app, `/items/${app.itemId}`);
  await pressButton('Edit item');
  return app;
}

async function setReminder(app, label = 'At due time') {
  await pickDueDate(app, DUE_TIME);
  await pickReminder(label);
}

beforeEach(() => jest.setSystemTime(NOW));

it('acceptance check 7: a notification with the task’s title arrives at the due time', async () => {
  const app = await openTaskForm();
  await setReminder(app);
  await pressButton('Save');

  app.notifier.fireRemindersUntil(DUE_TIME);

  expect(app.notifier.delivered).toMatchObject([{ title: 'Call the plumber', fireAt: DUE_TIME }]);
});

it('acceptance check 7: none arrives when the task is marked done first', async () => {
  const app = await openTaskForm();
  await setReminder(app);
  await pressButton('Save');

  await pressButton('Mark done');
  app.notifier.fireRemindersUntil(DUE_TIME);

  expect(app.notifier.scheduleCalls).toHaveLength(1);
  expect(app.notifier.delivered).toEqual([]);
});

it('acceptance check 8: with notifications denied, the due date is saved and the banner shows', async () => {
  const app = await openTaskForm({ permission: 'denied' });

  await pickDueDate(app, DUE_TIME);
  await pressButton('Save');

  expect(app.getItem(app.itemId).dueAt).toBe(REMINDER_FIELDS.dueAt);
  expect(await screen.findByText(DENIED_MESSAGE)).toBeOnTheScreen();
});

describe('in the Item form', () => {
  it('warns of a reminder time in the past', async () => {
    await setReminder(await openTaskForm(), '1 hour before');

    expect(await screen.findByText(/^This reminder time has passed/)).toBeOnTheScreen();
  });

  it('does not ask for permission for a due date alone', async () => {
    const app = await openTaskForm({ permission: 'undetermined' });

    await pickDueDate(app, DUE_TIME);
    await pressButton('Save');

    expect(app.notifier.promptCount).toBe(0);
  });

  it('asks for permission when the first reminder is set', async () => {
    const app = await openTaskForm({ permission: 'undetermined' });

    await setReminder(app);

    expect(app.notifier.promptCount).toBe(1);
  });

  it('warns when the prompt is refused', async () => {
    await setReminder(await openTaskForm({ permission: 'undetermined', promptAnswer: 'denied' }));

    expect(await screen.findByText('This reminder needs notifications.')).toBeOnTheScreen();
  });

  it('offers exact alarms where they are withheld', async () => {
    const app = await openTaskForm({ exactAlarmPermission: 'denied' });
    await setReminder(app);

    await pressButton('Allow alarms');

    expect(app.notifier.exactAlarmPermission).toBe('granted');
  });
});

describe('the banner', () => {
  it('opens the system settings', async () => {
    const app = await createTaskApp({ permission: 'denied', fields: REMINDER_FIELDS });
    await renderApp(app);

    await pressButton('Open settings');

    expect(app.device.systemSettingsOpenCount).toBe(1);
  });

  it('stays hidden while no open item has a due date', async () => {
    await renderApp(
      await createTaskApp({ permission: 'denied', fields: { ...REMINDER_FIELDS, status: 'done' } }),
    );

    expect(screen.queryByText(DENIED_MESSAGE)).toBeNull();
  });

  it('asks for permission for a reminder that this device has not prompted for', async () => {
    const app = await createTaskApp({ permission: 'undetermined', fields: REMINDER_FIELDS });
    await renderApp(app);

    await pressButton('Allow');

    expect(app.notifier.scheduled).toHaveLength(1);
  });
});

describe('in Settings', () => {
  it('shows the new status after notifications are turned on outside the app', async () => {
    const app = await createTaskApp({ permission: 'denied' });
    await renderApp(app, '/settings');
    await pressButton('Notifications: Off');

    app.notifier.permission = 'granted';
    await act(async () => app.device.setForeground(true));

    expect(await screen.findByRole('button', { name: 'Notifications: On' })).toBeOnTheScreen();
  });

  it('grants exact alarms', async () => {
    await renderApp(await createTaskApp({ exactAlarmPermission: 'denied' }), '/settings');

    await pressButton('On-time reminders: Off');

    expect(await screen.findByLabelText('On-time reminders: On')).toBeOnTheScreen();
  });
});

describe('a tap on a notification', () => {
  it('opens the item while the app is running', async () => {
    const app = await createTaskApp({ fields: REMINDER_FIELDS });
    await renderApp(app);
    app.notifier.fireReminder(app.itemId);

    await act(async () => app.notifier.tapNotification(app.itemId));

    expect(await screen.findByRole('button', { name: 'Edit item' })).toBeOnTheScreen();
  });

  it('opens the item over Homes from a cold start', async () => {
    const app = await createTaskApp({ fields: REMINDER_FIELDS });
    await app.runtime.stop();
    app.notifier.fireReminder(app.itemId);
    app.notifier.tapNotification(app.itemId);

    await renderApp({ runtime: createAppRuntime(app.device.services) });

    expect(await screen.findByRole('button', { name: 'Edit item' })).toBeOnTheScreen();
    await pressButton('Back');
    expect(screen.getByText('Your homes')).toBeOnTheScreen();
  });
});
