import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createDeviceNotifier } from './deviceNotifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getExactAlarmPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const library = jest.mocked(Notifications);
const TAP_RESPONSE = {
  notification: { request: { identifier: 'item-1', content: { data: { itemId: 'item-1' } } } },
};

const getFutureDate = () => new Date(Date.now() + 60_000);

beforeEach(() => jest.resetAllMocks());

it('shows a notification that arrives in the foreground', async () => {
  createDeviceNotifier();

  const [{ handleNotification }] = library.setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
  });
});

it.each([
  [{ status: 'granted', canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', canAskAgain: false }, 'denied'],
])('reads the permission %j as %s', async (response, expectedPermission) => {
  library.getPermissionsAsync.mockResolvedValue(response);

  expect(await createDeviceNotifier().getPermission()).toBe(expectedPermission);
});

it('reports a refused prompt as denied although the system would ask again', async () => {
  library.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true });

  expect(await createDeviceNotifier().requestPermission()).toBe('denied');
});

it('schedules a date trigger under the item’s id', async () => {
  const fireAt = getFutureDate();

  await createDeviceNotifier().schedule('item-1', 'Call the plumber', fireAt);

  expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'item-1',
    content: expect.objectContaining({ title: 'Call the plumber' }),
    trigger: { type: 'date', date: fireAt, channelId: 'reminders' },
  });
});

it('refuses a time in the past', async () => {
  const pastDate = new Date(Date.now() - 1);

  await expect(createDeviceNotifier().schedule('item-1', 'Call', pastDate)).rejects.toThrow('is in the past');
});

it('lists a scheduled reminder with its item and time', async () => {
  const notifier = createDeviceNotifier();
  const fireAt = getFutureDate();
  await notifier.schedule('item-1', 'Call', fireAt, { reminderId: 'reminder-1' });
  const [request] = library.scheduleNotificationAsync.mock.lastCall;
  library.getAllScheduledNotificationsAsync.mockResolvedValue([request]);

  expect(await notifier.listScheduled()).toEqual([
    { id: 'reminder-1', itemId: 'item-1', fireAt: fireAt.getTime() },
  ]);
});

it('reports a tap while the app is running', () => {
  const listener = jest.fn();
  createDeviceNotifier().addTapListener(listener);

  const [emitResponse] = library.addNotificationResponseReceivedListener.mock.lastCall;
  emitResponse(TAP_RESPONSE);

  expect(listener.mock.calls).toEqual([['item-1']]);
});

it('reports the tap that launched the app once', () => {
  library.getLastNotificationResponse.mockReturnValue(TAP_RESPONSE);
  library.clearLastNotificationResponse.mockImplementation(() =>
    library.getLastNotificationResponse.mockReturnValue(null),
  );
  const notifier = createDeviceNotifier();
  const listener = jest.fn();

  notifier.addTapListener(listener);
  notifier.addTapListener(listener);

  expect(listener.mock.calls).toEqual([['item-1']]);
});

if (Platform.OS === 'android') {
  it('creates the channel before the permission prompt', async () => {
    library.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true });

    await createDeviceNotifier().requestPermission();

    const [channelCallIndex] = library.setNotificationChannelAsync.mock.invocationCallOrder;
    const [promptCallIndex] = library.requestPermissionsAsync.mock.invocationCallOrder;
    expect(channelCallIndex).toBeLessThan(promptCallIndex);
  });

  it('reads a blocked channel as denied', async () => {
    library.getPermissionsAsync.mockResolvedValue({ status: 'granted' });
    library.getNotificationChannelAsync.mockResolvedValue({ importance: library.AndroidImportance.NONE });

    expect(await createDeviceNotifier().getPermission()).toBe('denied');
  });

  it('reports that exact alarms are withheld', async () => {
    library.getExactAlarmPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await createDeviceNotifier().getExactAlarmPermission()).toBe('denied');
  });
} else {
  it('has no exact alarm permission', async () => {
    expect(await createDeviceNotifier().getExactAlarmPermission()).toBe('notApplicable');
  });
}
