import { focusManager, onlineManager } from '@tanstack/react-query';
import { observeStore } from '../store';
import { selectIsForeground, selectIsOnline, updateConnection } from '../store/connection.slice';
import { probeServer } from './api/health.api';
import { createBackoff } from './backoff';

function selectNeedsProbe(state) {
  return selectIsForeground(state) && !selectIsOnline(state);
}

/**
 * Synchronizes the connection slice and React Query with the device. Returns the stop function.
 * A failed request also takes the app offline, which the device may never notice, so the app
 * probes the server itself until a request succeeds.
 */
export function monitorConnection({ device, store, http }) {
  let isStopped = false;
  const probeBackoff = createBackoff(async () => {
    await probeServer(http);
    if (!isStopped && selectNeedsProbe(store.getState())) probeBackoff.scheduleRetry();
  });

  onlineManager.setOnline(selectIsOnline(store.getState()));
  focusManager.setFocused(selectIsForeground(store.getState()));

  const unsubscribeFunctions = [
    observeStore(store, selectIsOnline, (isOnline) => onlineManager.setOnline(isOnline)),
    observeStore(store, selectIsForeground, (isForeground) =>
      focusManager.setFocused(isForeground),
    ),
    observeStore(store, selectNeedsProbe, (needsProbe) => {
      probeBackoff.resetBackoff();
      if (needsProbe) probeBackoff.scheduleRetry();
    }),
    device.connectivity.onChange((isOnline) => store.dispatch(updateConnection({ isOnline }))),
    device.appState.onChange((isForeground) => store.dispatch(updateConnection({ isForeground }))),
  ];

  return () => {
    isStopped = true;
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    probeBackoff.resetBackoff();
  };
}
