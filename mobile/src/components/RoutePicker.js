import { useDeferredValue, useMemo, useState } from 'react';
import { usePosition } from '../hooks/usePosition';
import { useRoutes } from '../hooks/useRoutes';
import { useStations } from '../hooks/useStations';
import { searchRoutes } from '../utils/route-search';
import { sortStations } from '../utils/station-order';
import { ListCard } from './Card';
import { EmptyState } from './EmptyState';
import { ListRow } from './ListRow';
import { PickerModal } from './PickerModal';

/** A full-screen route search. Render it only while it is open. It closes after `onSelect(route)`. */
export function RoutePicker({ title, onSelect, onClose }) {
  const { position } = usePosition();
  const { stations } = useStations();
  const { routes } = useRoutes({ isCacheOnly: true });
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const matches = useMemo(
    () => searchRoutes({ routes, stations: sortStations(stations, position) }, deferredQuery),
    [routes, stations, position, deferredQuery],
  );

  function selectRoute(route) {
    onSelect(route);
    onClose();
  }

  return (
    <PickerModal
      title={title}
      onClose={onClose}
      searchProps={{ label: 'Station or route', value: query, onChangeText: setQuery }}
      items={matches}
      renderItem={(route) => (
        <ListCard>
          <ListRow
            icon="transit-connection-variant"
            title={route.label}
            trailing={null}
            onPress={() => selectRoute(route)}
          />
        </ListCard>
      )}
    >
      {matches.length === 0 && (
        <EmptyState
          icon="map-search-outline"
          title="No route found"
          message="Try only the name of the station where you board."
        />
      )}
    </PickerModal>
  );
}
