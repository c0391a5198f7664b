import { QueryTypes } from 'sequelize';
import { createNotFoundError } from '../utils/errors.js';

/** Runs `sql` in the scope's transaction, if there is one. `bind` holds its parameters. */
export function selectRows({ sequelize, transaction }, sql, bind) {
  return sequelize.query(sql, { bind, transaction, type: QueryTypes.SELECT });
}

export function createRowNotFoundError(model, id) {
  // Table names are plural and error codes are singular: fare_reports, fare_report_not_found.
  return createNotFoundError(model.tableName.slice(0, -1), id);
}

/** Returns the row of `model` with the primary key `id`, or rejects with 404. */
export async function getRow(model, id, options) {
  const row = await model.findByPk(id, options);
  if (!row) throw createRowNotFoundError(model, id);
  return row;
}

/** Returns the distinct values of `column` in the user's rows of `model`. */
export async function listReferencedIds(model, column, userId, transaction) {
  const rows = await model.findAll({
    attributes: [column],
    where: { userId },
    group: [column],
    raw: true,
    transaction,
  });
  return rows.map((row) => row[column]);
}
