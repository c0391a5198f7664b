import { HOUR_MS, MINUTE_MS } from '@trofare/common/time.js';
import {
  addFares,
  advanceTime,
  api,
  API_URL,
  device,
  listRequests,
  openTab,
  restartApp,
  setForeground,
  setOnline,
  triggerEvent,
} from '../../tests/support';
import { renderCommuterApp, signOut } from '../../tests/support/alerts';
import { refreshAlertsInBackground } from '../services/background-alerts';

const SCHEDULED_ALERT_COUNT = 29;

function getScheduledAlerts() {
  return device.notifications.scheduledAlerts;
}

describe('without a relay', () => {
  it('schedules each alert once after five launches', async () => {
    await renderCommuterApp();
    for (let launchCount = 1; launchCount < 5; launchCount += 1) await restartApp();

    expect(getScheduledAlerts()).toHaveLength(SCHEDULED_ALERT_COUNT);
  });

  it('schedules nothing without a saved route', async () => {
    await renderCommuterApp({ savedRouteId: null });

    expect(getScheduledAlerts()).toEqual([]);
  });

  it("builds each alert's text for its due time", async () => {
    addFares([5, 6, 7]);
    await renderCommuterApp({ morningTime: '07:00' });

    await triggerEvent(() => api.addQueueReport({ stationId: 'madina', level: 'long' }));

    expect(getScheduledAlerts().slice(0, 2)).toMatchObject([
      { body: 'GHS 6.00 (18 min ago) · Long queue, 15–30 min wait' },
      { body: 'Tap for the latest fare\nMadina → Circle: GHS 6.00 (9 h ago)' },
    ]);
  });

  it('refreshes the fare when the app returns to a screen without fares', async () => {
    await renderCommuterApp();
    await openTab('Trains');
    await setForeground(false);
    addFares([5, 6, 7]);

    await setForeground(true);

    expect(getScheduledAlerts()[0].body).toContain('GHS 6.00');
  });

  it('keeps the alerts on an offline launch', async () => {
    await renderCommuterApp();

    await restartApp(() => setOnline(false));

    expect(getScheduledAlerts()).toHaveLength(SCHEDULED_ALERT_COUNT);
  });

  it('cancels the alerts at sign-out', async () => {
    await renderCommuterApp();

    await signOut();

    expect(getScheduledAlerts()).toEqual([]);
  });

  it('cancels the alerts when the server enables push', async () => {
    await renderCommuterApp();
    api.state.isPushEnabled = true;

    await restartApp();

    expect(getScheduledAlerts()).toEqual([]);
  });
});

describe('with a relay', () => {
  beforeEach(() => {
    api.state.isPushEnabled = true;
  });

  it('schedules alerts on a phone without a push token', async () => {
    device.notifications.pushToken = null;

    await renderCommuterApp();

    expect(getScheduledAlerts()).toHaveLength(SCHEDULED_ALERT_COUNT);
  });

  it('schedules nothing on an offline launch', async () => {
    await renderCommuterApp();

    await restartApp(() => setOnline(false));

    expect(getScheduledAlerts()).toEqual([]);
  });

  it('schedules nothing when the reply to the first registration is lost', async () => {
    api.dropNextReply('PUT /me/push-token');

    await renderCommuterApp();

    expect(getScheduledAlerts()).toEqual([]);
  });

  it('invalidates the push token at sign-out', async () => {
    await renderCommuterApp();
    const { pushToken } = device.notifications;

    await signOut();

    expect(device.notifications.pushToken).not.toEqual(pushToken);
  });

  it('unregisters when the permission is withdrawn', async () => {
    await renderCommuterApp();
    await setForeground(false);
    device.notifications.status = 'blocked';

    await setForeground(true);

    expect(listRequests('DELETE /me/push-token')).toHaveLength(1);
  });
});

describe('the background task', () => {
  function runTaskAfter(elapsedMs) {
    const { httpAdapter, createSocket } = api;
    jest.setSystemTime(Date.now() + elapsedMs);
    api.requests.length = 0;
    return refreshAlertsInBackground({ apiUrl: API_URL, device, httpAdapter, createSocket });
  }

  beforeEach(async () => {
    await renderCommuterApp();
    await setForeground(false);
    await advanceTime(MINUTE_MS);
    await runTaskAfter(0);
  });

  it('is enabled while alerts are scheduled', () => {
    expect(device.backgroundRefresh.isEnabled).toBe(true);
  });

  it.each([
    ['in the hour before an alert', 9 * HOUR_MS],
    ['after 12 hours', 12 * HOUR_MS],
  ])('refreshes the fare %s', async (_description, elapsedMs) => {
    addFares([5, 6, 7]);

    await runTaskAfter(elapsedMs);

    expect(getScheduledAlerts()[0].body).toContain('GHS 6.00');
  });

  it('uses no data when no alert is near', async () => {
    await runTaskAfter(8 * HOUR_MS);

    expect(api.requests).toEqual([]);
  });

  it('does not download the route list', async () => {
    await runTaskAfter(9 * HOUR_MS);

    expect(listRequests('GET /routes')).toEqual([]);
  });

  it('keeps the alerts when the server is unreachable', async () => {
    api.setTransportFailure('network');

    await expect(runTaskAfter(9 * HOUR_MS)).rejects.toThrow('offline');

    expect(getScheduledAlerts()).toHaveLength(SCHEDULED_ALERT_COUNT);
  });

  it('cancels the alerts when the session was revoked', async () => {
    api.state.sessions.length = 0;

    await runTaskAfter(9 * HOUR_MS);

    expect(getScheduledAlerts()).toEqual([]);
  });
});
