import { resolve } from 'node:path';
import { assertDatabaseMigrated } from '../config/migrator.js';
import { readArchiveFile } from '../importers/gtfs/archive.js';
import { parseFeed } from '../importers/gtfs/feed.js';
import { importFeed } from '../importers/gtfs/import-feed.js';
import { formatReport } from '../importers/gtfs/report.js';
import { SetupError } from '../utils/errors.js';
import { notifyRunningServers } from './notify-running-servers.js';
import { runDatabaseCommand } from './run-database-command.js';

const DRY_RUN_FLAG = '--dry-run';

function parseArguments(args, environment) {
  const fileNames = args.filter((argument) => argument !== DRY_RUN_FLAG);
  if (fileNames.length !== 1 || fileNames[0].startsWith('-')) {
    throw new SetupError(`Usage: npm run import:gtfs -- FILE [${DRY_RUN_FLAG}]`);
  }
  return {
    // npm runs scripts in the project root, and sets INIT_CWD to the user's working directory.
    filePath: resolve(environment.INIT_CWD ?? '.', fileNames[0]),
    // Without the `--` separator, npm consumes the flag and still runs the script.
    isDryRun: args.includes(DRY_RUN_FLAG) || environment.npm_config_dry_run === 'true',
  };
}

await runDatabaseCommand(async (database, databaseUrl) => {
  const { filePath, isDryRun } = parseArguments(process.argv.slice(2), process.env);
  await assertDatabaseMigrated(database.sequelize);
  const feed = parseFeed(await readArchiveFile(filePath));
  const plan = await importFeed(database, feed, { isDryRun });
  console.log(formatReport(plan, { isDryRun }));
  if (!isDryRun) await notifyRunningServers(databaseUrl);
});
