import { useNavigation } from '@react-navigation/native';
import { ActivityIndicator } from 'react-native-paper';
import { ListCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { useSignOut } from '../hooks/useSignOut';
import { AboutRow } from './AboutRow';

export function AccountLinks({ isAdmin }) {
  const navigation = useNavigation();
  const { requestSignOut, isSigningOut } = useSignOut();

  return (
    <ListCard>
      {isAdmin && (
        <ListRow
          icon="shield-crown"
          title="Admin"
          subtitle="Review, stations, routes and trains"
          onPress={() => navigation.navigate('Admin')}
        />
      )}
      <ListRow
        icon="shield"
        title="Privacy and account"
        subtitle="Rules, blocked riders, delete account"
        onPress={() => navigation.navigate('Account')}
      />
      <AboutRow />
      <ListRow
        icon="logout"
        tone="danger"
        title={isSigningOut ? 'Signing out' : 'Sign out'}
        titleColor="danger"
        trailing={isSigningOut && <ActivityIndicator size={18} />}
        onPress={isSigningOut ? undefined : requestSignOut}
      />
    </ListCard>
  );
}
