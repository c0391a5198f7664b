import { expect } from '@playwright/test';
import { MINUTE_MS } from '@trofare/common/time.js';
import { getButton, getText, openMeRow, pressButton } from '../support/actions.js';
import { test } from '../support/fixtures.js';

/** Opens the app as a Madina commuter, raises Madina's queue, and waits for the relay's push. */
async function pushSpikeAlert({ openApp, server }) {
  await server.postJson('/queue-reports', { stationId: 'madina', level: 'short' });
  const session = await server.signInUser({ savedRouteId: 'madina_circle', spikeAlerts: true });
  let registrationPromise;
  const page = await openApp({
    session,
    notifications: 'granted',
    preparePage(page) {
      registrationPromise = page.waitForResponse('**/me/push-token');
    },
  });
  await registrationPromise;
  const { token } = await page.evaluate(() => globalThis.fakeNotifications.pushToken);

  await server.postJson('/queue-reports', { stationId: 'madina', level: 'very_long' });

  await expect
    .poll(() => server.pushRelay.notifications, { timeout: MINUTE_MS })
    .toMatchObject([{ tokens: [token] }]);
  const [{ title, message, data }] = server.pushRelay.notifications;
  return { page, alert: { title, body: message, data: data.body } };
}

test('a rise from short to very long is pushed to a commuter within a minute', async ({
  openApp,
  server,
}) => {
  const { page, alert } = await pushSpikeAlert({ openApp, server });

  await page.evaluate((alert) => globalThis.fakeNotifications.receiveAlert(alert), alert);

  await expect(getText(page, 'The queue is growing at Madina')).toBeVisible();
});

test('a tap on a pushed spike opens its station', async ({ openApp, server }) => {
  const { page, alert } = await pushSpikeAlert({ openApp, server });

  await page.evaluate((alert) => globalThis.fakeNotifications.tapAlert(alert), alert);

  await expect(page.getByRole('heading', { name: 'Madina', exact: true })).toBeVisible();
  await expect(getButton(page, 'Report queue')).toBeVisible();
});

test('the clock dial changes the morning time from 06:30 to 06:00', async ({ openApp, server }) => {
  const session = await server.signInUser();
  const page = await openApp({ session });
  await openMeRow(page, 'Notifications');
  await pressButton(page, 'Morning, 06:30');

  const dial = page.getByRole('slider', { name: 'Time' });
  await dial.hover();
  // The dial takes the touch, and its numbers take none.
  for (const number of ['6', '00']) {
    await dial.getByText(number, { exact: true }).first().click({ force: true });
  }
  await pressButton(page, 'Save');

  await expect
    .poll(() => server.context.models.User.findByPk(session.userId, { raw: true }))
    .toMatchObject({ morningTime: '06:00' });
});
