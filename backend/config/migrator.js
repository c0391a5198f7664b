import { fileURLToPath, pathToFileURL } from 'node:url';
import { SequelizeStorage, Umzug } from 'umzug';
import { SetupError } from '../utils/errors.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));

function createMigrator(sequelize) {
  return new Umzug({
    migrations: {
      glob: ['*.js', { cwd: MIGRATIONS_DIRECTORY }],
      resolve: ({ name, path }) => ({
        name,
        up: async (parameters) => (await import(pathToFileURL(path).href)).up(parameters),
      }),
    },
    // PostgreSQL runs the statements of one query in one transaction.
    context: () => (sql) => sequelize.query(sql),
    storage: new SequelizeStorage({ sequelize, tableName: 'migrations' }),
    logger: undefined,
  });
}

/** Applies the pending migrations and returns their count. */
export async function migrateDatabase(sequelize) {
  const appliedMigrations = await createMigrator(sequelize).up();
  return appliedMigrations.length;
}

export async function assertDatabaseMigrated(sequelize) {
  const pendingMigrations = await createMigrator(sequelize).pending();
  if (pendingMigrations.length > 0) {
    throw new SetupError(
      `${pendingMigrations.length} migrations are pending. Run: npm run db:migrate`,
    );
  }
}
