import { CommonActions } from '@react-navigation/native';
import { calculateDistanceMeters } from '@trofare/common/geo.js';
import { countCharacters, MAX_ALIAS_COUNT, MAX_NAME_LENGTH } from '@trofare/common/limits.js';
import { Card, ListCard } from '../../../components/Card';
import { ChoiceField } from '../../../components/ChoiceField';
import { useScreenForm } from '../../../hooks/useScreenForm';
import { useStations } from '../../../hooks/useStations';
import { FormScreen } from '../components/FormScreen';
import { NameField } from '../components/NameField';
import { SwitchField } from '../components/SwitchField';
import { useRecordDeletion, useRecordSave } from '../hooks/useRecordWrites';
import { parseAliases } from '../parsers/aliases';
import { formatCoordinates, parseCoordinates } from '../parsers/coordinates';
import { isSameName } from '../../../utils/word-search';
import { CoordinatesField } from './CoordinatesField';
import { useStationUsage } from './useStationUsage';

// Places in different towns share names, so only a nearby namesake is a duplicate.
const DUPLICATE_DISTANCE_METERS = 1000;

const KIND_OPTIONS = [
  { value: 'trotro', label: 'Trotro' },
  { value: 'rail', label: 'Train' },
  { value: 'both', label: 'Both' },
];

function toFormValues({ station, suggestedName = '' }) {
  return {
    name: station?.name ?? suggestedName,
    aliasesText: station?.aliases.join(', ') ?? '',
    area: station?.area ?? '',
    coordinatesText: station ? formatCoordinates(station) : '',
    kind: station?.kind ?? 'trotro',
    isMajor: station?.isMajor ?? false,
  };
}

function toStationFields({ name, aliasesText, area, coordinatesText, kind, isMajor }) {
  return {
    name: name.trim(),
    aliases: parseAliases(aliasesText),
    area: area.trim() || null,
    ...parseCoordinates(coordinatesText).position,
    kind,
    isMajor,
  };
}

function validateAliases(text) {
  const aliases = parseAliases(text);
  if (aliases.length > MAX_ALIAS_COUNT) return `List at most ${MAX_ALIAS_COUNT} names`;
  return (
    aliases.every((alias) => countCharacters(alias) <= MAX_NAME_LENGTH) ||
    `Put a comma between names. Each can have ${MAX_NAME_LENGTH} characters`
  );
}

function isDuplicateStation(station, newStation) {
  return (
    station.kind === newStation.kind &&
    calculateDistanceMeters(station, newStation) < DUPLICATE_DISTANCE_METERS &&
    isSameName(station.name, newStation.name)
  );
}

/**
 * Takes `{ station }` to edit one, or `{}` to create one. Another form that needs a new station
 * passes `{ suggestedName, resultTarget: { screenKey, paramName } }`, and receives it as that param.
 */
export function StationFormScreen({ navigation, route: { params } }) {
  const { station, resultTarget } = params;
  const { stations } = useStations();
  const { dependents } = useStationUsage(station?.id);
  const saveStation = useRecordSave('station', 'Station saved');

  const screenForm = useScreenForm({
    defaultValues: toFormValues(params),
    async saveValues(values) {
      const savedStation = await saveStation({ id: station?.id, ...toStationFields(values) });
      if (!resultTarget) return;

      const action = CommonActions.setParams({ [resultTarget.paramName]: savedStation });
      navigation.dispatch({ ...action, source: resultTarget.screenKey });
    },
  });
  const { form, closeForm } = screenForm;
  const { control } = form;

  const openUsage = () => navigation.navigate('AdminStationUsage', { station });
  const confirmDeletion = useRecordDeletion('station', {
    onSuccess: closeForm,
    onError({ code }) {
      if (code === 'station_in_use') openUsage();
    },
  });

  function deleteStation() {
    if (dependents.length > 0) openUsage();
    else confirmDeletion({ ...station, message: 'Riders will no longer find it. Points stay.' });
  }

  function validateName(name) {
    if (name.trim() === '') return 'Enter the name';

    const newStation = toStationFields(form.getValues());
    const isDuplicate = !station && stations.some((other) => isDuplicateStation(other, newStation));
    return !isDuplicate || 'A station with this name is already there';
  }

  return (
    <FormScreen
      noun="station"
      subtitle={station?.name}
      screenForm={screenForm}
      onDelete={station && deleteStation}
    >
      <Card>
        <NameField
          control={control}
          name="name"
          label="Name"
          placeholder="As mates call it"
          validate={validateName}
        />
        <NameField
          control={control}
          name="aliasesText"
          label="Other names (optional)"
          placeholder="With commas between"
          multiline
          maxLength={undefined}
          validate={validateAliases}
        />
        <ChoiceField control={control} name="kind" label="Served by" options={KIND_OPTIONS} />
      </Card>
      <Card>
        <NameField control={control} name="area" label="Town or area (optional)" />
        <CoordinatesField form={form} name="coordinatesText" stationId={station?.id} />
      </Card>
      <ListCard>
        <SwitchField
          control={control}
          name="isMajor"
          icon="star"
          title="Major station"
          subtitle="Always listed on Queues"
        />
      </ListCard>
    </FormScreen>
  );
}
