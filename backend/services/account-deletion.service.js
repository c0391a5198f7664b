import { Op } from 'sequelize';
import { reevaluateRouteOutliers } from './corroboration.service.js';
import {
  publishChangedFare,
  publishChangedIncident,
  publishChangedQueue,
} from './event.service.js';
import { recalculateFareSummary } from './fare-summary.service.js';
import { recountFlags } from './flag.service.js';
import { recountConfirmations } from './incident.service.js';
import { getItemModel } from './item.service.js';
import { deleteOwnerlessPhotos } from './photo.service.js';
import { listReferencedIds } from './row.service.js';
import { acquireAdvisoryLock, lockRows, runUserTransaction } from './transaction.service.js';

/** Returns the affected routes. */
async function deleteFareReports(scope, userId) {
  const { models, transaction } = scope;
  const routeIds = await listReferencedIds(models.FareReport, 'routeId', userId, transaction);
  const routes = await lockRows(scope, models.Route, routeIds);
  await models.FareReport.destroy({ where: { userId }, transaction });
  for (const route of routes) {
    await reevaluateRouteOutliers(scope, route.id);
    await recalculateFareSummary(scope, route);
  }
  return routes;
}

/** Returns the affected incidents that were active. */
async function deleteConfirmations(scope, userId) {
  const { models, transaction, now } = scope;
  const incidentIds = await listReferencedIds(
    models.IncidentConfirmation,
    'incidentId',
    userId,
    transaction,
  );
  const incidents = await lockRows(scope, models.Incident, incidentIds);
  const activeIncidents = incidents.filter(({ expiresAt }) => expiresAt > now);
  await models.IncidentConfirmation.destroy({ where: { userId }, transaction });
  for (const incident of incidents) await recountConfirmations(scope, incident);
  return activeIncidents;
}

async function deleteFlags(scope, userId) {
  const { models, transaction } = scope;
  for (const flag of await models.Flag.findAll({ where: { userId }, transaction })) {
    const [item] = await lockRows(scope, getItemModel(scope, flag.kind), [flag.itemId]);
    await flag.destroy({ transaction });
    if (item) await recountFlags(scope, flag.kind, item);
  }
}

async function deleteUserRows(scope, user) {
  const { models, transaction, now } = scope;
  // Two deletions could otherwise lock each other's posts and incidents in opposite orders.
  await acquireAdvisoryLock(scope, 'account-deletion');

  const routes = await deleteFareReports(scope, user.id);
  const confirmedIncidents = await deleteConfirmations(scope, user.id);
  await deleteFlags(scope, user.id);
  const likedPostIds = await listReferencedIds(models.Like, 'postId', user.id, transaction);
  await models.Post.decrement('likeCount', { where: { id: likedPostIds }, transaction });

  const stationIds = await listReferencedIds(models.QueueReport, 'stationId', user.id, transaction);
  const ownIncidents = await models.Incident.findAll({
    where: { userId: user.id, expiresAt: { [Op.gt]: now } },
    transaction,
  });
  // Foreign keys cascade to every other row that the user created.
  await user.destroy({ transaction });
  return { routes, stationIds, incidents: [...confirmedIncidents, ...ownIncidents] };
}

export async function deleteAccount(context, userId) {
  const { routes, stationIds, incidents } = await runUserTransaction(
    context,
    { userId, targetKey: 'account-deletion' },
    deleteUserRows,
  );
  await deleteOwnerlessPhotos(context);
  for (const route of routes) await publishChangedFare(context, route);
  for (const stationId of stationIds) await publishChangedQueue(context, stationId);
  for (const incident of incidents) await publishChangedIncident(context, incident);
}
