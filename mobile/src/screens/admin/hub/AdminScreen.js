import { useNavigation } from '@react-navigation/native';
import { ListCard } from '../../../components/Card';
import { ConnectionNotice } from '../../../components/ConnectionNotice';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { useRoutes } from '../../../hooks/useRoutes';
import { useStations } from '../../../hooks/useStations';
import { useTimetable } from '../../../hooks/useTimetable';
import { describeFareChange } from '../../../utils/descriptions';
import { useAdminList } from '../hooks/useAdminList';
import { ReviewSummaryCard } from './ReviewSummaryCard';

function describeUnconfirmed(records) {
  const unconfirmedCount = records.filter(({ isConfirmed }) => !isConfirmed).length;
  return unconfirmedCount > 0 ? `${unconfirmedCount} unconfirmed` : null;
}

function SectionLink({ screenName, records, ...rowProps }) {
  const navigation = useNavigation();
  return (
    <ListRow
      value={records && <Text variant="numberSmall">{records.length}</Text>}
      spokenValue={records && `${records.length} in all`}
      trailing={<Icon name="chevron-right" />}
      onPress={() => navigation.navigate(screenName)}
      {...rowProps}
    />
  );
}

export function AdminScreen({ navigation }) {
  const { stations } = useStations();
  const { routes, fareChange } = useRoutes();
  const { railLines, departures } = useTimetable();
  const reviewQuery = useAdminList('reviewItems').query;
  const suspensionsQuery = useAdminList('suspensions').query;

  return (
    <Screen
      title="Admin"
      subtitle="What you change here reaches every rider"
      isOverlapped
      isRefreshable
      onBack={() => navigation.goBack()}
    >
      <ReviewSummaryCard query={reviewQuery} onPress={() => navigation.navigate('AdminReview')} />
      <ConnectionNotice query={reviewQuery} />
      <SectionHeader title="Network" />
      <ListCard>
        <SectionLink
          screenName="AdminStations"
          icon="map-marker"
          title="Stations"
          records={stations}
        />
        <SectionLink
          screenName="AdminRoutes"
          icon="van-passenger"
          title="Routes"
          subtitle={describeUnconfirmed(routes)}
          records={routes}
        />
        <SectionLink
          screenName="AdminRailLines"
          icon="train"
          tone="success"
          title="Train lines"
          subtitle={describeUnconfirmed(railLines)}
          records={railLines}
        />
        <SectionLink
          screenName="AdminDepartures"
          icon="clock"
          tone="success"
          title="Departures"
          records={departures}
        />
      </ListCard>
      <SectionHeader title="Fares and riders" />
      <ListCard>
        <SectionLink
          screenName="AdminFareChanges"
          icon="bullhorn"
          tone="warning"
          title="National fare changes"
          subtitle={fareChange && describeFareChange(fareChange)}
        />
        <SectionLink
          screenName="AdminSuspensions"
          icon="account-cancel"
          tone="danger"
          title="Suspended riders"
          records={suspensionsQuery.data}
        />
      </ListCard>
    </Screen>
  );
}
