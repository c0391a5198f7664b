import { useNavigation } from '@react-navigation/native';
import { formatDistance, formatReportAge, joinCaption } from '@trofare/common/format.js';
import { calculateDistanceMeters } from '@trofare/common/geo.js';
import { formatQueueWait } from '@trofare/common/queues.js';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../components/Badge';
import { ListCard } from '../../../components/Card';
import { Row } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { describeQueueStatus, QueueStatus } from '../../../components/QueueStatus';
import { Caption } from '../../../components/Text';
import { spacing } from '../../../styles/theme';
import { STATION_APPEARANCES } from '../../../utils/labels';

export function StationQueueCard({ station, queue, queuesQuery, hasPendingReport, position, now }) {
  const navigation = useNavigation();

  return (
    <ListCard>
      <ListRow
        title={station.name}
        subtitle={joinCaption(
          // Several train stations share their name with a trotro station.
          station.kind === 'rail' && STATION_APPEARANCES.rail.label,
          station.area,
          position && formatDistance(calculateDistanceMeters(position, station)),
          queue && formatReportAge(queue.observedAt, now),
        )}
        value={
          <>
            <QueueStatus queue={queue} queuesQuery={queuesQuery} />
            {queue && <Caption>{formatQueueWait(queue)}</Caption>}
          </>
        }
        spokenValue={describeQueueStatus(queue, queuesQuery)}
        onPress={() => navigation.navigate('StationDetail', { stationId: station.id })}
      />
      {hasPendingReport && (
        <Row style={styles.pending}>
          <Badge tone="warning" icon="clock-outline" label="Your report is pending" />
        </Row>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({ pending: { paddingVertical: spacing.md } });
