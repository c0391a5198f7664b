import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { Notice } from '../../../components/Notice';
import { StationField } from '../../../components/StationField';
import { useStationsOfKind } from '../../../hooks/useStationsOfKind';

/** One end of a new route. A suggested station that is missing has no `id` until the admin adds it. */
export function TerminalField({ form: { control, setValue }, name, label }) {
  const navigation = useNavigation();
  const { key: screenKey, params } = useRoute();
  const stations = useStationsOfKind('trotro');
  const terminal = useWatch({ control, name });
  const addedStation = params[name];

  useEffect(() => {
    if (addedStation) setValue(name, addedStation, { shouldDirty: true, shouldValidate: true });
  }, [addedStation, name, setValue]);

  function validateTerminal({ id }, { origin }) {
    if (!id) return 'Add this station, or choose another';
    return name === 'origin' || id !== origin?.id || 'Choose two different stations';
  }

  function openStationForm() {
    navigation.navigate('AdminStationForm', {
      suggestedName: terminal.name,
      resultTarget: { screenKey, paramName: name },
    });
  }

  return (
    <>
      <StationField
        control={control}
        name={name}
        label={label}
        stations={stations}
        validate={validateTerminal}
      />
      {terminal && !terminal.id && (
        <Notice
          icon="map-marker-plus-outline"
          title={`${terminal.name} is not a station yet`}
          action={{ label: 'Add it', onPress: openStationForm }}
        />
      )}
    </>
  );
}
