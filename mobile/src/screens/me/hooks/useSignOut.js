import { useMutation } from '@tanstack/react-query';
import { useSelector } from 'react-redux';
import { useDialog } from '../../../hooks/useDialog';
import { useLocalSignOut } from '../../../hooks/useLocalSignOut';
import { useServices } from '../../../hooks/useServices';
import { revokeSession } from '../../../services/api/auth.api';
import { selectUserEntries } from '../../../store/outbox.slice';

export function useSignOut() {
  const { http } = useServices();
  const { showConfirmation } = useDialog();
  const signOutLocally = useLocalSignOut();
  const hasUnsentEntries = useSelector(selectUserEntries).length > 0;
  const finishSignOut = () => signOutLocally({ title: 'You are signed out' });

  /** A shared phone must be able to sign out with no signal, although the server keeps the session. */
  function offerLocalSignOut(error) {
    // The HTTP client has already ended a session that the server refused.
    if (error.code === 'unauthorized') return;

    showConfirmation({
      title: 'We could not reach TroFare',
      message: 'You can still sign out, but your commute alerts may keep coming to this phone.',
      confirmLabel: 'Sign out on this phone',
      cancelLabel: 'Stay signed in',
      isDestructive: true,
      onConfirm: finishSignOut,
    });
  }

  const { mutate: signOutUser, isPending: isSigningOut } = useMutation({
    mutationFn: () => revokeSession(http),
    onSuccess: finishSignOut,
    onError: offerLocalSignOut,
  });

  function requestSignOut() {
    if (!hasUnsentEntries) {
      signOutUser();
      return;
    }
    showConfirmation({
      title: 'Sign out before sending?',
      message:
        'Reports and posts that are waiting stay on this phone. They are not sent until you sign in here again.',
      confirmLabel: 'Sign out anyway',
      cancelLabel: 'Stay signed in',
      isDestructive: true,
      onConfirm: signOutUser,
    });
  }

  return { requestSignOut, isSigningOut };
}
