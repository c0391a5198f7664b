import { serializeRailLine } from '../../serializers/network.serializer.js';
import * as railLineService from '../../services/admin/rail-line.service.js';

export async function postRailLine({ context, input }, res) {
  const railLine = await railLineService.createRailLine(context, input);
  res.status(201).json({ railLine: serializeRailLine(railLine) });
}

export async function patchRailLine({ context, params, input }, res) {
  const railLine = await railLineService.updateRailLine(context, params.id, input);
  res.json({ railLine: serializeRailLine(railLine) });
}

export async function deleteRailLine({ context, params }, res) {
  await railLineService.deleteRailLine(context, params.id);
  res.sendStatus(204);
}
