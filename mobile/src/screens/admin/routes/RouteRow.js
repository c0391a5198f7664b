import { useNavigation } from '@react-navigation/native';
import { UNCONFIRMED_BADGE } from '../../../utils/labels';
import { getStationName } from '../../../utils/station-name';
import { RecordRow } from '../components/RecordRow';

const MAX_NAMED_STATION_COUNT = 2;

function describeViaStations({ viaStationIds }, stationsById) {
  if (viaStationIds.length === 0) return 'No stops listed';

  const names = viaStationIds
    .slice(0, MAX_NAMED_STATION_COUNT)
    .map((id) => getStationName(stationsById, id));
  const otherCount = viaStationIds.length - names.length;
  const viaText = `Via ${names.join(', ')}`;
  return otherCount > 0 ? `${viaText} and ${otherCount} more` : viaText;
}

export function RouteRow({ route, stationsById }) {
  const navigation = useNavigation();

  return (
    <RecordRow
      title={route.label}
      subtitle={describeViaStations(route, stationsById)}
      badge={!route.isConfirmed && UNCONFIRMED_BADGE}
      onPress={() => navigation.navigate('AdminRouteForm', { route })}
    />
  );
}
