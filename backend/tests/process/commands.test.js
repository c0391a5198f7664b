import {
  STARTER_DEPARTURES,
  STARTER_RAIL_LINES,
  STARTER_ROUTES,
  STARTER_STATIONS,
} from '@trofare/common/network/index.js';
import {
  createTemporaryDatabase,
  dropTemporaryDatabase,
  runWithDatabase,
} from '../../../dev/database.js';
import { readSettings } from '../../config/settings.js';
import {
  createTestAdmin,
  createTestUser,
  dumpTables,
  registerCleanup,
  sendRequest,
  setUpTestServer,
  signInUser,
  testServer,
} from '../support/index.js';
import { runScript } from '../support/processes.js';

setUpTestServer();

async function createEmptyDatabase() {
  const databaseUrl = await createTemporaryDatabase();
  registerCleanup(() => dropTemporaryDatabase(databaseUrl));
  await runWithDatabase(databaseUrl, ({ sequelize }) =>
    sequelize.query('DROP SCHEMA public CASCADE; CREATE SCHEMA public'),
  );
  return databaseUrl;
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
    const environment = { DATABASE_URL: await createEmptyDatabase() };

    expect(await runScript('scripts/seed.js', { environment })).toEqual({
      exitCode: 1,
      output: expect.stringContaining('npm run db:migrate'),
    });
  });

  it('loads only the starter network into a newly migrated database', async () => {
    const environment = { DATABASE_URL: await createEmptyDatabase() };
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

describe('settings', () => {
  it.each([
    ['DATABASE_URL', 'mysql://ama:password@localhost/trofare'],
    ['SMTP_URL', 'ama:password@localhost'],
    ['AUTH_SECRET', 'a short password'],
    ['TRUST_PROXY', 'true'],
    ['PORT', '70000'],
  ])('names %s, without a password, when it is %s', (name, value) => {
    expect(() => readSettings({ [name]: value }, [name])).toThrow(
      new RegExp(`^(?!.*password).*${name}`),
    );
  });

  it.each([
    ['2', 2],
    ['loopback, 10.0.0.0/8', 'loopback, 10.0.0.0/8'],
    ['', 0],
  ])('reads TRUST_PROXY=%j', (value, expectedValue) => {
    expect(readSettings({ TRUST_PROXY: value }, ['TRUST_PROXY'])).toEqual({
      TRUST_PROXY: expectedValue,
    });
  });
});
