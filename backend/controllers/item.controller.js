// Handlers and replies that are the same for every kind of item.
import { REPORT_SERIALIZERS } from '../serializers/report.serializer.js';
import { serializeUser } from '../serializers/user.serializer.js';
import { flagItem } from '../services/flag.service.js';
import { deleteItem } from '../services/item.service.js';

const REPORT_FIELD_NAMES = { fare: 'fareReport', queue: 'queueReport', incident: 'incident' };

/** Sends 201 for a new report, and 200 for a repeated or edited one. An edit has no `award`. */
export function sendReport(res, kind, { report, user, award, isNew }) {
  const now = res.req.context.clock.now();
  res.status(isNew ? 201 : 200).json({
    [REPORT_FIELD_NAMES[kind]]: REPORT_SERIALIZERS[kind](report, user, now),
    award,
    user: serializeUser(user, now),
  });
}

export function createDeleteHandler(kind) {
  return async ({ context, session, params }, res) => {
    await deleteItem(context, { kind, id: params.id, authorId: session.userId });
    res.sendStatus(204);
  };
}

export function createFlagHandler(kind) {
  return async ({ context, session, params }, res) => {
    await flagItem(context, session.userId, { kind, id: params.id });
    res.sendStatus(204);
  };
}
