import { getText, openTab, pressButton } from '../support/actions.js';
import { setOffline } from '../support/network.js';
import { captureScreen } from './support/capture.js';
import { test } from './support/fixtures.js';

const FRIDAY_NIGHT = '2027-01-15T22:00:00Z';

test('trains in the morning', async ({ openApp, commuterSession }) => {
  const page = await openApp({ session: commuterSession });
  await openTab(page, 'Trains');
  await getText(page, 'Delayed').waitFor();
  await captureScreen(page, 'trains');

  await getText(page, 'Sekondi – Takoradi').evaluate((heading) => heading.scrollIntoView());
  await captureScreen(page, 'trains-delayed');

  await pressButton(page, /Report delay$/);
  await captureScreen(page, 'trains-report-delay');
});

test('trains on Friday night', async ({ openApp, server }) => {
  server.context.clock.setTime(FRIDAY_NIGHT);
  const page = await openApp();
  await openTab(page, 'Trains');
  await getText(page, 'Live').waitFor();
  await setOffline(page, true);
  await captureScreen(page, 'trains-offline-night');
});

test('trains empty', async ({ openApp, server }) => {
  const { Departure, RailLine } = server.context.models;
  await Departure.destroy({ where: {} });
  await RailLine.destroy({ where: {} });
  const page = await openApp();
  await openTab(page, 'Trains');
  await getText(page, 'No trains listed').waitFor();
  await captureScreen(page, 'trains-empty');
});
