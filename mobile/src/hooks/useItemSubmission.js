import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { isEditableChange, updateItem } from '../services/api/item.api';
import { RequestError } from '../services/api/request-error';
import { refreshItemQueries } from '../services/item-refresh';
import { selectUserId } from '../store/session.slice';
import { describeWriteResult } from '../utils/write-messages';
import { useServices } from './useServices';
import { useToast } from './useToast';

/**
 * Returns `submitItem(body)`, which sends a new report or post through the outbox, or edits the one
 * with `editedId`, and shows the result. A retry reuses the id of the failed attempt, unless it
 * differs in a field that cannot be edited: then it replaces that attempt, which may have been stored.
 */
export function useItemSubmission({ kind, editedId, successMessage }) {
  const services = useServices();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const attemptRef = useRef(null);

  function getAttempt(body) {
    const previous = attemptRef.current;
    if (previous && isEditableChange(kind, previous.body, body)) return previous;

    const replacedIds = previous ? [...previous.replacedIds, previous.id] : [];
    return { id: services.device.createUuid(), body, replacedIds };
  }

  async function saveEdit(body) {
    const { item } = await updateItem(services.http, kind, { ...body, id: editedId });
    refreshItemQueries(services, kind, item);
    showToast({ title: 'Changes saved' });
  }

  return async function submitItem(body) {
    // The session can expire while the form is open.
    const userId = selectUserId(services.store.getState());
    if (!userId) {
      navigation.navigate('SignIn', { purpose: 'send this' });
      throw new RequestError({ code: 'unauthorized', status: 401 });
    }
    if (editedId) return saveEdit(body);

    attemptRef.current = getAttempt(body);
    const { id, replacedIds } = attemptRef.current;
    const result = await services.outbox.submitWrite({
      id,
      userId,
      kind,
      body: { ...body, replacedIds },
    });
    showToast(describeWriteResult(result, successMessage));
  };
}
