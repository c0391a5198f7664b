import { copyTemporaryDatabase, dropTemporaryDatabase } from '../../../dev/database.js';
import { connectDatabase } from '../../config/database.js';
import { parseFeed } from '../../importers/gtfs/feed.js';
import { importFeed } from '../../importers/gtfs/import-feed.js';
import { createFeedArchive, createStop } from './feed-builder.js';

const MARKET = createStop('Market', 0);
const DEPOT = createStop('Depot', 10_000);

let databaseUrl;
let database;

function runImport({ isDryRun = false } = {}) {
  return importFeed(database, parseFeed(createFeedArchive([[MARKET, DEPOT]])), { isDryRun });
}

async function readTables() {
  const tables = {};
  for (const tableName of ['stations', 'routes', 'imported_terminals']) {
    [tables[tableName]] = await database.sequelize.query(`SELECT * FROM ${tableName} ORDER BY 1`);
  }
  return tables;
}

beforeAll(async () => {
  databaseUrl = await copyTemporaryDatabase(process.env.TEMPLATE_DATABASE_URL);
  database = connectDatabase(databaseUrl);
});

beforeEach(() => database.sequelize.query('TRUNCATE stations CASCADE'));

afterAll(async () => {
  await database.sequelize.close();
  await dropTemporaryDatabase(databaseUrl);
});

describe('a first import', () => {
  const EMPTY_TABLES = { stations: [], routes: [], imported_terminals: [] };

  afterEach(() =>
    database.sequelize.query('ALTER TABLE imported_terminals DROP CONSTRAINT IF EXISTS reject_all'),
  );

  it('saves the stations', async () => {
    await runImport();

    expect((await readTables()).stations).toMatchObject([
      { id: 'depot', ...DEPOT, kind: 'trotro', is_major: false },
      { id: 'market', ...MARKET, kind: 'trotro', is_major: false },
    ]);
  });

  it('saves the route', async () => {
    await runImport();

    expect((await readTables()).routes).toMatchObject([
      { id: 'market_depot', label: 'Market → Depot', is_confirmed: true },
    ]);
  });

  it('saves nothing in a dry run', async () => {
    await runImport({ isDryRun: true });

    expect(await readTables()).toEqual(EMPTY_TABLES);
  });

  it('follows the plan of a dry run', async () => {
    const dryRunPlan = await runImport({ isDryRun: true });

    expect(await runImport()).toEqual(dryRunPlan);
  });

  it('saves nothing when its last insert fails', async () => {
    await database.sequelize.query(
      'ALTER TABLE imported_terminals ADD CONSTRAINT reject_all CHECK (false)',
    );

    await expect(runImport()).rejects.toThrow('reject_all');

    expect(await readTables()).toEqual(EMPTY_TABLES);
  });

  it('waits for a concurrent import', async () => {
    const plans = await Promise.all([runImport(), runImport(), runImport()]);

    expect(plans.flatMap((plan) => plan.newRoutes)).toHaveLength(1);
  });
});

describe('a second import', () => {
  it.each([
    ['no edit', 'SELECT 1'],
    ['a station is renamed', "UPDATE stations SET name = 'Central' WHERE id = 'market'"],
    ['a station is moved', "UPDATE stations SET lat = 9 WHERE id = 'market'"],
    ['a route is edited', "UPDATE routes SET label = 'Express', is_confirmed = false"],
    ['a route is deleted', 'UPDATE routes SET deleted_at = now()'],
    [
      'every row is deleted',
      'UPDATE routes SET deleted_at = now(); UPDATE stations SET deleted_at = now()',
    ],
  ])('changes nothing after %s', async (_description, editSql) => {
    await runImport();
    await database.sequelize.query(editSql);
    const expectedTables = await readTables();

    await runImport();

    expect(await readTables()).toEqual(expectedTables);
  });
});
