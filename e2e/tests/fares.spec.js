import { expect } from '@playwright/test';
import { getButton, getText, openRouteDetail, reportFare } from '../support/actions.js';
import { test } from '../support/fixtures.js';

async function addFares(server, amounts) {
  for (const amount of amounts) {
    await server.postJson('/fare-reports', { routeId: 'madina_circle', amount, vehicle: 'trotro' });
  }
}

function getCurrentFare(page) {
  return getText(page, 'Current fare').locator('..');
}

test("Route detail shows the median of today's three reports", async ({ openApp, server }) => {
  await addFares(server, [5, 6, 7]);
  const page = await openApp();

  await openRouteDetail(page, 'Madina', 'Circle');

  await expect(getCurrentFare(page)).toContainText('GHS 6.00');
  await expect(getText(page, /^3 reports/)).toBeVisible();
});

test('an outlier earns 0 points without moving the fare', async ({ openApp, server }) => {
  await addFares(server, [5, 6, 7]);
  const page = await openApp({ session: await server.signInUser() });
  await openRouteDetail(page, 'Madina', 'Circle');

  await reportFare(page, '25');

  await expect(page.getByRole('alert')).toContainText('· 0 points');
  await expect(getText(page, 'Not counted yet')).toBeVisible();
  await expect(getCurrentFare(page)).toContainText('GHS 6.00');
});

test('a route without reports asks for the first fare', async ({ openApp }) => {
  const page = await openApp();

  await openRouteDetail(page, 'Kejetia', 'Sofoline');

  await expect(page.getByRole('heading', { name: 'No fare yet – be the first' })).toBeVisible();
});

test("a reported fare reaches a second phone's list without a refresh", async ({
  openApp,
  server,
}) => {
  await addFares(server, [5, 6, 7]);
  const readerPage = await openApp();
  await expect
    .poll(() => server.context.io.sockets.adapter.rooms.has('route:madina_circle'))
    .toBe(true);
  const reporterPage = await openApp({ session: await server.signInUser() });
  await openRouteDetail(reporterPage, 'Madina', 'Circle');

  await reportFare(reporterPage, '8');

  await expect(getButton(readerPage, /^Madina to Circle, 4 reports.*GHS 6.50/)).toBeVisible();
});
