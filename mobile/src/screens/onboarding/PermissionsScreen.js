import { useDispatch } from 'react-redux';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { completeOnboarding } from '../../store/preferences.slice';
import { PermissionCard } from './components/PermissionCard';

export function PermissionsScreen({ navigation }) {
  const dispatch = useDispatch();

  return (
    <Screen
      isOverlapped
      title="Two things that help"
      subtitle="Both are optional. You can change them later."
      onBack={navigation.goBack}
      footer={<Button label="See fares" onPress={() => dispatch(completeOnboarding())} />}
    >
      <PermissionCard
        serviceName="location"
        icon="map-marker"
        title="Stations near you"
        reason="Your phone sorts routes and queues by distance. Your exact location never leaves it."
      />
      <PermissionCard
        serviceName="notifications"
        icon="bell"
        title="Commute alerts"
        reason="Get the fare and the queue before you leave, and a warning when the queue suddenly grows."
      />
    </Screen>
  );
}
