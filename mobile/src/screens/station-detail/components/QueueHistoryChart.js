import { buildQueueIntervals } from '@trofare/common/queue-history.js';
import { QUEUE_LEVEL_LABELS } from '@trofare/common/queues.js';
import { formatClockTime } from '@trofare/common/time.js';
import { View } from 'react-native';
import { Column, Row } from '../../../components/Layout';
import { Caption } from '../../../components/Text';
import { useLargeText } from '../../../hooks/useLargeText';
import { createStylesHook } from '../../../styles/theme';

const TITLE = 'Last 3 hours';
const CHART_HEIGHT = 72;
const INTERVALS_PER_LABEL = 4;
const LARGE_TEXT_INTERVALS_PER_LABEL = 6;

function TimeAxis({ intervals }) {
  const styles = useStyles();
  const intervalsPerLabel = useLargeText() ? LARGE_TEXT_INTERVALS_PER_LABEL : INTERVALS_PER_LABEL;
  const labelledIntervals = intervals.filter((_interval, index) => index % intervalsPerLabel === 0);

  return (
    <Row gap="xs">
      {labelledIntervals.map(({ startsAt }) => (
        <Caption key={startsAt} style={styles.timeLabel}>
          {formatClockTime(startsAt)}
        </Caption>
      ))}
      <Caption style={styles.nowLabel}>Now</Caption>
    </Row>
  );
}

/** Draws one bar for each quarter hour of `queueHistory`, or nothing when none has a report. */
export function QueueHistoryChart({ queueHistory, now }) {
  const styles = useStyles();
  const intervals = buildQueueIntervals(queueHistory, now);
  const reportedIntervals = intervals.filter(({ level }) => level !== null);
  if (reportedIntervals.length === 0) return null;

  const summary = reportedIntervals
    .map(({ startsAt, level }) => `${formatClockTime(startsAt)} ${QUEUE_LEVEL_LABELS[level]}`)
    .join(', ');

  return (
    <Column accessible role="img" aria-label={`${TITLE}: ${summary}`} gap="xs">
      <Caption variant="captionStrong">{TITLE}</Caption>
      <Row gap="xs" style={styles.bars}>
        {intervals.map(({ startsAt, level }) => (
          <View key={startsAt} style={[styles.bar, level && styles[level]]} />
        ))}
      </Row>
      <TimeAxis intervals={intervals} />
    </Column>
  );
}

const useStyles = createStylesHook(({ border, queueBars }) => ({
  bars: { height: CHART_HEIGHT, alignItems: 'flex-end' },
  bar: { flex: 1, height: 4, borderRadius: 6, backgroundColor: border },
  none: { height: '22%', backgroundColor: queueBars.none },
  short: { height: '48%', backgroundColor: queueBars.short },
  long: { height: '74%', backgroundColor: queueBars.long },
  very_long: { height: '100%', backgroundColor: queueBars.very_long },
  timeLabel: { flex: 1 },
  nowLabel: { position: 'absolute', right: 0 },
}));
