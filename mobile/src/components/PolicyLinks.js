import { useNavigation } from '@react-navigation/native';
import { ListCard } from './Card';
import { ListRow } from './ListRow';

/** Links to the community rules and the privacy page. `children` are further rows. */
export function PolicyLinks({ children }) {
  const navigation = useNavigation();
  return (
    <ListCard>
      <ListRow
        icon="handshake"
        title="Community rules"
        subtitle="How riders treat each other"
        onPress={() => navigation.navigate('CommunityRules')}
      />
      <ListRow
        icon="lock"
        title="Privacy"
        subtitle="What we keep, and what we do not"
        onPress={() => navigation.navigate('Privacy')}
      />
      {children}
    </ListCard>
  );
}
