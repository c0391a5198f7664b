import { useQuery } from '@tanstack/react-query';
import { DEVICE_QUERY_OPTIONS } from '../services/query-client';
import { getDeviceKey } from '../services/query-keys';
import { useServices } from './useServices';

/**
 * Tracks the permission of the device service `serviceName`. `status` is undefined until it is known,
 * and is read again when the app returns from the system settings.
 */
export function usePermission(serviceName) {
  const { device, queryClient } = useServices();
  const queryKey = getDeviceKey('permission', serviceName);
  const { data: status } = useQuery({
    ...DEVICE_QUERY_OPTIONS,
    queryKey,
    queryFn: () => device[serviceName].getPermission(),
    staleTime: 0,
  });

  /** Shows the system prompt, or the system settings when the prompt can no longer appear. */
  async function requestPermission() {
    // Android also reports `blocked` after a dismissed prompt, which can still appear.
    const newStatus = await device[serviceName].requestPermission();
    queryClient.setQueryData(queryKey, newStatus);
    if (status === 'blocked' && newStatus === 'blocked') await device.openSettings();
  }

  return { status, requestPermission };
}
