import { detectQueueSpike, SPIKE_ALERT_INTERVAL_MS } from '@trofare/common/queues.js';
import { publishNewQueueReport } from './event.service.js';
import { listRecentQueueReports } from './queue.service.js';
import { submitReport } from './report.service.js';
import { enqueueSpikeAlert } from './spike-alert.service.js';
import { lockRow } from './transaction.service.js';

function canAlertSpike({ spikeAlertedAt }, now) {
  return spikeAlertedAt === null || now - spikeAlertedAt >= SPIKE_ALERT_INTERVAL_MS;
}

async function insertQueueReport(scope, sharedValues, { stationId, level, waitMin }) {
  const { models, transaction, now } = scope;
  const station = await lockRow(scope, models.Station, stationId);
  const otherReports = await listRecentQueueReports(scope, { stationId }, now);
  const report = await models.QueueReport.create(
    { ...sharedValues, stationId, level, waitMin },
    { transaction },
  );

  const isSpike = canAlertSpike(station, now) && detectQueueSpike(report, otherReports, now);
  if (isSpike) {
    await station.update({ spikeAlertedAt: now }, { transaction });
    await enqueueSpikeAlert(scope, station, report);
  }
  return { report, isSpike };
}

export async function createQueueReport(context, userId, input) {
  const result = await submitReport(
    context,
    { kind: 'queue', userId, targetId: input.stationId, input },
    (scope, sharedValues) => insertQueueReport(scope, sharedValues, input),
  );
  if (result.isNew) await publishNewQueueReport(context, result);
  return result;
}
