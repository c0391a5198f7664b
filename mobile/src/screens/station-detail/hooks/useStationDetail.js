import { findCurrentQueueReport } from '@trofare/common/queues.js';
import { getStationRoom } from '@trofare/common/rooms.js';
import { useQueues } from '../../../hooks/useQueues';
import { useRooms } from '../../../hooks/useRooms';
import { useLiveQuery } from '../../../hooks/useScreenQuery';
import { useServices } from '../../../hooks/useServices';
import { useStations } from '../../../hooks/useStations';
import { createStationQuery } from '../../../services/api/station.api';

/**
 * `queue` is current at `now`. It comes from the cached queue list while that is newer than the
 * detail, so that the level shows without a request.
 */
export function useStationDetail(stationId, now) {
  const detailQuery = useLiveQuery(createStationQuery(useServices().http, stationId));
  const { queuesQuery, queuesByStationId } = useQueues(now, { isCacheOnly: true });
  const { stationsById } = useStations();
  useRooms([getStationRoom(stationId)]);

  const isListNewer = queuesQuery.dataUpdatedAt > detailQuery.dataUpdatedAt;
  return {
    detailQuery,
    station: detailQuery.data?.station ?? stationsById.get(stationId),
    queue: isListNewer
      ? queuesByStationId.get(stationId)
      : findCurrentQueueReport(detailQuery.data?.queueReports ?? [], now),
    isRemoved: detailQuery.error?.status === 404,
  };
}
