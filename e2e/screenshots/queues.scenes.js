import { fillField, getText, openMeRow, openTab, pressButton } from '../support/actions.js';
import { failRequests, setOffline, stallRequests } from '../support/network.js';
import { captureScreen } from './support/capture.js';
import { NEAR_MADINA, test } from './support/fixtures.js';

function searchStation(page, query) {
  return page.getByRole('searchbox', { name: 'Find a station' }).fill(query);
}

async function openStation(page, name) {
  await openTab(page, 'Queues');
  await searchStation(page, name);
  await getText(page, 'Matching stations').waitFor();
  await pressButton(page, new RegExp(`^${name},`));
}

test('queues list', async ({ openApp }) => {
  const page = await openApp({ position: NEAR_MADINA });
  await openTab(page, 'Queues');
  await getText(page, '20 min wait').waitFor();
  await captureScreen(page, 'queues');

  await searchStation(page, 'tema');
  await captureScreen(page, 'queues-search');

  await searchStation(page, 'Zzzzzz');
  await captureScreen(page, 'queues-no-match');
});

test('queues without location', async ({ openApp, commuterSession }) => {
  const page = await openApp({ session: commuterSession });
  await openTab(page, 'Queues');
  await getText(page, 'My commute first').waitFor();
  await captureScreen(page, 'queues-no-location');
});

test('queues loading', async ({ openApp }) => {
  const page = await openApp({
    preparePage: (page) => stallRequests(page, '**/{queues,stations/*}'),
  });
  await openTab(page, 'Queues');
  await captureScreen(page, 'queues-loading');

  await openStation(page, 'Madina');
  await captureScreen(page, 'station-detail-loading');
});

test('queues error', async ({ openApp }) => {
  const page = await openApp({
    preparePage: (page) => failRequests(page, '**/{queues,stations/*}'),
  });
  await openTab(page, 'Queues');
  await getText(page, 'Something went wrong').waitFor();
  await captureScreen(page, 'queues-error');

  await openStation(page, 'Madina');
  await getText(page, 'Something went wrong').waitFor();
  await captureScreen(page, 'station-detail-error');

  await failRequests(page, '**/stations/*', { status: 404, code: 'station_not_found' });
  await pressButton(page, 'Try again');
  await getText(page, 'This station was removed').waitFor();
  await captureScreen(page, 'station-detail-removed');
});

test('station detail of a busy station', async ({ openApp }) => {
  const page = await openApp({ position: NEAR_MADINA });
  await openStation(page, 'Madina');
  await getText(page, 'Last 3 hours').waitFor();
  await captureScreen(page, 'station-detail');

  await pressButton(page, '8 more');
  await getText(page, 'Latest reports').evaluate((heading) => heading.scrollIntoView());
  await captureScreen(page, 'station-detail-reports');
});

test('station detail of a rail station', async ({ openApp }) => {
  const page = await openApp();
  await openStation(page, 'Tema Harbour');
  await getText(page, 'No recent report').waitFor();
  await captureScreen(page, 'station-detail-rail');
});

test('station detail of a minor station', async ({ openApp }) => {
  const page = await openApp();
  await openStation(page, 'Dansoman SSNIT Flats');
  await getText(page, 'No recent report').waitFor();
  await captureScreen(page, 'station-detail-no-report');
});

test('report queue', async ({ openApp, commuterSession }) => {
  const page = await openApp({ session: commuterSession, position: NEAR_MADINA });
  await openStation(page, 'Madina');
  await getText(page, 'Last 3 hours').waitFor();
  await pressButton(page, 'Report queue');
  await fillField(page, 'Wait in minutes (optional)', '181');
  await pressButton(page, 'Send report');
  await captureScreen(page, 'report-queue-invalid');

  await page.getByRole('radio', { name: 'Long', exact: true }).click();
  await fillField(page, 'Wait in minutes (optional)', '');
  await captureScreen(page, 'report-queue');

  await setOffline(page, true);
  await pressButton(page, 'Send report');
  await captureScreen(page, 'station-detail-pending');

  await pressButton(page, 'Back');
  await pressButton(page, 'Clear search');
  await captureScreen(page, 'queues-pending');
});

test('report queue edit', async ({ openApp, commuterSession }) => {
  const page = await openApp({ session: commuterSession });
  await openMeRow(page, 'My reports');
  await openTab(page, 'Queues');
  await pressButton(page, /^Short queue/);
  await pressButton(page, 'Edit report');

  await captureScreen(page, 'report-queue-edit');
});
