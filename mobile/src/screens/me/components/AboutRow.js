import { useNavigation } from '@react-navigation/native';
import { ListRow } from '../../../components/ListRow';

export function AboutRow() {
  const navigation = useNavigation();
  return (
    <ListRow
      icon="information"
      title="About TroFare"
      subtitle="Version and credits"
      onPress={() => navigation.navigate('About')}
    />
  );
}
