import { formatCount, joinCaption } from '@trofare/common/format.js';
import { isIncidentOnPath } from '@trofare/common/incidents.js';
import { calculateLegFare } from '@trofare/common/itineraries-fares.js';
import { QUEUE_LEVEL_TITLES } from '@trofare/common/queues.js';
import { listLegStationIds } from '@trofare/common/routes.js';

/** Joins a leg with its route, stations, fare, the queue where one boards and its incidents. */
export function buildLegDetail(leg, { routesById, stationsById, queuesByStationId, incidents }) {
  const route = routesById.get(leg.routeId);
  const pathStations = listLegStationIds(leg, route)
    .map((id) => stationsById.get(id))
    .filter(Boolean);

  return {
    route,
    fromStation: stationsById.get(leg.fromStationId),
    toStation: stationsById.get(leg.toStationId),
    terminalName: stationsById.get(route.destStationId)?.name ?? route.label,
    fare: calculateLegFare(leg, route),
    queue: queuesByStationId.get(leg.fromStationId),
    incidents: incidents.filter(
      (incident) => incident.routeId === route.id || isIncidentOnPath(incident, pathStations),
    ),
  };
}

/** A car is known by where it ends: "a Circle car", "an Osu car". */
export function describeCar({ terminalName }) {
  return `${/^[aeiou]/i.test(terminalName) ? 'an' : 'a'} ${terminalName} car`;
}

export function describeQueue(queue) {
  return queue && QUEUE_LEVEL_TITLES[queue.level].toLowerCase();
}

export function describeTransferCount(transferCount) {
  return transferCount === 0 ? 'One car' : formatCount(transferCount, 'change');
}

/** Returns `{ title, subtitle }` for a collapsed itinerary. */
export function summarizeItinerary(legDetails) {
  const [firstLeg, ...transferLegs] = legDetails;
  const transferNames = transferLegs.map(({ fromStation }) => fromStation.name);
  const unknownFareCount = legDetails.filter(({ fare }) => fare.kind === 'unknown').length;
  const transferQueue = transferLegs.length === 1 && transferLegs[0].queue;
  const queueText = transferQueue && `${describeQueue(transferQueue)} there`;

  return {
    title:
      transferLegs.length > 0
        ? `Change at ${transferNames.join(' and ')}`
        : `Take ${describeCar(firstLeg)}`,
    subtitle: joinCaption(
      describeTransferCount(transferLegs.length),
      unknownFareCount > 0 ? `${formatCount(unknownFareCount, 'fare')} not known` : queueText,
    ),
  };
}
