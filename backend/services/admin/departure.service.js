import { Op } from 'sequelize';
import { ApiError, createFieldError } from '../../utils/errors.js';
import { getRow } from '../row.service.js';
import { changeNetwork } from './network-change.service.js';

async function assertDepartureUnique({ models, transaction }, departure) {
  const { id, lineId, fromStationId, toStationId, departTime, days } = departure;
  const duplicate = await models.Departure.findOne({
    where: {
      id: { [Op.ne]: id },
      lineId,
      fromStationId,
      toStationId,
      departTime,
      days: { [Op.overlap]: days },
    },
    transaction,
  });
  if (duplicate) {
    const message = `departure ${duplicate.id} has the same stations and departTime on one of days ${days}`;
    throw new ApiError(409, 'departure_exists', message);
  }
}

async function saveDeparture(scope, departure) {
  const { models, transaction } = scope;
  const { stationIds } = await getRow(models.RailLine, departure.lineId, { transaction });
  for (const fieldName of ['fromStationId', 'toStationId']) {
    if (!stationIds.includes(departure[fieldName])) {
      throw createFieldError(
        fieldName,
        `${fieldName} must be a station of line ${departure.lineId}, got ${departure[fieldName]}`,
      );
    }
  }
  if (departure.fromStationId === departure.toStationId) {
    throw createFieldError('toStationId', 'toStationId must differ from fromStationId');
  }
  await assertDepartureUnique(scope, departure);
  return departure.save({ transaction });
}

export function createDeparture(context, input) {
  return changeNetwork(context, (scope) =>
    saveDeparture(scope, scope.models.Departure.build(input)),
  );
}

export function updateDeparture(context, id, changes) {
  return changeNetwork(context, async (scope) => {
    const departure = await getRow(scope.models.Departure, id, { transaction: scope.transaction });
    return saveDeparture(scope, departure.set(changes));
  });
}

export function deleteDeparture(context, id) {
  return changeNetwork(context, async ({ models, transaction }) => {
    const departure = await getRow(models.Departure, id, { transaction });
    await departure.destroy({ transaction });
  });
}
