import { formatReportAge, joinCaption } from '@trofare/common/format.js';
import { POINTS_BY_KIND } from '@trofare/common/points.js';
import { formatQueueWait, QUEUE_LEVEL_TITLES } from '@trofare/common/queues.js';
import { Card } from '../../../components/Card';
import { IconCircle } from '../../../components/IconCircle';
import { JoinedCaption } from '../../../components/JoinedCaption';
import { Column, Row } from '../../../components/Layout';
import { QueueBars } from '../../../components/QueueBars';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';
import { Caption, Text } from '../../../components/Text';
import { NO_QUEUE_REPORT_TEXT } from '../../../utils/labels';
import { QueueHistoryChart } from './QueueHistoryChart';

function CurrentQueue({ queue, now }) {
  return (
    <Row accessible>
      <QueueBars level={queue.level} height={32} />
      <Column isFlexible>
        <Text variant="title">{QUEUE_LEVEL_TITLES[queue.level]}</Text>
        <JoinedCaption
          text={joinCaption(
            formatQueueWait(queue),
            `reported ${formatReportAge(queue.observedAt, now)}`,
          )}
        />
      </Column>
    </Row>
  );
}

function UnknownQueue() {
  return (
    <Row accessible>
      <IconCircle name="account-question" tone="neutral" size={48} />
      <Column isFlexible>
        <Text variant="heading">{NO_QUEUE_REPORT_TEXT}</Text>
        <Caption>{`Are you there? Report the queue and earn ${POINTS_BY_KIND.queue} points.`}</Caption>
      </Column>
    </Row>
  );
}

export function QueueCard({ queue, queueHistory, now }) {
  return (
    <Card>
      {queue ? <CurrentQueue queue={queue} now={now} /> : <UnknownQueue />}
      <QueueHistoryChart queueHistory={queueHistory} now={now} />
    </Card>
  );
}

export function QueueCardSkeleton() {
  return (
    <Skeleton count={1}>
      <SkeletonBlock width="55%" height={28} />
      <SkeletonBlock width="70%" />
      <SkeletonBlock height={112} />
    </Skeleton>
  );
}
