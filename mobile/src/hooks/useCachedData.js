import { useQuery } from '@tanstack/react-query';

/** Observes the cached data of `query` whichever screen is visible, and never fetches it. */
export function useCachedData(query) {
  return useQuery({ ...query, enabled: false }).data;
}
