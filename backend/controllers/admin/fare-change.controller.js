import { serializeFareChange } from '../../serializers/network.serializer.js';
import * as fareChangeService from '../../services/admin/fare-change.service.js';

export async function getFareChanges({ context }, res) {
  const fareChanges = await fareChangeService.listFareChanges(context);
  res.json({ fareChanges: fareChanges.map(serializeFareChange) });
}

export async function postFareChange({ context, input }, res) {
  const fareChange = await fareChangeService.createFareChange(context, input);
  res.status(201).json({ fareChange: serializeFareChange(fareChange) });
}

export async function deleteFareChange({ context, params }, res) {
  await fareChangeService.deleteFareChange(context, params.id);
  res.sendStatus(204);
}
