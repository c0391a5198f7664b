import { expect } from '@playwright/test';
import { SECOND_MS } from '@trofare/common/time.js';
import { openTab } from '../support/actions.js';
import { test } from '../support/fixtures.js';

const DEPARTURE = {
  lineId: 'tema-adomi',
  fromStationId: 'rail-tema-harbour',
  toStationId: 'rail-afienya',
  departTime: '10:00',
  days: [0, 1, 2, 3, 4, 5, 6],
};

for (const [timezoneId, deviceTime] of [
  ['Africa/Accra', '09:58:30'],
  ['Africa/Lagos', '10:58:30'],
]) {
  test(`a 10:00 train counts down from 01:30 at ${deviceTime} in ${timezoneId}`, async ({
    openApp,
    server,
  }) => {
    await server.postJson(
      '/admin/departures',
      DEPARTURE,
      await server.signInUser({ role: 'admin' }),
    );
    server.context.clock.setTime('2027-01-13T09:50:00Z');
    const page = await openApp({ timezoneId });
    await openTab(page, 'Trains');
    const row = page.getByLabel(/^10:00 to Afienya/);
    await row.waitFor();

    await page.clock.pauseAt('2027-01-13T09:58:30Z');
    await expect(row).toContainText('01:30');

    await page.clock.runFor(SECOND_MS);
    await expect(row).toContainText('01:29');
  });
}
