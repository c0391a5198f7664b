import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { PolicyLinks } from '../../components/PolicyLinks';
import { Screen } from '../../components/Screen';

export function AccountScreen({ navigation }) {
  return (
    <Screen
      title="Privacy and account"
      subtitle="Other riders know you only by your nickname"
      onBack={navigation.goBack}
    >
      <PolicyLinks>
        <ListRow
          icon="account-cancel"
          title="Blocked riders"
          subtitle="Their posts stay out of your Feed"
          onPress={() => navigation.navigate('BlockedRiders')}
        />
      </PolicyLinks>
      <ListCard>
        <ListRow
          icon="delete"
          tone="danger"
          title="Delete account"
          subtitle="Remove all that you have shared"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListCard>
    </Screen>
  );
}
