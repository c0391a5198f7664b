import { NETWORK_LOCK_NAME } from '../../services/admin/network-change.service.js';
import { selectRows } from '../../services/row.service.js';
import { acquireAdvisoryLock } from '../../services/transaction.service.js';
import { planImport } from './plan.js';

async function readNetwork(scope) {
  const { models, transaction } = scope;
  const options = { order: ['id'], paranoid: false, raw: true, transaction };
  return {
    stations: await models.Station.findAll(options),
    routes: await models.Route.findAll({ ...options, attributes: ['id', 'label', 'deletedAt'] }),
    importedTerminals: await selectRows(
      scope,
      'SELECT name, lat, lng, station_id AS "stationId" FROM imported_terminals',
    ),
  };
}

/** Only inserts, so that an admin's edits survive every import. */
async function writePlan({ sequelize, models, transaction }, plan) {
  await models.Station.bulkCreate(plan.newStations, { transaction });
  await models.Route.bulkCreate(plan.newRoutes, { transaction });
  await sequelize.query(
    `INSERT INTO imported_terminals (name, lat, lng, station_id)
     SELECT * FROM json_to_recordset($1) AS t (name text, lat float8, lng float8, "stationId" text)`,
    { bind: [JSON.stringify(plan.newTerminals)], transaction },
  );
}

/** Imports the result of parseFeed in one transaction, and resolves to the result of planImport. */
export function importFeed(database, feed, { isDryRun }) {
  return database.sequelize.transaction(async (transaction) => {
    const scope = { ...database, transaction };
    await acquireAdvisoryLock(scope, NETWORK_LOCK_NAME);
    const plan = planImport(feed, await readNetwork(scope));
    if (!isDryRun) await writePlan(scope, plan);
    return plan;
  });
}
