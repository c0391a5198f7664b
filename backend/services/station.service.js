import { QUEUE_HISTORY_INTERVAL_MS } from '@trofare/common/queue-history.js';
import {
  findCurrentQueueReport,
  QUEUE_HISTORY_MS,
  QUEUE_REPORT_TTL_MS,
} from '@trofare/common/queues.js';
import { Op } from 'sequelize';
import { AUTHOR_INCLUDE, NEWEST_REPORT_FIRST } from '../models/shared-definitions.js';
import { getRow, selectRows } from './row.service.js';

const LISTED_QUEUE_REPORT_COUNT = 50;

export function listStations({ models }) {
  return models.Station.findAll({ order: ['id'], raw: true });
}

/** Returns the newest report of each chart interval, so that a busy station's chart stays whole. */
function loadQueueHistory(context, stationId, historyStart) {
  return selectRows(
    context,
    `SELECT DISTINCT ON (interval_index)
            floor(extract(epoch FROM observed_at) * 1000 / $intervalMs) AS interval_index,
            level, wait_min AS "waitMin", observed_at AS "observedAt"
     FROM queue_reports
     WHERE station_id = $stationId AND status = 'visible' AND observed_at >= $historyStart
     ORDER BY interval_index DESC, observed_at DESC, sequence_number DESC`,
    { stationId, historyStart, intervalMs: QUEUE_HISTORY_INTERVAL_MS },
  );
}

export async function getStationDetail(context, stationId) {
  const { models, clock } = context;
  const now = clock.now();
  const historyStart = new Date(now - QUEUE_HISTORY_MS);
  const [station, queueHistory, queueReports] = await Promise.all([
    getRow(models.Station, stationId),
    loadQueueHistory(context, stationId, historyStart),
    models.QueueReport.findAll({
      where: { stationId, status: 'visible', observedAt: { [Op.gte]: historyStart } },
      include: AUTHOR_INCLUDE,
      order: NEWEST_REPORT_FIRST,
      limit: LISTED_QUEUE_REPORT_COUNT,
      raw: true,
      nest: true,
    }),
  ]);

  const queue = findCurrentQueueReport(queueReports, now);
  const expiryTimes = [...queueReports, ...queueHistory].map(
    ({ observedAt }) => observedAt.getTime() + QUEUE_HISTORY_MS,
  );
  if (queue) expiryTimes.push(queue.observedAt.getTime() + QUEUE_REPORT_TTL_MS);
  return { station, queue, queueReports, queueHistory, validUntil: Math.min(...expiryTimes) };
}
