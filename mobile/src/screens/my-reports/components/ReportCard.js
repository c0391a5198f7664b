import { joinCaption } from '@trofare/common/format.js';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { IconCircle } from '../../../components/IconCircle';
import { JoinedCaption } from '../../../components/JoinedCaption';
import { Column, Row } from '../../../components/Layout';
import { QueueBars } from '../../../components/QueueBars';
import { Caption, Text } from '../../../components/Text';
import { spacing } from '../../../styles/theme';
import { formatPastTime } from '../../../utils/dates';
import { joinSpokenLabel } from '../../../utils/descriptions';

export function ReportCard({ report: { note, observedAt }, summary, now, onPress }) {
  const { icon, queueLevel, tone, title, targetName, status } = summary;
  const caption = joinCaption(targetName, formatPastTime(observedAt, now));

  return (
    <Card
      aria-label={joinSpokenLabel(title, caption, note, status?.badge.label, status?.explanation)}
      accessibilityHint="Edit or delete this report"
      onPress={onPress}
      style={styles.card}
    >
      <Row>
        <IconCircle name={icon} tone={tone}>
          {queueLevel && <QueueBars level={queueLevel} height={16} />}
        </IconCircle>
        <Column isFlexible>
          <Text variant="bodyStrong">{title}</Text>
          <JoinedCaption text={caption} />
        </Column>
        <Icon name="dots-horizontal" />
      </Row>
      {note ? <Text>{note}</Text> : null}
      {status && (
        <Row>
          <Badge {...status.badge} />
        </Row>
      )}
      {status?.explanation ? <Caption>{status.explanation}</Caption> : null}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm } });
