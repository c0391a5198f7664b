import { useNavigation } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import { PickerField } from '../../../components/PickerField';
import { StationField } from '../../../components/StationField';
import { useDialog } from '../../../hooks/useDialog';
import { useStations } from '../../../hooks/useStations';
import { useTimetable } from '../../../hooks/useTimetable';

function validateToStation({ id }, { fromStation }) {
  return id !== fromStation?.id || 'Choose two different stations';
}

/** A departure's line and two of its stations. Choosing a line selects its first and last station. */
export function TripFields({ form: { control, setValue } }) {
  const navigation = useNavigation();
  const { showMenu } = useDialog();
  const { stationsById } = useStations();
  const { railLines } = useTimetable();
  const findRailLine = (lineId) => railLines.find(({ id }) => id === lineId);
  const { field, fieldState } = useController({
    control,
    name: 'lineId',
    rules: { validate: (lineId) => Boolean(findRailLine(lineId)) || 'A line is needed here' },
  });
  const railLine = findRailLine(field.value);
  const stations = railLine?.stationIds.map((id) => stationsById.get(id)).filter(Boolean);

  function selectRailLine({ id, stationIds }) {
    if (id === railLine?.id) return;

    field.onChange(id);
    setValue('fromStation', stationsById.get(stationIds[0]) ?? null, { shouldValidate: true });
    setValue('toStation', stationsById.get(stationIds.at(-1)) ?? null, { shouldValidate: true });
  }

  function showLineMenu() {
    const lineActions = railLines.map((line) => ({
      icon: 'train',
      label: line.name,
      onPress: () => selectRailLine(line),
    }));
    const addAction = {
      icon: 'plus',
      label: 'Add a line',
      onPress: () => navigation.navigate('AdminRailLineForm', {}),
    };
    showMenu({ title: 'Which line?', actions: [...lineActions, addAction] });
  }

  return (
    <>
      <PickerField
        label="Line"
        icon="train"
        valueText={railLine?.name}
        placeholder="Choose a line"
        errorMessage={fieldState.error?.message}
        onPress={showLineMenu}
      />
      {railLine && (
        <>
          <StationField control={control} name="fromStation" label="From" stations={stations} />
          <StationField
            control={control}
            name="toStation"
            label="To"
            stations={stations}
            validate={validateToStation}
          />
        </>
      )}
    </>
  );
}
