import { HOUR_MS } from '@trofare/common/time.js';
import {
  clock,
  createItem,
  createTestUser,
  describeError,
  getBody,
  getRouteDetail,
  moderateItem,
  OTHER_ROUTE_ID,
  postAsNewUsers,
  postIncident,
  ROUTE_ID,
  sendAdminRequest,
  sendRequest,
  setUpTestServer,
  testServer,
} from '../support/index.js';

setUpTestServer();

async function listIncidents() {
  return (await getBody('/incidents')).incidents;
}

async function createIncidentBetween(stationIds, lngOffset = 0) {
  const { stations } = await getBody('/stations');
  const [start, end] = stations.filter(({ id }) => stationIds.includes(id));
  return createItem('incident', {
    stationId: null,
    lat: (start.lat + end.lat) / 2,
    lng: (start.lng + end.lng) / 2 + lngOffset,
  });
}

function confirmIncident(user, incident) {
  return sendRequest(user, 'POST', `${incident.url}/confirm`);
}

describe('location', () => {
  it('is stored with 3 decimals', async () => {
    await createItem('incident', { stationId: null, lat: 5.603717, lng: -0.186964 });

    const [rows] = await testServer.context.sequelize.query(
      'SELECT lat::text, lng::text FROM incidents',
    );

    expect(rows).toEqual([{ lat: '5.604', lng: '-0.187' }]);
  });

  it("is the chosen station's", async () => {
    expect(await createItem('incident', { stationId: 'circle' })).toMatchObject({
      lat: 5.57,
      lng: -0.217,
    });
  });

  it.each([
    ['missing', {}],
    ['without lng', { lat: 5.6 }],
    ['outside Ghana', { lat: 6.52, lng: 3.38 }],
  ])('is rejected when %s', async (_description, position) => {
    const response = await postIncident(await createTestUser(), { stationId: null, ...position });

    expect(describeError(response)).toBe('400 invalid_input');
  });
});

describe('expiry', () => {
  it.each([
    [2 * HOUR_MS - 1, 1],
    [2 * HOUR_MS, 0],
  ])('after %i ms leaves %i incidents in a cached list', async (ageMs, incidentCount) => {
    await createItem('incident');
    await listIncidents();

    clock.advanceTime(ageMs);

    expect(await listIncidents()).toHaveLength(incidentCount);
  });

  it('applies to a cached route detail', async () => {
    await createItem('incident');
    await getRouteDetail();

    clock.advanceTime(2 * HOUR_MS);

    expect((await getRouteDetail()).incidents).toEqual([]);
  });

  it('counts from the time of observation', async () => {
    expect((await createItem('incident', { ageSeconds: 3600 })).expiresAt).toBe(
      '2027-03-10T09:00:00.000Z',
    );
  });

  it.each([
    [1, 3],
    [4, 6],
    [5, 6],
  ])('with %i confirmations is after %i hours', async (confirmCount, hourCount) => {
    const { url } = await createItem('incident');

    await postAsNewUsers(`${url}/confirm`, confirmCount);

    const expiresAt = new Date(clock.now() + hourCount * HOUR_MS).toISOString();
    expect(await listIncidents()).toMatchObject([{ confirmCount, expiresAt }]);
  });
});

describe('confirmation', () => {
  it('counts once per user', async () => {
    const incident = await createItem('incident');
    const user = await createTestUser();
    await confirmIncident(user, incident);

    expect((await confirmIncident(user, incident)).body.incident.confirmCount).toBe(1);
  });

  it('is refused to the author', async () => {
    const incident = await createItem('incident');

    expect(describeError(await confirmIncident(incident.user, incident))).toBe('403 own_item');
  });

  it('is refused for an expired incident', async () => {
    const incident = await createItem('incident');
    clock.advanceTime(2 * HOUR_MS);

    expect(describeError(await confirmIncident(await createTestUser(), incident))).toBe(
      '409 incident_expired',
    );
  });

  it('is refused for a hidden incident', async () => {
    const incident = await createItem('incident');
    await moderateItem(incident, 'hide');

    expect(describeError(await confirmIncident(await createTestUser(), incident))).toBe(
      '404 incident_not_found',
    );
  });

  it("is listed among the user's incident ids", async () => {
    const ownIncident = await createItem('incident');
    const otherIncident = await createItem('incident');
    await confirmIncident(ownIncident.user, otherIncident);

    expect(await getBody('/me/incident-ids', ownIncident.user)).toEqual({
      reportedIncidentIds: [ownIncident.id],
      confirmedIncidentIds: [otherIncident.id],
    });
  });
});

describe('route detail', () => {
  it('lists a distant incident that is tagged with the route', async () => {
    await createItem('incident', { stationId: 'kasoa', routeId: ROUTE_ID });

    expect((await getRouteDetail()).incidents).toHaveLength(1);
  });

  it("lists an incident on the line between the route's stations", async () => {
    await sendAdminRequest('PATCH', `/admin/routes/${ROUTE_ID}`, { viaStationIds: ['lapaz'] });

    await createIncidentBetween(['madina', 'lapaz']);

    expect((await getRouteDetail()).incidents).toHaveLength(1);
  });

  it('omits an incident more than 1 km from that line', async () => {
    await createIncidentBetween(['madina', 'circle'], 0.015);

    expect((await getRouteDetail()).incidents).toEqual([]);
  });

  it('omits an incident in the middle of a segment over 15 km', async () => {
    await createIncidentBetween(['kaneshie', 'kasoa']);

    expect((await getRouteDetail(OTHER_ROUTE_ID)).incidents).toEqual([]);
  });

  it('shows an edit of an incident', async () => {
    const { user, url } = await createItem('incident');
    await getRouteDetail();

    await sendRequest(user, 'PATCH', url, { type: 'accident' });

    expect((await getRouteDetail()).incidents).toMatchObject([{ type: 'accident' }]);
  });
});
