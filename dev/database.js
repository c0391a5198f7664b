import { connectDatabase } from '@trofare/backend/config/database.js';
import { migrateDatabase } from '@trofare/backend/config/migrator.js';
import { seedStarterNetwork } from '@trofare/backend/seeders/starter-network.seeder.js';
import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

// Debian and Ubuntu accept the current user without a password only through this socket.
const LINUX_SOCKET_DIRECTORY = '/var/run/postgresql';

/** Returns DATABASE_URL, or the address of a local database that the current user can open. */
export function getDevDatabaseUrl() {
  const query = existsSync(LINUX_SOCKET_DIRECTORY) ? `?host=${LINUX_SOCKET_DIRECTORY}` : '';
  const userName = encodeURIComponent(userInfo().username);
  return process.env.DATABASE_URL || `postgres://${userName}@localhost:5432/trofare_dev${query}`;
}

function getDatabaseName(databaseUrl) {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl, databaseName) {
  return Object.assign(new URL(databaseUrl), { pathname: databaseName }).href;
}

/** Calls `runQueries({ sequelize, models })` and closes the connections. */
export async function runWithDatabase(databaseUrl, runQueries) {
  const database = connectDatabase(databaseUrl);
  try {
    return await runQueries(database);
  } finally {
    await database.sequelize.close();
  }
}

export function createDatabaseIfMissing(databaseUrl, template = 'template0') {
  const databaseName = getDatabaseName(databaseUrl);
  return runWithDatabase(replaceDatabaseName(databaseUrl, 'postgres'), async ({ sequelize }) => {
    const [rows] = await sequelize.query('SELECT 1 FROM pg_database WHERE datname = $1', {
      bind: [databaseName],
    });
    if (rows.length === 0) {
      await sequelize
        .getQueryInterface()
        .createDatabase(databaseName, { encoding: 'UTF8', template });
    }
  });
}

async function createDatabaseFrom(template) {
  const databaseName = `trofare_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(getDevDatabaseUrl(), databaseName);
  await createDatabaseIfMissing(databaseUrl, template);
  return databaseUrl;
}

/** Creates a database with a random name and no tables, and returns its address. */
export function createEmptyDatabase() {
  return createDatabaseFrom('template0');
}

/** Creates a migrated database with the starter network on the dev server, and returns its address. */
export async function createTemporaryDatabase() {
  const databaseUrl = await createEmptyDatabase();
  await runWithDatabase(databaseUrl, async (database) => {
    await migrateDatabase(database.sequelize);
    await seedStarterNetwork(database);
  });
  return databaseUrl;
}

/** Copies a temporary database that has no open connection, and returns the copy's address. */
export function copyTemporaryDatabase(sourceDatabaseUrl) {
  return createDatabaseFrom(getDatabaseName(sourceDatabaseUrl));
}

export function dropTemporaryDatabase(databaseUrl) {
  return runWithDatabase(replaceDatabaseName(databaseUrl, 'postgres'), ({ sequelize }) =>
    sequelize.query(`DROP DATABASE ${getDatabaseName(databaseUrl)} WITH (FORCE)`),
  );
}
