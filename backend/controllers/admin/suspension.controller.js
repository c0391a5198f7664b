import { serializeRestriction } from '../../serializers/user.serializer.js';
import * as suspensionService from '../../services/admin/suspension.service.js';

export async function getSuspensions({ context }, res) {
  const suspensions = await suspensionService.listSuspensions(context);
  res.json({ suspensions: suspensions.map(serializeRestriction) });
}

export async function suspendAuthor({ context, params }, res) {
  await suspensionService.suspendItemAuthor(context, params);
  res.sendStatus(204);
}

export async function deleteSuspension({ context, params }, res) {
  await suspensionService.deleteSuspension(context, params.id);
  res.sendStatus(204);
}
