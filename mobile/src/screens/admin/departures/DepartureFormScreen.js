import { Card } from '../../../components/Card';
import { useScreenForm } from '../../../hooks/useScreenForm';
import { useStations } from '../../../hooks/useStations';
import { useTimetable } from '../../../hooks/useTimetable';
import { FormScreen } from '../components/FormScreen';
import { useRecordDeletion, useRecordSave } from '../hooks/useRecordWrites';
import { DaysField } from './DaysField';
import { DelayNotice } from './DelayNotice';
import { DepartTimeField } from './DepartTimeField';
import { WEEKDAYS } from './service-days';
import { TripFields } from './TripFields';

const TRIP_FIELD_NAMES = ['lineId', 'fromStationId', 'toStationId', 'departTime'];

function toFormValues(departure, stationsById) {
  return {
    lineId: departure?.lineId ?? null,
    fromStation: stationsById.get(departure?.fromStationId) ?? null,
    toStation: stationsById.get(departure?.toStationId) ?? null,
    departTime: departure?.departTime ?? '',
    days: departure?.days ?? WEEKDAYS,
  };
}

function toDepartureFields({ fromStation, toStation, ...otherFields }) {
  return { ...otherFields, fromStationId: fromStation?.id, toStationId: toStation?.id };
}

function isSameTrain(left, right) {
  return (
    TRIP_FIELD_NAMES.every((name) => left[name] === right[name]) &&
    left.days.some((day) => right.days.includes(day))
  );
}

/** Takes `{ departure }` to edit one, or `{}` to create one. */
export function DepartureFormScreen({ route: { params } }) {
  const { departure } = params;
  const { stationsById } = useStations();
  const { departures } = useTimetable();
  const saveDeparture = useRecordSave('departure', 'Departure saved');

  const screenForm = useScreenForm({
    defaultValues: toFormValues(departure, stationsById),
    saveValues: (values) => saveDeparture({ id: departure?.id, ...toDepartureFields(values) }),
  });
  const { form, closeForm } = screenForm;
  const confirmDeletion = useRecordDeletion('departure', { onSuccess: closeForm });

  function deleteDeparture() {
    confirmDeletion({
      id: departure.id,
      name: `the ${departure.departTime} train`,
      message: 'It leaves the timetable on all its days.',
    });
  }

  function validateUniqueness(_departTime, values) {
    const fields = toDepartureFields(values);
    const isDuplicate = departures.some(
      (other) => other.id !== departure?.id && isSameTrain(other, fields),
    );
    return !isDuplicate || 'This train is already in the timetable';
  }

  return (
    <FormScreen noun="departure" screenForm={screenForm} onDelete={departure && deleteDeparture}>
      {departure && <DelayNotice departureId={departure.id} />}
      <Card>
        <TripFields form={form} />
      </Card>
      <Card>
        <DepartTimeField control={form.control} validate={validateUniqueness} />
        <DaysField control={form.control} />
      </Card>
    </FormScreen>
  );
}
