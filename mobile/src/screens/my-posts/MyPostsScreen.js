import { useSelector } from 'react-redux';
import { EmptyState } from '../../components/EmptyState';
import { PostListScreen } from '../../components/PostListScreen';
import { Screen } from '../../components/Screen';
import { SignInPrompt } from '../../components/SignInPrompt';
import { selectUserId } from '../../store/session.slice';

export function MyPostsScreen({ navigation }) {
  const isGuest = useSelector(selectUserId) === null;
  if (isGuest) {
    return (
      <Screen title="My posts" onBack={navigation.goBack}>
        <SignInPrompt
          icon="image-multiple"
          purpose="see your posts"
          message="They are safe with your account."
        />
      </Screen>
    );
  }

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
