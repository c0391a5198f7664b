import { formatCount } from '@trofare/common/format.js';
import { MAX_LABEL_LENGTH } from '@trofare/common/limits.js';
import { Card, ListCard } from '../../../components/Card';
import { TextField } from '../../../components/TextField';
import { useScreenForm } from '../../../hooks/useScreenForm';
import { useStations } from '../../../hooks/useStations';
import { useStationsOfKind } from '../../../hooks/useStationsOfKind';
import { useTimetable } from '../../../hooks/useTimetable';
import { DateField } from '../components/DateField';
import { FormScreen } from '../components/FormScreen';
import { NameField } from '../components/NameField';
import { StationListField } from '../components/StationListField';
import { SwitchField } from '../components/SwitchField';
import { useRecordDeletion, useRecordSave } from '../hooks/useRecordWrites';
import { formatDateInput, parseDate } from '../parsers/date';
import { getStationName } from '../../../utils/station-name';
import { isSameName } from '../../../utils/word-search';

function toFormValues(railLine) {
  return {
    name: railLine?.name ?? '',
    stationIds: railLine?.stationIds ?? [],
    timetableSource: railLine?.timetableSource ?? '',
    dateText: railLine?.timetableDate ? formatDateInput(railLine.timetableDate) : '',
    isConfirmed: railLine?.isConfirmed ?? true,
  };
}

function toRailLineFields({ name, stationIds, timetableSource, dateText, isConfirmed }) {
  return {
    name: name.trim(),
    stationIds,
    timetableSource: timetableSource.trim() || null,
    timetableDate: parseDate(dateText),
    isConfirmed,
  };
}

/** Takes `{ railLine }` to edit one, or `{}` to create one. */
export function RailLineFormScreen({ route: { params } }) {
  const { railLine } = params;
  const { stationsById } = useStations();
  const railStations = useStationsOfKind('rail');
  const { railLines, departures } = useTimetable();
  const lineDepartures = departures.filter(({ lineId }) => lineId === railLine?.id);
  const saveRailLine = useRecordSave('railLine', 'Line saved');

  const screenForm = useScreenForm({
    defaultValues: toFormValues(railLine),
    saveValues: (values) => saveRailLine({ id: railLine?.id, ...toRailLineFields(values) }),
  });
  const { control } = screenForm.form;
  const confirmDeletion = useRecordDeletion('railLine', { onSuccess: screenForm.closeForm });

  function deleteRailLine() {
    const message = `It leaves Trains, with its ${formatCount(lineDepartures.length, 'departure')}.`;
    confirmDeletion({ ...railLine, message });
  }

  function validateName(name) {
    if (name.trim() === '') return 'Enter the name';

    const isDuplicate = railLines.some(
      (other) => other.id !== railLine?.id && isSameName(other.name, name),
    );
    return !isDuplicate || 'Another line has this name';
  }

  function validateStations(stationIds) {
    if (stationIds.length < 2) return 'Add at least 2 stations';

    const removedId = lineDepartures
      .flatMap(({ fromStationId, toStationId }) => [fromStationId, toStationId])
      .find((stationId) => !stationIds.includes(stationId));
    return (
      !removedId ||
      `A departure still uses ${getStationName(stationsById, removedId)}. Change that departure first`
    );
  }

  return (
    <FormScreen
      noun="line"
      subtitle={railLine?.name}
      screenForm={screenForm}
      onDelete={railLine && deleteRailLine}
    >
      <Card>
        <NameField
          control={control}
          name="name"
          label="Name"
          placeholder="Like Accra – Tema"
          validate={validateName}
        />
        <StationListField
          control={control}
          name="stationIds"
          label="Stations, in order"
          stations={railStations}
          validate={validateStations}
        />
      </Card>
      <Card>
        <TextField
          control={control}
          name="timetableSource"
          label="Timetable source (optional)"
          placeholder="Who published it"
          maxLength={MAX_LABEL_LENGTH}
        />
        <DateField control={control} name="dateText" label="Timetable date (optional)" isOptional />
      </Card>
      <ListCard>
        <SwitchField
          control={control}
          name="isConfirmed"
          icon="check-decagram"
          title="Confirmed"
          subtitle="The operator gave these times"
        />
      </ListCard>
    </FormScreen>
  );
}
