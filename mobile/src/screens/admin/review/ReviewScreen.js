import { useState } from 'react';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Skeleton, SkeletonBlock, SkeletonHeader } from '../../../components/Skeleton';
import { useNow } from '../../../hooks/useNow';
import { sizes } from '../../../styles/theme';
import { AdminListScreen } from '../components/AdminListScreen';
import { useAdminList } from '../hooks/useAdminList';
import { ReviewItemCard } from './ReviewItemCard';
import { SuggestionCard } from './SuggestionCard';
import { useReviewActions } from './useReviewActions';

const EMPTY_STATES = {
  pending: {
    icon: 'shield-check-outline',
    tone: 'success',
    title: 'Nothing is waiting',
    message: 'Flagged posts, flagged reports and route suggestions appear here.',
  },
  hidden: {
    icon: 'eye-outline',
    title: 'Nothing is hidden',
    message: 'What you hide stays here, so that you can restore it.',
  },
};

function ReviewSkeleton() {
  return (
    <Skeleton count={3}>
      <SkeletonHeader />
      <SkeletonBlock />
      <SkeletonBlock height={sizes.button} />
    </Skeleton>
  );
}

export function ReviewScreen() {
  const now = useNow();
  const actions = useReviewActions();
  const { query, items } = useAdminList('reviewItems');
  const [groupName, setGroupName] = useState('pending');
  const groups = {
    pending: items.filter(({ isPending }) => isPending),
    hidden: items.filter(({ isPending }) => !isPending),
  };

  function createOption(value, label) {
    return {
      value,
      label: groups[value].length > 0 ? `${label} (${groups[value].length})` : label,
    };
  }

  function renderItem(item) {
    const ItemCard = item.kind === 'route_suggestion' ? SuggestionCard : ReviewItemCard;
    return <ItemCard item={item} actions={actions} now={now} />;
  }

  return (
    <AdminListScreen
      title="Review"
      subtitle="Oldest first"
      headerContent={
        <SegmentedControl
          options={[createOption('pending', 'Waiting'), createOption('hidden', 'Hidden')]}
          value={groupName}
          onChange={setGroupName}
        />
      }
      query={query}
      items={groups[groupName]}
      renderItem={renderItem}
      skeleton={<ReviewSkeleton />}
      emptyState={EMPTY_STATES[groupName]}
    />
  );
}
