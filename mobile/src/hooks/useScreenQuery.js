import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { MINUTE_MS } from '@trofare/common/time.js';
import { useSelector } from 'react-redux';
import { selectIsLive } from '../store/connection.slice';

const POLL_INTERVAL_MS = MINUTE_MS;

/** A query that uses no data while its screen is hidden, and refreshes when the screen returns. */
export function useScreenQuery(options) {
  return useQuery({ ...options, subscribed: useIsFocused() });
}

/** A screen query that socket events keep current. It polls while the socket is unreachable. */
export function useLiveQuery(options) {
  const isLive = useSelector(selectIsLive);
  return useScreenQuery({ ...options, refetchInterval: isLive ? false : POLL_INTERVAL_MS });
}
