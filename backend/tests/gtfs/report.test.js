import { STARTER_ROUTES, STARTER_STATIONS } from '@trofare/common/network/index.js';
import { parseFeed } from '../../importers/gtfs/feed.js';
import { planImport } from '../../importers/gtfs/plan.js';
import { formatReport } from '../../importers/gtfs/report.js';
import { createFeedArchive } from './feed-builder.js';

const CIRCLE = { name: 'Circle Overhead', lat: 5.57, lng: -0.215 };
const LAPAZ = { name: 'Abeka Lapaz', lat: 5.606, lng: -0.245 };
const CURVE = { name: 'Curve', lat: 5.555, lng: -0.255 };

function createReport(paths) {
  const network = { stations: STARTER_STATIONS, routes: STARTER_ROUTES, importedTerminals: [] };
  return formatReport(planImport(parseFeed(createFeedArchive(paths)), network), {
    isDryRun: false,
  });
}

it('lists each result before the totals', () => {
  const report = createReport([
    [CIRCLE, LAPAZ],
    [CURVE, CIRCLE, LAPAZ],
    [CIRCLE, LAPAZ, CIRCLE],
  ]);

  expect(report).toBe(`Stations created
  Curve [curve]: Accra, at 5.555, -0.255

Stations matched
  Circle [circle]: Circle Overhead
  Lapaz [lapaz]: Abeka Lapaz

Routes created
  Curve → Lapaz, via circle

Routes matched
  Circle → Lapaz

Routes skipped
  starts and ends at Circle (route_id R2)

Stations created: 1
Stations matched: 2
Routes created: 1
Routes matched: 1
Routes skipped: 1

The changes are saved.`);
});

it('marks a station whose coordinates are swapped as outside Ghana', () => {
  const report = createReport([[CIRCLE, { ...CURVE, lat: CURVE.lng, lng: CURVE.lat }]]);

  expect(report).toContain('Curve [curve]: no area, at -0.255, 5.555 (outside Ghana)');
});

it('says when the feed adds nothing', () => {
  expect(createReport([[CIRCLE, LAPAZ]])).toContain('The network is unchanged.');
});
