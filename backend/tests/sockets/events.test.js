import { HOUR_MS } from '@trofare/common/time.js';
import {
  clock,
  createItem,
  DEPARTURE_ID,
  getBody,
  getRouteDetail,
  ITEM_KINDS,
  moderateItem,
  OTHER_ROUTE_ID,
  postAsNewUsers,
  recordEvents,
  ROUTE_ID,
  sendAdminRequest,
  sendRequest,
  setUpTestServer,
  subscribeToRooms,
  waitForEvent,
} from '../support/index.js';

setUpTestServer();

const ROUTE_ROOM = `route:${ROUTE_ID}`;
const STATION_ROOM = 'station:madina';

it('emits fare:new with the values that route detail returns', async () => {
  const events = await recordEvents([ROUTE_ROOM], () => createItem('fare'));

  const { route, fareReports } = await getRouteDetail();
  expect(events).toEqual([{ name: 'fare:new', payload: { route, fareReport: fareReports[0] } }]);
});

it('emits queue:new with the values that station detail returns', async () => {
  const events = await recordEvents([STATION_ROOM], () => createItem('queue'));

  const { queue, queueReports } = await getBody('/stations/madina');
  expect(events).toEqual([
    { name: 'queue:new', payload: { stationId: 'madina', queue, queueReport: queueReports[0] } },
  ]);
});

it('emits queue:new without a current queue for a stale report', async () => {
  const events = await recordEvents([STATION_ROOM], () =>
    createItem('queue', { ageSeconds: 3600 }),
  );

  expect(events).toMatchObject([{ payload: { queue: null } }]);
});

it.each([[['incidents']], [[ROUTE_ROOM]], [[STATION_ROOM]], [['incidents', ROUTE_ROOM]]])(
  'emits incident:new once to a subscriber of %j',
  async (rooms) => {
    const events = await recordEvents(rooms, () => createItem('incident'));

    const { incidents } = await getBody('/incidents');
    expect(events).toEqual([{ name: 'incident:new', payload: { incident: incidents[0] } }]);
  },
);

it('emits nothing for an incident that is expired on arrival', async () => {
  expect(
    await recordEvents(['incidents'], () => createItem('incident', { ageSeconds: 7200 })),
  ).toEqual([]);
});

describe.each([
  ['fare', ROUTE_ROOM, { amount: 7 }],
  ['queue', STATION_ROOM, { level: 'none' }],
  ['incident', 'incidents', { type: 'accident' }],
])('a report of kind %s', (kind, room, changes) => {
  it.each([
    ['edited', ({ user, url }) => sendRequest(user, 'PATCH', url, changes)],
    ['deleted', ({ user, url }) => sendRequest(user, 'DELETE', url)],
    ['hidden', (report) => moderateItem(report, 'hide')],
    ['deleted with its account', ({ user }) => sendRequest(user, 'DELETE', '/me')],
  ])('emits a change when it is %s', async (_description, changeReport) => {
    const report = await createItem(kind);

    expect(await recordEvents([room], () => changeReport(report))).toMatchObject([
      { name: `${kind}:changed` },
    ]);
  });

  it('emits a change instead of a new report when it is repeated', async () => {
    const { user, id } = await createItem(kind);

    expect(await recordEvents([room], () => ITEM_KINDS[kind].postItem(user, { id }))).toMatchObject(
      [{ name: `${kind}:changed` }],
    );
  });

  it('emits nothing to unrelated rooms', async () => {
    expect(
      await recordEvents([`route:${OTHER_ROUTE_ID}`, 'station:kasoa'], () => createItem(kind)),
    ).toEqual([]);
  });
});

it('emits incident:changed for a confirmation', async () => {
  const { id, url } = await createItem('incident');

  const events = await recordEvents(['incidents'], () => postAsNewUsers(`${url}/confirm`, 1));

  expect(events).toEqual([{ name: 'incident:changed', payload: { incidentId: id } }]);
});

it("emits departure:changed to a delayed train's first station", async () => {
  clock.advanceTime(HOUR_MS);

  const events = await recordEvents(['station:rail-tema-harbour'], () =>
    postAsNewUsers(`/departures/${DEPARTURE_ID}/delay`, 1),
  );

  const { departures } = await getBody('/departures');
  expect(events).toEqual([{ name: 'departure:changed', payload: { departure: departures[0] } }]);
});

it('emits network:changed to a socket in no room', async () => {
  const events = await recordEvents([], () => sendAdminRequest('DELETE', '/admin/stations/lapaz'));

  expect(events).toEqual([{ name: 'network:changed' }]);
});

it('returns the new fare to a read that an event triggers', async () => {
  const socket = await subscribeToRooms([ROUTE_ROOM]);
  await getRouteDetail();
  const detailPromise = waitForEvent(socket, 'fare:new').then(() => getRouteDetail());

  await createItem('fare', { amount: 6 });

  expect((await detailPromise).route.currentFare).toBe(6);
});
