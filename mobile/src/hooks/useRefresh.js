import { useState } from 'react';
import { useSelector } from 'react-redux';
import { probeServer } from '../services/api/health.api';
import { selectIsOnline } from '../store/connection.slice';
import { useServices } from './useServices';

/** Refetches everything that the visible screen shows. Offline, it first tries to reconnect. */
export function useRefresh() {
  const { queryClient, http } = useServices();
  const isOnline = useSelector(selectIsOnline);
  const [phase, setPhase] = useState('idle');

  async function refreshScreen() {
    setPhase('probing');
    if (!isOnline) await probeServer(http);
    setPhase('fetching');
    await queryClient.refetchQueries({ type: 'active' }, { cancelRefetch: false });
    setPhase('idle');
  }

  // A fetch pauses when the app goes offline, and the spinner must not wait for it.
  return { refreshScreen, isRefreshing: phase === 'probing' || (phase === 'fetching' && isOnline) };
}
