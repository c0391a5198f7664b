import { roundPosition } from '@trofare/common/geo.js';
import { INCIDENT_TYPES } from '@trofare/common/incidents.js';
import { useEffect, useRef } from 'react';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { NoteField } from '../../components/NoteField';
import { Sheet } from '../../components/Sheet';
import { TileField } from '../../components/TileField';
import { useItemSubmission } from '../../hooks/useItemSubmission';
import { usePosition } from '../../hooks/usePosition';
import { useScreenForm } from '../../hooks/useScreenForm';
import { INCIDENT_APPEARANCES } from '../../utils/labels';
import { LocationField, ReadOnlyLocation } from './components/LocationField';

const TYPE_OPTIONS = INCIDENT_TYPES.map((type) => {
  const { label, icon, tone } = INCIDENT_APPEARANCES[type];
  return { value: type, label, tone, symbol: <Icon name={icon} tone={tone} size={24} /> };
});

/** Takes no params to report an incident, or `{ report }` to edit its type and note. */
export function ReportIncidentSheet({ route: { params } }) {
  const report = params?.report;
  const { position, isLocating, permission } = usePosition();
  // While the device is locating, `position` is an earlier fix, which can be far down the road.
  const currentPosition = position && !isLocating ? roundPosition(position) : null;
  // A toast's Retry calls the `saveValues` of an earlier render, and must send the position on screen.
  const positionRef = useRef(null);
  useEffect(() => {
    positionRef.current = currentPosition;
  });
  const submitItem = useItemSubmission({
    kind: 'incident',
    editedId: report?.id,
    successMessage: 'Thanks. Other riders can plan around it.',
  });
  const { form, submitForm, isSubmitting } = useScreenForm({
    defaultValues: { type: report?.type ?? null, stationId: null, note: report?.note ?? '' },
    saveValues({ type, stationId, note }) {
      const location = stationId ? { stationId } : positionRef.current;
      return submitItem({ ...location, type, note: note.trim() || null });
    },
  });
  const submitLabel = report ? 'Save changes' : 'Send report';

  return (
    <Sheet
      title="What is on the road?"
      footer={<Button label={submitLabel} isLoading={isSubmitting} onPress={submitForm} />}
    >
      <TileField
        control={form.control}
        name="type"
        label="Kind of incident"
        options={TYPE_OPTIONS}
        requiredMessage="Choose what you saw"
      />
      {report ? (
        <ReadOnlyLocation incident={report} />
      ) : (
        <LocationField
          control={form.control}
          position={currentPosition}
          isLocating={isLocating}
          permission={permission}
        />
      )}
      <NoteField control={form.control} multiline submitBehavior="blurAndSubmit" />
    </Sheet>
  );
}
