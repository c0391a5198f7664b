// A client for the HTTP API of Gorush: https://github.com/appleboy/gorush
import { ALERT_CHANNEL_ID } from '@trofare/common/alerts.js';
import { SECOND_MS } from '@trofare/common/time.js';
import DataLoader from 'dataloader';

const RELAY_TIMEOUT_MS = 20 * SECOND_MS;
// Gorush's default `core.max_notification`.
const MAX_NOTIFICATIONS_PER_REQUEST = 100;
const GORUSH_PLATFORMS = { ios: 1, android: 2 };
// APPLICATION_ID in mobile/base.config.js.
const APNS_TOPIC = 'com.trofare.app';
// Gorush passes on the reason from APNs and the message from FCM, without an error code.
const INVALID_TOKEN_PATTERN =
  /BadDeviceToken|ExpiredToken|Unregistered|NotRegistered|InvalidRegistration|entity was not found|not a valid FCM registration token/i;

function buildIosFields({ data, expiresAt }) {
  return {
    topic: APNS_TOPIC,
    push_type: 'alert',
    collapse_id: data.alertId,
    expiration: Math.floor(expiresAt / SECOND_MS),
  };
}

function buildAndroidFields({ data, expiresAt }, now) {
  const ttlSeconds = Math.max(0, Math.floor((expiresAt - now) / SECOND_MS));
  return {
    android: {
      ttl: `${ttlSeconds}s`,
      notification: { channel_id: ALERT_CHANNEL_ID, tag: data.alertId },
    },
  };
}

function buildNotification(token, payload, now) {
  return {
    tokens: [token],
    platform: GORUSH_PLATFORMS[payload.platform],
    title: payload.title,
    message: payload.body,
    priority: 'high',
    sound: 'default',
    // On both platforms, expo-notifications gives the app the value of `body` as `content.data`.
    data: { body: payload.data },
    ...(payload.platform === 'ios' ? buildIosFields(payload) : buildAndroidFields(payload, now)),
  };
}

/** `notif_id` is optional in a log entry. */
function findFailure(logs, { notif_id: id, tokens }) {
  return logs?.find((entry) =>
    entry.notif_id ? entry.notif_id === id : entry.token === tokens[0],
  );
}

function toSendResult(failure) {
  if (!failure) return { isTokenInvalid: false };
  if (INVALID_TOKEN_PATTERN.test(failure.error)) return { isTokenInvalid: true };
  return new Error(`the push relay could not deliver: ${failure.error}`);
}

export function createPushGateway({ settings, clock }) {
  const pushUrl = settings.PUSH_RELAY_URL.replace(/(\/api\/push)?\/?$/, '/api/push');
  const headers = { 'Content-Type': 'application/json' };
  if (settings.PUSH_RELAY_TOKEN) headers.Authorization = `Bearer ${settings.PUSH_RELAY_TOKEN}`;

  async function postNotifications(batch) {
    // By default Gorush masks the token in a failure, so `notif_id` identifies the notification.
    const notifications = batch.map((fields, index) => ({ ...fields, notif_id: String(index) }));
    const response = await fetch(pushUrl, {
      method: 'POST',
      headers,
      body: JSON.stringify({ notifications }),
      signal: AbortSignal.timeout(RELAY_TIMEOUT_MS),
    });
    if (!response.ok) {
      await response.body?.cancel();
      throw new Error(`the push relay answered with status ${response.status}`);
    }

    const { logs } = await response.json();
    return notifications.map((notification) => toSendResult(findFailure(logs, notification)));
  }

  // Combines the calls of one event loop turn into as few requests as the relay accepts.
  const batcher = new DataLoader(postNotifications, {
    cache: false,
    maxBatchSize: MAX_NOTIFICATIONS_PER_REQUEST,
  });

  return {
    /**
     * `payload` is an alert with `platform` and `expiresAt`. Resolves to `{ isTokenInvalid }`, or
     * rejects when the push should be retried.
     */
    send: (token, payload) => batcher.load(buildNotification(token, payload, clock.now())),
  };
}
