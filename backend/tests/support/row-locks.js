import { runWithDatabase } from '../../../dev/database.js';
import { ROUTE_ID } from './database.js';
import { testServer } from './server.js';
import { waitUntil } from './wait.js';

/** Calls `runAction` while a row is locked, which keeps a write to it in progress. */
export function runWithRowLocked(modelName, id, runAction) {
  return runWithDatabase(testServer.databaseUrl, ({ sequelize, models }) =>
    sequelize.transaction(async (transaction) => {
      await models[modelName].findByPk(id, { transaction, lock: true });
      return runAction();
    }),
  );
}

export function runWithRouteLocked(runAction) {
  return runWithRowLocked('Route', ROUTE_ID, runAction);
}

export function waitForBlockedQueries(queryCount) {
  return waitUntil(async () => {
    const [rows] = await testServer.context.sequelize.query(
      "SELECT 1 FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
    );
    return rows.length >= queryCount;
  });
}
