import { createFareReport, updateFareReport } from '../services/fare-report.service.js';
import { sendReport } from './item.controller.js';

export async function postFareReport({ context, session, input }, res) {
  sendReport(res, 'fare', await createFareReport(context, session.userId, input));
}

export async function patchFareReport({ context, session, params, input }, res) {
  const itemKey = { id: params.id, authorId: session.userId };
  const { item, author } = await updateFareReport(context, itemKey, input);
  sendReport(res, 'fare', { report: item, user: author });
}
