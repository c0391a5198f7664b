import { Op } from 'sequelize';

const PAGE_SIZE = 20;

/** Returns `{ items, nextCursor }`: one page of an item model, newest first. */
export async function findItemPage(model, { where, cursor, ...options }) {
  const rows = await model.findAll({
    ...options,
    where: cursor ? { ...where, sequenceNumber: { [Op.lt]: cursor } } : where,
    order: [['sequenceNumber', 'DESC']],
    // The extra row tells whether another page exists.
    limit: PAGE_SIZE + 1,
  });
  const items = rows.slice(0, PAGE_SIZE);
  return { items, nextCursor: rows.length > PAGE_SIZE ? items.at(-1).sequenceNumber : null };
}
