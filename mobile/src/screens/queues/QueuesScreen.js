import { getStationRoom } from '@trofare/common/rooms.js';
import { useDeferredValue, useMemo, useState } from 'react';
import { ConnectionNotice } from '../../components/ConnectionNotice';
import { EmptyState } from '../../components/EmptyState';
import { IncidentsButton } from '../../components/IncidentsButton';
import { ListScreen } from '../../components/ListScreen';
import { LiveStatus } from '../../components/LiveStatus';
import { LocationNotice } from '../../components/LocationNotice';
import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { SearchField } from '../../components/SearchField';
import { SectionHeader } from '../../components/SectionHeader';
import { SuggestRouteButton } from '../../components/SuggestRouteButton';
import { useNow } from '../../hooks/useNow';
import { useOutboxEntries } from '../../hooks/useOutboxEntries';
import { usePosition } from '../../hooks/usePosition';
import { useQueues } from '../../hooks/useQueues';
import { useRooms } from '../../hooks/useRooms';
import { useSavedRoute } from '../../hooks/useSavedRoute';
import { useStations } from '../../hooks/useStations';
import { StationQueueCard } from './components/StationQueueCard';
import { listQueueStations, sortQueueStations } from './station-list';

export function QueuesScreen() {
  const now = useNow();
  const { position } = usePosition();
  const { stations } = useStations();
  const { queuesQuery, queuesByStationId } = useQueues(now);
  const savedRoute = useSavedRoute();
  const pendingEntries = useOutboxEntries('queue').filter(({ status }) => status === 'pending');
  const [searchText, setSearchText] = useState('');
  const query = useDeferredValue(searchText.trim());
  const { sortedStations, orderText } = useMemo(
    () => sortQueueStations({ stations, position, savedRoute }),
    [stations, position, savedRoute],
  );
  const listedStations = useMemo(
    () => listQueueStations({ stations: sortedStations, query, savedRoute, queuesByStationId }),
    [sortedStations, query, savedRoute, queuesByStationId],
  );
  // Rows off screen subscribe too, so that each is current when it scrolls into view.
  useRooms(listedStations.map(({ id }) => getStationRoom(id)));
  const isLoaded = queuesQuery.data !== undefined;

  return (
    <ListScreen
      isRefreshable
      title="Queues"
      titleAccessory={<IncidentsButton />}
      headerContent={
        <SearchField label="Find a station" value={searchText} onChangeText={setSearchText} />
      }
      items={listedStations}
      renderItem={(station) => (
        <StationQueueCard
          station={station}
          queue={queuesByStationId.get(station.id)}
          queuesQuery={queuesQuery}
          hasPendingReport={pendingEntries.some(({ body }) => body.stationId === station.id)}
          position={position}
          now={now}
        />
      )}
    >
      {isLoaded && <ConnectionNotice query={queuesQuery} />}
      {!isLoaded && query === '' && <QueryPlaceholder query={queuesQuery} skeleton={null} />}
      {query === '' && <LocationNotice />}
      {listedStations.length > 0 ? (
        <SectionHeader title={query ? 'Matching stations' : orderText}>
          <LiveStatus query={queuesQuery} />
        </SectionHeader>
      ) : (
        <EmptyState
          icon="map-search-outline"
          title="No station found"
          message="Check the spelling. If your station is missing, tell us a route from it."
        >
          <SuggestRouteButton origin={{ name: query }} />
        </EmptyState>
      )}
    </ListScreen>
  );
}
