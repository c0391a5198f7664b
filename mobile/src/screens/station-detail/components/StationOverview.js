import { useNavigation } from '@react-navigation/native';
import { formatDistance, joinCaption } from '@trofare/common/format.js';
import { calculateDistanceMeters } from '@trofare/common/geo.js';
import { getRouteRoom } from '@trofare/common/rooms.js';
import { useMemo } from 'react';
import { Button } from '../../../components/Button';
import { ConnectionNotice } from '../../../components/ConnectionNotice';
import { EmptyState } from '../../../components/EmptyState';
import { ListScreen } from '../../../components/ListScreen';
import { QueryPlaceholder } from '../../../components/QueryPlaceholder';
import { RouteCard } from '../../../components/RouteCard';
import { SectionRow } from '../../../components/SectionRow';
import { Skeleton } from '../../../components/Skeleton';
import { SuggestRouteButton } from '../../../components/SuggestRouteButton';
import { usePosition } from '../../../hooks/usePosition';
import { useRoutes } from '../../../hooks/useRoutes';
import { useSignInGuard } from '../../../hooks/useSignInGuard';
import { STATION_APPEARANCES } from '../../../utils/labels';
import { buildRouteRows } from '../route-rows';
import { QueueCard, QueueCardSkeleton } from './QueueCard';
import { QueueReportList } from './QueueReportList';
import { StationRailLines } from './StationRailLines';

function RouteSuggestion({ station, hasRoutes }) {
  if (hasRoutes) return <SuggestRouteButton origin={station} variant="text" />;

  return (
    <EmptyState
      title="No cars listed yet"
      message={`Know a car that leaves ${station.name}? Tell us.`}
    >
      <SuggestRouteButton origin={station} />
    </EmptyState>
  );
}

export function StationOverview({ station, queue, detailQuery, now }) {
  const navigation = useNavigation();
  const runSignedIn = useSignInGuard();
  const { position } = usePosition();
  const hasTrotros = station.kind !== 'rail';
  const hasTrains = station.kind !== 'trotro';
  const { routes } = useRoutes({ isCacheOnly: !hasTrotros });
  const routeRows = useMemo(() => buildRouteRows(routes, station.id), [routes, station.id]);
  const detail = detailQuery.data;

  function openReportSheet() {
    runSignedIn(`report the queue at ${station.name}`, () =>
      navigation.navigate('ReportQueue', { stationId: station.id }),
    );
  }

  return (
    <ListScreen
      isOverlapped
      isRefreshable
      title={station.name}
      subtitle={joinCaption(
        STATION_APPEARANCES[station.kind].label,
        station.area,
        position && `${formatDistance(calculateDistanceMeters(position, station))} away`,
      )}
      onBack={navigation.goBack}
      items={routeRows}
      renderItem={({ item: route, sectionTitle }) => (
        <SectionRow sectionTitle={sectionTitle}>
          <RouteCard route={route} now={now} />
        </SectionRow>
      )}
      getItemRoom={({ id }) => getRouteRoom(id)}
      listFooter={
        hasTrotros && <RouteSuggestion station={station} hasRoutes={routeRows.length > 0} />
      }
      footer={<Button icon="account-group" label="Report queue" onPress={openReportSheet} />}
    >
      {(detail || queue) && (
        <QueueCard queue={queue} queueHistory={detail?.queueHistory ?? []} now={now} />
      )}
      {detail ? (
        <ConnectionNotice query={detailQuery} />
      ) : (
        <QueryPlaceholder
          query={detailQuery}
          skeleton={queue ? <Skeleton count={1} /> : <QueueCardSkeleton />}
        />
      )}
      <QueueReportList stationId={station.id} detailQuery={detailQuery} now={now} />
      {hasTrains && <StationRailLines stationId={station.id} now={now} />}
    </ListScreen>
  );
}
