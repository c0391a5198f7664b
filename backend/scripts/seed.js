import { assertDatabaseMigrated } from '../config/migrator.js';
import { seedStarterNetwork } from '../seeders/starter-network.seeder.js';
import { runDatabaseCommand } from './run-database-command.js';

await runDatabaseCommand(async (database) => {
  await assertDatabaseMigrated(database.sequelize);
  await seedStarterNetwork(database);
  console.log('The starter network is loaded.');
});
