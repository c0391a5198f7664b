import { ApiError } from '../../utils/errors.js';
import { getRow } from '../transaction.service.js';
import { changeNetwork, createNamedRow, getStations } from './network-change.service.js';

export function createRailLine(context, input) {
  return changeNetwork(context, async (scope) => {
    await getStations(scope, input.stationIds);
    return createNamedRow(scope, scope.models.RailLine, input);
  });
}

async function assertDepartureStationsKept({ models, transaction }, lineId, stationIds) {
  const departures = await models.Departure.findAll({ where: { lineId }, transaction });
  const removedStationId = departures
    .flatMap(({ fromStationId, toStationId }) => [fromStationId, toStationId])
    .find((stationId) => !stationIds.includes(stationId));
  if (removedStationId) {
    throw new ApiError(
      409,
      'station_in_use',
      `station ${removedStationId} is used by a departure of line ${lineId}`,
    );
  }
}

export function updateRailLine(context, id, changes) {
  return changeNetwork(context, async (scope) => {
    const { models, transaction } = scope;
    const railLine = await getRow(models.RailLine, id, { transaction });
    if (changes.stationIds) {
      await getStations(scope, changes.stationIds);
      await assertDepartureStationsKept(scope, id, changes.stationIds);
    }
    return railLine.update(changes, { transaction });
  });
}

export function deleteRailLine(context, id) {
  return changeNetwork(context, async ({ models, transaction }) => {
    const railLine = await getRow(models.RailLine, id, { transaction });
    await models.Departure.destroy({ where: { lineId: id }, transaction });
    await railLine.destroy({ transaction });
  });
}
