import { roundPosition } from '@trofare/common/geo.js';
import { calculateIncidentExpiry, isIncidentExpired } from '@trofare/common/incidents.js';
import { Op } from 'sequelize';
import { AUTHOR_INCLUDE, NEWEST_REPORT_FIRST } from '../models/shared-definitions.js';
import { CACHE_KEYS } from '../utils/cache.js';
import { ApiError, createNotFoundError } from '../utils/errors.js';
import { publishChangedIncident, publishNewIncident } from './event.service.js';
import { submitReport } from './report.service.js';
import { getRow } from './row.service.js';
import { lockRow, runUserTransaction } from './transaction.service.js';

/** Returns the last instant at which all of `incidents` are active. */
export function getIncidentsValidUntil(incidents) {
  return Math.min(...incidents.map(({ expiresAt }) => expiresAt - 1));
}

/** The rows are cached, because the detail of every route reads them all. */
export function listActiveIncidents({ models, clock, cache }) {
  return cache.getValue(CACHE_KEYS.incidentRows, async () => {
    const incidents = await models.Incident.findAll({
      where: { status: 'visible', expiresAt: { [Op.gt]: clock.now() } },
      include: AUTHOR_INCLUDE,
      order: NEWEST_REPORT_FIRST,
      raw: true,
      nest: true,
    });
    return { value: incidents, validUntil: getIncidentsValidUntil(incidents) };
  });
}

async function insertIncident({ models, transaction }, sharedValues, input) {
  const { type, stationId, routeId, note } = input;
  const position = stationId ? await getRow(models.Station, stationId, { transaction }) : input;
  if (routeId) await getRow(models.Route, routeId, { transaction });

  const expiresAt = calculateIncidentExpiry(sharedValues.observedAt, 0);
  const report = await models.Incident.create(
    { ...sharedValues, ...roundPosition(position), type, stationId, routeId, note, expiresAt },
    { transaction },
  );
  return { report };
}

export async function createIncident(context, userId, input) {
  const result = await submitReport(
    context,
    { kind: 'incident', userId, targetId: input.stationId ?? null, input },
    (scope, sharedValues) => insertIncident(scope, sharedValues, input),
  );
  if (result.isNew) await publishNewIncident(context, result);
  return result;
}

/** `incident` must be locked. */
export async function recountConfirmations({ models, transaction }, incident) {
  const confirmCount = await models.IncidentConfirmation.count({
    where: { incidentId: incident.id },
    transaction,
  });
  const expiresAt = calculateIncidentExpiry(incident.observedAt, confirmCount);
  await incident.update({ confirmCount, expiresAt }, { transaction });
}

function assertConfirmable(incident, userId, now) {
  if (incident.status === 'hidden') throw createNotFoundError('incident', incident.id);
  if (incident.userId === userId) {
    throw new ApiError(403, 'own_item', 'an incident cannot be confirmed by its author');
  }
  if (isIncidentExpired(incident, now)) {
    throw new ApiError(409, 'incident_expired', `incident ${incident.id} has expired`);
  }
}

/** A repeated confirmation by the same user changes nothing. */
export async function confirmIncident(context, userId, incidentId) {
  const confirmedIncident = await runUserTransaction(
    context,
    { userId, targetKey: incidentId },
    async (scope) => {
      const { models, transaction, now } = scope;
      const incident = await lockRow(scope, models.Incident, incidentId);
      assertConfirmable(incident, userId, now);
      await models.IncidentConfirmation.bulkCreate([{ incidentId, userId }], {
        transaction,
        ignoreDuplicates: true,
      });
      await recountConfirmations(scope, incident);
      return incident.reload({ include: AUTHOR_INCLUDE, transaction });
    },
  );
  await publishChangedIncident(context, confirmedIncident);
  return confirmedIncident;
}

/** Returns the ids of the active incidents that the user has reported or confirmed. */
export async function listUserIncidentIds(context, userId) {
  const incidents = await listActiveIncidents(context);
  const confirmations = await context.models.IncidentConfirmation.findAll({
    where: { userId, incidentId: incidents.map(({ id }) => id) },
  });
  return {
    reportedIncidentIds: incidents
      .filter((incident) => incident.userId === userId)
      .map(({ id }) => id),
    confirmedIncidentIds: confirmations.map(({ incidentId }) => incidentId),
  };
}
