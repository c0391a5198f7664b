import { useNavigation } from '@react-navigation/native';
import { formatReportAge, joinCaption } from '@trofare/common/format.js';
import { formatFare } from '@trofare/common/money.js';
import { formatQueueWait } from '@trofare/common/queues.js';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { FareAmount } from '../../../components/FareAmount';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { JoinedCaption } from '../../../components/JoinedCaption';
import { Column, Divider, Row } from '../../../components/Layout';
import { describeQueueStatus, QueueStatus } from '../../../components/QueueStatus';
import { Caption, Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { WovenStripe } from '../../../components/WovenStripe';
import { useQueues } from '../../../hooks/useQueues';
import { spacing } from '../../../styles/theme';
import { describeFareSample, findFareCaveat, joinSpokenLabel } from '../../../utils/descriptions';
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
        <Column style={styles.routeText}>
          <Caption variant="captionStrong">{heading}</Caption>
          <Text variant="section">{route.label}</Text>
        </Column>
        {route.currentFare !== null && (
          <FareAmount amount={route.currentFare} variant="numberLarge" isStale={caveat !== null} />
        )}
      </Row>
      <JoinedCaption text={sampleText} />
    </Touchable>
  );
}

function CommuteQueue({ stationId, now }) {
  const navigation = useNavigation();
  const { queuesQuery, queuesByStationId } = useQueues(now);
  const queue = queuesByStationId.get(stationId);
  const ageText = queue && formatReportAge(queue.observedAt, now);

  return (
    <Touchable
      aria-label={joinSpokenLabel(
        'At your station',
        describeQueueStatus(queue, queuesQuery),
        ageText,
      )}
      onPress={() => navigation.navigate('StationDetail', { stationId })}
      style={styles.queue}
    >
      <Row gap="sm" isWrapped>
        {!queue && <Icon name="account-group" />}
        <QueueStatus queue={queue} queuesQuery={queuesQuery} />
        {queue && (
          <Column style={styles.waitText}>
            <JoinedCaption text={joinCaption(formatQueueWait(queue), ageText)} />
          </Column>
        )}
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

  routeText: { flexShrink: 1 },
  waitText: { flexGrow: 1, flexBasis: '45%' },
  queue: { flex: 1, paddingVertical: spacing.md },
  swap: { marginRight: -spacing.md },
});
