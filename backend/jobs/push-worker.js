import { deliverPushBatch } from '../services/push.service.js';
import { fanOutNextSpike } from '../services/spike-alert.service.js';
import { logError } from '../utils/logger.js';

const POLL_INTERVAL_MS = 1000;

/** Resolves to the count of jobs that it took. */
async function runDueJobs(context) {
  try {
    return (await fanOutNextSpike(context)) + (await deliverPushBatch(context));
  } catch (error) {
    logError(context.logger, 'push delivery failed', error);
    return 0;
  }
}

/**
 * Polls for alert jobs, and returns a function that stops after the current batch. pg-boss's own
 * `work` fails a batch as a whole, and leaves a rejection unhandled when the database is down.
 */
export function startPushWorker(context) {
  let pollTimer;
  let pollPromise;

  function pollJobs() {
    pollPromise = runDueJobs(context).then((jobCount) => {
      pollTimer = setTimeout(pollJobs, jobCount > 0 ? 0 : POLL_INTERVAL_MS);
    });
  }

  pollJobs();
  return async function stopPushWorker() {
    await pollPromise;
    clearTimeout(pollTimer);
  };
}
