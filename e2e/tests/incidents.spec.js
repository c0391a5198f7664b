import { expect } from '@playwright/test';
import { HOUR_MS } from '@trofare/common/time.js';
import { getText, openRouteDetail, pickStation, pressButton } from '../support/actions.js';
import { test } from '../support/fixtures.js';

const ACCIDENT = { type: 'accident', stationId: '37' };
const EXACT_POSITION = { lat: 5.678912, lng: -0.171234 };

async function startTrafficReport(page) {
  await pressButton(page, 'Incidents');
  await pressButton(page, 'Report incident');
  await page.getByRole('radio', { name: 'Traffic' }).click();
  await getText(page, 'My location, near Madina').waitFor();
}

async function replaceReplyWithGatewayError(route) {
  await route.fulfill({ response: await route.fetch(), status: 502, body: '' });
}

test('an unconfirmed incident is not listed after 2 hours', async ({ openApp, server }) => {
  await server.postJson('/incidents', ACCIDENT);
  server.context.clock.advanceTime(2 * HOUR_MS);

  const page = await openApp();
  await pressButton(page, 'Incidents');

  await expect(getText(page, 'No incidents reported')).toBeVisible();
});

test('incident:new reaches the Incidents list of a second client', async ({ openApp, server }) => {
  const readerPage = await openApp();
  await pressButton(readerPage, 'Incidents');
  await getText(readerPage, 'No incidents reported').waitFor();
  const reporterPage = await openApp({
    session: await server.signInUser(),
    position: EXACT_POSITION,
  });

  await startTrafficReport(reporterPage);
  await pressButton(reporterPage, 'Send report');

  await expect(getText(readerPage, /^Near Madina/)).toBeVisible();
});

test('incident:new reaches Route detail of a second client', async ({ openApp, server }) => {
  const page = await openApp();
  await getText(page, 'Live').waitFor();
  await openRouteDetail(page, 'Madina', 'Circle');

  await server.postJson('/incidents', ACCIDENT);

  await expect(getText(page, 'Accident at 37')).toBeVisible();
});

test('a station chosen after a lost reply replaces the stored incident', async ({
  openApp,
  server,
}) => {
  const page = await openApp({ session: await server.signInUser(), position: EXACT_POSITION });
  await startTrafficReport(page);
  await page.route('**/incidents', replaceReplyWithGatewayError, { times: 1 });
  await pressButton(page, 'Send report');
  await getText(page, 'Retry').waitFor();
  expect(await server.context.models.Incident.count()).toBe(1);

  await pressButton(page, /^Where is it/);
  await pickStation(page, 'Kasoa');
  await pressButton(page, 'Send report');
  await getText(page, 'You earned 8 points').waitFor();

  const incidents = await server.context.models.Incident.findAll({ raw: true });
  expect(incidents).toMatchObject([{ stationId: 'kasoa' }]);
});
