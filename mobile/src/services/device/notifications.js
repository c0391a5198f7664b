import { ALERT_CHANNEL_ID } from '@trofare/common/alerts.js';
import { SECOND_MS } from '@trofare/common/time.js';
import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';
import { resolveOrNull } from '../../utils/promises';
import { toPermissionStatus } from './permissions';

// Offline, iOS can leave a token request unanswered.
const PUSH_TOKEN_TIMEOUT_MS = 10 * SECOND_MS;

let lastScheduleChange = Promise.resolve();

/** Android 13 shows no permission prompt until a channel exists. On iOS this does nothing. */
function createAlertChannel() {
  return Notifications.setNotificationChannelAsync(ALERT_CHANNEL_ID, {
    name: 'Commute and queue alerts',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function writeSchedule(alerts) {
  await createAlertChannel();
  await Notifications.cancelAllScheduledNotificationsAsync();
  for (const { dueAt, ...content } of alerts) {
    await Notifications.scheduleNotificationAsync({
      content: { ...content, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: dueAt,
        channelId: ALERT_CHANNEL_ID,
      },
    });
  }
}

/** Ignores a notification that is not an alert, such as a test from the Firebase console. */
function forwardAlert(notification, handler) {
  const { title, body, data } = notification.request.content;
  if (data?.alertId) handler({ title, body, data });
}

export const notifications = {
  getPermission: async () => toPermissionStatus(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    await createAlertChannel();
    return toPermissionStatus(await Notifications.requestPermissionsAsync());
  },

  /** Resolves to `{ token, platform }`, or to null when the phone cannot get one. */
  async getPushToken() {
    // Expo Go throws on Android. On iOS its token is for Expo's app, which the relay cannot reach.
    if (isRunningInExpoGo()) return null;

    const pushToken = await resolveOrNull(
      Notifications.getDevicePushTokenAsync(),
      PUSH_TOKEN_TIMEOUT_MS,
    );
    return pushToken && { token: pushToken.data, platform: pushToken.type };
  },

  deletePushToken: () => Notifications.unregisterForNotificationsAsync(),

  /** Each of `alerts` has a `dueAt`. Overlapping calls run in order, so the last one wins. */
  replaceScheduledAlerts(alerts) {
    lastScheduleChange = Promise.allSettled([lastScheduleChange]).then(() => writeSchedule(alerts));
    return lastScheduleChange;
  },

  /**
   * Calls `handler(alert)` for an alert that arrives in the foreground, which the system does not
   * show. Returns the unsubscribe function.
   */
  onReceive(handler) {
    const subscription = Notifications.addNotificationReceivedListener((notification) =>
      forwardAlert(notification, handler),
    );
    return () => subscription.remove();
  },

  /** Like onReceive, for each tapped alert, including the one that launched the app. */
  onTap(handler) {
    function handleResponse({ notification }) {
      Notifications.clearLastNotificationResponse();
      forwardAlert(notification, handler);
    }

    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
