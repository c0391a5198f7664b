import { EmptyState } from '../../components/EmptyState';
import { PostListScreen } from '../../components/PostListScreen';

export function MyPostsScreen({ navigation }) {
  return (
    <PostListScreen
      listName="own"
      title="My posts"
      subtitle="Edit a post for 15 minutes, or delete it any time"
      onBack={navigation.goBack}
      emptyState={
        <EmptyState
          icon="image-multiple"
          title="You have not posted yet"
          message="Tap + to share a photo or a few words from your commute."
        />
      }
    />
  );
}
