import { useNavigation } from '@react-navigation/native';
import { formatReportAge, joinCaption } from '@trofare/common/format.js';
import { formatFare } from '@trofare/common/money.js';
import { formatQueueWait, QUEUE_LEVEL_TITLES } from '@trofare/common/queues.js';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { FareAmount } from '../../../components/FareAmount';
import { IconButton } from '../../../components/IconButton';
import { Column, Divider, Row } from '../../../components/Layout';
import { QueueBadge } from '../../../components/QueueBadge';
import { Caption, Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { WovenStripe } from '../../../components/WovenStripe';
import { useQueues } from '../../../hooks/useQueues';
import { spacing } from '../../../styles/theme';
import { describeFareSample, findFareCaveat, joinSpokenLabel } from '../../../utils/descriptions';
import { NO_QUEUE_REPORT_TEXT } from '../../../utils/labels';
import { useCommute } from '../hooks/useCommute';

function CommuteFare({ heading, route, now }) {
  const navigation = useNavigation();
  const caveat = findFareCaveat(route, now);
  const sampleText = joinCaption(describeFareSample(route, now), caveat);

  return (
    <Touchable
      aria-label={joinSpokenLabel(
        heading,
        route.label,
        route.currentFare && formatFare(route.currentFare),
        sampleText,
      )}
      onPress={() => navigation.navigate('RouteDetail', { routeId: route.id })}
      style={styles.fare}
    >
      <Row isSpread gap="sm">
        <Column>
          <Caption variant="captionStrong">{heading}</Caption>
          <Text variant="section">{route.label}</Text>
          <Caption>{sampleText}</Caption>
        </Column>
        {route.currentFare !== null && (
          <FareAmount amount={route.currentFare} variant="numberLarge" isStale={caveat !== null} />
        )}
      </Row>
    </Touchable>
  );
}

function CommuteQueue({ stationId, now }) {
  const navigation = useNavigation();
  const queue = useQueues(now).queuesByStationId.get(stationId);
  const waitText =
    queue && joinCaption(formatQueueWait(queue), formatReportAge(queue.observedAt, now));

  return (
    <Touchable
      aria-label={joinSpokenLabel(
        'At your station',
        queue ? QUEUE_LEVEL_TITLES[queue.level] : NO_QUEUE_REPORT_TEXT,
        waitText,
      )}
      onPress={() => navigation.navigate('StationDetail', { stationId })}
      style={styles.queue}
    >
      <Row gap="sm" isWrapped>
        <QueueBadge level={queue?.level} />
        <Caption>{waitText ?? 'on the queue'}</Caption>
      </Row>
    </Touchable>
  );
}

export function CommuteCard({ now }) {
  const { route, isReturnTrip, swapDirection } = useCommute(now);
  if (!route) return null;

  return (
    <Card style={styles.card}>
      <WovenStripe height={5} />
      <Column style={styles.content}>
        <CommuteFare
          heading={isReturnTrip ? 'My way home' : 'My commute'}
          route={route}
          now={now}
        />
        <Divider />
        <Row gap="none">
          <CommuteQueue stationId={route.originStationId} now={now} />
          {swapDirection && (
            <IconButton
              icon="swap-horizontal"
              label="Show the other direction"
              onPress={swapDirection}
              style={styles.swap}
            />
          )}
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  content: { paddingHorizontal: spacing.lg },
  fare: { paddingVertical: spacing.md },

  queue: { flex: 1, paddingVertical: spacing.md },
  swap: { marginRight: -spacing.md },
});
