import { indexById } from '@trofare/common/collections.js';
import { useMemo } from 'react';
import { createRoutesQuery } from '../services/api/route.api';
import { useLiveQuery } from './useScreenQuery';
import { useServices } from './useServices';

/**
 * Always has data: it returns the bundled routes until the server's load. A caller that shows no
 * fare passes `isCacheOnly`, which saves the download.
 */
export function useRoutes({ isCacheOnly = false } = {}) {
  const routesQuery = useLiveQuery({
    ...createRoutesQuery(useServices().http),
    enabled: !isCacheOnly,
  });
  const { routes, fareChange } = routesQuery.data;
  const routesById = useMemo(() => indexById(routes), [routes]);
  return { routesQuery, routes, routesById, fareChange };
}
