import { formatCount, joinCaption } from '@trofare/common/format.js';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { JoinedCaption } from '../../../components/JoinedCaption';
import { Column, Row } from '../../../components/Layout';
import { SkeletonBlock } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';

function PendingCount({ reviewItems }) {
  const pendingItems = reviewItems.filter(({ isPending }) => isPending);
  const suggestionCount = pendingItems.filter(({ kind }) => kind === 'route_suggestion').length;
  const flaggedCount = pendingItems.length - suggestionCount;
  const detail = joinCaption(
    flaggedCount > 0 && `${flaggedCount} flagged`,
    suggestionCount > 0 && formatCount(suggestionCount, 'route suggestion'),
  );

  return (
    <Row accessible>
      <Text variant="numberLarge">{pendingItems.length}</Text>
      <Column isFlexible>
        <Text variant="bodyStrong">waiting for review</Text>
        <JoinedCaption text={detail || 'You are all caught up'} />
      </Column>
    </Row>
  );
}

export function ReviewSummaryCard({ query, onPress }) {
  const placeholder = query.isFetching ? (
    <SkeletonBlock width="70%" height={48} />
  ) : (
    <Text color="textSecondary">Could not check what is waiting for review.</Text>
  );

  return (
    <Card>
      {query.data ? <PendingCount reviewItems={query.data} /> : placeholder}
      <Button icon="shield-check" label="Open Review" onPress={onPress} />
    </Card>
  );
}
