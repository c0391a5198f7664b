import {
  failRequests,
  getText,
  pickStation,
  pressButton,
  searchTrip,
  setOffline,
  stallRequests,
} from '../support/actions.js';
import { captureScreen } from './support/capture.js';
import { NEAR_MADINA, test } from './support/fixtures.js';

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

  await page.getByRole('searchbox').fill('Wa Central Market');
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

test('itineraries', async ({ openApp }) => {
  const page = await openApp();
  await searchTrip(page, 'Kasoa', 'Osu');
  await captureScreen(page, 'itineraries');

  await searchTrip(page, 'Legon', '37');
  await captureScreen(page, 'itineraries-passing-car');

  await searchTrip(page, 'Dansoman SSNIT Flats', 'Ashongman Estates');
  await captureScreen(page, 'itineraries-long-names');

  await searchTrip(page, 'Tamale', 'Osu');
  await captureScreen(page, 'itineraries-empty');
});
