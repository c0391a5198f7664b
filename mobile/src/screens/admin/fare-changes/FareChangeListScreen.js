import { toEpochMs } from '@trofare/common/time.js';
import { Card } from '../../../components/Card';
import { CardHeader } from '../../../components/CardHeader';
import { IconButton } from '../../../components/IconButton';
import { IconCircle } from '../../../components/IconCircle';
import { useNow } from '../../../hooks/useNow';
import { formatDate } from '../../../utils/dates';
import { AdminListScreen } from '../components/AdminListScreen';
import { useAdminList } from '../hooks/useAdminList';
import { useRecordDeletion } from '../hooks/useRecordWrites';

const DELETION_MESSAGE = 'Its notice goes, and earlier reports are no longer marked as before it.';

export function FareChangeListScreen({ navigation }) {
  const now = useNow();
  const { query, items } = useAdminList('fareChanges');
  const confirmDeletion = useRecordDeletion('fareChange');

  function renderFareChange({ id, percent, effectiveDate }) {
    const isIncrease = percent > 0;
    const dateText = formatDate(effectiveDate);
    const name = `the change of ${dateText}`;
    return (
      <Card>
        <CardHeader
          leading={
            <IconCircle
              name={isIncrease ? 'trending-up' : 'trending-down'}
              tone={isIncrease ? 'severe' : 'success'}
            />
          }
          title={`${isIncrease ? 'Up' : 'Down'} ${Math.abs(percent)}%`}
          caption={`${toEpochMs(effectiveDate) > now ? 'Starts' : 'Since'} ${dateText}`}
        >
          <IconButton
            icon="delete-outline"
            label={`Delete ${name}`}
            onPress={() => confirmDeletion({ id, name, message: DELETION_MESSAGE })}
          />
        </CardHeader>
      </Card>
    );
  }

  return (
    <AdminListScreen
      title="Fare changes"
      subtitle="Announced for the whole country"
      query={query}
      items={items}
      renderItem={renderFareChange}
      emptyState={{
        icon: 'bullhorn-outline',
        title: 'No fare changes yet',
        message: 'When the unions announce new fares, tap + to tell riders.',
      }}
      addAction={{
        label: 'Add a fare change',
        onPress: () => navigation.navigate('AdminFareChangeForm'),
      }}
    />
  );
}
