import { groupByKey } from '@trofare/common/collections.js';
import { MINUTE_MS } from '@trofare/common/time.js';
import { JOB_NAMES } from '../config/job-queue.js';
import { logError } from '../utils/logger.js';
import { clearPushTokens } from './push-token.service.js';
import { selectRows } from './row.service.js';

export const ALERT_TTL_MS = 30 * MINUTE_MS;
/** Bounds the memory and the duration of each query, however many alerts are due. */
export const PUSH_BATCH_SIZE = 300;

/** Returns the pg-boss options that run a call in the scope's transaction. */
export function getJobTransactionOptions(scope) {
  async function executeSql(sql, values) {
    // Sequelize rejects an undefined parameter.
    const bind = values.map((value) => value ?? null);
    return { rows: await selectRows(scope, sql, bind) };
  }
  return { db: { executeSql } };
}

/** Each of `pushes` is `{ tokenHash, alert, expiresAt }`, where `tokenHash` identifies a session. */
export async function enqueuePushes(scope, pushes) {
  const jobs = pushes.map((data) => ({ name: JOB_NAMES.push, data }));
  await scope.jobQueue.insert(jobs, getJobTransactionOptions(scope));
}

/** Resolves to `{ status }`, with the `pushToken` that is invalid or the `error` of a failure. */
async function sendPush({ gateways, clock }, { alert, expiresAt }, session) {
  if (!session?.pushToken || clock.now() >= expiresAt) return { status: 'dropped' };

  const { pushToken, pushPlatform: platform } = session;
  try {
    const result = await gateways.push.send(pushToken, { ...alert, platform, expiresAt });
    return result.isTokenInvalid ? { status: 'invalid_token', pushToken } : { status: 'sent' };
  } catch (error) {
    return { status: 'failed', error };
  }
}

/** Reads each token at delivery, so that nothing is sent after a sign-out. */
async function sendJobs(context, jobs) {
  const sessions = await context.models.Session.findAll({
    attributes: ['tokenHash', 'pushToken', 'pushPlatform'],
    where: { tokenHash: jobs.map(({ data }) => data.tokenHash) },
    raw: true,
  });
  const sessionsByHash = new Map(sessions.map((session) => [session.tokenHash, session]));
  return Promise.all(
    jobs.map(async ({ id, data }) => ({
      id,
      ...(await sendPush(context, data, sessionsByHash.get(data.tokenHash))),
    })),
  );
}

/** Delivers up to PUSH_BATCH_SIZE due pushes, and resolves to the count that it took. */
export async function deliverPushBatch(context) {
  const { jobQueue, logger } = context;
  const jobs = await jobQueue.fetch(JOB_NAMES.push, { batchSize: PUSH_BATCH_SIZE });
  if (jobs.length === 0) return 0;

  const resultsByStatus = groupByKey(await sendJobs(context, jobs), ({ status }) => status);
  for (const [status, results] of resultsByStatus) {
    const jobIds = results.map(({ id }) => id);
    if (status === 'failed') {
      logError(logger, `${results.length} pushes failed and will be retried`, results[0].error);
      await jobQueue.fail(JOB_NAMES.push, jobIds);
    } else {
      await jobQueue.deleteJob(JOB_NAMES.push, jobIds);
    }
  }

  const invalidTokens = resultsByStatus.get('invalid_token')?.map(({ pushToken }) => pushToken);
  if (invalidTokens) await clearPushTokens(context, { pushToken: invalidTokens });
  return jobs.length;
}
