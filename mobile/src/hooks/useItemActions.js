import { deleteItem, flagItem, hideItem } from '../services/api/item.api';
import { refreshItemQueries } from '../services/item-refresh';
import { useDialog } from './useDialog';
import { useOnlineMutation } from './useOnlineMutation';
import { useProfile } from './useProfile';
import { useServices } from './useServices';
import { useSignInGuard } from './useSignInGuard';
import { useToast } from './useToast';

/** Builds the menu actions that reports and posts of one `kind` share. */
export function useItemActions(kind) {
  const services = useServices();
  const { user } = useProfile();
  const { showToast } = useToast();
  const { showConfirmation } = useDialog();
  const runSignedIn = useSignInGuard();
  const noun = kind === 'post' ? 'post' : 'report';

  const { mutate } = useOnlineMutation({
    mutationFn: ({ sendRequest, item }) => sendRequest(services.http, kind, item.id),
    onSuccess(_reply, { item, toast }) {
      refreshItemQueries(services, kind, item);
      showToast(toast);
    },
  });

  function createFlagAction(item) {
    const toast = { title: 'Reported', message: 'Thanks. A moderator will look at it.' };
    return {
      icon: 'flag',
      label: 'Report abuse',
      onPress: () =>
        runSignedIn('report abuse', () => mutate({ sendRequest: flagItem, item, toast })),
    };
  }

  function createDeleteAction(item) {
    const confirmation = {
      title: `Delete this ${noun}?`,
      message: kind === 'post' ? 'This cannot be undone.' : 'Any points it earned go with it.',
      confirmLabel: 'Delete',
      isDestructive: true,
      onConfirm: () =>
        mutate({ sendRequest: deleteItem, item, toast: { title: `Your ${noun} is deleted` } }),
    };
    return {
      icon: 'delete',
      label: `Delete ${noun}`,
      isDestructive: true,
      onPress: () => showConfirmation(confirmation),
    };
  }

  /** Empty unless the user is an admin. */
  function listAdminActions(item) {
    if (user?.role !== 'admin') return [];

    const toast = { title: 'Hidden', message: 'You can restore it in Review.' };
    return [
      {
        icon: 'eye-off',
        label: `Hide ${noun}`,
        isDestructive: true,
        onPress: () => mutate({ sendRequest: hideItem, item, toast }),
      },
    ];
  }

  /** The actions on a public report. Nicknames are unique, so one identifies the user's own. */
  function listReportActions(report) {
    if (report.author.displayName === user?.displayName) return [createDeleteAction(report)];
    return [...(report.note ? [createFlagAction(report)] : []), ...listAdminActions(report)];
  }

  return { createFlagAction, createDeleteAction, listAdminActions, listReportActions };
}
