import { EmptyState } from '../../components/EmptyState';
import { PostListScreen } from '../../components/PostListScreen';

export function FeedScreen() {
  return (
    <PostListScreen
      listName="feed"
      title="Feed"
      subtitle="From commuters across Ghana"
      emptyState={
        <EmptyState
          title="No posts yet"
          message="Be the first. Tap + and tell other riders how the road is."
        />
      }
    />
  );
}
