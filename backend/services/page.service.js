import { Op } from 'sequelize';

const PAGE_SIZE = 20;

/** The extra row tells whether another page exists. */
export const PAGE_QUERY_LIMIT = PAGE_SIZE + 1;

export function createPage(rows) {
  const items = rows.slice(0, PAGE_SIZE);
  return { items, nextCursor: rows.length > PAGE_SIZE ? items.at(-1).sequenceNumber : null };
}

/** Returns `{ items, nextCursor }`: one page of an item model, newest first. */
export async function findItemPage(model, { where, cursor, include }) {
  const rows = await model.findAll({
    include,
    where: cursor ? { ...where, sequenceNumber: { [Op.lt]: cursor } } : where,
    order: [['sequenceNumber', 'DESC']],
    limit: PAGE_QUERY_LIMIT,
  });
  return createPage(rows);
}
