import { isDeepStrictEqual } from 'node:util';
import { ApiError } from '../../utils/errors.js';
import { getRow } from '../row.service.js';
import {
  changeNetwork,
  createNamedRow,
  getStations,
  listSameNameRows,
} from './network-change.service.js';

async function assertRailLineUnique(scope, railLine) {
  const duplicate = (await listSameNameRows(scope, scope.models.RailLine, railLine)).find(
    ({ stationIds }) => isDeepStrictEqual(stationIds, railLine.stationIds),
  );
  if (duplicate) {
    const message = `line ${duplicate.id} has the same name and stationIds`;
    throw new ApiError(409, 'rail_line_exists', message);
  }
}

export function createRailLine(context, input) {
  return changeNetwork(context, async (scope) => {
    await getStations(scope, input.stationIds);
    const railLine = await createNamedRow(scope, scope.models.RailLine, input);
    await assertRailLineUnique(scope, railLine);
    return railLine;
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
    await railLine.update(changes, { transaction });
    await assertRailLineUnique(scope, railLine);
    return railLine;
  });
}

export function deleteRailLine(context, id) {
  return changeNetwork(context, async ({ models, transaction }) => {
    const railLine = await getRow(models.RailLine, id, { transaction });
    await models.Departure.destroy({ where: { lineId: id }, transaction });
    await railLine.destroy({ transaction });
  });
}
