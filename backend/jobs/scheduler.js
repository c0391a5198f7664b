import cron from 'node-cron';
import { deleteExpiredSignInCodes } from '../services/auth.service.js';
import { deleteOldAlertClaims, enqueueCommuteAlerts } from '../services/commute-alert.service.js';
import { deleteUnusedPhotos } from '../services/photo.service.js';
import { logError } from '../utils/logger.js';

// Every instance runs every job, so each must be safe to run concurrently.
const SCHEDULED_JOBS = [
  { schedule: '* * * * *', runJob: enqueueCommuteAlerts },
  { schedule: '7 * * * *', runJob: deleteOldAlertClaims },
  { schedule: '17 * * * *', runJob: deleteExpiredSignInCodes },
  { schedule: '47 * * * *', runJob: deleteUnusedPhotos },
];

/** Starts the periodic jobs and returns a function that stops them. */
export function startScheduledJobs(context) {
  const tasks = SCHEDULED_JOBS.map(({ schedule, runJob }) =>
    cron.schedule(
      schedule,
      () =>
        runJob(context).catch((error) =>
          logError(context.logger, `job ${runJob.name} failed`, error),
        ),
      { noOverlap: true },
    ),
  );
  return () => Promise.all(tasks.map((task) => task.destroy()));
}
