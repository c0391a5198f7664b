import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { updateItem } from '../services/api/item.api';
import { RequestError } from '../services/api/request-error';
import { refreshItemQueries } from '../services/item-refresh';
import { selectUserId } from '../store/session.slice';
import { describeWriteResult } from '../utils/write-messages';
import { useServices } from './useServices';
import { useToast } from './useToast';

/**
 * Returns `submitItem(body)`, which sends a new report or post through the outbox, or edits the one
 * with `editedId`, and shows the result. Every attempt from one form has the same id.
 */
export function useItemSubmission({ kind, editedId, successMessage }) {
  const services = useServices();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const [newId] = useState(() => services.device.createUuid());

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

    const result = await services.outbox.submitWrite({ id: newId, userId, kind, body });
    showToast(describeWriteResult(result, successMessage));
  };
}
