import { formatCount } from '@trofare/common/format.js';
import { findCheapestItinerary } from '@trofare/common/itineraries-fares.js';
import { findItineraries } from '@trofare/common/itineraries.js';
import { getRouteRoom, getStationRoom } from '@trofare/common/rooms.js';
import { useMemo, useState } from 'react';
import { EmptyState } from '../../../components/EmptyState';
import { SectionHeader } from '../../../components/SectionHeader';
import { SuggestRouteButton } from '../../../components/SuggestRouteButton';
import { useIncidents } from '../../../hooks/useIncidents';
import { useQueues } from '../../../hooks/useQueues';
import { useRooms } from '../../../hooks/useRooms';
import { useRoutes } from '../../../hooks/useRoutes';
import { useStations } from '../../../hooks/useStations';
import { buildLegDetail } from '../itinerary-details';
import { ItineraryCard } from './ItineraryCard';

function getItineraryKey({ legs }) {
  return legs.map(({ routeId, toStationId }) => `${routeId} ${toStationId}`).join();
}

export function ItineraryResults({ origin, dest, now }) {
  const { stations, stationsById } = useStations();
  const { routes, routesById } = useRoutes({ isCacheOnly: true });
  const { queuesByStationId } = useQueues(now);
  const { incidents } = useIncidents(now);
  const [selectedKey, setSelectedKey] = useState(null);
  const itineraries = useMemo(
    () => findItineraries({ stations, routes, originStationId: origin.id, destStationId: dest.id }),
    [stations, routes, origin.id, dest.id],
  );
  const allLegs = itineraries.flatMap(({ legs }) => legs);
  useRooms(
    allLegs.flatMap((leg) => [getRouteRoom(leg.routeId), getStationRoom(leg.fromStationId)]),
  );

  if (origin.id === dest.id) {
    return (
      <EmptyState
        icon="map-marker-check"
        tone="success"
        title="You are already there"
        message={`Both stations are ${origin.name}. Choose where you are going.`}
      />
    );
  }
  if (itineraries.length === 0) {
    return (
      <EmptyState
        title="No way found yet"
        message={`We know no cars from ${origin.name} to ${dest.name}, even with two changes.`}
      >
        <SuggestRouteButton origin={origin} dest={dest} />
      </EmptyState>
    );
  }

  const hasDirectCar = itineraries[0].transferCount === 0;
  const countText = `${formatCount(itineraries.length, 'way')} to go`;
  const cheapestItinerary = findCheapestItinerary(itineraries);
  const expandedItinerary =
    itineraries.find((itinerary) => getItineraryKey(itinerary) === selectedKey) ?? itineraries[0];
  const lookups = { routesById, stationsById, queuesByStationId, incidents };

  return (
    <>
      <SectionHeader title={hasDirectCar ? countText : `No direct car. ${countText}`} />
      {itineraries.map((itinerary) => (
        <ItineraryCard
          key={getItineraryKey(itinerary)}
          totalFare={itinerary.fare}
          legDetails={itinerary.legs.map((leg) => buildLegDetail(leg, lookups))}
          isCheapest={itinerary === cheapestItinerary}
          isExpanded={itinerary === expandedItinerary}
          onExpand={() => setSelectedKey(getItineraryKey(itinerary))}
          now={now}
        />
      ))}
      {!hasDirectCar && (
        <SuggestRouteButton
          origin={origin}
          dest={dest}
          variant="text"
          label="Know a direct car? Suggest a route"
        />
      )}
    </>
  );
}
