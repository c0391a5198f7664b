import { useNavigation } from '@react-navigation/native';
import { formatCount } from '@trofare/common/format.js';
import { UNCONFIRMED_BADGE } from '../../../utils/labels';
import { RecordRow } from '../components/RecordRow';

export function RailLineRow({ railLine }) {
  const navigation = useNavigation();

  return (
    <RecordRow
      icon="train"
      tone="success"
      title={railLine.name}
      subtitle={formatCount(railLine.stationIds.length, 'station')}
      badge={!railLine.isConfirmed && UNCONFIRMED_BADGE}
      onPress={() => navigation.navigate('AdminRailLineForm', { railLine })}
    />
  );
}
