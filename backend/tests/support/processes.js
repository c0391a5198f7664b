import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { DEV_AUTH_SECRET } from '../../../dev/server.js';
import { registerCleanup, testServer } from './server.js';
import { startSmtpServer } from './smtp-server.js';
import { waitUntil } from './wait.js';

// The PostgreSQL driver reads these for what DATABASE_URL omits, such as a password.
const DRIVER_ENVIRONMENT = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => /^(PG.*|HOME|USER)$/.test(name)),
);

function spawnScript(scriptPath, { environment, commandArguments = [] }) {
  const absolutePath = fileURLToPath(new URL(`../../${scriptPath}`, import.meta.url));
  const child = spawn(process.execPath, [absolutePath, ...commandArguments], {
    // This directory has no .env file.
    cwd: testServer.mediaDirectory,
    env: {
      ...DRIVER_ENVIRONMENT,
      DATABASE_URL: testServer.databaseUrl,
      AUTH_SECRET: DEV_AUTH_SECRET,
      MAIL_FROM: 'TroFare <no-reply@trofare.test>',
      MEDIA_DIRECTORY: testServer.mediaDirectory,
      PORT: '0',
      ...environment,
    },
  });
  registerCleanup(() => child.kill('SIGKILL'));

  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (chunk) => (output += chunk));
  }
  const exitPromise = once(child, 'close').then(([exitCode]) => ({ exitCode, output }));
  return { child, exitPromise, getOutput: () => output };
}

/** Runs a file of backend/ with the test file's settings. Resolves to `{ exitCode, output }`. */
export function runScript(scriptPath, options = {}) {
  return spawnScript(scriptPath, options).exitPromise;
}

/** Runs the production entry point with an SMTP server. `stopProcess` resolves like runScript. */
export async function startServerProcess(environment) {
  const { smtpUrl, mails } = await startSmtpServer();
  const { child, exitPromise, getOutput } = spawnScript('server.js', {
    environment: { SMTP_URL: smtpUrl, ...environment },
  });
  const findPort = () => getOutput().match(/"port":(\d+)/)?.[1];
  await waitUntil(() => findPort() || child.exitCode !== null);
  if (!findPort()) throw new Error(`server.js exited: ${(await exitPromise).output}`);

  function stopProcess(signal) {
    child.kill(signal);
    return exitPromise;
  }

  return { baseUrl: `http://127.0.0.1:${findPort()}`, mails, stopProcess };
}
