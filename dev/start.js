// `npm run dev`: prepares the dev database, then runs the API and Expo until either is stopped.
import { migrateDatabase } from '@trofare/backend/config/migrator.js';
import { readSettings } from '@trofare/backend/config/settings.js';
import { seedStarterNetwork } from '@trofare/backend/seeders/starter-network.seeder.js';
import { verifyAuthSecret } from '@trofare/backend/services/auth-secret.service.js';
import { runCommand, stopOnSignal } from '@trofare/backend/utils/run-command.js';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { createDatabaseIfMissing, getDevDatabaseUrl, runWithDatabase } from './database.js';
import { loadDemoData } from './demo/index.js';
import { TEST_LOGINS } from './demo/test-logins.js';
import { DEV_AUTH_SECRET, startDevServer } from './server.js';

const DEFAULT_PORT = 3000;
const APP_DIRECTORY_URL = new URL('mobile/', import.meta.url);
const MEDIA_DIRECTORY = fileURLToPath(new URL('.media', import.meta.url));

async function prepareDatabase({ sequelize, models }) {
  // The check precedes every write, so that a production database is not even migrated.
  if (await sequelize.getQueryInterface().tableExists(models.AuthSecret.tableName)) {
    await verifyAuthSecret({ settings: { AUTH_SECRET: DEV_AUTH_SECRET }, models });
  }
  await migrateDatabase(sequelize);
  await seedStarterNetwork({ sequelize, models });
}

function startApi(databaseUrl) {
  return startDevServer({
    environment: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      MEDIA_DIRECTORY,
      // Every interface, so that a phone on the same network reaches the API.
      HOST: process.env.HOST || '0.0.0.0',
      PORT: process.env.PORT || DEFAULT_PORT,
    },
    log: console.log,
  });
}

function startExpo(apiPort) {
  const cliPath = createRequire(APP_DIRECTORY_URL).resolve('expo/bin/cli');
  return spawn(process.execPath, [cliPath, 'start', ...process.argv.slice(2)], {
    cwd: APP_DIRECTORY_URL,
    // Expo prints its QR code only to a terminal.
    stdio: 'inherit',
    env: { ...process.env, EXPO_PUBLIC_API_PORT: apiPort },
  });
}

await runCommand(async () => {
  const { DATABASE_URL: databaseUrl } = readSettings({ DATABASE_URL: getDevDatabaseUrl() }, [
    'DATABASE_URL',
  ]);
  await createDatabaseIfMissing(databaseUrl);
  await runWithDatabase(databaseUrl, prepareDatabase);

  const { port, context, stopServer } = await startApi(databaseUrl);
  console.log('Loading demo data…');
  await loadDemoData(context);
  console.log(`
The TroFare API is listening on port ${port}.
Test logins (each sign-in code is printed here):
  Commuter  ${TEST_LOGINS.commuter}
  Admin     ${TEST_LOGINS.admin}
`);

  // In a terminal, Expo reads Ctrl-C as a key and exits, and this process receives no signal.
  const expoProcess = startExpo(port);
  stopOnSignal(() => expoProcess.kill('SIGINT'));
  const [exitCode] = await once(expoProcess, 'exit');
  await stopServer();
  process.exitCode = exitCode ?? 0;
});
