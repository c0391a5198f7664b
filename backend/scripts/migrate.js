import { migrateDatabase } from '../config/migrator.js';
import { runDatabaseCommand } from './run-database-command.js';

await runDatabaseCommand(async ({ sequelize }) => {
  console.log(`Migrations applied: ${await migrateDatabase(sequelize)}`);
});
