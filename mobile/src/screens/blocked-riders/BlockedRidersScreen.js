import { useSelector } from 'react-redux';
import { Screen } from '../../components/Screen';
import { SignInPrompt } from '../../components/SignInPrompt';
import { selectUserId } from '../../store/session.slice';
import { BlockList } from './components/BlockList';

export function BlockedRidersScreen({ navigation }) {
  const userId = useSelector(selectUserId);

  return (
    <Screen
      isRefreshable
      title="Blocked riders"
      subtitle="Their posts stay out of your Feed. They are not told."
      onBack={navigation.goBack}
    >
      {userId ? (
        <BlockList userId={userId} />
      ) : (
        <SignInPrompt
          icon="account-cancel"
          purpose="see who you blocked"
          message="Blocks belong to your account."
        />
      )}
    </Screen>
  );
}
