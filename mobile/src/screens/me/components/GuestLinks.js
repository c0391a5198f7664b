import { useNavigation } from '@react-navigation/native';
import { ListCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { PolicyLinks } from '../../../components/PolicyLinks';
import { AboutRow } from './AboutRow';

export function GuestLinks() {
  const navigation = useNavigation();
  return (
    <>
      <ListCard>
        <ListRow
          icon="trophy"
          title="Leaderboard"
          subtitle="The riders who help the most"
          onPress={() => navigation.navigate('Leaderboard')}
        />
      </ListCard>
      <PolicyLinks>
        <AboutRow />
      </PolicyLinks>
    </>
  );
}
