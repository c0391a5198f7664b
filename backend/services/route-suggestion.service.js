import { createRouteId } from '@trofare/common/routes.js';
import { ApiError } from '../utils/errors.js';
import { getRow } from './row.service.js';
import { runUserTransaction } from './transaction.service.js';

const MAX_OPEN_SUGGESTION_COUNT = 10;

async function resolveStationName({ models, transaction }, stationId, typedName) {
  return stationId ? (await getRow(models.Station, stationId, { transaction })).name : typedName;
}

async function assertRouteMissing({ models, transaction }, { originStationId, destStationId }) {
  if (!originStationId || !destStationId) return;

  const routeId = createRouteId(originStationId, destStationId);
  if (await models.Route.findByPk(routeId, { transaction })) {
    throw new ApiError(409, 'route_exists', `route ${routeId} already exists`);
  }
}

/** Repeating an open suggestion replaces it, so that a retry creates nothing. */
export function suggestRoute(context, userId, input) {
  return runUserTransaction(context, { userId }, async (scope) => {
    const { models, transaction, now } = scope;
    await assertRouteMissing(scope, input);
    const suggestionKey = {
      userId,
      originName: await resolveStationName(scope, input.originStationId, input.originName),
      destName: await resolveStationName(scope, input.destStationId, input.destName),
    };
    await models.RouteSuggestion.destroy({ where: suggestionKey, transaction });

    const openCount = await models.RouteSuggestion.count({ where: { userId }, transaction });
    if (openCount >= MAX_OPEN_SUGGESTION_COUNT) {
      throw new ApiError(
        409,
        'suggestion_limit',
        `a user can hold at most ${MAX_OPEN_SUGGESTION_COUNT} open suggestions`,
      );
    }
    return models.RouteSuggestion.create(
      { ...input, ...suggestionKey, createdAt: now },
      { transaction },
    );
  });
}
