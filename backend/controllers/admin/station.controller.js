import { serializeStation } from '../../serializers/network.serializer.js';
import * as stationService from '../../services/admin/station.service.js';

export async function postStation({ context, input }, res) {
  const station = await stationService.createStation(context, input);
  res.status(201).json({ station: serializeStation(station) });
}

export async function patchStation({ context, params, input }, res) {
  const station = await stationService.updateStation(context, params.id, input);
  res.json({ station: serializeStation(station) });
}

export async function deleteStation({ context, params }, res) {
  await stationService.deleteStation(context, params.id);
  res.sendStatus(204);
}
