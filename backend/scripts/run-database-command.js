import { connectDatabase } from '../config/database.js';
import { readSettings } from '../config/settings.js';
import { runCommand } from '../utils/run-command.js';

/** Runs `main({ sequelize, models }, databaseUrl)`, then closes the connections. */
export function runDatabaseCommand(main) {
  return runCommand(async () => {
    const { DATABASE_URL: databaseUrl } = readSettings(process.env, ['DATABASE_URL']);
    const database = connectDatabase(databaseUrl);
    await main(database, databaseUrl);
    await database.sequelize.close();
  });
}
