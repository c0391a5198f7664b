import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { SignInPrompt } from '../../components/SignInPrompt';
import { TopicCard } from '../../components/TopicCard';
import { useDialog } from '../../hooks/useDialog';
import { useLocalSignOut } from '../../hooks/useLocalSignOut';
import { useOnlineMutation } from '../../hooks/useOnlineMutation';
import { useServices } from '../../hooks/useServices';
import { deleteAccount } from '../../services/api/profile.api';
import { selectUserEntries } from '../../store/outbox.slice';
import { selectUserId } from '../../store/session.slice';

const TOPICS = [
  {
    icon: 'delete',
    tone: 'danger',
    title: 'What is deleted',
    paragraphs: [
      'Your nickname, points, level, commute and alerts.',
      'All your reports, posts, photos and likes, and anything on this phone that is not sent yet.',
    ],
  },
  {
    icon: 'van-passenger',
    title: 'Afterwards',
    paragraphs: [
      'You can still check fares, queues and trains as a guest.',
      'Signing in again starts a new account with 0 points. A suspension carries over to it.',
    ],
  },
];

export function DeleteAccountScreen({ navigation }) {
  const { http, store, outbox } = useServices();
  const { showConfirmation } = useDialog();
  const signOutLocally = useLocalSignOut();
  const isSignedIn = useSelector(selectUserId) !== null;

  const { mutate: submitDeletion, isPending } = useOnlineMutation({
    async mutationFn() {
      const unsentEntries = selectUserEntries(store.getState());
      await deleteAccount(http);
      await Promise.all(unsentEntries.map(({ id }) => outbox.deleteEntry(id)));
    },
    onSuccess: () =>
      signOutLocally({
        title: 'Your account is deleted',
        message: 'Thank you for riding with us.',
      }),
  });

  function confirmDeletion() {
    showConfirmation({
      title: 'Delete your account?',
      message: 'This cannot be undone.',
      confirmLabel: 'Delete for good',
      cancelLabel: 'Keep my account',
      isDestructive: true,
      onConfirm: submitDeletion,
    });
  }

  const deleteButton = (
    <Button
      label="Delete my account"
      variant="danger"
      isLoading={isPending}
      onPress={confirmDeletion}
    />
  );
  // The session ends a moment before the screen closes.
  const hasAccount = isSignedIn || isPending;

  return (
    <Screen
      title="Delete account"
      subtitle="It happens at once, on all your phones"
      onBack={navigation.goBack}
      footer={hasAccount && deleteButton}
    >
      {hasAccount ? (
        TOPICS.map((topic) => <TopicCard key={topic.title} {...topic} />)
      ) : (
        <SignInPrompt
          icon="account-lock"
          purpose="delete your account"
          message="We need to know that it is yours."
        />
      )}
    </Screen>
  );
}
