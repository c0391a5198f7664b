import { findCurrentQueueReport, QUEUE_REPORT_TTL_MS } from '@trofare/common/queues.js';
import { Op } from 'sequelize';
import { NEWEST_REPORT_FIRST } from '../models/shared-definitions.js';
import { selectRows } from './row.service.js';

/** Returns the station's visible reports of the last QUEUE_REPORT_TTL_MS, newest first. */
export function listRecentQueueReports({ models, transaction }, { stationId, limit }, now) {
  return models.QueueReport.findAll({
    attributes: ['level', 'waitMin', 'observedAt'],
    where: { stationId, status: 'visible', observedAt: { [Op.gte]: now - QUEUE_REPORT_TTL_MS } },
    order: NEWEST_REPORT_FIRST,
    limit,
    raw: true,
    transaction,
  });
}

export async function findStationQueue(context, stationId) {
  const now = context.clock.now();
  return findCurrentQueueReport(
    await listRecentQueueReports(context, { stationId, limit: 1 }, now),
    now,
  );
}

export async function listCurrentQueues(context) {
  const queues = await selectRows(
    context,
    `SELECT stations.id AS "stationId", level, wait_min AS "waitMin", observed_at AS "observedAt"
     FROM stations, LATERAL (
       SELECT level, wait_min, observed_at
       FROM queue_reports
       WHERE station_id = stations.id AND status = 'visible' AND observed_at >= $windowStart
       ORDER BY observed_at DESC, sequence_number DESC
       LIMIT 1
     ) AS newest_report
     WHERE stations.deleted_at IS NULL
     ORDER BY stations.id`,
    { windowStart: new Date(context.clock.now() - QUEUE_REPORT_TTL_MS) },
  );
  const oldestObservedAt = Math.min(...queues.map(({ observedAt }) => observedAt));
  return { queues, validUntil: oldestObservedAt + QUEUE_REPORT_TTL_MS };
}
