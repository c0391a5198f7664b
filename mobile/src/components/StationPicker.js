import { formatDistance, joinCaption } from '@trofare/common/format.js';
import { calculateDistanceMeters } from '@trofare/common/geo.js';
import { searchStations } from '@trofare/common/station-search.js';
import { useDeferredValue, useMemo, useState } from 'react';
import { usePosition } from '../hooks/usePosition';
import { STATION_APPEARANCES } from '../utils/labels';
import { sortStations } from '../utils/station-order';
import { ListCard } from './Card';
import { EmptyState } from './EmptyState';
import { ListRow } from './ListRow';
import { PickerModal } from './PickerModal';
import { SectionHeader } from './SectionHeader';

/**
 * A full-screen search over `stations`. Render it only while it is open. It calls `onClose` after
 * `onSelect(station)` too. `renderEmptyAction(query)` gives the next step when nothing matches.
 */
export function StationPicker({ title, stations, onSelect, onClose, renderEmptyAction }) {
  const { position } = usePosition();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());
  const matches = useMemo(
    () => searchStations(sortStations(stations, position), deferredQuery),
    [stations, position, deferredQuery],
  );
  const defaultHeading = position ? 'Nearest first' : 'Major stations first';

  function selectStation(station) {
    onSelect(station);
    onClose();
  }

  function renderStation(station) {
    const { icon, tone, label } = STATION_APPEARANCES[station.kind];
    const distanceText = position && formatDistance(calculateDistanceMeters(position, station));
    return (
      <ListCard>
        <ListRow
          icon={icon}
          tone={tone}
          title={station.name}
          subtitle={joinCaption(label, station.area, distanceText)}
          trailing={null}
          onPress={() => selectStation(station)}
        />
      </ListCard>
    );
  }

  return (
    <PickerModal
      title={title}
      onClose={onClose}
      searchProps={{ label: 'Station name', value: query, onChangeText: setQuery }}
      items={matches}
      renderItem={renderStation}
    >
      {matches.length > 0 ? (
        <SectionHeader title={deferredQuery ? 'Matching stations' : defaultHeading} />
      ) : (
        <EmptyState
          icon="map-search-outline"
          title="No station found"
          message="Check the spelling, or try a bigger station nearby."
        >
          {renderEmptyAction?.(deferredQuery)}
        </EmptyState>
      )}
    </PickerModal>
  );
}
