import { getRouteRoom } from '@trofare/common/rooms.js';
import { ConnectionNotice } from '../../components/ConnectionNotice';
import { DetailPlaceholderScreen } from '../../components/DetailPlaceholderScreen';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useNow } from '../../hooks/useNow';
import { useRooms } from '../../hooks/useRooms';
import { useServices } from '../../hooks/useServices';
import { useStations } from '../../hooks/useStations';
import { FareCard } from './components/FareCard';
import { FareReportList } from './components/FareReportList';
import { RouteActions } from './components/RouteActions';
import { RouteIncidents } from './components/RouteIncidents';
import { RouteNotices } from './components/RouteNotices';
import { useRouteDetail } from './hooks/useRouteDetail';
import { buildShareText, describeRoutePath } from './route-text';

export function RouteDetailScreen({ navigation, route: { params } }) {
  const { device } = useServices();
  const now = useNow();
  const { stationsById } = useStations();
  const { detailQuery, fareQuery, route, isRemoved } = useRouteDetail(params.routeId);
  useRooms([getRouteRoom(params.routeId)]);

  if (isRemoved || !route) {
    return (
      <DetailPlaceholderScreen
        title="Route"
        query={detailQuery}
        isRemoved={isRemoved}
        exitLabel="Find another route"
        tabName="Fares"
      />
    );
  }

  const shareButton = route.currentFare !== null && (
    <IconButton
      icon="share-variant"
      label="Share"
      variant="header"
      onPress={() => device.shareText(buildShareText(route, now))}
    />
  );

  return (
    <Screen
      isOverlapped
      isRefreshable
      title={route.label}
      subtitle={describeRoutePath(route, stationsById)}
      actions={shareButton}
      onBack={navigation.goBack}
      footer={<RouteActions routeId={route.id} />}
    >
      {!route.isBundled && (
        <>
          <FareCard route={route} detail={detailQuery.data} now={now} />
          <ConnectionNotice query={fareQuery} />
        </>
      )}
      <RouteNotices route={route} detail={detailQuery.data} />
      <RouteIncidents route={route} now={now} />
      <FareReportList route={route} detailQuery={detailQuery} now={now} />
    </Screen>
  );
}
