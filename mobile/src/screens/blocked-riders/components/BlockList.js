import { ListCard } from '../../../components/Card';
import { ConnectionNotice } from '../../../components/ConnectionNotice';
import { EmptyState } from '../../../components/EmptyState';
import { QueryPlaceholder } from '../../../components/QueryPlaceholder';
import { RestrictedRiderRow } from '../../../components/RestrictedRiderRow';
import { useOnlineMutation } from '../../../hooks/useOnlineMutation';
import { useScreenQuery } from '../../../hooks/useScreenQuery';
import { useServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';
import { createBlocksQuery, deleteBlock } from '../../../services/api/profile.api';
import { patchQueryData } from '../../../services/cache-updates';
import { getUserKey } from '../../../services/query-keys';
import { insertWordBreaks } from '../../../utils/display-names';

function BlockRow({ block: { author, createdAt }, isUnblocking, onUnblock }) {
  const buttonProps = {
    label: 'Unblock',
    'aria-label': `Unblock ${author.displayName}`,
    isLoading: isUnblocking,
    onPress: onUnblock,
  };

  return (
    <RestrictedRiderRow
      displayName={author.displayName}
      createdAt={createdAt}
      buttonProps={buttonProps}
    />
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
        title: `${insertWordBreaks(author.displayName)} is unblocked`,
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
