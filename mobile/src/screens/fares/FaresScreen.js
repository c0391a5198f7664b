import { getRouteRoom } from '@trofare/common/rooms.js';
import { useMemo } from 'react';
import { ConnectionNotice } from '../../components/ConnectionNotice';
import { EmptyState } from '../../components/EmptyState';
import { IncidentsButton } from '../../components/IncidentsButton';
import { ListScreen } from '../../components/ListScreen';
import { LiveStatus } from '../../components/LiveStatus';
import { LocationNotice } from '../../components/LocationNotice';
import { RouteCard } from '../../components/RouteCard';
import { SectionHeader } from '../../components/SectionHeader';
import { SuggestRouteButton } from '../../components/SuggestRouteButton';
import { useNow } from '../../hooks/useNow';
import { usePosition } from '../../hooks/usePosition';
import { useRoutes } from '../../hooks/useRoutes';
import { useStations } from '../../hooks/useStations';
import { CommuteCard } from './components/CommuteCard';
import { FareChangeNotice } from './components/FareChangeNotice';
import { ItineraryResults } from './components/ItineraryResults';
import { RecentSearches } from './components/RecentSearches';
import { TripSearchCard } from './components/TripSearchCard';
import { useTripSearch } from './hooks/useTripSearch';
import { buildRouteList } from './route-list';

export function FaresScreen() {
  const now = useNow();
  const { position } = usePosition();
  const { stationsById } = useStations();
  const { routesQuery, routes, fareChange } = useRoutes();
  const { origin, dest, setSearch } = useTripSearch(stationsById);
  const routeList = useMemo(
    () =>
      origin && dest ? null : buildRouteList({ routes, stationsById, position, origin, dest }),
    [routes, stationsById, position, origin, dest],
  );

  return (
    <ListScreen
      isRefreshable
      title="Fares"
      titleAccessory={<IncidentsButton />}
      headerContent={<TripSearchCard origin={origin} dest={dest} onChange={setSearch} />}
      items={routeList?.rows ?? []}
      renderItem={({ route, captionPrefix }) => (
        <RouteCard route={route} captionPrefix={captionPrefix} now={now} />
      )}
      getItemRoom={({ id }) => getRouteRoom(id)}
    >
      <ConnectionNotice query={routesQuery} />
      {!origin && !dest && (
        <>
          <CommuteCard now={now} />
          <RecentSearches onSelect={setSearch} />
          <FareChangeNotice fareChange={fareChange} now={now} />
          <LocationNotice />
        </>
      )}
      {routeList ? (
        <SectionHeader title={routeList.title}>
          <LiveStatus query={routesQuery} />
        </SectionHeader>
      ) : (
        <ItineraryResults key={`${origin.id} ${dest.id}`} origin={origin} dest={dest} now={now} />
      )}
      {routeList?.rows.length === 0 && (
        <EmptyState title="No cars listed yet" message="Know a car that stops here? Tell us.">
          <SuggestRouteButton origin={origin} dest={dest} />
        </EmptyState>
      )}
    </ListScreen>
  );
}
