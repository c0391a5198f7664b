import { verifyAuthSecret } from '@trofare/backend/services/auth-secret.service.js';
import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { createTemporaryDatabase, dropTemporaryDatabase, runWithDatabase } from '../database.js';

const START_SCRIPT_PATH = fileURLToPath(new URL('../start.js', import.meta.url));
const EXIT_TIMEOUT_MS = 60_000;

function runStartScript(databaseUrl) {
  return spawnSync(process.execPath, [START_SCRIPT_PATH, '--localhost'], {
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      HOST: '127.0.0.1',
      PORT: '0',
      EXPO_OFFLINE: '1',
    },
    encoding: 'utf8',
    timeout: EXIT_TIMEOUT_MS,
  });
}

it('says in one line what to set when PostgreSQL is unreachable', () => {
  const emptySocketDirectory = mkdtempSync(path.join(tmpdir(), 'trofare-socket-'));

  const result = runStartScript(`postgres://user@localhost/trofare?host=${emptySocketDirectory}`);
  rmSync(emptySocketDirectory, { recursive: true });

  expect(result).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/^Cannot connect to PostgreSQL .* Set DATABASE_URL=.*\n$/),
  });
});

describe('with the database of another AUTH_SECRET', () => {
  let databaseUrl;
  let result;

  beforeAll(async () => {
    databaseUrl = await createTemporaryDatabase();
    await runWithDatabase(databaseUrl, async ({ sequelize, models }) => {
      await verifyAuthSecret({ settings: { AUTH_SECRET: 'a production secret' }, models });
      // Gives the migrator and the seed something to write.
      await sequelize.query(`
        DROP TABLE fare_changes;
        DELETE FROM migrations WHERE name LIKE '%create-fare-changes%';
        DELETE FROM departures;
      `);
    });
    result = runStartScript(databaseUrl);
  });

  afterAll(() => dropTemporaryDatabase(databaseUrl));

  it('exits with a message that names AUTH_SECRET', () => {
    expect(result).toMatchObject({
      status: 1,
      stderr: expect.stringMatching(/^AUTH_SECRET differs/),
    });
  });

  it('applies no migration', async () => {
    const hasTable = await runWithDatabase(databaseUrl, ({ sequelize }) =>
      sequelize.getQueryInterface().tableExists('fare_changes'),
    );

    expect(hasTable).toBe(false);
  });

  it.each(['Departure', 'User'])('inserts no %s', async (modelName) => {
    expect(await runWithDatabase(databaseUrl, ({ models }) => models[modelName].count())).toBe(0);
  });
});
