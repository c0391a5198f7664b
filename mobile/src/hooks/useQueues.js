import { isQueueReportCurrent } from '@trofare/common/queues.js';
import { useMemo } from 'react';
import { createQueuesQuery } from '../services/api/queue.api';
import { useLiveQuery } from './useScreenQuery';
import { useServices } from './useServices';

/**
 * `queuesByStationId` holds only the queues that are current at `now`. `isCacheOnly` saves the
 * download.
 */
export function useQueues(now, { isCacheOnly = false } = {}) {
  const queuesQuery = useLiveQuery({
    ...createQueuesQuery(useServices().http),
    enabled: !isCacheOnly,
  });
  const queuesByStationId = useMemo(() => {
    const currentQueues = (queuesQuery.data ?? []).filter((queue) =>
      isQueueReportCurrent(queue, now),
    );
    return new Map(currentQueues.map((queue) => [queue.stationId, queue]));
  }, [queuesQuery.data, now]);
  return { queuesQuery, queuesByStationId };
}
