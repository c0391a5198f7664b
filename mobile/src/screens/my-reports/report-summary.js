import { joinCaption } from '@trofare/common/format.js';
import { isIncidentExpired } from '@trofare/common/incidents.js';
import { formatFare } from '@trofare/common/money.js';
import { formatQueueWait, QUEUE_LEVEL_TITLES } from '@trofare/common/queues.js';
import { describeConfirmations, describeIncidentLocation } from '../../utils/descriptions';
import {
  INCIDENT_APPEARANCES,
  QUEUE_LEVEL_TONES,
  UNCOUNTED_FARE_TEXT,
  VEHICLE_APPEARANCES,
} from '../../utils/labels';

const HIDDEN_STATUS = {
  badge: { tone: 'danger', icon: 'eye-off', label: 'Hidden by a moderator' },
  explanation: 'Other riders cannot see it, and it earns no points.',
};
const UNCOUNTED_STATUS = {
  badge: { tone: 'warning', icon: 'scale-balance', label: UNCOUNTED_FARE_TEXT },
  explanation: 'It is far from the usual fare. It counts once 2 other riders agree.',
};

function summarizeFareReport(report, { routesById }) {
  const vehicle = VEHICLE_APPEARANCES[report.vehicle];
  return {
    icon: vehicle.icon,
    title: `${formatFare(report.amount)} by ${vehicle.label.toLowerCase()}`,
    targetName: routesById.get(report.routeId)?.label ?? 'Route no longer listed',
    status: report.isCounted ? null : UNCOUNTED_STATUS,
  };
}

function summarizeQueueReport(report, { stationsById }) {
  return {
    queueLevel: report.level,
    tone: QUEUE_LEVEL_TONES[report.level],
    title: `${QUEUE_LEVEL_TITLES[report.level]}, ${formatQueueWait(report)}`,
    targetName: stationsById.get(report.stationId)?.name ?? 'Station no longer listed',
    status: null,
  };
}

function summarizeIncident(incident, { stations, now }) {
  const { icon, tone, label } = INCIDENT_APPEARANCES[incident.type];
  const confirmationText = describeConfirmations(incident);
  const badge = isIncidentExpired(incident, now)
    ? { tone: 'neutral', label: joinCaption('Ended', confirmationText) }
    : { tone: 'success', label: joinCaption('Active', confirmationText) };
  return {
    icon,
    tone,
    title: label,
    targetName: describeIncidentLocation(incident, stations),
    status: { badge },
  };
}

const SUMMARIZERS_BY_KIND = {
  fare: summarizeFareReport,
  queue: summarizeQueueReport,
  incident: summarizeIncident,
};

/**
 * Returns `{ icon or queueLevel, tone, title, targetName, status }` for a report's card. `context` is
 * `{ routesById, stations, stationsById, now }`.
 */
export function summarizeReport(kind, report, context) {
  const summary = SUMMARIZERS_BY_KIND[kind](report, context);
  return report.status === 'hidden' ? { ...summary, status: HIDDEN_STATUS } : summary;
}
