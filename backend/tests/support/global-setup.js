import { createTemporaryDatabase } from '../../../dev/database.js';
import { startJobQueue } from '../../config/job-queue.js';
import { createLogger } from '../../utils/logger.js';

/** Migrates one database per run. Each test file copies it, which is faster than migrating. */
export default async function createTemplateDatabase() {
  const settings = { DATABASE_URL: await createTemporaryDatabase() };
  process.env.TEMPLATE_DATABASE_URL = settings.DATABASE_URL;

  // pg-boss creates its schema when it first starts.
  const jobQueue = await startJobQueue({ settings, logger: createLogger() });
  await jobQueue.stop();
}
