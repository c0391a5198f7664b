import PgBoss from 'pg-boss';
import { logError } from '../utils/logger.js';
import { CONNECTION_OPTIONS, SERVER_TIMEOUT_OPTIONS } from './database.js';

/** A `spike` job becomes one `push` job for each subscribed session. */
export const JOB_NAMES = { spike: 'spike', push: 'push' };

const JOB_OPTIONS = {
  // The delay doubles from 1 s, so the retries outlast an alert's 30 minutes.
  retryLimit: 11,
  retryDelay: 1,
  retryBackoff: true,
  // A job that an instance took and never finished is retried after this time.
  expireInSeconds: 60,
};

/** Starts pg-boss, which creates and migrates its own `pgboss` schema. */
export async function startJobQueue({ settings, logger }) {
  const jobQueue = new PgBoss({
    ...CONNECTION_OPTIONS,
    ...SERVER_TIMEOUT_OPTIONS,
    connectionString: settings.DATABASE_URL,
    max: 2,
    schedule: false,
    maintenanceIntervalSeconds: 30,
  });
  jobQueue.on('error', (error) => logError(logger, 'the job queue failed', error));

  await jobQueue.start();
  for (const name of Object.values(JOB_NAMES)) await jobQueue.createQueue(name, { ...JOB_OPTIONS });
  return jobQueue;
}
