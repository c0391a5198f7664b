import dotenv from 'dotenv';
import { ConnectionError } from 'sequelize';
import { SetupError } from './errors.js';

function describeFailure(error) {
  if (error instanceof SetupError) return error.message;
  if (error instanceof ConnectionError) {
    const reason = error.message || error.parent.code;
    return `Cannot connect to PostgreSQL (${reason}). Set DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/DATABASE in the environment or in .env.`;
  }
  if (error.syscall === 'listen') {
    return `Cannot listen on ${error.address}:${error.port} (${error.code}). Set another HOST or PORT.`;
  }
  return error;
}

/** Loads `.env` and runs a command's `main`. A failure is printed and exits with status 1. */
export async function runCommand(main) {
  dotenv.config({ quiet: true });
  try {
    await main();
  } catch (error) {
    console.error(describeFailure(error));
    process.exit(1);
  }
}

export function stopOnSignal(stop) {
  let stopPromise;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    // npm forwards a terminal's signal, so the process can receive it twice.
    process.on(signal, () => (stopPromise ??= stop()));
  }
}
