import { summarizeReport } from './report-summary';

const NOW = Date.parse('2027-01-13T06:42:00Z');
const EMPTY_NETWORK = { routesById: new Map(), stations: [], stationsById: new Map(), now: NOW };

it.each([
  ['fare', { routeId: 'deleted', amount: 6, vehicle: 'bus' }, 'Route no longer listed'],
  ['queue', { stationId: 'deleted', level: 'long', waitMin: 20 }, 'Station no longer listed'],
])('describes the deleted target of a %s report', (kind, report, expectedName) => {
  expect(summarizeReport(kind, report, EMPTY_NETWORK).targetName).toBe(expectedName);
});

it.each([
  [1, 'Active · 2 confirmed'],
  [0, 'Ended · 2 confirmed'],
])('labels an incident that expires in %i ms "%s"', (remainingMs, expectedLabel) => {
  const incident = { type: 'traffic', confirmCount: 2, expiresAt: NOW + remainingMs };

  const { status } = summarizeReport('incident', incident, EMPTY_NETWORK);

  expect(status.badge.label).toBe(expectedLabel);
});
