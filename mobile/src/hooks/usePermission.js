import { useQuery } from '@tanstack/react-query';
import { DEVICE_QUERY_OPTIONS } from '../services/query-client';
import { useServices } from './useServices';

/**
 * Tracks the permission of the device service `serviceName`. `status` is undefined until it is known,
 * and is read again when the app returns from the system settings.
 */
export function usePermission(serviceName) {
  const { device, queryClient } = useServices();
  const queryKey = ['permission', serviceName];
  const { data: status } = useQuery({
    ...DEVICE_QUERY_OPTIONS,
    queryKey,
    queryFn: () => device[serviceName].getPermission(),
    staleTime: 0,
  });

  /** Shows the system prompt, or the system settings when the prompt can no longer appear. */
  async function requestPermission() {
    if (status === 'blocked') {
      await device.openSettings();
    } else {
      queryClient.setQueryData(queryKey, await device[serviceName].requestPermission());
    }
  }

  return { status, requestPermission };
}
