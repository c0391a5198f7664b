import { buildSpikeAlert } from '@trofare/common/alerts.js';
import { JOB_NAMES } from '../config/job-queue.js';
import { splitIntoBatches } from '../utils/batches.js';
import {
  ALERT_TTL_MS,
  enqueuePushes,
  getJobTransactionOptions,
  PUSH_BATCH_SIZE,
} from './push.service.js';
import { selectRows } from './row.service.js';
import { runTransaction } from './transaction.service.js';

/** Adds one job to the report's transaction, so the report never waits for subscribers or the relay. */
export async function enqueueSpikeAlert(scope, station, report) {
  const data = {
    reporterId: report.userId,
    alert: buildSpikeAlert(station, report),
    expiresAt: scope.now + ALERT_TTL_MS,
  };
  await scope.jobQueue?.insert([{ name: JOB_NAMES.spike, data }], getJobTransactionOptions(scope));
}

async function enqueueSpikePushes(scope, { reporterId, alert, expiresAt }) {
  const sessions = await selectRows(
    scope,
    `SELECT token_hash AS "tokenHash"
     FROM routes
     JOIN users ON saved_route_id = routes.id
     JOIN sessions ON user_id = users.id
     WHERE origin_station_id = $stationId AND users.id <> $reporterId
       AND spike_alerts AND push_token IS NOT NULL`,
    { stationId: alert.data.stationId, reporterId },
  );
  const pushes = sessions.map(({ tokenHash }) => ({ tokenHash, alert, expiresAt }));
  for (const batch of splitIntoBatches(pushes, PUSH_BATCH_SIZE)) await enqueuePushes(scope, batch);
}

/** Replaces the oldest spike job with its push jobs. Resolves to the count of spike jobs taken. */
export async function fanOutNextSpike(context) {
  const { jobQueue } = context;
  const jobs = await jobQueue.fetch(JOB_NAMES.spike, { batchSize: 1 });
  for (const { id, data } of jobs) {
    await runTransaction(context, async (scope) => {
      await enqueueSpikePushes(scope, data);
      await jobQueue.deleteJob(JOB_NAMES.spike, id, getJobTransactionOptions(scope));
    });
  }
  return jobs.length;
}
