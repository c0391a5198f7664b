import { DAY_MS, SECOND_MS } from '@trofare/common/time.js';
import {
  clock,
  createItem,
  createRouteWithFares,
  describeError,
  getBody,
  getRouteDetail,
  GUEST,
  OTHER_ROUTE_ID,
  ROUTE_ID,
  sendRequest,
  setUpTestServer,
  START_TIME,
} from '../support/index.js';

setUpTestServer();

const DAY_SECONDS = DAY_MS / SECOND_MS;

async function getListedRoute() {
  const { routes } = await getBody('/routes');
  return routes.find(({ id }) => id === ROUTE_ID);
}

describe('current fare', () => {
  it('is null without reports', async () => {
    expect(await getListedRoute()).toMatchObject({ currentFare: null, reportCount: 0 });
  });

  it("is the median of the last 24 hours' reports", async () => {
    await createRouteWithFares([9, 9], { ageSeconds: DAY_SECONDS + 1 });

    expect(await createRouteWithFares([5, 6, 7])).toMatchObject({
      currentFare: 6,
      reportCount: 3,
      minFare: 5,
      maxFare: 7,
      isOlderData: false,
      fareUpdatedAt: START_TIME,
    });
  });

  it('rounds the mean of the middle two amounts half up', async () => {
    expect((await createRouteWithFares([5, 6, 6.01, 7])).currentFare).toBe(6.01);
  });

  it('is older data with fewer than 3 recent reports', async () => {
    expect((await createRouteWithFares([5, 6])).isOlderData).toBe(true);
  });

  it('uses the last 10 reports for older data', async () => {
    const amounts = [3, 3, 5, 5, 5, 5, 5, 7, 7, 7, 7, 7];

    const route = await createRouteWithFares(amounts, { ageSeconds: 3 * DAY_SECONDS });

    expect(route).toMatchObject({ currentFare: 6, reportCount: 10, minFare: 5 });
  });

  it.each([
    [DAY_MS, false],
    [DAY_MS + 1, true],
  ])(
    'after %i ms without a write has isOlderData %s in a cached list',
    async (ageMs, isOlderData) => {
      await createRouteWithFares([5, 6, 7]);
      await getListedRoute();

      clock.advanceTime(ageMs);

      expect((await getListedRoute()).isOlderData).toBe(isOlderData);
    },
  );

  it('drops a report from a cached detail when it passes 24 hours', async () => {
    await createRouteWithFares([9], { ageSeconds: DAY_SECONDS });
    await createRouteWithFares([5, 6, 7]);

    clock.advanceTime(1);

    expect((await getRouteDetail()).route.currentFare).toBe(6);
  });

  it('counts a user with several reports once in riderCount', async () => {
    const { user } = await createItem('fare');
    await createItem('fare', {}, user);

    expect(await createRouteWithFares([6])).toMatchObject({ reportCount: 3, riderCount: 2 });
  });

  it("ignores another route's reports", async () => {
    await createRouteWithFares([12], { routeId: OTHER_ROUTE_ID });

    expect((await getListedRoute()).currentFare).toBeNull();
  });
});

describe('route detail', () => {
  it('lists the last 20 reports, newest first', async () => {
    const amounts = Array.from({ length: 21 }, (_value, index) => 30 + index);
    await createRouteWithFares(amounts);

    const { fareReports } = await getRouteDetail();

    expect(fareReports.map(({ amount }) => amount)).toEqual(amounts.slice(1).reverse());
  });

  it('orders a late report by the time of observation', async () => {
    await createItem('fare', { amount: 5 });
    await createItem('fare', { amount: 7, ageSeconds: 60 });

    const { fareReports } = await getRouteDetail();

    expect(fareReports.map(({ amount }) => amount)).toEqual([5, 7]);
  });

  it('has a median for each of the last 30 days with a report', async () => {
    await createRouteWithFares([3], { ageSeconds: 30 * DAY_SECONDS });
    await createRouteWithFares([4], { ageSeconds: 29 * DAY_SECONDS });
    await createRouteWithFares([5, 7, 100]);

    expect((await getRouteDetail()).fareTrend).toEqual([
      { date: '2027-02-09', fare: 4 },
      { date: '2027-03-10', fare: 6 },
    ]);
  });

  it('starts each day of the trend at midnight in Accra', async () => {
    clock.setTime('2027-03-10T00:00:00Z');
    await createRouteWithFares([5], { ageSeconds: 1 });
    await createRouteWithFares([7]);

    expect((await getRouteDetail()).fareTrend).toEqual([
      { date: '2027-03-09', fare: 5 },
      { date: '2027-03-10', fare: 7 },
    ]);
  });

  it('has a fare per vehicle when both are reported', async () => {
    await createRouteWithFares([6, 7], { vehicle: 'trotro' });
    await createRouteWithFares([4], { vehicle: 'bus' });

    expect((await getRouteDetail()).vehicleFares).toEqual([
      { vehicle: 'trotro', fare: 6.5, reportCount: 2 },
      { vehicle: 'bus', fare: 4, reportCount: 1 },
    ]);
  });

  it('has no fares per vehicle when one is reported', async () => {
    await createRouteWithFares([6]);

    expect((await getRouteDetail()).vehicleFares).toEqual([]);
  });

  it('returns 404 for an unknown route', async () => {
    expect(describeError(await sendRequest(GUEST, 'GET', '/routes/circle_madina'))).toBe(
      '404 route_not_found',
    );
  });
});

describe('watch payload', () => {
  const url = `/routes/${ROUTE_ID}/watch-payload`;

  it('has the fare as display text', async () => {
    await createRouteWithFares([5, 6, 7]);

    expect((await getBody(url)).fare).toMatchObject({ text: 'GHS 6.00', staleText: null });
  });

  it("has the origin's queue with its expiry", async () => {
    await createItem('queue', { stationId: 'madina', level: 'long' });

    expect(await getBody(url)).toMatchObject({
      queue: { text: 'Long' },
      expiresAt: '2027-03-10T08:45:00.000Z',
    });
  });
});
