import { useQuery } from '@tanstack/react-query';
import { useSelector } from 'react-redux';
import { syncPushRegistration } from '../services/push-registration';
import { DEVICE_QUERY_OPTIONS } from '../services/query-client';
import { getDeviceKey } from '../services/query-keys';
import { selectUserId } from '../store/session.slice';
import { usePermission } from './usePermission';
import { useServices } from './useServices';

/**
 * Returns `push`, `local` or `none`, or undefined until it is known. It registers again on each
 * return to the foreground, because the system can replace the push token.
 */
export function useAlertDelivery() {
  const services = useServices();
  const userId = useSelector(selectUserId);
  const { status } = usePermission('notifications');

  return useQuery({
    ...DEVICE_QUERY_OPTIONS,
    queryKey: getDeviceKey('alert-delivery', userId, status),
    queryFn: () => syncPushRegistration(services),
    enabled: status !== undefined,
    gcTime: 0,
    refetchOnMount: false,
    refetchOnReconnect: 'always',
  }).data;
}
