import { useQuery } from '@tanstack/react-query';
import { isInGhana } from '@trofare/common/geo.js';
import { MINUTE_MS, SECOND_MS } from '@trofare/common/time.js';
import { DEVICE_QUERY_OPTIONS } from '../services/query-client';
import { usePermission } from './usePermission';
import { useServices } from './useServices';

const POSITION_TIMEOUT_MS = 8 * SECOND_MS;

/** Resolves to null when the device fails, or gives no answer within POSITION_TIMEOUT_MS. */
function findPosition(location) {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    location
      .getPosition()
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

/** `position` is null without permission, without a fix, and outside Ghana. */
export function usePosition() {
  const { device } = useServices();
  const permission = usePermission('location');
  const isGranted = permission.status === 'granted';
  const { data, isFetching, refetch } = useQuery({
    ...DEVICE_QUERY_OPTIONS,
    queryKey: ['position'],
    queryFn: () => findPosition(device.location),
    enabled: isGranted,
    staleTime: MINUTE_MS,
  });

  const toPosition = (fix) => (isGranted && fix && isInGhana(fix) ? fix : null);
  const refreshPosition = async () => toPosition((await refetch()).data);
  return { position: toPosition(data), isLocating: isFetching, permission, refreshPosition };
}
