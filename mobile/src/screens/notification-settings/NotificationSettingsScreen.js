import { ConnectionNotice } from '../../components/ConnectionNotice';
import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { Screen } from '../../components/Screen';
import { SignInPrompt } from '../../components/SignInPrompt';
import { Skeleton } from '../../components/Skeleton';
import { useProfile } from '../../hooks/useProfile';
import { AlertSettings } from './components/AlertSettings';
import { AlertStatus } from './components/AlertStatus';

export function NotificationSettingsScreen({ navigation }) {
  const { profileQuery, user, isSignedIn } = useProfile();

  return (
    <Screen
      title="Notifications"
      subtitle="Know the fare and the queue before you leave"
      isOverlapped
      onBack={navigation.goBack}
    >
      {!isSignedIn && (
        <SignInPrompt
          icon="bell-ring"
          purpose="get alerts"
          message="Save your commute and we tell you its fare and queue every weekday."
        />
      )}
      {isSignedIn && !user && (
        <QueryPlaceholder query={profileQuery} skeleton={<Skeleton count={4} />} />
      )}
      {user && (
        <>
          <AlertStatus user={user} />
          <ConnectionNotice query={profileQuery} />
          <AlertSettings />
        </>
      )}
    </Screen>
  );
}
