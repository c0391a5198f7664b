import { StyleSheet } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/Card';
import { ConnectionNotice } from '../../../components/ConnectionNotice';
import { EmptyState } from '../../../components/EmptyState';
import { Row, ValueRow } from '../../../components/Layout';
import { QueryPlaceholder } from '../../../components/QueryPlaceholder';
import { Caption, Text } from '../../../components/Text';
import { useOnlineMutation } from '../../../hooks/useOnlineMutation';
import { useScreenQuery } from '../../../hooks/useScreenQuery';
import { useServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';
import { createBlocksQuery, deleteBlock } from '../../../services/api/profile.api';
import { patchQueryData } from '../../../services/cache-updates';
import { getUserKey } from '../../../services/query-keys';
import { spacing } from '../../../styles/theme';
import { formatDate } from '../../../utils/dates';
import { insertWordBreaks } from '../../../utils/display-names';

function BlockRow({ block: { author, createdAt }, isUnblocking, onUnblock }) {
  const unblockButton = (
    <Button
      label="Unblock"
      aria-label={`Unblock ${author.displayName}`}
      variant="outline"
      isLoading={isUnblocking}
      onPress={onUnblock}
    />
  );
  return (
    <Row style={styles.row}>
      <Avatar displayName={author.displayName} />
      <ValueRow isFlexible value={unblockButton}>
        <Text variant="bodyStrong">{insertWordBreaks(author.displayName)}</Text>
        <Caption>{`Since ${formatDate(createdAt)}`}</Caption>
      </ValueRow>
    </Row>
  );
}

export function BlockList({ userId }) {
  const { http, queryClient } = useServices();
  const { showToast } = useToast();
  const blocksQueryOptions = createBlocksQuery(http, userId);
  const blocksQuery = useScreenQuery(blocksQueryOptions);
  const unblockMutation = useOnlineMutation({
    mutationFn: (block) => deleteBlock(http, block.id),
    onSuccess(_reply, { id, author }) {
      patchQueryData(queryClient, blocksQueryOptions.queryKey, (blocks) =>
        blocks.filter((block) => block.id !== id),
      );
      // The cached feed lacks the author's posts.
      queryClient.invalidateQueries({ queryKey: getUserKey(userId), refetchType: 'none' });
      showToast({
        title: `${author.displayName} is unblocked`,
        message: 'Their posts show in your Feed again.',
      });
    },
  });

  if (!blocksQuery.data) return <QueryPlaceholder query={blocksQuery} />;

  return (
    <>
      <ConnectionNotice query={blocksQuery} />
      {blocksQuery.data.length === 0 ? (
        <EmptyState
          icon="account-check"
          tone="success"
          title="Nobody is blocked"
          message="To block a rider, open the menu on one of their posts in the Feed."
        />
      ) : (
        <ListCard>
          {blocksQuery.data.map((block) => (
            <BlockRow
              key={block.id}
              block={block}
              isUnblocking={unblockMutation.isPending && unblockMutation.variables.id === block.id}
              onUnblock={() => unblockMutation.mutate(block)}
            />
          ))}
        </ListCard>
      )}
    </>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.md } });
