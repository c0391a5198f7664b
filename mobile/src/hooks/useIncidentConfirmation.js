import { useSelector } from 'react-redux';
import { confirmIncident, createOwnIncidentIdsQuery } from '../services/api/incident.api';
import { applyChangedIncident } from '../services/cache-updates';
import { selectUserId } from '../store/session.slice';
import { useOnlineMutation } from './useOnlineMutation';
import { useScreenQuery } from './useScreenQuery';
import { useServices } from './useServices';
import { useSignInGuard } from './useSignInGuard';
import { useToast } from './useToast';

/** "Still there". `getUserRelation(incident)` is `reported`, `confirmed` or null. */
export function useIncidentConfirmation() {
  const { http, queryClient } = useServices();
  const { showToast } = useToast();
  const runSignedIn = useSignInGuard();
  const ownIdsQueryOptions = createOwnIncidentIdsQuery(http, useSelector(selectUserId));
  const { data: ownIds } = useScreenQuery(ownIdsQueryOptions);

  const { mutate } = useOnlineMutation({
    mutationFn: (incidentId) => confirmIncident(http, incidentId),
    onSuccess(reply) {
      applyChangedIncident(queryClient, reply);
      queryClient.invalidateQueries({ queryKey: ownIdsQueryOptions.queryKey });
      showToast({
        title: 'Thanks for confirming',
        message: 'Other riders will know it is still there.',
      });
    },
  });

  function getUserRelation({ id }) {
    if (ownIds?.reportedIncidentIds.includes(id)) return 'reported';
    return ownIds?.confirmedIncidentIds.includes(id) ? 'confirmed' : null;
  }

  return {
    getUserRelation,
    submitConfirmation: ({ id }) => runSignedIn('confirm this incident', () => mutate(id)),
  };
}
