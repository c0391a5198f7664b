import { createFakePermission } from './permission';

function addHandler(handlers, handler) {
  handlers.add(handler);
  return () => handlers.delete(handler);
}

/** `receiveAlert` and `tapAlert` inject an alert. Set `pushToken` to null for a phone without push. */
function createFakeNotifications({ permission, log }) {
  const receiveHandlers = new Set();
  const tapHandlers = new Set();
  const launchAlerts = [];

  return {
    ...createFakePermission(permission),
    pushToken: { token: `fake-${Math.random()}`, platform: 'android' },
    scheduledAlerts: [],

    async getPushToken() {
      return this.pushToken;
    },

    async deletePushToken() {
      this.pushToken = { ...this.pushToken, token: `fake-${Math.random()}` };
    },

    async replaceScheduledAlerts(alerts) {
      this.scheduledAlerts = alerts;
      log('Scheduled alerts', alerts);
    },

    onReceive: (handler) => addHandler(receiveHandlers, handler),

    onTap(handler) {
      launchAlerts.splice(0).forEach((alert) => handler(alert));
      return addHandler(tapHandlers, handler);
    },

    receiveAlert(alert) {
      log('Received alert', alert);
      receiveHandlers.forEach((handler) => handler(alert));
    },

    /** While the app is stopped, the tap is delivered at its next launch. */
    tapAlert(alert) {
      if (tapHandlers.size === 0) launchAlerts.push(alert);
      tapHandlers.forEach((handler) => handler(alert));
    },
  };
}

export function createFakeAlertServices({ permission, log = () => {} } = {}) {
  return {
    notifications: createFakeNotifications({ permission, log }),
    backgroundRefresh: {
      isEnabled: false,
      async setEnabled(isEnabled) {
        this.isEnabled = isEnabled;
      },
    },
    watch: {
      payloads: [],
      sendPayload(payload) {
        this.payloads.push(payload);
        log('Watch payload', payload);
      },
    },
  };
}
