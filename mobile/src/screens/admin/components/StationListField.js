import { MAX_STATIONS_PER_PATH } from '@trofare/common/limits.js';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { Field } from '../../../components/Field';
import { Icon } from '../../../components/Icon';
import { Column } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { StationPicker } from '../../../components/StationPicker';
import { useDialog } from '../../../hooks/useDialog';
import { useStations } from '../../../hooks/useStations';
import { getStationName } from '../../../utils/station-name';
import { StationMarker } from './StationMarker';

function validateLength({ length }) {
  return length <= MAX_STATIONS_PER_PATH || `List at most ${MAX_STATIONS_PER_PATH} stations`;
}

function insertStation(stationIds, index, stationId) {
  return [...stationIds.slice(0, index), stationId, ...stationIds.slice(index)];
}

/** An ordered list of station ids, chosen from `stations`. */
export function StationListField({ control, name, label, stations, validate }) {
  const { stationsById } = useStations();
  const { showMenu } = useDialog();
  const [insertionIndex, setInsertionIndex] = useState(null);
  const {
    field: { value: stationIds, onChange },
    fieldState: { error },
  } = useController({ control, name, rules: { validate: { validateLength, validate } } });

  function listActions(stationId, index) {
    const otherIds = stationIds.filter((id) => id !== stationId);
    const moveStation = (offset) => onChange(insertStation(otherIds, index + offset, stationId));
    return [
      index > 0 && { icon: 'arrow-up', label: 'Move up', onPress: () => moveStation(-1) },
      index < otherIds.length && {
        icon: 'arrow-down',
        label: 'Move down',
        onPress: () => moveStation(1),
      },
      { icon: 'plus', label: 'Add a station before it', onPress: () => setInsertionIndex(index) },
      { icon: 'close', label: 'Remove', isDestructive: true, onPress: () => onChange(otherIds) },
    ].filter(Boolean);
  }

  function renderStation(stationId, index) {
    const title = getStationName(stationsById, stationId);
    return (
      <ListRow
        key={stationId}
        leading={<StationMarker index={index} stationCount={stationIds.length} />}
        title={title}
        spokenValue={`${index + 1} of ${stationIds.length}`}
        trailing={<Icon name="dots-horizontal" />}
        onPress={() => showMenu({ title, actions: listActions(stationId, index) })}
      />
    );
  }

  return (
    <Field label={label} errorMessage={error?.message}>
      <Column>
        {stationIds.map(renderStation)}
        <Button
          icon="plus"
          label="Add a station"
          variant="tonal"
          onPress={() => setInsertionIndex(stationIds.length)}
        />
      </Column>
      {insertionIndex !== null && (
        <StationPicker
          title="Add a station"
          stations={stations.filter(({ id }) => !stationIds.includes(id))}
          onSelect={({ id }) => onChange(insertStation(stationIds, insertionIndex, id))}
          onClose={() => setInsertionIndex(null)}
        />
      )}
    </Field>
  );
}
