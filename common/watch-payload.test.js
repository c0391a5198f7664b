import { EMPTY_ROUTE_FARE } from './routes.js';
import { DAY_MS, MINUTE_MS } from './time.js';
import { buildWatchCommute, buildWatchPayload } from './watch-payload.js';

const NOW = Date.parse('2027-01-11T06:42:00Z');
const ROUTE = {
  ...EMPTY_ROUTE_FARE,
  id: 'madina_circle',
  label: 'Madina → Circle',
  currentFare: 9.5,
  fareUpdatedAt: '2027-01-11T06:00:00Z',
};
const QUEUE = { level: 'long', waitMin: 20, observedAt: '2027-01-11T06:39:00Z' };
const POSITION = { lat: 5.68123, lng: -0.16789 };
const STATIONS = [
  { id: 'circle', name: 'Circle', lat: 5.57, lng: -0.215 },
  { id: 'legon', name: 'Legon', lat: 5.6535, lng: -0.168 },
  { id: 'madina', name: 'Madina', lat: 5.683, lng: -0.168 },
  { id: 'atomic', name: 'Atomic Junction', lat: 5.6695, lng: -0.168 },
];

function buildCommute({ routeOverrides, queue = QUEUE } = {}) {
  return buildWatchCommute({ route: { ...ROUTE, ...routeOverrides }, queue }, NOW);
}

function buildPayload({ route = ROUTE, position = POSITION } = {}) {
  const apiUrl = 'https://api.example.com';
  return buildWatchPayload({ apiUrl, route, queue: QUEUE, stations: STATIONS, position }, NOW);
}

describe('buildWatchCommute', () => {
  it('formats the current fare', () => {
    expect(buildCommute().fare).toEqual({
      text: 'GHS 9.50',
      currencyText: 'GHS',
      amountText: '9.50',
      staleText: null,
    });
  });

  it('has no amount when the route has no fare', () => {
    const { fare } = buildCommute({ routeOverrides: EMPTY_ROUTE_FARE });

    expect(fare).toMatchObject({ text: 'No fare yet', amountText: null });
  });

  it.each([
    { isOlderData: true },
    { predatesFareChange: true },
    { fareUpdatedAt: NOW - DAY_MS - 1 },
  ])('marks the fare as stale when the route has %j', (routeOverrides) => {
    expect(buildCommute({ routeOverrides }).fare.staleText).toBe('older data');
  });

  it.each([
    ['none', 'No queue', 1],
    ['short', 'Short', 2],
    ['long', 'Long', 3],
    ['very_long', 'Very long', 4],
  ])('displays level %s as "%s" with barCount %i', (level, text, barCount) => {
    const { queue } = buildCommute({ queue: { ...QUEUE, level } });

    expect(queue).toMatchObject({ level, text, barCount });
  });

  it('gives the Accra time of the queue report', () => {
    expect(buildCommute().queue.timeText).toBe('at 06:39');
  });

  it('summarizes the commute in one line', () => {
    expect(buildCommute().queue.summaryText).toBe('GHS 9.50 · Long');
  });

  it('omits the level from the summary after expiry', () => {
    expect(buildCommute().expiredQueue.summaryText).toBe('GHS 9.50');
  });

  it('sets expiresAt 45 minutes after the queue report', () => {
    expect(buildCommute().expiresAt).toBe('2027-01-11T07:24:00.000Z');
  });

  it.each([
    [45 * MINUTE_MS, 'Long'],
    [45 * MINUTE_MS + 1, 'No recent report'],
  ])('displays a queue report aged %i ms as "%s"', (ageMs, expectedText) => {
    const { queue } = buildCommute({ queue: { ...QUEUE, observedAt: NOW - ageMs } });

    expect(queue.text).toBe(expectedText);
  });

  it('displays "No recent report" without a queue report', () => {
    expect(buildCommute({ queue: null })).toMatchObject({
      queue: { level: null, barCount: 0, text: 'No recent report' },
      expiresAt: null,
    });
  });
});

describe('buildWatchPayload', () => {
  it('embeds the commute that the server would return', () => {
    expect(buildPayload().commute).toEqual(buildCommute());
  });

  it('points refreshUrl at the saved route', () => {
    expect(buildPayload().refreshUrl).toBe(
      'https://api.example.com/routes/madina_circle/watch-payload',
    );
  });

  it('has no commute to refresh without a saved route', () => {
    expect(buildPayload({ route: null })).toMatchObject({ commute: null, refreshUrl: null });
  });

  it('lists the 3 nearest stations, nearest first', () => {
    expect(buildPayload().nearbyStations).toEqual([
      { id: 'madina', name: 'Madina', distanceText: '200 m' },
      { id: 'atomic', name: 'Atomic Junction', distanceText: '1.3 km' },
      { id: 'legon', name: 'Legon', distanceText: '3.1 km' },
    ]);
  });

  it('lists nearby stations without a saved route', () => {
    expect(buildPayload({ route: null }).nearbyStations).toHaveLength(3);
  });

  it('lists no station without a position', () => {
    expect(buildPayload({ position: null }).nearbyStations).toEqual([]);
  });

  it("omits the user's coordinates", () => {
    expect(JSON.stringify(buildPayload())).not.toMatch(/5\.68|0\.16/);
  });
});
