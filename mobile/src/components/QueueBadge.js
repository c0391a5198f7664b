import { QUEUE_LEVEL_LABELS } from '@trofare/common/queues.js';
import { NO_QUEUE_REPORT_TEXT, QUEUE_LEVEL_TONES } from '../utils/labels';
import { Badge } from './Badge';
import { QueueBars } from './QueueBars';

/** `level` is undefined for a station with no current report. */
export function QueueBadge({ level }) {
  if (!level) return <Badge label={NO_QUEUE_REPORT_TEXT} />;

  return (
    <Badge label={QUEUE_LEVEL_LABELS[level]} tone={QUEUE_LEVEL_TONES[level]}>
      <QueueBars level={level} />
    </Badge>
  );
}
