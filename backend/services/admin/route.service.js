import { createRouteId, formatRouteLabel, listRouteStationIds } from '@trofare/common/routes.js';
import { ApiError, createFieldError } from '../../utils/errors.js';
import { getRouteWithFare } from '../route.service.js';
import { getRow } from '../row.service.js';
import { changeNetwork, getStations } from './network-change.service.js';

/** Checks the stations of `route`, gives it the default label if it has none, and saves it. */
async function saveRoute(scope, route) {
  const stationIds = listRouteStationIds(route);
  if (new Set(stationIds).size < stationIds.length) {
    throw createFieldError('viaStationIds', 'viaStationIds must not repeat a station of the route');
  }
  const stations = await getStations(scope, stationIds);
  route.label ??= formatRouteLabel(stations[0], stations.at(-1));
  return route.save({ transaction: scope.transaction });
}

/** Creating a deleted route again restores it with its reports. */
async function insertRoute(scope, input) {
  const { models, transaction } = scope;
  const id = createRouteId(input.originStationId, input.destStationId);
  const existingRoute = await models.Route.findByPk(id, { paranoid: false, transaction });
  if (!existingRoute) return saveRoute(scope, models.Route.build({ ...input, id }));
  if (!existingRoute.isSoftDeleted()) {
    throw new ApiError(409, 'route_exists', `route ${id} already exists`);
  }

  await existingRoute.restore({ transaction });
  return saveRoute(scope, existingRoute.set(input));
}

export async function createRoute(context, input) {
  const { id } = await changeNetwork(context, (scope) => insertRoute(scope, input));
  return getRouteWithFare(context, id);
}

export async function updateRoute(context, id, changes) {
  await changeNetwork(context, async (scope) => {
    const route = await getRow(scope.models.Route, id, { transaction: scope.transaction });
    await saveRoute(scope, route.set(changes));
  });
  return getRouteWithFare(context, id);
}

function clearSavedCommutes({ models, transaction }, savedRouteId) {
  return models.User.update({ savedRouteId: null }, { where: { savedRouteId }, transaction });
}

export function deleteRoute(context, id) {
  return changeNetwork(context, async (scope) => {
    const { models, transaction } = scope;
    const route = await getRow(models.Route, id, { transaction });
    await clearSavedCommutes(scope, id);
    await route.destroy({ transaction });
    // Users must be locked before the route, so one can have saved it between those two steps.
    await clearSavedCommutes(scope, id);
  });
}

export async function deleteRouteSuggestion({ models, transaction }, suggestionId) {
  const suggestion = await getRow(models.RouteSuggestion, suggestionId, { transaction });
  await suggestion.destroy({ transaction });
}

/** Creates the route that the admin made from the suggestion, and closes the suggestion. */
export async function acceptRouteSuggestion(context, suggestionId, input) {
  const { id } = await changeNetwork(context, async (scope) => {
    await deleteRouteSuggestion(scope, suggestionId);
    return insertRoute(scope, input);
  });
  return getRouteWithFare(context, id);
}
