import { MAX_NAME_LENGTH, MAX_STATIONS_PER_PATH } from '@trofare/common/limits.js';
import { STARTER_STATIONS } from '@trofare/common/network/index.js';
import { parseFeed } from '../../importers/gtfs/feed.js';
import { planImport } from '../../importers/gtfs/plan.js';
import { createRouteSchema, createStationSchema } from '../../validators/admin.validator.js';
import { createFeedArchive, createStop } from './feed-builder.js';

const MARKET = createStation('market', 'Market', 0);
const CLINIC = createStation('clinic', 'Clinic', 10_000);
const SCHOOL = createStation('school', 'School', 20_000);
const DEPOT = createStation('depot', 'Depot', 100_000);
const DELETED = { deletedAt: new Date(0) };

function createStation(id, name, northMeters, overrides) {
  return {
    id,
    ...createStop(name, northMeters),
    aliases: [],
    area: 'Wa',
    kind: 'trotro',
    ...overrides,
  };
}

function planPaths(paths, network) {
  const feed = parseFeed(createFeedArchive(paths));
  return planImport(feed, {
    stations: [MARKET, CLINIC, SCHOOL, DEPOT],
    routes: [],
    importedTerminals: [],
    ...network,
  });
}

/** Plans a route from each of `terminals` to DEPOT. */
function planTerminals(terminals, stations) {
  return planPaths(
    terminals.map((terminal) => [terminal, DEPOT]),
    { stations: [...stations, DEPOT] },
  );
}

function findOriginId(terminal, stations) {
  return planTerminals([terminal], stations).newRoutes[0].originStationId;
}

describe('terminals', () => {
  const circle = createStation('circle', 'Circle', 0, { aliases: ['Nkrumah Interchange'] });

  it.each([
    ['Circle Overhead', 999, 'circle'],
    ['Circle Overhead', 1001, 'circle-overhead'],
    ['Circle', 1001, 'circle-2'],
    ['Lido (CIRCLE)', 0, 'circle'],
    ['Kwame Nkrumah-Interchange', 0, 'circle'],
    ['Circles', 0, 'circles'],
    ['Nkrumah Flats', 0, 'nkrumah-flats'],
  ])('gives "%s" at %i m from Circle the station %s', (name, distanceMeters, expectedId) => {
    expect(findOriginId(createStop(name, distanceMeters), [circle])).toBe(expectedId);
  });

  it.each([
    ['Odorna', 'circle'],
    ['Mallam Attah', 'accra-new-town'],
    ['SSNIT Flats', 'dansoman-ssnit-flats'],
    ['Bawaleshi Second', 'bawaleshie'],
  ])("joins OpenStreetMap's %j to the starter station %s", (name, expectedId) => {
    const { lat, lng } = STARTER_STATIONS.find(({ id }) => id === expectedId);

    expect(findOriginId({ name, lat, lng }, STARTER_STATIONS)).toBe(expectedId);
  });

  it('prefers the station that matches more words', () => {
    const stations = [
      createStation('abeka', 'Abeka', 0),
      createStation('lapaz', 'Lapaz', 900, { aliases: ['Abeka Lapaz'] }),
    ];

    expect(findOriginId(createStop('Abeka Lapaz', 0), stations)).toBe('lapaz');
  });

  it('prefers the nearer of two equal matches', () => {
    const stations = [createStation('nima', 'Nima', 500), createStation('maamobi', 'Maamobi', 100)];

    expect(findOriginId(createStop('Nima Maamobi', 0), stations)).toBe('maamobi');
  });

  it('prefers the replacement of a deleted station', () => {
    const stations = [{ ...circle, ...DELETED }, createStation('new-circle', 'Circle', 500)];

    expect(findOriginId(circle, stations)).toBe('new-circle');
  });

  it.each([
    ['rail', 'circle-2'],
    ['both', 'circle'],
  ])('gives a terminal at a station of kind %s the station %s', (kind, expectedId) => {
    expect(findOriginId(circle, [{ ...circle, kind }])).toBe(expectedId);
  });

  it('gives nearby terminals one station with the shortest name', () => {
    const plan = planTerminals([createStop('Glefe Last Stop', 0), createStop('Glefe', 200)], []);

    expect(plan.newStations).toMatchObject([{ id: 'glefe', name: 'Glefe' }]);
  });

  it('keeps different names without Latin letters apart', () => {
    const plan = planTerminals([createStop('سوق', 0), createStop('مسجد', 100)], []);

    expect(plan.newStations).toMatchObject([{ name: 'سوق' }, { name: 'مسجد' }]);
  });

  it('finds a renamed station whose terminal has moved in a newer feed', () => {
    const plan = planPaths([[createStop('Old Name', 50), DEPOT]], {
      importedTerminals: [{ ...createStop('Old Name', 0), stationId: 'market' }],
    });

    expect(plan.newRoutes).toMatchObject([{ id: 'market_depot' }]);
  });
});

