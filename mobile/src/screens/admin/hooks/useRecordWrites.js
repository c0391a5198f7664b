import { useDialog } from '../../../hooks/useDialog';
import { useOnlineMutation } from '../../../hooks/useOnlineMutation';
import { useServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';
import { deleteRecord, sendRecord } from '../../../services/api/admin.api';
import { removeCachedRecord, upsertCachedRecord } from '../../../services/record-cache';

/** Returns `saveRecord(fields)`, which creates a record, or updates the one with `fields.id`. */
export function useRecordSave(recordType, toastTitle) {
  const services = useServices();
  const { showToast } = useToast();

  return async function saveRecord(fields) {
    const record = await sendRecord(services.http, recordType, fields);
    upsertCachedRecord(services, recordType, record);
    // A change reaches other replies too: a renamed station relabels its routes.
    services.queryClient.invalidateQueries();
    showToast({ title: toastTitle });
    return record;
  };
}

/** Returns `confirmDeletion({ id, name, message })`, where `message` says what else is affected. */
export function useRecordDeletion(recordType, { onSuccess, onError } = {}) {
  const services = useServices();
  const { showToast } = useToast();
  const { showConfirmation } = useDialog();

  const { mutate } = useOnlineMutation({
    mutationFn: ({ id }) => deleteRecord(services.http, recordType, id),
    onSuccess(_reply, { id, name }) {
      removeCachedRecord(services, recordType, id);
      showToast({ title: `Deleted ${name}` });
      onSuccess?.();
    },
    onError,
    // A refusal also means that the cached network is outdated.
    onSettled() {
      services.queryClient.invalidateQueries();
    },
  });

  return function confirmDeletion({ id, name, message }) {
    showConfirmation({
      title: `Delete ${name}?`,
      message,
      confirmLabel: 'Delete',
      isDestructive: true,
      onConfirm: () => mutate({ id, name }),
    });
  };
}
