import { DetailPlaceholderScreen } from '../../components/DetailPlaceholderScreen';
import { useNow } from '../../hooks/useNow';
import { StationOverview } from './components/StationOverview';
import { useStationDetail } from './hooks/useStationDetail';

export function StationDetailScreen({ route: { params } }) {
  const now = useNow();
  const { detailQuery, station, queue, isRemoved } = useStationDetail(params.stationId, now);
  if (station && !isRemoved) {
    return <StationOverview station={station} queue={queue} detailQuery={detailQuery} now={now} />;
  }

  return (
    <DetailPlaceholderScreen
      title="Station"
      query={detailQuery}
      isRemoved={isRemoved}
      exitLabel="Find another station"
      tabName="Queues"
    />
  );
}
