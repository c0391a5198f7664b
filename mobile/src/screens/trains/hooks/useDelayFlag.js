import { useDialog } from '../../../hooks/useDialog';
import { useOnlineMutation } from '../../../hooks/useOnlineMutation';
import { useServices } from '../../../hooks/useServices';
import { useSignInGuard } from '../../../hooks/useSignInGuard';
import { useToast } from '../../../hooks/useToast';
import { flagDepartureDelay } from '../../../services/api/departure.api';
import { applyChangedDeparture } from '../../../services/cache-updates';

/** Returns `requestDelayFlag(train)`. It asks first, because only an admin can clear a flag. */
export function useDelayFlag() {
  const { http, queryClient } = useServices();
  const { showConfirmation } = useDialog();
  const { showToast } = useToast();
  const runSignedIn = useSignInGuard();
  const { mutate } = useOnlineMutation({
    mutationFn: (departureId) => flagDepartureDelay(http, departureId),
    onSuccess(reply) {
      applyChangedDeparture(queryClient, reply);
      showToast({ title: 'Marked as delayed', message: 'Thanks. Other riders can see it now.' });
    },
  });

  return function requestDelayFlag({ departure, fromName, toName }) {
    runSignedIn('report a delay', () =>
      showConfirmation({
        title: 'Is this train delayed?',
        message: `Everyone will see the ${departure.departTime} from ${fromName} to ${toName} marked as delayed.`,
        confirmLabel: 'Mark as delayed',
        onConfirm: () => mutate(departure.id),
      }),
    );
  };
}
