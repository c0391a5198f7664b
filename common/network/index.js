// The starter network in the API's shapes. The production seed loads it and the app bundles it.
import { indexById } from '../collections.js';
import { createRouteId, formatRouteLabel } from '../routes.js';
import departureRecords from './departures.json' with { type: 'json' };
import railLineRecords from './rail-lines.json' with { type: 'json' };
import routeRecords from './routes.json' with { type: 'json' };
import stationRecords from './stations.json' with { type: 'json' };

const stationsById = indexById(stationRecords);

export const STARTER_STATIONS = stationRecords.map(({ positionSource, ...station }) => station);

export const STARTER_ROUTES = routeRecords.map(({ source, ...route }) => ({
  id: createRouteId(route.originStationId, route.destStationId),
  ...route,
  label: formatRouteLabel(
    stationsById.get(route.originStationId),
    stationsById.get(route.destStationId),
  ),
  isConfirmed: source !== 'unverified',
}));

export const STARTER_RAIL_LINES = railLineRecords;

export const STARTER_DEPARTURES = departureRecords;
