import { getText, openMeRow, pressButton } from '../support/actions.js';
import { failRequests, setOffline, stallRequests } from '../support/network.js';
import { captureScreen } from './support/capture.js';
import { test } from './support/fixtures.js';

test('notification settings', async ({ openApp, commuterSession }) => {
  const page = await openApp({ session: commuterSession, notifications: 'granted' });
  await openMeRow(page, 'Notifications');
  await captureScreen(page, 'notification-settings');

  await pressButton(page, /^Morning/);
  await captureScreen(page, 'notification-settings-time');
});

test('notification settings without permission or commute', async ({ openApp, server }) => {
  const page = await openApp({ session: await server.signInUser(), notifications: 'blocked' });
  await openMeRow(page, 'Notifications');
  await captureScreen(page, 'notification-settings-off');

  await setOffline(page, true);
  await page.getByRole('switch').click();
  await captureScreen(page, 'notification-settings-offline');
});

test('notification settings after the session expires', async ({ openApp, commuterSession }) => {
  const page = await openApp({ session: commuterSession });
  await openMeRow(page, 'Notifications');
  await page.getByRole('switch').waitFor();
  await failRequests(page, '**/me', { status: 401, code: 'unauthorized' });
  await page.getByRole('switch').click();
  await getText(page, 'Sign in to continue').waitFor();
  await pressButton(page, 'Back');
  await page.clock.fastForward('00:10');

  await captureScreen(page, 'notification-settings-guest');
});

test('notification settings loading', async ({ openApp, commuterSession }) => {
  const page = await openApp({
    session: commuterSession,
    preparePage: (page) => stallRequests(page, '**/me'),
  });
  await openMeRow(page, 'Notifications');

  await captureScreen(page, 'notification-settings-loading');
});

test('notification settings error', async ({ openApp, commuterSession }) => {
  const page = await openApp({
    session: commuterSession,
    preparePage: (page) => failRequests(page, '**/me'),
  });
  await openMeRow(page, 'Notifications');
  await getText(page, 'Something went wrong').waitFor();
  await captureScreen(page, 'notification-settings-error');

  await pressButton(page, 'Back');
  await getText(page, 'Something went wrong').waitFor();
  await captureScreen(page, 'me-error');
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
