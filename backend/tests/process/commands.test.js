import {
  STARTER_DEPARTURES,
  STARTER_RAIL_LINES,
  STARTER_ROUTES,
  STARTER_STATIONS,
} from '@trofare/common/network/index.js';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import {
  createEmptyDatabase,
  dropTemporaryDatabase,
  runWithDatabase,
} from '../../../dev/database.js';
import { createFeedArchive, createStop } from '../gtfs/feed-builder.js';
import {
  createTestAdmin,
  createTestUser,
  dumpTables,
  getBody,
  registerCleanup,
  sendRequest,
  setUpTestServer,
  signInUser,
  subscribeToRooms,
  testServer,
  waitForEvent,
} from '../support/index.js';
import { runScript } from '../support/processes.js';

setUpTestServer();

async function createUnmigratedEnvironment() {
  const databaseUrl = await createEmptyDatabase();
  registerCleanup(() => dropTemporaryDatabase(databaseUrl));
  return { DATABASE_URL: databaseUrl };
}

async function runSuccessfulScript(scriptPath, options) {
  expect(await runScript(scriptPath, options)).toEqual({ exitCode: 0, output: expect.any(String) });
}

describe('db:migrate', () => {
  it('applies nothing to a migrated database', async () => {
    expect(await runScript('scripts/migrate.js')).toEqual({
      exitCode: 0,
      output: 'Migrations applied: 0\n',
    });
  });
});

describe('db:seed', () => {
  it('asks for db:migrate on an empty database', async () => {
    const environment = await createUnmigratedEnvironment();

    expect(await runScript('scripts/seed.js', { environment })).toEqual({
      exitCode: 1,
      output: expect.stringContaining('npm run db:migrate'),
    });
  });

  it('loads only the starter network into a newly migrated database', async () => {
    const environment = await createUnmigratedEnvironment();
    await runSuccessfulScript('scripts/migrate.js', { environment });

    await runSuccessfulScript('scripts/seed.js', { environment });

    const rowCounts = await runWithDatabase(environment.DATABASE_URL, ({ models }) =>
      Promise.all(Object.entries(models).map(async ([name, model]) => [name, await model.count()])),
    );
    expect(Object.fromEntries(rowCounts.filter(([, rowCount]) => rowCount > 0))).toEqual({
      Station: STARTER_STATIONS.length,
      Route: STARTER_ROUTES.length,
      RailLine: STARTER_RAIL_LINES.length,
      Departure: STARTER_DEPARTURES.length,
    });
  });

  it('changes nothing when it runs again after admin edits', async () => {
    await runSuccessfulScript('scripts/seed.js');
    const admin = await createTestAdmin();
    await sendRequest(admin, 'PATCH', '/admin/stations/37', { name: '37 Station' }).expect(200);
    await sendRequest(admin, 'DELETE', '/admin/routes/37_osu').expect(204);
    await sendRequest(admin, 'DELETE', '/admin/rail-lines/tema-adomi').expect(204);
    const tableText = await dumpTables(testServer.context);

    await runSuccessfulScript('scripts/seed.js');

    expect(await dumpTables(testServer.context)).toBe(tableText);
  });
});

describe('admin:grant', () => {
  function grantAdmin(...commandArguments) {
    return runScript('scripts/grant-admin.js', { commandArguments });
  }

  it('creates an admin account for a new email address', async () => {
    await grantAdmin(' Ama@TroFare.test');

    expect((await signInUser('ama@trofare.test')).role).toBe('admin');
  });

  it('applies to an open session', async () => {
    const user = await createTestUser();

    await grantAdmin(user.email);

    expect((await sendRequest(user, 'GET', '/admin/review')).status).toBe(200);
  });

  it('prints its usage without an email address', async () => {
    expect(await grantAdmin()).toEqual({ exitCode: 1, output: expect.stringContaining('Usage:') });
  });
});

describe("a running server's cached station list", () => {
  async function listStationIdsAfter(scriptPath, options) {
    const eventPromise = waitForEvent(await subscribeToRooms([]), 'network:changed');
    await getBody('/stations');

    await runSuccessfulScript(scriptPath, options);

    await eventPromise;
    return (await getBody('/stations')).stations.map(({ id }) => id);
  }

  it('gains the stations of db:seed', async () => {
    expect(await listStationIdsAfter('scripts/seed.js')).toContain('achimota');
  });

  it('gains the stations of import:gtfs', async () => {
    const feedPath = path.join(testServer.mediaDirectory, 'feed.zip');
    await writeFile(
      feedPath,
      createFeedArchive([[createStop('Market', 0), createStop('Depot', 9000)]]),
    );

    const stationIds = await listStationIdsAfter('scripts/import-gtfs.js', {
      commandArguments: [feedPath],
    });

    expect(stationIds).toContain('depot');
  });
});
