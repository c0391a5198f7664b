import { MINUTE_MS } from '@trofare/common/time.js';
import {
  clock,
  createItem,
  createTestUser,
  getAccount,
  ITEM_KINDS,
  OTHER_ROUTE_ID,
  postFareReport,
  postIncident,
  postQueueReport,
  sendRequest,
  setUpTestServer,
  testServer,
} from '../support/index.js';
import { runWithRowLocked, waitForBlockedQueries } from '../support/row-locks.js';

setUpTestServer();

const COOLDOWN_AWARD = { points: 0, reason: 'cooldown' };
const DAILY_LIMIT_AWARD = { points: 0, reason: 'daily_limit' };
const NEXT_MONDAY = '2027-03-15T00:00:00Z';

/** Creates a queue report that is recorded as having earned its author `points` today. */
async function createReportWorth(points) {
  const report = await createItem('queue');
  const { PointEvent, User } = testServer.context.models;
  await PointEvent.update({ points, awardedPoints: points }, { where: { refId: report.id } });
  await User.update({ points, weeklyPoints: points }, { where: { id: report.user.id } });
  return report;
}

function deleteReport({ user, url }) {
  return sendRequest(user, 'DELETE', url);
}

it.each([
  ['fare', 86_400, { points: 10, reason: null }],
  ['fare', 86_401, { points: 0, reason: 'stale' }],
  ['queue', 2700, { points: 5, reason: null }],
  ['queue', 2701, { points: 0, reason: 'stale' }],
  ['incident', 7199, { points: 8, reason: null }],
  ['incident', 7200, { points: 0, reason: 'stale' }],
])('awards a %s report that is %i s old %j', async (kind, ageSeconds, award) => {
  const response = await ITEM_KINDS[kind].postItem(await createTestUser(), { ageSeconds });

  expect(response.body.award).toEqual(award);
});

describe('cooldown', () => {
  it.each([
    [30 * MINUTE_MS - 1, 0],
    [30 * MINUTE_MS, 10],
  ])('after %i ms awards %i points', async (elapsedMs, points) => {
    const { user } = await createItem('fare');
    clock.advanceTime(elapsedMs);

    expect((await postFareReport(user)).body.award.points).toBe(points);
  });

  it('is per route', async () => {
    const { user } = await createItem('fare');

    expect((await postFareReport(user, { routeId: OTHER_ROUTE_ID })).body.award.points).toBe(10);
  });

  it('is per kind', async () => {
    const { user } = await createItem('queue', { stationId: 'madina' });

    expect((await postIncident(user, { stationId: 'madina' })).body.award.points).toBe(8);
  });

  it('is shared by incidents without a station', async () => {
    const { user } = await createItem('incident', { stationId: null, lat: 5.6, lng: -0.2 });

    const response = await postIncident(user, { stationId: null, lat: 6.7, lng: -1.6 });

    expect(response.body.award).toEqual(COOLDOWN_AWARD);
  });

  it('is not restarted by a report that earns nothing', async () => {
    const { user } = await createItem('fare');
    clock.advanceTime(20 * MINUTE_MS);
    await postFareReport(user);
    clock.advanceTime(10 * MINUTE_MS);

    expect((await postFareReport(user)).body.award.points).toBe(10);
  });

  it('counts from the time of receipt', async () => {
    const { user } = await createItem('fare', { ageSeconds: 3600 });

    expect((await postFareReport(user)).body.award).toEqual(COOLDOWN_AWARD);
  });

  it('spans midnight', async () => {
    clock.setTime('2027-03-10T23:50:00Z');
    const { user } = await createItem('fare');
    clock.advanceTime(20 * MINUTE_MS);

    expect((await postFareReport(user)).body.award).toEqual(COOLDOWN_AWARD);
  });

  it('is not reset by a deletion', async () => {
    const report = await createItem('fare');
    await deleteReport(report);

    expect((await postFareReport(report.user)).body.award).toEqual(COOLDOWN_AWARD);
  });
});

describe('daily limit', () => {
  it.each([
    [190, { points: 10, reason: null }],
    [195, { points: 5, reason: 'daily_limit' }],
    [200, DAILY_LIMIT_AWARD],
  ])('at %i points awards a fare report %j', async (points, award) => {
    const { user } = await createReportWorth(points);

    expect((await postFareReport(user)).body.award).toEqual(award);
  });

  it('resets at midnight', async () => {
    const { user } = await createReportWorth(200);
    clock.setTime('2027-03-11T00:00:00Z');

    expect((await postFareReport(user)).body.award.points).toBe(10);
  });

  it('is not reset by a deletion', async () => {
    const report = await createReportWorth(200);
    await deleteReport(report).expect(204);

    expect((await postFareReport(report.user)).body.award).toEqual(DAILY_LIMIT_AWARD);
  });
});

describe('at 95 points', () => {
  it('raises the level with a fare report', async () => {
    const response = await postFareReport(await createTestUser({ points: 95 }));

    expect(response.body.user).toMatchObject({ points: 105, level: 'regular' });
  });

  it('lowers the level when that report is deleted', async () => {
    const report = await createItem('fare', {}, await createTestUser({ points: 95 }));

    await deleteReport(report);

    expect(await getAccount(report.user)).toMatchObject({ points: 95, level: 'passenger' });
  });

  it('removes the points once when the deletion is repeated', async () => {
    const report = await createItem('fare', {}, await createTestUser({ points: 95 }));

    await Promise.all([deleteReport(report), deleteReport(report)]);

    expect((await getAccount(report.user)).points).toBe(95);
  });
});

it('removes no points for a deleted report that earned none', async () => {
  const { user } = await createItem('fare');

  await deleteReport(await createItem('fare', {}, user));

  expect((await getAccount(user)).points).toBe(10);
});

describe('weekly points', () => {
  it.each([
    ['2027-03-14T23:59:59.999Z', 10],
    [NEXT_MONDAY, 0],
  ])('at %s are %i', async (timestamp, weeklyPoints) => {
    const { user } = await createItem('fare');

    clock.setTime(timestamp);

    expect(await getAccount(user)).toMatchObject({ points: 10, weeklyPoints });
  });

  it("include a report that waited for its user's lock until Monday", async () => {
    const user = await createTestUser();
    let responsePromise;

    await runWithRowLocked('User', user.id, async () => {
      // A supertest request is sent when its `then` is called.
      responsePromise = postFareReport(user).then();
      await waitForBlockedQueries(1);
      clock.setTime(NEXT_MONDAY);
    });

    expect((await responsePromise).body.user.weeklyPoints).toBe(10);
  });

  it("are not reduced by deleting last week's report", async () => {
    const report = await createItem('fare');
    clock.setTime(NEXT_MONDAY);
    await postQueueReport(report.user);

    await deleteReport(report);

    expect(await getAccount(report.user)).toMatchObject({ points: 5, weeklyPoints: 5 });
  });
});
