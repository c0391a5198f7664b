import {
  createItem,
  createTestUser,
  describeError,
  getAccount,
  getBody,
  getRouteDetail,
  GUEST,
  OTHER_ROUTE_ID,
  ROUTE_ID,
  sendAdminRequest,
  sendRequest,
  setUpTestServer,
} from '../support/index.js';
import { runWithRouteLocked, waitForBlockedQueries } from '../support/row-locks.js';

setUpTestServer();

const STATION = { name: 'Ɔyibi Junction', lat: 5.8, lng: -0.12, isMajor: false, kind: 'trotro' };
const ROUTE_URL = `/admin/routes/${ROUTE_ID}`;

function postStation(fields) {
  return sendAdminRequest('POST', '/admin/stations', { ...STATION, ...fields });
}

function postRoute(fields) {
  return sendAdminRequest('POST', '/admin/routes', {
    originStationId: 'circle',
    destStationId: 'madina',
    ...fields,
  });
}

async function listIds(listName) {
  return (await getBody(`/${listName}`))[listName].map(({ id }) => id);
}

// Fills the cache, which each change must invalidate.
beforeEach(() => Promise.all([getBody('/stations'), getBody('/routes'), getRouteDetail()]));

describe('stations', () => {
  it('shows a new station to a guest', async () => {
    await postStation();

    expect((await getBody('/stations')).stations).toContainEqual({
      ...STATION,
      id: 'oyibi-junction',
      aliases: [],
      area: null,
    });
  });

  it.each([{}, { name: 'ɔyibi junction' }, { lat: 5.8008 }])(
    'refuses a second station that differs by %j',
    async (fields) => {
      await postStation();

      expect(describeError(await postStation(fields))).toBe('409 station_exists');
    },
  );

  it.each([{ name: 'Oyibi Market' }, { kind: 'rail' }, { lat: 5.801 }])(
    'accepts a second station that differs by %j',
    async (fields) => {
      await postStation();

      expect((await postStation(fields)).status).toBe(201);
    },
  );

  it('stores one station for simultaneous equal requests', async () => {
    await Promise.all([postStation(), postStation()]);

    expect(await listIds('stations')).not.toContain('oyibi-junction-2');
  });

  it('refuses an edit that duplicates another station', async () => {
    await postStation();
    await postStation({ name: 'Market' });

    const response = await sendAdminRequest('PATCH', '/admin/stations/market', {
      name: STATION.name,
    });

    expect(describeError(response)).toBe('409 station_exists');
  });

  it('accepts the replacement of a deleted station', async () => {
    await postStation();
    await sendAdminRequest('DELETE', '/admin/stations/oyibi-junction');

    expect((await postStation()).status).toBe(201);
  });

  it("does not reuse a deleted station's id", async () => {
    await sendAdminRequest('DELETE', '/admin/stations/lapaz');

    expect((await postStation({ name: 'Lapaz' })).body.station.id).toBe('lapaz-2');
  });

  it("renames a station in its routes' default labels", async () => {
    await sendAdminRequest('PATCH', '/admin/stations/madina', { name: 'Madina Market' });

    expect((await getRouteDetail()).route.label).toBe('Madina Market → Circle');
  });

  it('keeps a custom route label when a station is renamed', async () => {
    await sendAdminRequest('PATCH', ROUTE_URL, { label: 'Madina express' });

    await sendAdminRequest('PATCH', '/admin/stations/madina', { name: 'Madina Market' });

    expect((await getRouteDetail()).route.label).toBe('Madina express');
  });

  it('stops listing a deleted station', async () => {
    await sendAdminRequest('DELETE', '/admin/stations/lapaz');

    expect(await listIds('stations')).not.toContain('lapaz');
  });

  it("stops listing a deleted station's queue", async () => {
    await createItem('queue', { stationId: 'lapaz' });

    await sendAdminRequest('DELETE', '/admin/stations/lapaz');

    expect((await getBody('/queues')).queues).toEqual([]);
  });

  it.each([
    ['circle', 'Madina → Circle'],
    ['lapaz', 'Madina → Circle'],
    ['rail-ashaiman', 'Tema – Afienya'],
  ])('refuses to delete %s, naming %s', async (stationId, dependentName) => {
    await sendAdminRequest('PATCH', ROUTE_URL, { viaStationIds: ['lapaz'] });

    const response = await sendAdminRequest('DELETE', `/admin/stations/${stationId}`);

    expect(response.body.error).toEqual({
      code: 'station_in_use',
      message: expect.stringContaining(dependentName),
    });
  });
});

