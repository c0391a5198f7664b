import { QueryClient } from '@tanstack/react-query';
import { SECOND_MS } from '@trofare/common/time.js';

/** Options for a query that reads the device. Its result is never stored. */
export const DEVICE_QUERY_OPTIONS = {
  networkMode: 'always',
  retry: false,
  meta: { isVolatile: true },
};

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: 5 * SECOND_MS,
        // Unused data stays for offline use. The stored cache's size cap bounds it.
        gcTime: Infinity,
        retry: (failureCount, error) => failureCount < 1 && Boolean(error.isRetryable),
      },
      // A mutation fails at once when offline. Writes that can wait go through the outbox.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
