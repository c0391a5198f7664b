import { STARTER_STATIONS } from '@trofare/common/network/index.js';

export const ROUTE_ID = 'madina_circle';
export const OTHER_ROUTE_ID = 'kaneshie_kasoa';
export const DEPARTURE_ID = '5d1c7a52-3c0e-4b6f-9a55-0f6f2f1f8e01';

const RAIL_STATION_IDS = ['rail-tema-harbour', 'rail-ashaiman', 'rail-afienya'];
const STATION_IDS = ['madina', 'circle', 'kaneshie', 'kasoa', 'lapaz', ...RAIL_STATION_IDS];

// Deleting the users returns every row of score_counts to 0.
const PRESERVED_TABLES = ['migrations', 'auth_secrets', 'score_counts'];
// Other tables reference these, so they are emptied last and in this order.
const REFERENCED_TABLES = ['photos', 'users', 'routes', 'rail_lines', 'stations'];

async function emptyTables(sequelize) {
  const tableNames = await sequelize.getQueryInterface().showAllTables();
  const otherTables = tableNames.filter(
    (name) => !PRESERVED_TABLES.includes(name) && !REFERENCED_TABLES.includes(name),
  );
  // On tables this small, DELETE is much faster than TRUNCATE.
  await sequelize.query(
    [...otherTables, ...REFERENCED_TABLES].map((name) => `DELETE FROM ${name};`).join(''),
  );
}

async function insertTestNetwork(models) {
  await models.Station.bulkCreate(STARTER_STATIONS.filter(({ id }) => STATION_IDS.includes(id)));
  await models.Route.bulkCreate([
    { id: ROUTE_ID, originStationId: 'madina', destStationId: 'circle', label: 'Madina → Circle' },
    {
      id: OTHER_ROUTE_ID,
      originStationId: 'kaneshie',
      destStationId: 'kasoa',
      label: 'Kaneshie → Kasoa',
    },
  ]);
  await models.RailLine.create({
    id: 'tema-afienya',
    name: 'Tema – Afienya',
    stationIds: RAIL_STATION_IDS,
  });
  await models.Departure.create({
    id: DEPARTURE_ID,
    lineId: 'tema-afienya',
    fromStationId: 'rail-tema-harbour',
    toStationId: 'rail-afienya',
    departTime: '10:00',
    days: [1, 2, 3, 4, 5],
  });
}

/** Leaves only the test network: 8 stations, 2 routes, and a line with a weekday 10:00 departure. */
export async function resetDatabase({ sequelize, models }) {
  await emptyTables(sequelize);
  await insertTestNetwork(models);
}

/** Returns every row of every table as text. */
export async function dumpTables({ sequelize }) {
  const tableNames = await sequelize.getQueryInterface().showAllTables();
  const [rows] = await sequelize.query(
    tableNames.map((name) => `SELECT ${name}::text AS text FROM ${name}`).join(' UNION ALL '),
  );
  return rows.map(({ text }) => text).join('\n');
}
