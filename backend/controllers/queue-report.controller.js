import { updateItem } from '../services/item.service.js';
import { createQueueReport } from '../services/queue-report.service.js';
import { sendReport } from './item.controller.js';

export async function postQueueReport({ context, session, input }, res) {
  sendReport(res, 'queue', await createQueueReport(context, session.userId, input));
}

export async function patchQueueReport({ context, session, params, input }, res) {
  const itemKey = { kind: 'queue', id: params.id, authorId: session.userId };
  const { item, author } = await updateItem(context, itemKey, input);
  sendReport(res, 'queue', { report: item, user: author });
}
