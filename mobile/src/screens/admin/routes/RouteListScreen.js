import { useCallback, useMemo } from 'react';
import { useRoutes } from '../../../hooks/useRoutes';
import { useStations } from '../../../hooks/useStations';
import { searchRoutes } from '../../../utils/route-search';
import { SearchListScreen } from '../components/SearchListScreen';
import { RouteRow } from './RouteRow';

/** Unconfirmed routes come first, because they are the ones that need an admin. */
export function RouteListScreen() {
  const { stations, stationsById } = useStations();
  const { routesQuery, routes } = useRoutes();
  const sortedRoutes = useMemo(
    () => [...routes].sort((left, right) => left.isConfirmed - right.isConfirmed),
    [routes],
  );
  const searchItems = useCallback(
    (items, searchText) => searchRoutes({ routes: items, stations }, searchText),
    [stations],
  );

  return (
    <SearchListScreen
      title="Routes"
      noun="route"
      formScreenName="AdminRouteForm"
      query={routesQuery}
      items={sortedRoutes}
      searchItems={searchItems}
      renderItem={(route) => <RouteRow route={route} stationsById={stationsById} />}
    />
  );
}
