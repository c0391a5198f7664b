import { useNavigation } from '@react-navigation/native';
import { formatCount } from '@trofare/common/format.js';
import { useSelector } from 'react-redux';
import { ListCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { useLeaderboard } from '../../../hooks/useLeaderboard';
import { useScreenQuery } from '../../../hooks/useScreenQuery';
import { useServices } from '../../../hooks/useServices';
import { createItemCountsQuery } from '../../../services/api/profile.api';
import { selectUserEntries } from '../../../store/outbox.slice';
import { selectUserId } from '../../../store/session.slice';
import { formatRank } from '../../../utils/ranks';

function describeWeeklyRank({ ownEntry }) {
  return ownEntry ? `You are ${formatRank(ownEntry.rank)} this week` : 'Not ranked yet this week';
}

export function ActivityLinks() {
  const navigation = useNavigation();
  const { http } = useServices();
  const unsentCount = useSelector(selectUserEntries).length;
  const { leaderboard } = useLeaderboard('week');
  const { data: counts } = useScreenQuery(createItemCountsQuery(http, useSelector(selectUserId)));

  return (
    <ListCard>
      <ListRow
        icon="trophy"
        title="Leaderboard"
        subtitle={leaderboard && describeWeeklyRank(leaderboard)}
        onPress={() => navigation.navigate('Leaderboard')}
      />
      <ListRow
        icon="receipt-text"
        title="My reports"
        subtitle={counts && formatCount(counts.fare + counts.queue + counts.incident, 'report')}
        onPress={() => navigation.navigate('MyReports')}
      />
      <ListRow
        icon="image-multiple"
        title="My posts"
        subtitle={counts && formatCount(counts.post, 'post')}
        onPress={() => navigation.navigate('MyPosts')}
      />
      {unsentCount > 0 && (
        <ListRow
          icon="clock-outline"
          tone="warning"
          title="Not sent yet"
          subtitle={`${unsentCount} saved on your phone`}
          onPress={() => navigation.navigate('Outbox')}
        />
      )}
    </ListCard>
  );
}