describe('routes', () => {
  it('shows a new route to a guest', async () => {
    await postRoute({ viaStationIds: ['lapaz'] });

    expect((await getBody('/routes')).routes).toContainEqual(
      expect.objectContaining({
        id: 'circle_madina',
        label: 'Circle → Madina',
        viaStationIds: ['lapaz'],
        currentFare: null,
      }),
    );
  });

  it.each([
    [{ originStationId: 'madina', destStationId: 'circle' }, '409 route_exists'],
    [{ destStationId: 'circle' }, '400 invalid_input'],
    [{ viaStationIds: ['madina'] }, '400 invalid_input'],
    [{ destStationId: 'unknown' }, '404 station_not_found'],
    [{ viaStationIds: ['unknown'] }, '404 station_not_found'],
  ])('answers Circle → Madina changed by %j with %s', async (fields, expectedError) => {
    expect(describeError(await postRoute(fields))).toBe(expectedError);
  });

  it('confirms an unconfirmed route', async () => {
    await postRoute({ isConfirmed: false });

    await sendAdminRequest('PATCH', '/admin/routes/circle_madina', { isConfirmed: true });

    expect((await getRouteDetail('circle_madina')).route.isConfirmed).toBe(true);
  });

  it('replaces a blank label with the default', async () => {
    expect((await sendAdminRequest('PATCH', ROUTE_URL, { label: '' })).body.route.label).toBe(
      'Madina → Circle',
    );
  });
});

it('clears a commute that is saved while its route is being deleted', async () => {
  const user = await createTestUser();
  const requests = [];

  await runWithRouteLocked(async () => {
    // A supertest request is sent when its `then` is called.
    requests.push(sendRequest(user, 'PATCH', '/me', { savedRouteId: ROUTE_ID }).then());
    await waitForBlockedQueries(1);
    requests.push(sendAdminRequest('DELETE', ROUTE_URL));
    await waitForBlockedQueries(2);
  });
  await Promise.all(requests);

  expect((await getAccount(user)).savedRouteId).toBeNull();
});

describe('a deleted route', () => {
  let report;

  beforeEach(async () => {
    report = await createItem('fare', {}, await createTestUser({ savedRouteId: ROUTE_ID }));
    await sendAdminRequest('DELETE', ROUTE_URL);
  });

  it('is not listed', async () => {
    expect(await listIds('routes')).toEqual([OTHER_ROUTE_ID]);
  });

  it.each([`/routes/${ROUTE_ID}`, `/routes/${ROUTE_ID}/watch-payload`])(
    'gives 404 at %s',
    async (url) => {
      expect(describeError(await sendRequest(GUEST, 'GET', url))).toBe('404 route_not_found');
    },
  );

  it('leaves its reporters their points', async () => {
    expect((await getAccount(report.user)).points).toBe(10);
  });

  it('is cleared as a saved commute', async () => {
    expect((await getAccount(report.user)).savedRouteId).toBeNull();
  });

  it('lets an author delete a report on it', async () => {
    expect((await sendRequest(report.user, 'DELETE', report.url)).status).toBe(204);
  });

  it('regains its fare when it is created again', async () => {
    const response = await postRoute({ originStationId: 'madina', destStationId: 'circle' });

    expect(response.body.route.currentFare).toBe(6);
  });
});
