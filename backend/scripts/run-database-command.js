import { connectDatabase } from '../config/database.js';
import { readSettings } from '../config/settings.js';
import { runCommand } from '../utils/run-command.js';

/** Runs `main({ sequelize, models })` against DATABASE_URL, then closes the connections. */
export function runDatabaseCommand(main) {
  return runCommand(async () => {
    const database = connectDatabase(readSettings(process.env, ['DATABASE_URL']).DATABASE_URL);
    await main(database);
    await database.sequelize.close();
  });
}
