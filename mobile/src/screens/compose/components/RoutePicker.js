import { ListCard } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { PickerModal } from '../../../components/PickerModal';
import { useRouteSearch } from '../../../hooks/useRouteSearch';

/** A full-screen route search. Render it only while it is open. It closes after `onSelect(route)`. */
export function RoutePicker({ title, onSelect, onClose }) {
  const { query, setQuery, matches } = useRouteSearch();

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
