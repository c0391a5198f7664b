import { MAX_NAME_LENGTH } from '@trofare/common/limits.js';
import { useController } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { Column } from '../../../components/Layout';
import { StationField } from '../../../components/StationField';
import { TextField } from '../../../components/TextField';
import { useStationsOfKind } from '../../../hooks/useStationsOfKind';

/** One end of a suggested route: a listed station, or the typed name of a missing one. */
export function SuggestedTerminalField({ form, name, label, validate = () => true }) {
  const { control, setValue } = form;
  const stations = useStationsOfKind('trotro');
  const { value: isMissing, onChange } = useController({
    control,
    name: `${name}.isMissing`,
  }).field;
  const switchLabel = isMissing ? 'Choose from the list' : 'Not listed? Type it';

  function setMissingStation(stationName) {
    setValue(`${name}.stationName`, stationName);
    onChange(true);
  }

  return (
    <Column>
      {isMissing ? (
        <TextField
          control={control}
          name={`${name}.stationName`}
          label={label}
          icon="map-marker-plus-outline"
          placeholder="Station name"
          autoCapitalize="words"
          autoCorrect={false}
          maxLength={MAX_NAME_LENGTH}
          validate={(text) => (text.trim() ? validate() : 'Enter the name')}
        />
      ) : (
        <StationField
          control={control}
          name={`${name}.station`}
          label={label}
          stations={stations}
          validate={validate}
          onMissingStation={setMissingStation}
        />
      )}
      <Column align="flex-end">
        <Button
          variant="text"
          label={switchLabel}
          aria-label={`${label}: ${switchLabel}`}
          onPress={() => onChange(!isMissing)}
        />
      </Column>
    </Column>
  );
}
