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

/** Starts the periodic jobs, and returns a function that stops them after their current runs. */
export function startScheduledJobs(context) {
  const runPromisesByJob = new Map();

  function startRun(runJob) {
    const runPromise = runJob(context).catch((error) =>
      logError(context.logger, `job ${runJob.name} failed`, error),
    );
    runPromisesByJob.set(runJob, runPromise);
    return runPromise;
  }

  const tasks = SCHEDULED_JOBS.map(({ schedule, runJob }) =>
    cron.schedule(schedule, () => startRun(runJob), { noOverlap: true }),
  );

  return async function stopScheduledJobs() {
    await Promise.all(tasks.map((task) => task.destroy()));
    await Promise.all(runPromisesByJob.values());
  };
}
