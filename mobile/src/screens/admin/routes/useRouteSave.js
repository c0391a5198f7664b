import { useServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';
import { acceptSuggestion } from '../../../services/api/route-suggestion.api';
import { removeCachedRecord, upsertCachedRecord } from '../../../services/record-cache';
import { useRecordSave } from '../hooks/useRecordWrites';

/** Saves the route form: a change to `route`, an accepted `suggestion`, or a new route. */
export function useRouteSave({ route, suggestion }) {
  const services = useServices();
  const { showToast } = useToast();
  const saveRecord = useRecordSave('route', 'Route saved');
  const saveReverseRecord = useRecordSave('route', 'Route saved, with the way back');

  async function saveRoute({ origin, dest, viaStationIds, label, isConfirmed }) {
    const editableFields = { viaStationIds, label: label.trim() || null, isConfirmed };
    if (route) return saveRecord({ id: route.id, ...editableFields });

    const fields = { originStationId: origin.id, destStationId: dest.id, ...editableFields };
    if (!suggestion) return saveRecord(fields);

    const acceptedRoute = await acceptSuggestion(services.http, suggestion.id, fields);
    removeCachedRecord(services, 'reviewItem', suggestion.id);
    upsertCachedRecord(services, 'route', acceptedRoute);
    showToast({ title: 'Suggestion accepted' });
    return acceptedRoute;
  }

  /** Never rejects: the form must close, because `savedRoute` cannot be created a second time. */
  async function addReverseRoute(savedRoute) {
    try {
      await saveReverseRecord({
        originStationId: savedRoute.destStationId,
        destStationId: savedRoute.originStationId,
        viaStationIds: [...savedRoute.viaStationIds].reverse(),
        isConfirmed: savedRoute.isConfirmed,
      });
    } catch (error) {
      if (error.code === 'route_exists') return;

      showToast({
        isError: true,
        title: 'The way back was not added',
        message: `${savedRoute.label} is saved.`,
        action: { label: 'Retry', onPress: () => addReverseRoute(savedRoute) },
      });
    }
  }

  return { saveRoute, addReverseRoute };
}
