import { useNavigation } from '@react-navigation/native';
import { joinCaption } from '@trofare/common/format.js';
import { ListCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { useDialog } from '../../../hooks/useDialog';
import { useSavedCommute } from '../../../hooks/useSavedCommute';
import { useSavedRoute } from '../../../hooks/useSavedRoute';

function describeAlertSettings({ morningTime, afternoonTime, spikeAlerts }) {
  return joinCaption(
    `${morningTime} and ${afternoonTime}`,
    `queue alerts ${spikeAlerts ? 'on' : 'off'}`,
  );
}

/** The rows have no subtitles until `user` has loaded. */
export function CommuteLinks({ user }) {
  const navigation = useNavigation();
  const { showMenu } = useDialog();
  const { savedRouteId, confirmCommuteRemoval } = useSavedCommute();
  const routeLabel = useSavedRoute()?.label ?? 'Your saved route';
  const openRoutePicker = () => navigation.navigate('ChooseCommute');

  function showCommuteMenu() {
    showMenu({
      title: routeLabel,
      actions: [
        {
          icon: 'cash-multiple',
          label: 'See the fare',
          onPress: () => navigation.navigate('RouteDetail', { routeId: savedRouteId }),
        },
        { icon: 'swap-horizontal', label: 'Change commute', onPress: openRoutePicker },
        {
          icon: 'bookmark-remove',
          label: 'Remove commute',
          isDestructive: true,
          onPress: confirmCommuteRemoval,
        },
      ],
    });
  }

  return (
    <ListCard>
      <ListRow
        icon="bookmark"
        title="My commute"
        subtitle={user && (savedRouteId ? routeLabel : 'Choose the route you take most')}
        onPress={savedRouteId ? showCommuteMenu : openRoutePicker}
      />
      <ListRow
        icon="bell"
        title="Notifications"
        subtitle={user && describeAlertSettings(user)}
        onPress={() => navigation.navigate('NotificationSettings')}
      />
    </ListCard>
  );
}