describe('areas', () => {
  it.each([
    [4999, 'Wa'],
    [5001, null],
  ])('gives a station %i m from an existing one the area %s', (distanceMeters, expectedArea) => {
    const plan = planTerminals([createStop('Curve', distanceMeters)], [MARKET]);

    expect(plan.newStations[0].area).toBe(expectedArea);
  });

  it('gives distant terminals of one name different landmarks', () => {
    const plan = planTerminals(
      [createStop('Curve', 100), createStop('Curve', 1500)],
      [MARKET, createStation('mosque', 'Mosque', 4000)],
    );

    expect(plan.newStations).toMatchObject([
      { id: 'curve', area: 'Near Market' },
      { id: 'curve-2', area: 'Near Mosque' },
    ]);
  });

  it("does not copy another station's landmark", () => {
    const curve = createStation('curve', 'Curve', 3000, { area: 'Near Mosque' });

    expect(planTerminals([createStop('Bridge', 3100)], [MARKET, curve]).newStations[0].area).toBe(
      'Wa',
    );
  });
});

describe('routes', () => {
  it('lists the stations passed in travel order', () => {
    expect(planPaths([[DEPOT, SCHOOL, CLINIC, MARKET]]).newRoutes).toEqual([
      {
        id: 'depot_market',
        originStationId: 'depot',
        destStationId: 'market',
        viaStationIds: ['school', 'clinic'],
        label: 'Depot → Market',
      },
    ]);
  });

  it('lists no station twice', () => {
    const plan = planPaths([[MARKET, MARKET, CLINIC, SCHOOL, CLINIC, DEPOT, DEPOT]]);

    expect(plan.newRoutes[0].viaStationIds).toEqual(['clinic', 'school']);
  });

  it('creates no station for a stop between the terminals', () => {
    expect(planPaths([[MARKET, createStop('Bridge', 5000), DEPOT]]).newStations).toEqual([]);
  });

  it("passes a station created for another route's terminal", () => {
    const bridge = createStop('Bridge', 5000);
    const plan = planPaths([
      [MARKET, bridge, DEPOT],
      [bridge, SCHOOL],
    ]);

    expect(plan.newRoutes[0].viaStationIds).toEqual(['bridge']);
  });

  it('does not pass a deleted station', () => {
    const stations = [MARKET, { ...CLINIC, ...DELETED }, DEPOT];

    expect(planPaths([[MARKET, CLINIC, DEPOT]], { stations }).newRoutes[0].viaStationIds).toEqual(
      [],
    );
  });

  it('keeps the duplicate that passes the most stations', () => {
    expect(
      planPaths([
        [MARKET, DEPOT],
        [MARKET, CLINIC, DEPOT],
      ]),
    ).toMatchObject({
      newRoutes: [{ viaStationIds: ['clinic'] }],
      skippedRoutes: [{ feedRouteId: 'R0', reason: 'duplicate of Market → Depot' }],
    });
  });

  it.each([
    ['starts and ends at Market', [MARKET, CLINIC, createStop('Market Gate', 50)], {}],
    ['a terminal has no name', [MARKET, createStop('unnamed', 5000)], {}],
    ['station Depot is deleted', [MARKET, DEPOT], { stations: [MARKET, { ...DEPOT, ...DELETED }] }],
    [
      'station Depot is rail-only',
      [MARKET, DEPOT],
      {
        stations: [MARKET, { ...DEPOT, kind: 'rail' }],
        importedTerminals: [{ ...DEPOT, stationId: 'depot' }],
      },
    ],
  ])('skips a route with the reason "%s"', (reason, path, network) => {
    expect(planPaths([path], network)).toMatchObject({
      newRoutes: [],
      skippedRoutes: [{ feedRouteId: 'R0', reason }],
    });
  });
});

describe('admin limits', () => {
  const stations = Array.from({ length: 2 * MAX_STATIONS_PER_PATH }, (_item, index) =>
    createStation(`stop-${index}`, `Stop ${index}`, index * 100),
  );
  const longName = 'Long '.repeat(MAX_NAME_LENGTH);
  const path = [createStop(longName, 0), ...stations, createStop(longName, 9000)];

  it('plans a station that the admin API accepts', () => {
    const { id, ...station } = planPaths([path], { stations }).newStations[0];

    expect(createStationSchema.validate(station)).toEqual({ value: station });
  });

  it('plans a route that the admin API accepts', () => {
    const { id, ...route } = planPaths([path], { stations }).newRoutes[0];

    expect(createRouteSchema.validate(route).error).toBeUndefined();
  });

  it('keeps evenly spaced stations of a route that passes too many', () => {
    const expectedIds = stations.filter((_station, index) => index % 2 === 0).map(({ id }) => id);

    expect(planPaths([path], { stations }).newRoutes[0].viaStationIds).toEqual(expectedIds);
  });
});
