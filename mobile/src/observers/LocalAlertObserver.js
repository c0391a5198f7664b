import { useEffect } from 'react';
import { useAlertDelivery } from '../hooks/useAlertDelivery';
import { useCachedCommute } from '../hooks/useCachedCommute';
import { useServices } from '../hooks/useServices';
import { buildLocalAlerts, fetchCommute, replaceLocalAlerts } from '../services/local-alerts';
import { observeStore } from '../store';
import { selectCanUseNetwork } from '../store/connection.slice';
import { useChangeDetector } from './useChangeDetector';

/** Reschedules the alerts when the cached commute changes, and cancels them when delivery is `push`. */
export function LocalAlertObserver() {
  const services = useServices();
  const delivery = useAlertDelivery();
  const { user, commute } = useCachedCommute();
  const hasChanged = useChangeDetector();
  const alertRouteId = delivery === 'local' ? commute?.route.id : undefined;

  useEffect(() => {
    const isLoading = delivery === undefined || (delivery === 'local' && commute === undefined);
    if (isLoading) return;

    const alerts = alertRouteId ? buildLocalAlerts(user, commute, Date.now()) : [];
    if (hasChanged(alerts)) replaceLocalAlerts(services.device, alerts);
  }, [services, delivery, alertRouteId, user, commute, hasChanged]);

  // A launch opens Fares, which loads the commute. The app can return to the foreground on any screen.
  useEffect(() => {
    if (!alertRouteId) return undefined;

    return observeStore(services.store, selectCanUseNetwork, (canUseNetwork) => {
      // After a failure the alerts keep the cached fare, and state its age.
      if (canUseNetwork) fetchCommute(services, alertRouteId).catch(() => {});
    });
  }, [services, alertRouteId]);

  return null;
}
