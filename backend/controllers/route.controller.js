import { buildWatchCommute } from '@trofare/common/watch-payload.js';
import { serializeFareChange } from '../serializers/network.serializer.js';
import { serializeRoute, serializeRouteDetail } from '../serializers/route.serializer.js';
import { findStationQueue } from '../services/queue.service.js';
import { getRouteDetail, getRouteWithFare, listRoutes } from '../services/route.service.js';
import { CACHE_KEYS, getRouteCacheKey } from '../utils/cache.js';
import { sendCachedJson } from '../utils/cached-response.js';

export function getRoutes(req, res) {
  return sendCachedJson(req, res, CACHE_KEYS.routes, async () => {
    const { routes, fareChange, validUntil } = await listRoutes(req.context);
    const body = {
      routes: routes.map((route) => serializeRoute(route, fareChange)),
      fareChange: fareChange && serializeFareChange(fareChange),
    };
    return { body, validUntil };
  });
}

export function getRoute(req, res) {
  return sendCachedJson(req, res, getRouteCacheKey(req.params.id), async () => {
    const detail = await getRouteDetail(req.context, req.params.id);
    return {
      body: serializeRouteDetail(detail, req.context.clock.now()),
      validUntil: detail.validUntil,
    };
  });
}

export async function getWatchPayload({ context, params }, res) {
  const { route, fareChange } = await getRouteWithFare(context, params.id);
  const queue = await findStationQueue(context, route.originStationId);
  res.json(
    buildWatchCommute({ route: serializeRoute(route, fareChange), queue }, context.clock.now()),
  );
}
