import { getText, openTab, pressButton, setOffline } from '../support/actions.js';
import { captureScreen } from './support/capture.js';
import { test } from './support/fixtures.js';

async function openNotificationSettings(page) {
  await openTab(page, 'Me');
  await pressButton(page, /^Notifications/);
}

test('notification settings', async ({ openApp, commuterSession }) => {
  const page = await openApp({ session: commuterSession, notifications: 'granted' });
  await openNotificationSettings(page);
  await captureScreen(page, 'notification-settings');

  await pressButton(page, /^Morning/);
  await captureScreen(page, 'notification-settings-time');
});

test('notification settings without permission or commute', async ({ openApp, server }) => {
  const page = await openApp({ session: await server.signInUser(), notifications: 'blocked' });
  await openNotificationSettings(page);
  await captureScreen(page, 'notification-settings-off');

  await setOffline(page, true);
  await page.getByRole('switch').click();
  await captureScreen(page, 'notification-settings-offline');
});

test('spike alert in the open app', async ({ openApp, server, commuterSession }) => {
  const page = await openApp({ session: commuterSession });
  await getText(page, 'My commute').waitFor();
  await server.context.models.Station.update({ spikeAlertedAt: null }, { where: { id: 'madina' } });
  await server.postJson('/queue-reports', { stationId: 'madina', level: 'short', waitMin: 7 });
  await getText(page, /7 min wait/).waitFor();
  await server.postJson('/queue-reports', { stationId: 'madina', level: 'very_long' });
  await getText(page, 'The queue is growing at Madina').waitFor();
  await captureScreen(page, 'spike-alert');
});
