import { indexById } from '@trofare/common/collections.js';
import { createNotFoundError } from '../../utils/errors.js';
import { createTextId } from '../../utils/text-ids.js';
import { publishChangedNetwork } from '../event.service.js';
import { acquireAdvisoryLock, runTransaction } from '../transaction.service.js';

export const NETWORK_LOCK_NAME = 'network';

/**
 * Runs `applyChange(scope)` and publishes the change. Network changes run one at a time, so that a
 * station cannot be deleted while a route that uses it is being created.
 */
export async function changeNetwork(context, applyChange) {
  const result = await runTransaction(context, async (scope) => {
    await acquireAdvisoryLock(scope, NETWORK_LOCK_NAME);
    return applyChange(scope);
  });
  await publishChangedNetwork(context);
  return result;
}

/** Returns the stations of `stationIds` in that order, or rejects with 404. */
export async function getStations({ models, transaction }, stationIds) {
  const stationsById = indexById(
    await models.Station.findAll({ where: { id: stationIds }, transaction }),
  );
  const missingId = stationIds.find((id) => !stationsById.has(id));
  if (missingId) throw createNotFoundError('station', missingId);
  return stationIds.map((id) => stationsById.get(id));
}

/** Returns the other rows of `model` that have the name of `row`, ignoring case. */
export async function listSameNameRows({ transaction }, model, row) {
  const rows = await model.findAll({ raw: true, transaction });
  return rows.filter(
    ({ id, name }) => id !== row.id && name.toLowerCase() === row.name.toLowerCase(),
  );
}

/** Inserts `values` with an id made from its name that no row, deleted or not, has used. */
export async function createNamedRow({ transaction }, model, values) {
  const rows = await model.findAll({ attributes: ['id'], paranoid: false, raw: true, transaction });
  const id = createTextId(values.name, new Set(rows.map((row) => row.id)));
  return model.create({ ...values, id }, { transaction });
}
