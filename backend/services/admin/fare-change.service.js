import { ApiError } from '../../utils/errors.js';
import { getRow } from '../row.service.js';
import { changeNetwork } from './network-change.service.js';

export function listFareChanges({ models }) {
  return models.FareChange.findAll({ order: [['effectiveDate', 'DESC']] });
}

export function createFareChange(context, { percent, effectiveDate }) {
  return changeNetwork(context, async ({ models, transaction }) => {
    if (await models.FareChange.findOne({ where: { effectiveDate }, transaction })) {
      throw new ApiError(
        409,
        'fare_change_exists',
        `a fare change on ${effectiveDate} already exists`,
      );
    }
    return models.FareChange.create({ percent, effectiveDate }, { transaction });
  });
}

export function deleteFareChange(context, id) {
  return changeNetwork(context, async ({ models, transaction }) => {
    const fareChange = await getRow(models.FareChange, id, { transaction });
    await fareChange.destroy({ transaction });
  });
}
