// A user's own reports and posts, hidden ones included.
import { AUTHOR_INCLUDE } from '../models/shared-definitions.js';
import { getItemModel } from './item.service.js';
import { findItemPage } from './page.service.js';

export function getUserReportPage(context, userId, { kind, cursor }) {
  return findItemPage(getItemModel(context, kind), {
    where: { userId },
    cursor,
    include: AUTHOR_INCLUDE,
  });
}

export async function countUserItems({ models }, userId) {
  const [fare, queue, incident, post] = await Promise.all(
    [models.FareReport, models.QueueReport, models.Incident, models.Post].map((model) =>
      model.count({ where: { userId } }),
    ),
  );
  return { fare, queue, incident, post };
}
