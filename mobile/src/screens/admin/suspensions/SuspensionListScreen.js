import { ListCard } from '../../../components/Card';
import { RestrictedRiderRow } from '../../../components/RestrictedRiderRow';
import { useDialog } from '../../../hooks/useDialog';
import { useOnlineMutation } from '../../../hooks/useOnlineMutation';
import { useServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';
import { deleteSuspension } from '../../../services/api/admin.api';
import { removeCachedRecord } from '../../../services/record-cache';
import { AdminListScreen } from '../components/AdminListScreen';
import { useAdminList } from '../hooks/useAdminList';

export function SuspensionListScreen() {
  const services = useServices();
  const { showToast } = useToast();
  const { showConfirmation } = useDialog();
  const { query, items } = useAdminList('suspensions');

  const { mutate: liftSuspension } = useOnlineMutation({
    mutationFn: (id) => deleteSuspension(services.http, id),
    onSuccess(_reply, id) {
      removeCachedRecord(services, 'suspension', id);
      showToast({ title: 'Suspension lifted' });
    },
  });

  function renderSuspension({ id, author, createdAt }) {
    const displayName = author?.displayName ?? 'Deleted account';
    const confirmation = {
      title: 'Lift this suspension?',
      message: `${author?.displayName ?? 'This rider'} will be able to report and post again.`,
      confirmLabel: 'Lift suspension',
      onConfirm: () => liftSuspension(id),
    };
    const buttonProps = {
      label: 'Lift',
      'aria-label': `Lift the suspension of ${displayName}`,
      onPress: () => showConfirmation(confirmation),
    };

    return (
      <ListCard>
        <RestrictedRiderRow
          displayName={displayName}
          createdAt={createdAt}
          buttonProps={buttonProps}
        />
      </ListCard>
    );
  }

  return (
    <AdminListScreen
      title="Suspended riders"
      subtitle="They can read, but not report or post"
      query={query}
      items={items}
      renderItem={renderSuspension}
      emptyState={{
        icon: 'account-check-outline',
        tone: 'success',
        title: 'Nobody is suspended',
        message: 'You can suspend a rider from their post or report in Review.',
      }}
    />
  );
}
