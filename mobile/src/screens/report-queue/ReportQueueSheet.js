import { QUEUE_LEVEL_LABELS, QUEUE_LEVELS } from '@trofare/common/queues.js';
import { Button } from '../../components/Button';
import { QueueBars } from '../../components/QueueBars';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { TileField } from '../../components/TileField';
import { useItemSubmission } from '../../hooks/useItemSubmission';
import { useScreenForm } from '../../hooks/useScreenForm';
import { useStations } from '../../hooks/useStations';
import { QUEUE_LEVEL_TONES } from '../../utils/labels';
import { parseWaitMinutes, validateWaitText } from './wait-minutes';

const LEVEL_OPTIONS = QUEUE_LEVELS.map((level) => ({
  value: level,
  label: QUEUE_LEVEL_LABELS[level],
  tone: QUEUE_LEVEL_TONES[level],
  symbol: <QueueBars level={level} height={20} />,
}));

/** Takes `{ stationId }` to report a queue, or `{ report }` to edit a report. */
export function ReportQueueSheet({ route: { params } }) {
  const { report, stationId = report.stationId } = params;
  const stationName = useStations().stationsById.get(stationId)?.name;
  const submitItem = useItemSubmission({
    kind: 'queue',
    editedId: report?.id,
    successMessage: `Thanks. Riders at ${stationName ?? 'this station'} can see it now.`,
  });
  const { form, submitForm, isSubmitting } = useScreenForm({
    defaultValues: { level: report?.level ?? null, waitText: String(report?.waitMin ?? '') },
    saveValues: ({ level, waitText }) =>
      submitItem({ stationId, level, waitMin: parseWaitMinutes(waitText) }),
  });
  const submitLabel = report ? 'Save changes' : 'Send report';

  return (
    <Sheet
      title={report ? 'How was the queue?' : 'How is the queue?'}
      subtitle={stationName}
      footer={<Button label={submitLabel} isLoading={isSubmitting} onPress={submitForm} />}
    >
      <TileField
        control={form.control}
        name="level"
        label="Queue length"
        options={LEVEL_OPTIONS}
        requiredMessage="Choose how long the queue is"
      />
      <TextField
        control={form.control}
        name="waitText"
        label="Wait in minutes (optional)"
        placeholder="For example, 15"
        icon="clock-outline"
        inputMode="numeric"
        validate={validateWaitText}
      />
    </Sheet>
  );
}
