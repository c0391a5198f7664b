import { useDialog } from './useDialog';
import { useOnlineMutation } from './useOnlineMutation';
import { useProfile } from './useProfile';
import { useToast } from './useToast';

const SAVED_TOAST = {
  icon: 'bookmark',
  title: 'Saved as your commute',
  message: 'It now shows first on Fares.',
};
const REMOVED_TOAST = { title: 'Commute removed' };

export function useSavedCommute() {
  const { user, saveProfile } = useProfile();
  const { showToast } = useToast();
  const { showConfirmation } = useDialog();
  const { mutate: saveCommute, isPending: isSaving } = useOnlineMutation({
    mutationFn: (savedRouteId) => saveProfile({ savedRouteId }),
    onSuccess: ({ savedRouteId }) => showToast(savedRouteId ? SAVED_TOAST : REMOVED_TOAST),
  });

  function confirmCommuteRemoval() {
    showConfirmation({
      title: 'Remove your commute?',
      message: 'Commute and queue alerts stop until you save another route.',
      confirmLabel: 'Remove',
      isDestructive: true,
      onConfirm: () => saveCommute(null),
    });
  }

  return { savedRouteId: user?.savedRouteId, isSaving, saveCommute, confirmCommuteRemoval };
}
