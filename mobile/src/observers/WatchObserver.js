import { buildWatchPayload } from '@trofare/common/watch-payload.js';
import { useEffect } from 'react';
import { useCachedCommute } from '../hooks/useCachedCommute';
import { useCachedData } from '../hooks/useCachedData';
import { usePosition } from '../hooks/usePosition';
import { useServices } from '../hooks/useServices';
import { createStationsQuery } from '../services/api/station.api';
import { useChangeDetector } from './useChangeDetector';

export function WatchObserver() {
  const { apiUrl, device, http } = useServices();
  const { commute } = useCachedCommute();
  const stations = useCachedData(createStationsQuery(http));
  const { position } = usePosition();
  const hasChanged = useChangeDetector();

  useEffect(() => {
    if (commute === undefined) return;

    const route = commute?.route;
    const queue = commute?.queues.find(({ stationId }) => stationId === route.originStationId);
    const payload = buildWatchPayload({ apiUrl, route, queue, stations, position }, Date.now());
    if (hasChanged(payload)) device.watch.sendPayload(payload);
  }, [apiUrl, device, commute, stations, position, hasChanged]);

  return null;
}
