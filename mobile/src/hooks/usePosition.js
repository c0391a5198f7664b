import { useQuery } from '@tanstack/react-query';
import { isInGhana } from '@trofare/common/geo.js';
import { MINUTE_MS, SECOND_MS } from '@trofare/common/time.js';
import { DEVICE_QUERY_OPTIONS } from '../services/query-client';
import { getDeviceKey } from '../services/query-keys';
import { resolveOrNull } from '../utils/promises';
import { usePermission } from './usePermission';
import { useServices } from './useServices';

const POSITION_TIMEOUT_MS = 8 * SECOND_MS;

/** `position` is null without permission, without a fix, and outside Ghana. */
export function usePosition() {
  const { device } = useServices();
  const permission = usePermission('location');
  const isGranted = permission.status === 'granted';
  const { data, isFetching, refetch } = useQuery({
    ...DEVICE_QUERY_OPTIONS,
    queryKey: getDeviceKey('position'),
    queryFn: () => resolveOrNull(device.location.getPosition(), POSITION_TIMEOUT_MS),
    enabled: isGranted,
    staleTime: MINUTE_MS,
  });

  const toPosition = (fix) => (isGranted && fix && isInGhana(fix) ? fix : null);
  const refreshPosition = async () => toPosition((await refetch()).data);
  return { position: toPosition(data), isLocating: isFetching, permission, refreshPosition };
}
