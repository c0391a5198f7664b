import {
  DEPARTURE_ID,
  describeError,
  getBody,
  sendAdminRequest,
  setUpTestServer,
} from '../support/index.js';

setUpTestServer();

const LINE_URL = '/admin/rail-lines/tema-afienya';
const DEPARTURE_URL = `/admin/departures/${DEPARTURE_ID}`;
const DEPARTURE = {
  lineId: 'tema-afienya',
  fromStationId: 'rail-afienya',
  toStationId: 'rail-tema-harbour',
  departTime: '06:15',
  days: [0, 6],
};
const RAIL_LINE = {
  name: 'Harbour shuttle',
  stationIds: ['rail-tema-harbour', 'rail-ashaiman'],
  timetableSource: 'Station notice',
  timetableDate: '2027-03-01',
};

function postRailLine(fields) {
  return sendAdminRequest('POST', '/admin/rail-lines', { ...RAIL_LINE, ...fields });
}

function postDeparture(fields) {
  return sendAdminRequest('POST', '/admin/departures', { ...DEPARTURE, ...fields });
}

function getTimetable() {
  return getBody('/departures');
}

// Fills the cache, which each change must invalidate.
beforeEach(getTimetable);

describe('rail lines', () => {
  it('shows a new line to a guest', async () => {
    await postRailLine();

    expect((await getTimetable()).railLines).toContainEqual({
      ...RAIL_LINE,
      id: 'harbour-shuttle',
      isConfirmed: true,
    });
  });

  it.each([
    [['rail-ashaiman'], '400 invalid_input'],
    [['rail-ashaiman', 'rail-ashaiman'], '400 invalid_input'],
    [['rail-ashaiman', 'unknown'], '404 station_not_found'],
  ])('answers the stations %j with %s', async (stationIds, expectedError) => {
    expect(describeError(await postRailLine({ stationIds }))).toBe(expectedError);
  });

  it('refuses a repeated line', async () => {
    await postRailLine();

    expect(describeError(await postRailLine())).toBe('409 rail_line_exists');
  });

  it('accepts a line of another name on the same stations', async () => {
    await postRailLine();

    expect((await postRailLine({ name: 'Harbour express' })).status).toBe(201);
  });

  it('stores a new order of stations', async () => {
    const stationIds = ['rail-afienya', 'rail-tema-harbour'];

    await sendAdminRequest('PATCH', LINE_URL, { stationIds });

    expect((await getTimetable()).railLines).toMatchObject([{ stationIds }]);
  });

  it('refuses to drop a station that a departure uses', async () => {
    expect(
      describeError(
        await sendAdminRequest('PATCH', LINE_URL, { stationIds: RAIL_LINE.stationIds }),
      ),
    ).toBe('409 station_in_use');
  });

  it('deletes a line with its departures', async () => {
    await sendAdminRequest('DELETE', LINE_URL);

    expect(await getTimetable()).toEqual({ railLines: [], departures: [] });
  });
});

describe('departures', () => {
  it('shows a new departure to a guest, in order of time', async () => {
    await postDeparture();

    expect((await getTimetable()).departures).toMatchObject([DEPARTURE, { id: DEPARTURE_ID }]);
  });

  it.each([
    { fromStationId: 'madina' },
    { toStationId: 'rail-afienya' },
    { departTime: '6:15' },
    { days: [] },
    { days: [7] },
  ])('rejects %j', async (fields) => {
    const response = await postDeparture(fields);

    expect(Object.keys(response.body.error.fields)).toEqual(Object.keys(fields));
  });

  it.each([{}, { days: [5, 6] }])(
    'refuses a second departure that differs by %j',
    async (fields) => {
      await postDeparture();

      expect(describeError(await postDeparture(fields))).toBe('409 departure_exists');
    },
  );

  it.each([{ days: [5] }, { departTime: '06:16' }, { toStationId: 'rail-ashaiman' }])(
    'accepts a second departure that differs by %j',
    async (fields) => {
      await postDeparture();

      expect((await postDeparture(fields)).status).toBe(201);
    },
  );

  it('stores a new time', async () => {
    await sendAdminRequest('PATCH', DEPARTURE_URL, { departTime: '10:30' });

    expect((await getTimetable()).departures).toMatchObject([{ departTime: '10:30' }]);
  });

  it('stops listing a deleted departure', async () => {
    await sendAdminRequest('DELETE', DEPARTURE_URL);

    expect((await getTimetable()).departures).toEqual([]);
  });
});
