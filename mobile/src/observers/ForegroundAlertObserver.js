import { buildSpikeAlert } from '@trofare/common/alerts.js';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useAlertDelivery } from '../hooks/useAlertDelivery';
import { useCachedCommute } from '../hooks/useCachedCommute';
import { useCachedData } from '../hooks/useCachedData';
import { useServices } from '../hooks/useServices';
import { useToast } from '../hooks/useToast';
import { createStationsQuery } from '../services/api/station.api';
import { createPushGateway } from '../services/push-gateway';
import { useAlertNavigation } from './useAlertNavigation';

/** Shows each alert that arrives while the app is open as one toast. */
export function ForegroundAlertObserver() {
  const services = useServices();
  const { showToast } = useToast();
  const openAlert = useAlertNavigation();
  const delivery = useAlertDelivery();
  const { user, commute } = useCachedCommute();
  const stations = useCachedData(createStationsQuery(services.http));
  const shownAlertIdsRef = useRef(new Set());

  const showAlert = useEffectEvent((alert) => {
    if (shownAlertIdsRef.current.has(alert.data.alertId)) return;

    shownAlertIdsRef.current.add(alert.data.alertId);
    showToast({
      icon: 'bell-ring',
      title: alert.title,
      message: alert.body,
      action: { label: 'View', onPress: () => openAlert(alert) },
    });
  });

  const handleSpike = useEffectEvent(({ stationId, queueReport }) => {
    const isSubscribed = stationId === commute?.route.originStationId && user.spikeAlerts;
    if (!isSubscribed || delivery === 'push') return;

    // Events carry no user id, and display names are unique.
    const isReporter = queueReport.author.displayName === user.displayName;
    const station = stations.find(({ id }) => id === stationId);
    if (station && !isReporter) showAlert(buildSpikeAlert(station, queueReport));
  });

  useEffect(() => createPushGateway(services).onReceive(showAlert), [services]);
  useEffect(() => services.socketClient.onEvent('queue:spike', handleSpike), [services]);

  return null;
}
