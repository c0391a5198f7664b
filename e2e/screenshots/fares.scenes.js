import { getText, openTab, pickStation, pressButton, searchTrip } from '../support/actions.js';
import { failRequests, setOffline, stallRequests } from '../support/network.js';
import { captureScreen } from './support/capture.js';
import { NEAR_MADINA, test } from './support/fixtures.js';

const LONGEST_ROUTE_ID = 'dansoman-ssnit-flats_circle';

test('fares', async ({ openApp, commuterSession }) => {
  const page = await openApp({ session: commuterSession, position: NEAR_MADINA });
  await getText(page, 'Live').waitFor();
  await captureScreen(page, 'fares-fare-change');

  await pressButton(page, /^Dismiss: Fares went up/);
  await captureScreen(page, 'fares');

  await setOffline(page, true);
  await getText(page, /^Offline/).waitFor();
  await captureScreen(page, 'fares-offline');
});

test('fares without location', async ({ openApp }) => {
  const page = await openApp();
  await getText(page, 'Live').waitFor();
  await captureScreen(page, 'fares-guest-no-location');

  await pressButton(page, 'From which station?');
  await captureScreen(page, 'station-picker');

  await page.getByRole('searchbox').fill('Zuarungu');
  await getText(page, 'No station found').waitFor();
  await captureScreen(page, 'station-picker-empty');

  await pickStation(page, 'Tamale');
  await captureScreen(page, 'fares-empty');
});

test('fares loading', async ({ openApp }) => {
  const page = await openApp({
    position: NEAR_MADINA,
    preparePage: (page) => stallRequests(page, '**/routes'),
  });
  await getText(page, 'Routes near you').waitFor();
  await captureScreen(page, 'fares-loading');
});

test('fares error', async ({ openApp }) => {
  const page = await openApp({
    position: NEAR_MADINA,
    preparePage: (page) => failRequests(page, '**/routes'),
  });
  await getText(page, 'Could not refresh').waitFor();
  await captureScreen(page, 'fares-error');
});

test('first launch offline', async ({ openApp, server }) => {
  const page = await openApp({
    position: NEAR_MADINA,
    preparePage: (page) => stallRequests(page, `http://127.0.0.1:${server.port}/**`),
  });
  await getText(page, 'Routes near you').waitFor();
  await setOffline(page, true);
  await getText(page, 'Offline').waitFor();
  await captureScreen(page, 'first-launch-offline-fares');

  await pressButton(page, /^Madina to Circle/);
  await captureScreen(page, 'first-launch-offline-route-detail');
  await pressButton(page, 'Back');

  for (const tabName of ['Queues', 'Trains', 'Feed']) {
    await openTab(page, tabName);
    await captureScreen(page, `first-launch-offline-${tabName.toLowerCase()}`);
  }
});

test('commute without a fare or a queue', async ({ openApp, server }) => {
  const page = await openApp({
    session: await server.signInUser({ savedRouteId: LONGEST_ROUTE_ID }),
  });
  await getText(page, 'No recent report').waitFor();

  await captureScreen(page, 'commute-no-reports');
});

test('commute with the highest fare', async ({ openApp, server }) => {
  await server.postJson('/fare-reports', {
    routeId: LONGEST_ROUTE_ID,
    amount: 200,
    vehicle: 'bus',
  });
  await server.postJson('/queue-reports', {
    stationId: 'dansoman-ssnit-flats',
    level: 'very_long',
    waitMin: 180,
  });
  const page = await openApp({
    session: await server.signInUser({ savedRouteId: LONGEST_ROUTE_ID }),
  });
  await getText(page, '180 min wait').waitFor();

  await captureScreen(page, 'commute-highest-fare');
});

test('commute error', async ({ openApp, commuterSession }) => {
  const page = await openApp({
    session: commuterSession,
    preparePage: (page) => failRequests(page, '**/{routes,queues}'),
  });
  await getText(page, 'Queue not loaded').waitFor();

  await captureScreen(page, 'commute-error');
});

test('itineraries', async ({ openApp }) => {
  const page = await openApp();
  await searchTrip(page, 'Kasoa', 'Osu');
  await captureScreen(page, 'itineraries');

  await searchTrip(page, 'Legon', '37');
  await captureScreen(page, 'itineraries-passing-car');

  await searchTrip(page, 'Dansoman SSNIT Flats', 'Accra Post Office');
  await captureScreen(page, 'itineraries-long-names');

  await searchTrip(page, 'Tamale', 'Osu');
  await captureScreen(page, 'itineraries-empty');

  await searchTrip(page, 'Circle', 'Circle');
  await captureScreen(page, 'itineraries-same-station');

  await pressButton(page, 'Clear Circle');
  await pressButton(page, 'Clear Circle');
  await captureScreen(page, 'fares-recent-searches');
});
