import { useStations } from '../../../hooks/useStations';
import { AdminListScreen } from '../components/AdminListScreen';
import { RailLineRow } from '../rail-lines/RailLineRow';
import { RouteRow } from '../routes/RouteRow';
import { useStationUsage } from './useStationUsage';

/** Takes `{ station }`, and lists the routes and lines that prevent its deletion. */
export function StationUsageScreen({ route: { params } }) {
  const { id, name } = params.station;
  const { routesQuery, dependents } = useStationUsage(id);
  const { stationsById } = useStations();
  const isInUse = dependents.length > 0;

  return (
    <AdminListScreen
      title={isInUse ? `${name} is in use` : name}
      subtitle={isInUse && 'Change or delete these before you delete it'}
      query={routesQuery}
      items={dependents}
      renderItem={({ route, railLine }) =>
        route ? (
          <RouteRow route={route} stationsById={stationsById} />
        ) : (
          <RailLineRow railLine={railLine} />
        )
      }
      emptyState={{
        icon: 'check',
        tone: 'success',
        title: 'Nothing uses it now',
        message: 'Go back to delete the station.',
      }}
    />
  );
}
