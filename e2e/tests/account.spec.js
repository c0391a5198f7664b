import { expect } from '@playwright/test';
import {
  getButton,
  getText,
  openRouteDetail,
  openTab,
  pressButton,
  reportFare,
} from '../support/actions.js';
import { test } from '../support/fixtures.js';

const FARE_REPORT = { routeId: 'madina_circle', amount: 6, vehicle: 'trotro' };

async function openCommuteDetail(page) {
  await pressButton(page, /^My commute, /);
  await pressButton(page, 'See the fare');
}

test('a fare report at 95 points reaches Regular with 105', async ({ openApp, server }) => {
  const page = await openApp({ session: await server.signInUser({ points: 95 }) });
  await openRouteDetail(page, 'Madina', 'Circle');

  await reportFare(page, '6');

  await expect(getText(page, 'You are now a Regular')).toBeVisible();
  await pressButton(page, 'Back');
  await openTab(page, 'Me');
  await expect(page.getByLabel(/^105 points/)).toBeVisible();
  await expect(page.getByLabel('Level: Regular')).toBeVisible();
});

test.describe('a fare report that is deleted from Me', () => {
  let page;

  test.beforeEach(async ({ openApp, server }) => {
    const session = await server.signInUser({
      displayName: 'SwiftOkra',
      points: 95,
      savedRouteId: FARE_REPORT.routeId,
    });
    await server.postJson('/fare-reports', FARE_REPORT, session);
    await server.postJson('/fare-reports', FARE_REPORT);
    page = await openApp({ session });
    await openTab(page, 'Me');
    await page.getByLabel(/^105 points/).waitFor();
    await openCommuteDetail(page);
    await getButton(page, /^SwiftOkra/).waitFor();
    await pressButton(page, 'Back');

    await pressButton(page, /^My reports/);
    await pressButton(page, /^GHS 6.00/);
    await pressButton(page, 'Delete report');
    await pressButton(page, 'Delete');
    await getText(page, 'No fares reported yet').waitFor();
    await pressButton(page, 'Back');
  });

  test('subtracts its 10 points', async () => {
    await expect(page.getByLabel(/^95 points/)).toBeVisible();
  });

  test("leaves the route's list", async () => {
    await openCommuteDetail(page);

    await expect(getText(page, /^1 report ·/)).toBeVisible();
    await expect(getButton(page, /^SwiftOkra/)).toHaveCount(0);
  });
});
