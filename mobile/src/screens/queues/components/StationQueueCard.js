import { useNavigation } from '@react-navigation/native';
import { formatDistance, formatReportAge, joinCaption } from '@trofare/common/format.js';
import { calculateDistanceMeters } from '@trofare/common/geo.js';
import { formatQueueWait, QUEUE_LEVEL_TITLES } from '@trofare/common/queues.js';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../components/Badge';
import { ListCard } from '../../../components/Card';
import { Row } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { QueueBadge } from '../../../components/QueueBadge';
import { SkeletonBlock } from '../../../components/Skeleton';
import { Caption } from '../../../components/Text';
import { spacing } from '../../../styles/theme';
import { NO_QUEUE_REPORT_TEXT, STATION_APPEARANCES } from '../../../utils/labels';

const NOT_LOADED_TEXT = 'Queue not loaded';

/** Returns ListRow's `value` and `spokenValue`. */
function buildValueProps({ queue, isLoaded, isLoading }) {
  if (isLoading) return { value: <SkeletonBlock width={88} height={26} />, spokenValue: 'Loading' };
  if (!isLoaded)
    return { value: <Caption>{NOT_LOADED_TEXT}</Caption>, spokenValue: NOT_LOADED_TEXT };
  if (!queue) return { value: <QueueBadge />, spokenValue: NO_QUEUE_REPORT_TEXT };

  return {
    value: (
      <>
        <QueueBadge level={queue.level} />
        <Caption>{formatQueueWait(queue)}</Caption>
      </>
    ),
    spokenValue: joinCaption(QUEUE_LEVEL_TITLES[queue.level], formatQueueWait(queue)),
  };
}

export function StationQueueCard({
  station,
  queue,
  isLoaded,
  isLoading,
  hasPendingReport,
  position,
  now,
}) {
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
        {...buildValueProps({ queue, isLoaded, isLoading })}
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
