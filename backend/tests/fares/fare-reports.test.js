import { DAY_MS, HOUR_MS } from '@trofare/common/time.js';
import {
  clock,
  createItem,
  createRouteWithFares,
  createTestUser,
  createTestUsers,
  describeError,
  getAccount,
  getRouteDetail,
  OTHER_ROUTE_ID,
  postFareReport,
  sendRequest,
  setUpTestServer,
  START_TIME,
} from '../support/index.js';

setUpTestServer();

async function createUserAtReportLimit() {
  const user = await createTestUser();
  await Promise.all(Array.from({ length: 5 }, () => postFareReport(user).expect(201)));
  return user;
}

describe('validation', () => {
  it.each([0.5, 1.15, 8.2, 200])('stores an amount of %d exactly', async (amount) => {
    expect((await createItem('fare', { amount })).amount).toBe(amount);
  });

  it.each([
    { amount: 0.49 },
    { amount: 200.01 },
    { amount: 6.505 },
    { amount: '6' },
    { vehicle: 'taxi' },
    { ageSeconds: -1 },
    { ageSeconds: 31_536_001 },
    { id: '7' },
    { points: 100 },
  ])('rejects %j', async (fields) => {
    const response = await postFareReport(await createTestUser(), fields);

    expect(Object.keys(response.body.error.fields)).toEqual(Object.keys(fields));
  });

  it('names the range of amount in its error', async () => {
    const response = await postFareReport(await createTestUser(), { amount: 250 });

    expect(response.body.error.message).toBe('amount must be between 0.50 and 200.00, got 250');
  });

  it.each([
    [140, 201],
    [141, 400],
  ])('answers a note of %i emoji with %i', async (length, status) => {
    const response = await postFareReport(await createTestUser(), { note: '🚐'.repeat(length) });

    expect(response.status).toBe(status);
  });

  it.each(['', ' \n', null])('stores the note %j as null', async (note) => {
    expect((await createItem('fare', { note })).note).toBeNull();
  });
});

describe('report limit', () => {
  it('rejects a sixth report on a route within 24 hours', async () => {
    const user = await createUserAtReportLimit();
    clock.advanceTime(DAY_MS - 1);

    expect(describeError(await postFareReport(user))).toBe('409 report_limit');
  });

  it('accepts a sixth report after 24 hours', async () => {
    const user = await createUserAtReportLimit();
    clock.advanceTime(DAY_MS);

    expect((await postFareReport(user)).status).toBe(201);
  });

  it('accepts a sixth report on another route', async () => {
    const user = await createUserAtReportLimit();

    expect((await postFareReport(user, { routeId: OTHER_ROUTE_ID })).status).toBe(201);
  });
});

describe('50 simultaneous reports', () => {
  it('earn one user 10 points in all', async () => {
    const user = await createTestUser();

    await Promise.all(Array.from({ length: 50 }, () => postFareReport(user)));

    expect((await getAccount(user)).points).toBe(10);
  });

  it('by one user stop at the report limit', async () => {
    const user = await createTestUser();

    await Promise.all(Array.from({ length: 50 }, () => postFareReport(user)));

    expect((await getRouteDetail()).route.reportCount).toBe(5);
  });

  it('by different users are all counted', async () => {
    const users = await createTestUsers(50);

    await Promise.all(users.map((user) => postFareReport(user)));

    expect((await getRouteDetail()).route.reportCount).toBe(50);
  });
});

describe('editing', () => {
  it('recalculates the fare', async () => {
    const report = await createItem('fare', { amount: 6 });
    await createRouteWithFares([5, 7]);

    await sendRequest(report.user, 'PATCH', report.url, { amount: 6.5 });

    expect((await getRouteDetail()).route.currentFare).toBe(6.5);
  });

  it("keeps the points when a route's only report is corrected", async () => {
    const report = await createItem('fare', { amount: 60 });

    const response = await sendRequest(report.user, 'PATCH', report.url, { amount: 6 });

    expect(response.body.user.points).toBe(10);
  });

  it('changes only the given fields', async () => {
    const report = await createItem('fare', { note: 'Rush hour' });
    clock.advanceTime(HOUR_MS);

    const response = await sendRequest(report.user, 'PATCH', report.url, { vehicle: 'bus' });

    expect(response.body.fareReport).toMatchObject({
      vehicle: 'bus',
      amount: 6,
      note: 'Rush hour',
      observedAt: START_TIME,
    });
  });

  it('rejects a change of route', async () => {
    const report = await createItem('fare');

    const response = await sendRequest(report.user, 'PATCH', report.url, {
      routeId: OTHER_ROUTE_ID,
    });

    expect(describeError(response)).toBe('400 invalid_input');
  });
});

it('removes a deleted report from its route', async () => {
  const report = await createItem('fare');
  await getRouteDetail();

  await sendRequest(report.user, 'DELETE', report.url);

  expect(await getRouteDetail()).toMatchObject({ route: { currentFare: null }, fareReports: [] });
});
