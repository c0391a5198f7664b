import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { Screen } from '../../components/Screen';
import { useNow } from '../../hooks/useNow';
import { describeError } from '../../utils/error-messages';
import { StationOverview } from './components/StationOverview';
import { useStationDetail } from './hooks/useStationDetail';

export function StationDetailScreen({ navigation, route: { params } }) {
  const now = useNow();
  const { detailQuery, station, queue, isRemoved } = useStationDetail(params.stationId, now);
  if (station && !isRemoved) {
    return <StationOverview station={station} queue={queue} detailQuery={detailQuery} now={now} />;
  }

  const openQueues = () => navigation.popTo('Tabs', { screen: 'Queues' });
  return (
    <Screen isOverlapped title="Station" onBack={navigation.goBack}>
      {isRemoved ? (
        <EmptyState {...describeError(detailQuery.error)}>
          <Button label="Find another station" variant="tonal" onPress={openQueues} />
        </EmptyState>
      ) : (
        <QueryPlaceholder query={detailQuery} />
      )}
    </Screen>
  );
}
