import { spawnSync } from 'node:child_process';
import { mkdtemp, rm, truncate, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import {
  copyTemporaryDatabase,
  dropTemporaryDatabase,
  runWithDatabase,
} from '../../../dev/database.js';
import { createFeedArchive, createStop } from './feed-builder.js';

const SCRIPT_PATH = fileURLToPath(new URL('../../scripts/import-gtfs.js', import.meta.url));

let databaseUrl;
let feedDirectory;

function runScript(args, environment) {
  return spawnSync(process.execPath, [SCRIPT_PATH, ...args], {
    encoding: 'utf8',
    env: { ...process.env, DATABASE_URL: databaseUrl, INIT_CWD: feedDirectory, ...environment },
  });
}

function countRoutes() {
  return runWithDatabase(databaseUrl, ({ models }) => models.Route.count());
}

beforeAll(async () => {
  databaseUrl = await copyTemporaryDatabase(process.env.TEMPLATE_DATABASE_URL);
  feedDirectory = await mkdtemp(join(tmpdir(), 'trofare-gtfs-'));
  const archive = createFeedArchive([[createStop('Market', 0), createStop('Depot', 10_000)]]);
  await writeFile(join(feedDirectory, 'feed.zip'), archive);
});

beforeEach(() =>
  runWithDatabase(databaseUrl, ({ sequelize }) => sequelize.query('TRUNCATE stations CASCADE')),
);

afterAll(async () => {
  await rm(feedDirectory, { recursive: true });
  await dropTemporaryDatabase(databaseUrl);
});

it('imports a FILE relative to the directory where npm was run', async () => {
  expect(runScript(['feed.zip'])).toMatchObject({ status: 0, stderr: '' });

  expect(await countRoutes()).toBe(1);
});

it.each([
  ['the script', ['feed.zip', '--dry-run'], {}],
  ['npm', ['feed.zip'], { npm_config_dry_run: 'true' }],
])('saves nothing when %s receives --dry-run', async (_receiver, args, environment) => {
  expect(runScript(args, environment).stdout).toContain('Dry run: nothing was saved.');

  expect(await countRoutes()).toBe(0);
});

it.each([[[]], [['feed.zip', '--dryrun']]])(
  'prints only the usage for the arguments %j',
  (args) => {
    expect(runScript(args)).toMatchObject({
      status: 1,
      stderr: 'Usage: npm run import:gtfs -- FILE [--dry-run]\n',
    });
  },
);

it('names a FILE that does not exist', () => {
  expect(runScript(['missing.zip']).stderr).toContain(
    `Cannot read ${join(feedDirectory, 'missing.zip')}`,
  );
});

it('rejects a FILE over 100 MB', async () => {
  const filePath = join(feedDirectory, 'large.zip');
  await writeFile(filePath, '');
  await truncate(filePath, 100_000_001);

  expect(runScript([filePath]).stderr).toContain('the zip must be at most 100 MB, got 101 MB');
});
