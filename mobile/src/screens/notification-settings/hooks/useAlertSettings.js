import { useMutationState } from '@tanstack/react-query';
import { useOnlineMutation } from '../../../hooks/useOnlineMutation';
import { useProfile } from '../../../hooks/useProfile';

const MUTATION_NAME = 'alertSettings';

/** `settings` includes the changes that are being saved. They are sent in order. */
export function useAlertSettings() {
  const { user, saveProfile } = useProfile();
  const { mutate: saveSettings } = useOnlineMutation({
    mutationKey: [MUTATION_NAME],
    scope: { id: MUTATION_NAME },
    mutationFn: saveProfile,
  });
  const pendingChanges = useMutationState({
    filters: { mutationKey: [MUTATION_NAME], status: 'pending' },
    select: (mutation) => mutation.state.variables,
  });

  return { settings: Object.assign({}, user, ...pendingChanges), saveSettings };
}
