import {
  fillField,
  getButton,
  getText,
  openRouteDetail,
  openTab,
  pressButton,
  reportFare,
} from '../support/actions.js';
import { failRequests, setOffline, stallRequests } from '../support/network.js';
import { captureScreen } from './support/capture.js';
import { test } from './support/fixtures.js';

const LONG_NICKNAME = 'MadinaMorningWatcher';
const FARE_REPORT = { routeId: 'madina_circle', amount: 9.5, vehicle: 'trotro' };

async function openMe(openApp, options) {
  const page = await openApp(options);
  await openTab(page, 'Me');
  return page;
}

test('me', async ({ openApp, commuterSession }) => {
  const page = await openMe(openApp, { session: commuterSession });
  await getText(page, /^You are \d/).waitFor();
  await captureScreen(page, 'me');

  await pressButton(page, /^My commute/);
  await captureScreen(page, 'me-commute-menu');

  await pressButton(page, 'Change commute');
  await page.getByRole('searchbox', { name: 'Station or route' }).fill('Madina');
  await captureScreen(page, 'choose-commute');

  await page.getByRole('searchbox', { name: 'Station or route' }).fill('Zzzz');
  await captureScreen(page, 'choose-commute-empty');
});

test('me as a new admin', async ({ openApp, server }) => {
  const session = await server.signInUser({ displayName: LONG_NICKNAME, role: 'admin' });
  const page = await openMe(openApp, { session });
  await captureScreen(page, 'me-new-admin');

  await pressButton(page, 'Change nickname');
  await fillField(page, 'Nickname', 'KaneshieMarketRunner');
  await pressButton(page, 'Save nickname');
  await getText(page, 'Another rider has that nickname').waitFor();
  await captureScreen(page, 'edit-nickname');
});

test('me as a guest', async ({ openApp }) => {
  const page = await openMe(openApp);
  await captureScreen(page, 'me-guest');

  for (const [name, buttonName] of [
    ['community-rules', /^Community rules/],
    ['privacy', /^Privacy/],
    ['about', /^About TroFare/],
    ['leaderboard-guest', /^Leaderboard/],
  ]) {
    await pressButton(page, buttonName);
    await captureScreen(page, name);
    await pressButton(page, 'Back');
  }
});

test('me loading', async ({ openApp, commuterSession }) => {
  const page = await openMe(openApp, {
    session: commuterSession,
    preparePage: (page) => stallRequests(page, /\/(me|leaderboard)\b/),
  });
  await captureScreen(page, 'me-loading');

  await pressButton(page, /^Leaderboard/);
  await captureScreen(page, 'leaderboard-loading');
});

test('me offline', async ({ openApp, commuterSession }) => {
  const page = await openApp({ session: commuterSession });
  await openRouteDetail(page, 'Madina', 'Circle');
  await getText(page, 'Range').waitFor();
  await setOffline(page, true);
  await reportFare(page, '9.50');
  await pressButton(page, 'Back');
  await openTab(page, 'Me');
  await page.clock.fastForward('00:05');
  await captureScreen(page, 'me-offline');

  await pressButton(page, 'Sign out');
  await captureScreen(page, 'me-sign-out');

  await pressButton(page, 'Stay signed in');
  await pressButton(page, /^My reports/);
  await captureScreen(page, 'my-reports-pending');
});

test('level-up', async ({ openApp, server }) => {
  const page = await openApp({ session: await server.signInUser({ points: 1495 }) });
  await openRouteDetail(page, 'Madina', 'Circle');
  await reportFare(page, '9.50');
  await getText(page, 'You are now a Road Master').waitFor();
  await getButton(page, 'Report fare').waitFor();
  // The banner would leave before every variant is captured.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 1000);
  await captureScreen(page, 'level-up');
});

test('leaderboard', async ({ openApp, commuterSession }) => {
  const page = await openMe(openApp, { session: commuterSession });
  await pressButton(page, /^Leaderboard/);
  await captureScreen(page, 'leaderboard');
});

test('leaderboard with few riders', async ({ openApp, server }) => {
  await server.context.models.User.update({ weeklyPoints: 0 }, { where: {} });
  const page = await openMe(openApp, { session: await server.signInUser() });
  await pressButton(page, /^Leaderboard/);
  await captureScreen(page, 'leaderboard-empty');

  const session = await server.signInUser({ displayName: LONG_NICKNAME });
  await server.postJson('/fare-reports', FARE_REPORT, session);
  await server.postJson('/fare-reports', FARE_REPORT);
  const leaderPage = await openMe(openApp, { session });
  await pressButton(leaderPage, /^Leaderboard/);
  await captureScreen(leaderPage, 'leaderboard-tie');
});

test('my reports', async ({ openApp, server, commuterSession, adminSession }) => {
  const postFare = (fields) =>
    server.postJson('/fare-reports', { ...FARE_REPORT, ...fields }, commuterSession);
  const { fareReport } = await postFare({ routeId: 'madina_lapaz' });
  await server.postJson(`/admin/review/fare/${fareReport.id}/hide`, {}, adminSession);
  await postFare({ amount: 200, note: 'The mate charged for my two sacks of yam as well.' });
  await server.postJson(
    '/incidents',
    { type: 'police_checkpoint', stationId: 'madina', note: 'They are stopping every car.' },
    commuterSession,
  );
  const page = await openMe(openApp, { session: commuterSession });
  await pressButton(page, /^My reports/);
  await getText(page, 'Not counted yet').first().waitFor();
  await captureScreen(page, 'my-reports');

  await openTab(page, 'Queues');
  await captureScreen(page, 'my-reports-queues');

  await openTab(page, 'Incidents');
  await pressButton(page, /^Police checkpoint/);
  await captureScreen(page, 'my-reports-menu');
});

test('my reports without data', async ({ openApp, server }) => {
  const page = await openMe(openApp, { session: await server.signInUser() });
  await pressButton(page, /^My reports/);
  await getText(page, 'No fares reported yet').waitFor();
  await captureScreen(page, 'my-reports-empty');

  await failRequests(page, '**/me/reports*');
  await openTab(page, 'Queues');
  await getText(page, 'Something went wrong').waitFor();
  await captureScreen(page, 'my-reports-error');
});

test('privacy and account', async ({ openApp, server }) => {
  const session = await server.signInUser();
  const authorSession = await server.signInUser({ displayName: LONG_NICKNAME });
  const { post } = await server.postJson('/posts', { text: 'Cheap phones' }, authorSession);
  await server.postJson(`/posts/${post.id}/block-author`, {}, session);
  const page = await openMe(openApp, { session });
  await pressButton(page, /^Privacy and account/);
  await captureScreen(page, 'account');

  await pressButton(page, /^Blocked riders/);
  await captureScreen(page, 'blocked-riders');

  await pressButton(page, `Unblock ${LONG_NICKNAME}`);
  await getText(page, 'Nobody is blocked').waitFor();
  await captureScreen(page, 'blocked-riders-empty');

  await pressButton(page, 'Back');
  await page.clock.fastForward('00:05');
  await pressButton(page, /^Delete account/);
  await captureScreen(page, 'delete-account');

  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete for good');
  await getText(page, 'You are riding as a guest').waitFor();
  await captureScreen(page, 'delete-account-done');
});
