import { MAX_NOTE_LENGTH } from '@trofare/common/limits.js';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { useScreenForm } from '../../hooks/useScreenForm';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { suggestRoute } from '../../services/api/route-suggestion.api';
import { SuggestedTerminalField } from './components/SuggestedTerminalField';

function toTerminalValues(terminal) {
  const isMissing = Boolean(terminal && !terminal.id);
  return {
    isMissing,
    station: terminal?.id ? terminal : null,
    stationName: isMissing ? terminal.name : '',
  };
}

function toRequestBody({ origin, dest, note }) {
  return {
    ...(origin.isMissing
      ? { originName: origin.stationName.trim() }
      : { originStationId: origin.station.id }),
    ...(dest.isMissing
      ? { destName: dest.stationName.trim() }
      : { destStationId: dest.station.id }),
    note: note.trim() || null,
  };
}

function getTerminalName({ isMissing, station, stationName }) {
  return (isMissing ? stationName : station?.name)?.trim().toLowerCase();
}

function validateTerminals({ origin, dest }) {
  // Two listed stations can share a name.
  const isSameStation =
    origin.isMissing || dest.isMissing
      ? getTerminalName(origin) === getTerminalName(dest)
      : origin.station?.id === dest.station.id;
  return !isSameStation || 'Choose two different stations';
}

/** Takes `{ origin, dest }`. Each is a station, `{ name }` for a missing station, or undefined. */
export function SuggestRouteSheet({ route: { params } }) {
  const { http } = useServices();
  const { showToast } = useToast();
  const { form, submitForm, isSubmitting } = useScreenForm({
    defaultValues: {
      origin: toTerminalValues(params.origin),
      dest: toTerminalValues(params.dest),
      note: '',
    },
    async saveValues(values) {
      await suggestRoute(http, toRequestBody(values));
      showToast({ title: 'Suggestion sent', message: 'Thanks. A moderator will look at it.' });
    },
  });

  return (
    <Sheet
      title="Suggest a route"
      subtitle="A direct car that is not listed"
      footer={<Button label="Send suggestion" isLoading={isSubmitting} onPress={submitForm} />}
    >
      <SuggestedTerminalField form={form} name="origin" label="From" />
      <SuggestedTerminalField
        form={form}
        name="dest"
        label="To"
        validate={() => validateTerminals(form.getValues())}
      />
      <TextField
        control={form.control}
        name="note"
        label="Where do the cars load? (optional)"
        characterLimit={MAX_NOTE_LENGTH}
      />
    </Sheet>
  );
}
