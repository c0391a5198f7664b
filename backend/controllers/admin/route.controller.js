import { serializeRoute } from '../../serializers/route.serializer.js';
import * as routeService from '../../services/admin/route.service.js';

export async function postRoute({ context, input }, res) {
  const { route, fareChange } = await routeService.createRoute(context, input);
  res.status(201).json({ route: serializeRoute(route, fareChange) });
}

export async function patchRoute({ context, params, input }, res) {
  const { route, fareChange } = await routeService.updateRoute(context, params.id, input);
  res.json({ route: serializeRoute(route, fareChange) });
}

export async function deleteRoute({ context, params }, res) {
  await routeService.deleteRoute(context, params.id);
  res.sendStatus(204);
}

export async function acceptSuggestion({ context, params, input }, res) {
  const { route, fareChange } = await routeService.acceptRouteSuggestion(context, params.id, input);
  res.status(201).json({ route: serializeRoute(route, fareChange) });
}

export async function declineSuggestion({ context, params }, res) {
  await routeService.deleteRouteSuggestion(context, params.id);
  res.sendStatus(204);
}
