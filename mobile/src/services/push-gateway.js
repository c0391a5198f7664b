import { selectUserId } from '../store/session.slice';
import { deletePushToken, putPushToken } from './api/push-token.api';

export function createPushGateway({ device, http, store }) {
  return {
    /** Resolves to whether the server will push to `token`. */
    register: (token) => putPushToken(http, token),

    /** After a sign-out that the server may have missed, the phone invalidates the token itself. */
    unregister: () =>
      selectUserId(store.getState())
        ? deletePushToken(http)
        : device.notifications.deletePushToken(),

    /** Calls `handler(alert)` in the foreground. Returns the unsubscribe function. */
    onReceive: (handler) => device.notifications.onReceive(handler),
  };
}
