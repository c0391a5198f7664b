import { expect } from '@playwright/test';
import { MINUTE_MS } from '@trofare/common/time.js';
import { getButton, getText, openTab, pressButton, signInWithEmail } from '../support/actions.js';
import { test } from '../support/fixtures.js';

const STATION_ROW = /^Adenta,/;
const LONG_QUEUE = { stationId: 'adenta', level: 'long' };

test('the queue report sheet opens for a guest after sign-in', async ({ openApp, server }) => {
  const page = await openApp();
  await openTab(page, 'Queues');
  await pressButton(page, STATION_ROW);

  await pressButton(page, 'Report queue');
  await signInWithEmail(page, server, 'rider@trofare.test');

  await expect(getText(page, 'How is the queue?')).toBeVisible();
});

test('a 50-minute-old report shows as "No recent report"', async ({ openApp, server }) => {
  await server.postJson('/queue-reports', LONG_QUEUE);
  server.context.clock.advanceTime(50 * MINUTE_MS);

  const page = await openApp();
  await openTab(page, 'Queues');

  await expect(getButton(page, STATION_ROW)).toContainText('No recent report');
});

test('queue:new reaches the Queues tab of a second client', async ({ openApp, server }) => {
  const page = await openApp();
  await openTab(page, 'Queues');
  await getText(page, 'Live').waitFor();

  await server.postJson('/queue-reports', LONG_QUEUE);

  await expect(getButton(page, STATION_ROW)).toContainText('Long');
});

test('queue:new reaches Station detail of a second client', async ({ openApp, server }) => {
  const readerPage = await openApp();
  const reporterPage = await openApp({ session: await server.signInUser() });
  for (const page of [readerPage, reporterPage]) {
    await openTab(page, 'Queues');
    await pressButton(page, STATION_ROW);
    await getText(page, /^Are you there/).waitFor();
  }

  await pressButton(reporterPage, 'Report queue');
  await reporterPage.getByRole('radio', { name: 'Very long' }).click();
  await pressButton(reporterPage, 'Send report');

  await expect(getText(readerPage, 'Very long queue')).toBeVisible();
});
