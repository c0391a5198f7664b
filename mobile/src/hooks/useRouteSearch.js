import { useDeferredValue, useMemo, useState } from 'react';
import { searchRoutes } from '../utils/route-search';
import { sortStations } from '../utils/station-order';
import { usePosition } from './usePosition';
import { useRoutes } from './useRoutes';
import { useStations } from './useStations';

/** `matches` holds the cached routes that match `query`, those from the nearest stations first. */
export function useRouteSearch() {
  const { position } = usePosition();
  const { stations } = useStations();
  const { routes } = useRoutes({ isCacheOnly: true });
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const matches = useMemo(
    () => searchRoutes({ routes, stations: sortStations(stations, position) }, deferredQuery),
    [routes, stations, position, deferredQuery],
  );

  return { query, setQuery, matches };
}
