import { serializeDeparture } from '../../serializers/network.serializer.js';
import * as departureService from '../../services/admin/departure.service.js';

export async function postDeparture({ context, input }, res) {
  const departure = await departureService.createDeparture(context, input);
  res.status(201).json({ departure: serializeDeparture(departure) });
}

export async function patchDeparture({ context, params, input }, res) {
  const departure = await departureService.updateDeparture(context, params.id, input);
  res.json({ departure: serializeDeparture(departure) });
}

export async function deleteDeparture({ context, params }, res) {
  await departureService.deleteDeparture(context, params.id);
  res.sendStatus(204);
}
