import {
  fillField,
  getButton,
  getText,
  openMeRow,
  pressButton,
  searchTrip,
} from '../support/actions.js';
import { failRequests, setOffline, stallRequests } from '../support/network.js';
import { captureScreen } from './support/capture.js';
import { NEAR_MADINA, test as baseTest } from './support/fixtures.js';

const test = baseTest.extend({
  async hubPage({ openApp, adminSession }, use) {
    const page = await openApp({ session: adminSession, position: NEAR_MADINA });
    await openMeRow(page, 'Admin');
    await getText(page, 'waiting for review').waitFor();
    await use(page);
  },
});

test('admin review', async ({ hubPage: page }) => {
  await captureScreen(page, 'admin');

  await pressButton(page, 'Open Review');
  await captureScreen(page, 'admin-review');

  await pressButton(page, /^More actions for/);
  await pressButton(page, 'Suspend rider');
  await pressButton(page, 'Suspend');
  await pressButton(page, /^Keep hidden:/);
  await page.getByRole('tab', { name: /^Hidden \(/ }).click();
  await captureScreen(page, 'admin-review-hidden');

  await pressButton(page, 'Back');
  await pressButton(page, /^Suspended riders/);
  await getButton(page, /^Lift the/).waitFor();
  await captureScreen(page, 'admin-suspensions');
});

test('admin review of a photo', async ({ openApp, adminSession, server }) => {
  const { Post } = server.context.models;
  const post = await Post.findOne({ order: ['photoKey'] });
  const { userId } = await server.signInUser({ displayName: 'MadinaMorningWatcher' });
  await Post.update(
    {
      userId,
      text: 'The mate charged us double at Shiashie. '.repeat(7),
      createdAt: new Date('2027-01-01'),
    },
    { where: { id: post.id } },
  );
  await server.flagPost(post.id, 3);
  const page = await openApp({ session: adminSession });
  await openMeRow(page, 'Admin');
  await pressButton(page, 'Open Review');
  await getButton(page, /^Open the photo/)
    .first()
    .waitFor();
  await captureScreen(page, 'admin-review-photo');
});

test('admin stations', async ({ hubPage: page }) => {
  await pressButton(page, /^Stations/);
  await captureScreen(page, 'admin-stations');

  await page.getByRole('searchbox').fill('Circle');
  await pressButton(page, /^Circle,/);
  await captureScreen(page, 'admin-station-form');

  await pressButton(page, 'Delete station');
  await captureScreen(page, 'admin-station-in-use');
});

test('admin routes', async ({ hubPage: page }) => {
  await pressButton(page, /^Routes/);
  await captureScreen(page, 'admin-routes');

  await page.getByRole('searchbox').fill('Madina to Circle');
  await pressButton(page, /^Madina to Circle,/);
  await captureScreen(page, 'admin-route-form');
});

test('admin suggestion', async ({ hubPage: page }) => {
  await pressButton(page, 'Open Review');
  await pressButton(page, 'Accept: Route suggestion by WiseVolta');
  await captureScreen(page, 'admin-route-form-suggestion');

  await pressButton(page, 'Add it');
  await fillField(page, 'Coordinates', 'https://maps.app.goo.gl/x5Yz0');
  await pressButton(page, 'Save station');
  await captureScreen(page, 'admin-station-form-invalid');
});

test('admin timetable', async ({ hubPage: page }) => {
  await pressButton(page, /^Train lines/);
  await captureScreen(page, 'admin-lines');

  await pressButton(page, /^Sekondi – Takoradi/);
  await captureScreen(page, 'admin-line-form');

  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await pressButton(page, /^Departures/);
  await captureScreen(page, 'admin-departures');

  await page.getByRole('searchbox').fill('7:20');
  await pressButton(page, /Delayed$/);
  await captureScreen(page, 'admin-departure-form');
});

test('admin new departure', async ({ hubPage: page }) => {
  await pressButton(page, /^Departures/);
  await pressButton(page, 'Add a departure');
  await captureScreen(page, 'admin-departure-form-new');
});

test('admin fare changes', async ({ hubPage: page }) => {
  await pressButton(page, /^National fare changes/);
  await getButton(page, /^Delete the change/).waitFor();
  await setOffline(page, true);
  await captureScreen(page, 'admin-fare-changes-offline');

  await pressButton(page, 'Add a fare change');
  await captureScreen(page, 'admin-fare-change-form');
});

test('admin empty search', async ({ hubPage: page }) => {
  await pressButton(page, /^Stations/);
  await page.getByRole('searchbox').fill('Zuarungu');
  await captureScreen(page, 'admin-stations-empty');
});

test('admin loading', async ({ openApp, adminSession }) => {
  const page = await openApp({ session: adminSession });
  await stallRequests(page, '**/admin/review');
  await openMeRow(page, 'Admin');
  await captureScreen(page, 'admin-loading');

  await pressButton(page, 'Open Review');
  await captureScreen(page, 'admin-review-loading');
});

test('admin error', async ({ openApp, adminSession }) => {
  const page = await openApp({ session: adminSession });
  await failRequests(page, '**/admin/review');
  await openMeRow(page, 'Admin');
  await pressButton(page, 'Open Review');
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'admin-review-error');
});

test('route suggestion', async ({ openApp, commuterSession }) => {
  const page = await openApp({ session: commuterSession });
  await searchTrip(page, 'Tamale', 'Osu');
  await pressButton(page, 'Suggest a route');
  await pressButton(page, /^To: Not listed/);
  await fillField(page, 'To', 'Zuarungu');
  await captureScreen(page, 'suggest-route');
});
