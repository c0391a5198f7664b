import { detectQueueSpike, SPIKE_ALERT_INTERVAL_MS } from '@trofare/common/queues.js';
import { calculateAgeMs } from '@trofare/common/time.js';
import { emitQueueEvent } from '../events.js';
import { requireSession, requireUnsuspended } from '../guards.js';
import {
  buildReportFields,
  createDeleteHandler,
  createEditHandler,
  createSubmitHandler,
  insertReport,
} from '../items.js';
import { findStationQueue, listVisibleReports } from '../queries.js';
import { serializeQueue, serializeQueueReport } from '../serializers.js';
import { getRow, listRows } from '../state.js';

function canAlertSpike(state, stationId) {
  return listRows(state.queueReports, { stationId, isSpike: true }).every(
    ({ createdAt }) => calculateAgeMs(createdAt, Date.now()) >= SPIKE_ALERT_INTERVAL_MS,
  );
}

export function createQueueReport(context, user, { level, waitMin = null, ...input }) {
  const { state } = context;
  const { id: stationId } = getRow(state.stations, input.stationId, 'station');
  const fields = { ...buildReportFields(user, input), stationId, level, waitMin };
  const otherReports = listVisibleReports(state.queueReports, { stationId });
  const isSpike =
    canAlertSpike(state, stationId) && detectQueueSpike(fields, otherReports, Date.now());
  const report = insertReport(
    state,
    { kind: 'queue', targetId: stationId },
    { ...fields, isSpike },
  );

  const extraFields = { queueReport: serializeQueueReport(state, report) };
  emitQueueEvent(context, 'queue:new', report, extraFields);
  if (isSpike) emitQueueEvent(context, 'queue:spike', report, extraFields);
  return report;
}

function getQueues({ state }) {
  const queues = state.stations
    .map(({ id }) => findStationQueue(state, id))
    .filter(Boolean)
    .map((report) => ({ stationId: report.stationId, ...serializeQueue(report) }));
  return { body: { queues } };
}

export const QUEUE_REPORT_ENDPOINTS = {
  'GET /queues': [getQueues],
  'POST /queue-reports': [requireUnsuspended, createSubmitHandler('queue', createQueueReport)],
  'PATCH /queue-reports/{id}': [requireUnsuspended, createEditHandler('queue')],
  'DELETE /queue-reports/{id}': [requireSession, createDeleteHandler('queue')],
};
