import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Button } from './Button';
import { PickerField } from './PickerField';
import { StationPicker } from './StationPicker';

/**
 * A required station of a react-hook-form form. `label` starts the picker's question: "From" or "To".
 * `validate(station, formValues)` returns true or the error to show. With `onMissingStation(name)`,
 * a search that finds nothing offers to use the search text.
 */
export function StationField({ control, name, label, stations, validate, onMissingStation }) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name, rules: { required: 'A station is needed here', validate } });

  function renderMissingStationButton(stationName) {
    return (
      <Button
        label={`Use “${stationName}”`}
        variant="tonal"
        onPress={() => {
          setIsPickerOpen(false);
          onMissingStation(stationName);
        }}
      />
    );
  }

  return (
    <>
      <PickerField
        label={label}
        icon="map-marker-outline"
        valueText={value?.name}
        placeholder="Choose a station"
        errorMessage={error?.message}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <StationPicker
          title={`${label} which station?`}
          stations={stations}
          onSelect={onChange}
          onClose={() => setIsPickerOpen(false)}
          renderEmptyAction={onMissingStation && renderMissingStationButton}
        />
      )}
    </>
  );
}
