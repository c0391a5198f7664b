import { buildCommuteAlert, findNextCommuteTime } from '@trofare/common/alerts.js';
import { formatClockTime } from '@trofare/common/time.js';
import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/Layout';
import { Minibus } from '../../../components/Minibus';
import { Caption, Text } from '../../../components/Text';
import { useCachedCommute } from '../../../hooks/useCachedCommute';
import { useDeviceTime } from '../../../hooks/useDeviceTime';
import { createStylesHook, radius, spacing } from '../../../styles/theme';
import { formatUpcomingDay } from '../../../utils/dates';
import { joinSpokenLabel } from '../../../utils/descriptions';

function formatDueTime(dueAt, now) {
  const dayName = formatUpcomingDay(dueAt, now) ?? 'Today';
  return `${dayName} at ${formatClockTime(dueAt)}`;
}

function AlertPreview({ alert: { title, body } }) {
  const styles = useStyles();
  return (
    <Column
      accessible
      aria-label={joinSpokenLabel('Preview', title, body)}
      gap="xs"
      style={styles.preview}
    >
      <Row gap="sm">
        <Minibus width={32} />
        <Caption>Preview</Caption>
      </Row>
      <Text variant="bodyStrong">{title}</Text>
      {body.split('\n').map((line) => (
        <Text key={line} variant="caption">
          {line}
        </Text>
      ))}
    </Column>
  );
}

export function NextAlertCard({ user }) {
  const now = useDeviceTime();
  const { commute } = useCachedCommute();
  const { slot, dueAt } = findNextCommuteTime(user, now);

  return (
    <Card>
      <Column accessible>
        <Text variant="captionStrong" color="textSecondary">
          Next alert
        </Text>
        <Text variant="heading">{formatDueTime(dueAt, now)}</Text>
      </Column>
      {commute && (
        <AlertPreview alert={buildCommuteAlert({ ...commute, slot, dueAt: now, isLocal: true })} />
      )}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  preview: {
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.background,
  },
}));
