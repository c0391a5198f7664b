import { calculateDistanceMeters } from '@trofare/common/geo.js';
import { formatRouteLabel } from '@trofare/common/routes.js';
import { Op } from 'sequelize';
import { ApiError } from '../../utils/errors.js';
import { getRow } from '../row.service.js';
import {
  changeNetwork,
  createNamedRow,
  getStations,
  listSameNameRows,
} from './network-change.service.js';

const DUPLICATE_RADIUS_METERS = 100;

/** A trotro station and a rail station can share a name and a position. */
async function assertStationUnique(scope, station) {
  const duplicate = (await listSameNameRows(scope, scope.models.Station, station)).find(
    (other) =>
      other.kind === station.kind &&
      calculateDistanceMeters(other, station) <= DUPLICATE_RADIUS_METERS,
  );
  if (duplicate) {
    const message = `station ${duplicate.id} has the same name and kind, within ${DUPLICATE_RADIUS_METERS} m`;
    throw new ApiError(409, 'station_exists', message);
  }
}

export function createStation(context, input) {
  return changeNetwork(context, async (scope) => {
    const station = await createNamedRow(scope, scope.models.Station, input);
    await assertStationUnique(scope, station);
    return station;
  });
}

function listStationRoutes({ models, transaction }, stationId) {
  return models.Route.findAll({
    where: {
      [Op.or]: {
        originStationId: stationId,
        destStationId: stationId,
        viaStationIds: { [Op.contains]: [stationId] },
      },
    },
    order: ['id'],
    transaction,
  });
}

/** Gives a station's new name to the routes that have the default label. Call it before renaming. */
async function relabelRoutes(scope, stationId, name) {
  for (const route of await listStationRoutes(scope, stationId)) {
    const terminals = await getStations(scope, [route.originStationId, route.destStationId]);
    if (route.label !== formatRouteLabel(...terminals)) continue;

    const renamedTerminals = terminals.map((station) =>
      station.id === stationId ? { name } : station,
    );
    await route.update(
      { label: formatRouteLabel(...renamedTerminals) },
      { transaction: scope.transaction },
    );
  }
}

export function updateStation(context, id, changes) {
  return changeNetwork(context, async (scope) => {
    const { models, transaction } = scope;
    const station = await getRow(models.Station, id, { transaction });
    if (changes.name && changes.name !== station.name) await relabelRoutes(scope, id, changes.name);
    await station.update(changes, { transaction });
    await assertStationUnique(scope, station);
    return station;
  });
}

export function deleteStation(context, id) {
  return changeNetwork(context, async (scope) => {
    const { models, transaction } = scope;
    const station = await getRow(models.Station, id, { transaction });
    const routes = await listStationRoutes(scope, id);
    const railLines = await models.RailLine.findAll({
      where: { stationIds: { [Op.contains]: [id] } },
      transaction,
    });

    const dependentNames = [
      ...routes.map(({ label }) => label),
      ...railLines.map(({ name }) => name),
    ];
    if (dependentNames.length > 0) {
      throw new ApiError(
        409,
        'station_in_use',
        `station ${id} is used by: ${dependentNames.join(', ')}`,
      );
    }
    await station.destroy({ transaction });
  });
}
