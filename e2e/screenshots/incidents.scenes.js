import { HOUR_MS } from '@trofare/common/time.js';
import {
  fillField,
  getText,
  openMeRow,
  openTab,
  pickStation,
  pressButton,
} from '../support/actions.js';
import { failRequests, setOffline, stallRequests } from '../support/network.js';
import { captureScreen } from './support/capture.js';
import { NEAR_MADINA, test } from './support/fixtures.js';

const INCIDENTS_BUTTON = /^(\d+ )?incidents?$/i;
const LONGEST_NOTE =
  'Police are stopping every car on both sides of the road and checking papers one by one. The line already reaches the roundabout, so go round';

test('incidents list', async ({ openApp, commuterSession }) => {
  const page = await openApp({ session: commuterSession, position: NEAR_MADINA });
  await pressButton(page, INCIDENTS_BUTTON);
  await getText(page, 'You reported this').waitFor();
  await captureScreen(page, 'incidents');

  await pressButton(page, 'Report incident');
  await page.getByRole('radio', { name: 'Accident' }).click();
  await captureScreen(page, 'report-incident');
});

test('incidents without location', async ({ openApp, commuterSession }) => {
  const page = await openApp({ session: commuterSession });
  await pressButton(page, INCIDENTS_BUTTON);
  await pressButton(page, 'Report incident');
  await pressButton(page, 'Send report');
  await captureScreen(page, 'report-incident-invalid');

  await page.getByRole('radio', { name: 'Police checkpoint' }).click();
  await pressButton(page, /^Where is it/);
  await pickStation(page, 'Dansoman SSNIT Flats');
  await fillField(page, 'Add a note (optional)', LONGEST_NOTE);
  await captureScreen(page, 'report-incident-station');

  await setOffline(page, true);
  await pressButton(page, 'Send report');
  await captureScreen(page, 'incidents-pending');
});

test('incidents empty', async ({ openApp, server }) => {
  server.context.clock.advanceTime(6 * HOUR_MS);
  const page = await openApp();
  await pressButton(page, INCIDENTS_BUTTON);
  await getText(page, 'No incidents reported').waitFor();
  await captureScreen(page, 'incidents-empty');
});

test('incidents loading', async ({ openApp }) => {
  const page = await openApp({ preparePage: (page) => stallRequests(page, '**/incidents') });
  await pressButton(page, INCIDENTS_BUTTON);
  await captureScreen(page, 'incidents-loading');
});

test('incidents error', async ({ openApp }) => {
  const page = await openApp({ preparePage: (page) => failRequests(page, '**/incidents') });
  await pressButton(page, INCIDENTS_BUTTON);
  await getText(page, 'Something went wrong').waitFor();
  await captureScreen(page, 'incidents-error');
});

test('incidents edit', async ({ openApp, commuterSession }) => {
  const page = await openApp({ session: commuterSession });
  await openMeRow(page, 'My reports');
  await openTab(page, 'Incidents');
  await pressButton(page, /^Traffic/);
  await pressButton(page, 'Edit report');
  await captureScreen(page, 'report-incident-edit');
});
