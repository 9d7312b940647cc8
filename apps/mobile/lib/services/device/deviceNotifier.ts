import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationPermission, Notifier, ScheduledReminder } from '../notifier';

const CHANNEL_ID = 'reminders';

/** Android shows no permission prompt until a channel exists. Repeating the call keeps the user's settings. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** An Android user can turn off the channel while the app keeps its permission. */
async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

/** Reads `fireAt` from the data, because iOS reports a date trigger as an interval without its start. */
function parseRequest({ identifier, content }: Notifications.NotificationRequest): ScheduledReminder {
  return { id: identifier, itemId: String(content.data?.itemId), fireAt: Number(content.data?.fireAt) };
}

export function createDeviceNotifier(): Notifier {
  // Android 13+ reports `denied` with `canAskAgain` both before its first prompt and after one refusal.
  let hasPrompted = false;

  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  async function getPermission(): Promise<NotificationPermission> {
    const { status, canAskAgain } = await Notifications.getPermissionsAsync();
    if (status === 'granted') return (await isChannelBlocked()) ? 'denied' : 'granted';
    return canAskAgain && !hasPrompted ? 'undetermined' : 'denied';
  }

  return {
    getPermission,
    async requestPermission() {
      if ((await getPermission()) === 'undetermined') {
        await createChannel();
        await Notifications.requestPermissionsAsync();
        hasPrompted = true;
      }
      return getPermission();
    },
    async getExactAlarmPermission() {
      if (Platform.OS !== 'android') return 'notApplicable';
      const { granted } = await Notifications.getExactAlarmPermissionsAsync();
      return granted ? 'granted' : 'denied';
    },
    async requestExactAlarmPermission() {
      await Notifications.requestExactAlarmPermissionsAsync();
    },
    async schedule(itemId, title, fireAt, { reminderId = itemId, body } = {}) {
      // Android would discard the request without an error.
      if (fireAt.getTime() <= Date.now())
        throw new RangeError(`fireAt ${fireAt.toISOString()} is in the past`);
      await createChannel();
      return Notifications.scheduleNotificationAsync({
        identifier: reminderId,
        content: { title, body, sound: true, data: { itemId, fireAt: fireAt.getTime() } },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: fireAt,
          channelId: CHANNEL_ID,
        },
      });
    },
    cancel: Notifications.cancelScheduledNotificationAsync,
    listScheduled: async () => (await Notifications.getAllScheduledNotificationsAsync()).map(parseRequest),
    dismissDelivered: Notifications.dismissAllNotificationsAsync,
    addTapListener(listener) {
      function handleResponse(response: Notifications.NotificationResponse): void {
        Notifications.clearLastNotificationResponse();
        listener(parseRequest(response.notification.request).itemId);
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      const coldStartResponse = Notifications.getLastNotificationResponse();
      if (coldStartResponse) handleResponse(coldStartResponse);
      return () => subscription.remove();
    },
  };
}
