import { expect } from '@playwright/test';
import {
  fillField,
  getButton,
  openMeRow,
  openTab,
  pickStation,
  pressButton,
  searchTrip,
} from '../support/actions.js';
import { test } from '../support/fixtures.js';

/** Opens a section from the hub, saves a new record with `fillForm`, and returns to the hub. */
async function createRecord(page, sectionName, noun, fillForm) {
  await pressButton(page, new RegExp(`^${sectionName},`));
  await pressButton(page, `Add a ${noun}`);
  await fillForm();
  await pressButton(page, `Save ${noun}`);
  await page.getByRole('searchbox', { name: `Search ${noun}s` }).waitFor();
  await pressButton(page, 'Back');
}

async function chooseStation(page, fieldLabel, stationName) {
  await pressButton(page, new RegExp(`^${fieldLabel}, `));
  await pickStation(page, stationName);
}

test("a guest's open app shows each record that an admin creates", async ({ openApp, server }) => {
  const guestPage = await openApp();
  const page = await openApp({ session: await server.signInUser({ role: 'admin' }) });
  await openMeRow(page, 'Admin');

  await createRecord(page, 'Stations', 'station', async () => {
    await fillField(page, 'Name', 'Oyibi');
    await page.getByRole('radio', { name: 'Both' }).click();
    await fillField(page, 'Coordinates', '5.8° N, 0.12° W');
  });
  await createRecord(page, 'Routes', 'route', async () => {
    await chooseStation(page, 'From', 'Madina');
    await chooseStation(page, 'To', 'Oyibi');
  });
  await createRecord(page, 'Train lines', 'line', async () => {
    await fillField(page, 'Name', 'Oyibi – Afienya');
    for (const stationName of ['Oyibi', 'Afienya']) {
      await pressButton(page, 'Add a station');
      await pickStation(page, stationName);
    }
  });
  await createRecord(page, 'Departures', 'departure', async () => {
    await pressButton(page, /^Line, /);
    await pressButton(page, 'Oyibi – Afienya');
    await pressButton(page, /^Leaves at/);
    await pressButton(page, 'Save');
  });

  await searchTrip(guestPage, 'Madina', 'Oyibi');
  await expect(getButton(guestPage, /^Take an Oyibi car, At Madina/).first()).toBeVisible();
  await openTab(guestPage, 'Trains');
  await expect(guestPage.getByRole('heading', { name: 'Oyibi – Afienya' })).toBeVisible();
  await expect(guestPage.getByLabel(/06:00 to Afienya.*Oyibi/)).toBeVisible();
});
