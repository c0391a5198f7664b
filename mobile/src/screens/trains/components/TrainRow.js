import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Row, ValueRow } from '../../../components/Layout';
import { Caption, Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { spacing } from '../../../styles/theme';
import { formatUpcomingDay } from '../../../utils/dates';
import { formatDepartureTime } from '../../../utils/departure-text';
import { joinSpokenLabel } from '../../../utils/descriptions';
import { DELAYED_BADGE } from '../../../utils/labels';
import { Countdown, describeCountdown } from './Countdown';

const FLAG_TEXT = 'Report delay';

/** The whole row is the delay button while the train can be flagged. */
export function TrainRow({ train, now, onFlagDelay }) {
  const { departure, departsAt, fromName, toName, isDeparted, isDelayed, canFlagDelay } = train;
  const Container = canFlagDelay ? Touchable : View;
  const color = isDeparted ? 'textSecondary' : 'text';
  const dayText = formatUpcomingDay(departsAt, now);
  // A delayed train may still be at the platform after its time.
  const departedText = isDelayed ? 'Was due' : 'Departed';
  const spokenLabel = joinSpokenLabel(
    `${formatDepartureTime(departsAt, now)} to ${toName} from ${fromName}`,
    isDeparted ? departedText : describeCountdown(departsAt, now),
    isDelayed && 'Delayed',
    canFlagDelay && FLAG_TEXT,
  );

  return (
    <Container
      accessible
      aria-label={spokenLabel}
      onPress={canFlagDelay ? () => onFlagDelay(train) : undefined}
      style={styles.row}
    >
      <Text variant="bodyStrong" color={color} style={styles.time}>
        {departure.departTime}
      </Text>
      <ValueRow
        isFlexible
        value={
          isDeparted ? (
            <Caption variant="captionStrong">{departedText}</Caption>
          ) : (
            <Countdown departsAt={departsAt} />
          )
        }
      >
        <Row gap="sm" style={styles.destination}>
          <Text variant="bodyStrong" color={color}>
            {toName}
          </Text>
          {isDelayed && <Badge {...DELAYED_BADGE} />}
          {dayText ? <Badge tone="primary" label={dayText} /> : null}
        </Row>
        <Caption>{`from ${fromName}`}</Caption>
        {canFlagDelay && (
          <Caption variant="captionStrong" color="primary" style={styles.flag}>
            {FLAG_TEXT}
          </Caption>
        )}
      </ValueRow>
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  time: { flexShrink: 0, fontVariant: ['tabular-nums'] },
  destination: { flexWrap: 'wrap' },
  flag: { paddingTop: 2 },
});
