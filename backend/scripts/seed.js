import { assertDatabaseMigrated } from '../config/migrator.js';
import { seedStarterNetwork } from '../seeders/starter-network.seeder.js';
import { notifyRunningServers } from './notify-running-servers.js';
import { runDatabaseCommand } from './run-database-command.js';

await runDatabaseCommand(async (database, databaseUrl) => {
  await assertDatabaseMigrated(database.sequelize);
  await seedStarterNetwork(database);
  console.log('The starter network is loaded.');
  await notifyRunningServers(databaseUrl);
});
