import {
  fillField,
  getText,
  openRouteDetail,
  pressButton,
  reportFare,
} from '../support/actions.js';
import { failRequests, setOffline, stallRequests } from '../support/network.js';
import { captureScreen } from './support/capture.js';
import { test } from './support/fixtures.js';

const ROUTE_SCENES = [
  { name: 'route-detail-no-fare', originName: 'Kejetia', destName: 'Sofoline' },
  { name: 'route-detail-highest-fare', originName: 'Circle', destName: 'Asafo' },
  { name: 'route-detail-fare-change', originName: 'Madina', destName: 'Dome' },
];

for (const { name, originName, destName } of ROUTE_SCENES) {
  test(name, async ({ openApp }) => {
    const page = await openApp();
    await openRouteDetail(page, originName, destName);
    await captureScreen(page, name);
  });
}

test('route detail', async ({ openApp }) => {
  const page = await openApp();
  await openRouteDetail(page, 'Madina', 'Circle');
  await getText(page, 'Range').waitFor();
  await captureScreen(page, 'route-detail');

  await getText(page, 'Latest reports').evaluate((heading) => heading.scrollIntoView());
  await captureScreen(page, 'route-detail-reports');
});

test('route detail loading', async ({ openApp }) => {
  const page = await openApp({ preparePage: (page) => stallRequests(page, '**/routes/*') });
  await openRouteDetail(page, 'Madina', 'Circle');
  await captureScreen(page, 'route-detail-loading');
});

test('route detail error', async ({ openApp }) => {
  const page = await openApp({ preparePage: (page) => failRequests(page, '**/routes/*') });
  await openRouteDetail(page, 'Madina', 'Circle');
  await getText(page, 'Something went wrong').waitFor();
  await captureScreen(page, 'route-detail-error');

  await failRequests(page, '**/routes/*', { status: 404, code: 'route_not_found' });
  await pressButton(page, 'Try again');
  await getText(page, 'This route was removed').waitFor();
  await captureScreen(page, 'route-detail-removed');
});

test('report fare', async ({ openApp, server }) => {
  const page = await openApp({ session: await server.signInUser() });
  await openRouteDetail(page, 'Madina', 'Circle');
  await pressButton(page, 'Report fare');
  await captureScreen(page, 'report-fare-empty');

  await fillField(page, 'Amount paid in GHS', '200.01');
  await pressButton(page, 'Send report');
  await captureScreen(page, 'report-fare-invalid');

  await page.getByRole('radio', { name: '9.50' }).click();
  await captureScreen(page, 'report-fare');

  await pressButton(page, 'Close');
  await captureScreen(page, 'report-fare-discard');

  await pressButton(page, 'Keep editing');
  await pressButton(page, 'Send report');
  await getText(page, 'You earned 10 points').waitFor();
  await captureScreen(page, 'report-fare-sent');
});

test('report fare offline', async ({ openApp, commuterSession }) => {
  const page = await openApp({ session: commuterSession });
  await openRouteDetail(page, 'Madina', 'Lapaz');
  await getText(page, 'Range').waitFor();
  await setOffline(page, true);
  await reportFare(page, '8');
  await captureScreen(page, 'route-detail-pending');

  await pressButton(page, '1 pending');
  await captureScreen(page, 'outbox');

  await failRequests(page, '**/fare-reports', { status: 404, code: 'route_not_found' });
  await setOffline(page, false);
  await getText(page, 'Not sent · This route was removed').waitFor();
  await captureScreen(page, 'outbox-failed');
});
