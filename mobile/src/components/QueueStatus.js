import { joinCaption } from '@trofare/common/format.js';
import { formatQueueWait, QUEUE_LEVEL_TITLES } from '@trofare/common/queues.js';
import { NO_QUEUE_REPORT_TEXT } from '../utils/labels';
import { QueueBadge } from './QueueBadge';
import { SkeletonBlock } from './Skeleton';
import { Caption } from './Text';

const NOT_LOADED_TEXT = 'Queue not loaded';

/** The spoken form of QueueStatus, with the wait. */
export function describeQueueStatus(queue, queuesQuery) {
  if (queue) return joinCaption(QUEUE_LEVEL_TITLES[queue.level], formatQueueWait(queue));
  if (queuesQuery.data) return NO_QUEUE_REPORT_TEXT;

  return queuesQuery.isLoading ? 'Loading' : NOT_LOADED_TEXT;
}

/** A station's `queue`. It says "No recent report" only after `queuesQuery` has loaded. */
export function QueueStatus({ queue, queuesQuery }) {
  if (queuesQuery.data) return <QueueBadge level={queue?.level} />;

  return queuesQuery.isLoading ? (
    <SkeletonBlock width={88} height={26} />
  ) : (
    <Caption>{NOT_LOADED_TEXT}</Caption>
  );
}
