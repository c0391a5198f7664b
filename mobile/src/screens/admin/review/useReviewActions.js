import { useNavigation } from '@react-navigation/native';
import { useDialog } from '../../../hooks/useDialog';
import { useOnlineMutation } from '../../../hooks/useOnlineMutation';
import { useServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';
import { deleteReviewItem, restoreItem, suspendAuthor } from '../../../services/api/admin.api';
import { hideItem } from '../../../services/api/item.api';
import { declineSuggestion } from '../../../services/api/route-suggestion.api';
import { refreshItemQueries } from '../../../services/item-refresh';
import { removeCachedRecord } from '../../../services/record-cache';
import { insertWordBreaks } from '../../../utils/display-names';

/** Builds the buttons and the menu of each review item. A decision holds a Button's props. */
export function useReviewActions() {
  const services = useServices();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const { showConfirmation, showMenu } = useDialog();

  // Its author, or another admin, can remove an item after the list has loaded.
  function removeMissingItem({ status }, id) {
    if (status === 404) removeCachedRecord(services, 'reviewItem', id);
  }

  const moderation = useOnlineMutation({
    mutationFn: ({ sendRequest, item }) => sendRequest(services.http, item.kind, item.id),
    onSuccess(_reply, { sendRequest, item, title }) {
      if (sendRequest !== suspendAuthor) removeCachedRecord(services, 'reviewItem', item.id);
      refreshItemQueries(services, item.kind, item);
      showToast({ title });
    },
    onError: (error, { item }) => removeMissingItem(error, item.id),
  });

  const { mutate: sendDecline } = useOnlineMutation({
    mutationFn: (id) => declineSuggestion(services.http, id),
    onSuccess(_reply, id) {
      removeCachedRecord(services, 'reviewItem', id);
      showToast({ title: 'Suggestion declined' });
    },
    onError: removeMissingItem,
  });

  function confirmDeletion(item) {
    showConfirmation({
      title: 'Delete it for good?',
      message: 'It cannot be restored afterwards.',
      confirmLabel: 'Delete',
      isDestructive: true,
      onConfirm: () => moderation.mutate({ sendRequest: deleteReviewItem, item, title: 'Deleted' }),
    });
  }

  function confirmSuspension(item) {
    const { displayName } = item.author;
    showConfirmation({
      title: `Suspend ${insertWordBreaks(displayName)}?`,
      message: 'They cannot report or post until you lift the suspension.',
      confirmLabel: 'Suspend',
      isDestructive: true,
      onConfirm: () =>
        moderation.mutate({
          sendRequest: suspendAuthor,
          item,
          title: `${insertWordBreaks(displayName)} is suspended`,
        }),
    });
  }

  function showItemMenu(item) {
    showMenu({
      title: insertWordBreaks(item.author.displayName),
      actions: [
        {
          icon: 'delete',
          label: `Delete ${item.kind === 'post' ? 'post' : 'report'}`,
          isDestructive: true,
          onPress: () => confirmDeletion(item),
        },
        {
          icon: 'account-cancel',
          label: 'Suspend rider',
          isDestructive: true,
          onPress: () => confirmSuspension(item),
        },
      ],
    });
  }

  function bindRequest(item, sendRequest, title) {
    const { isPending, variables } = moderation;
    return {
      isLoading:
        isPending && variables.item.id === item.id && variables.sendRequest === sendRequest,
      onPress: () => moderation.mutate({ sendRequest, item, title }),
    };
  }

  function listItemDecisions(item) {
    const isHidden = item.status === 'hidden';
    const approval = {
      label: isHidden ? 'Restore' : 'Keep',
      variant: 'tonal',
      ...bindRequest(item, restoreItem, isHidden ? 'Restored' : 'Kept, and its flags cleared'),
    };
    const rejection = item.isPending
      ? {
          label: isHidden ? 'Keep hidden' : 'Hide',
          ...bindRequest(item, hideItem, 'Moved to Hidden'),
        }
      : { label: 'Delete', onPress: () => confirmDeletion(item) };
    return [approval, { ...rejection, variant: 'danger' }];
  }

  function listSuggestionDecisions(suggestion) {
    const confirmation = {
      title: 'Decline this suggestion?',
      message: 'It is removed, and no route is added.',
      confirmLabel: 'Decline',
      isDestructive: true,
      onConfirm: () => sendDecline(suggestion.id),
    };
    return [
      {
        label: 'Accept',
        variant: 'tonal',
        onPress: () => navigation.navigate('AdminRouteForm', { suggestion }),
      },
      { label: 'Decline', variant: 'danger', onPress: () => showConfirmation(confirmation) },
    ];
  }

  return { listItemDecisions, listSuggestionDecisions, showItemMenu };
}
