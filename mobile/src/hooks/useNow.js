import { useSelector } from 'react-redux';
import { selectClockOffsetMs } from '../store/connection.slice';
import { useDeviceTime } from './useDeviceTime';

/** Returns the time on the server's clock, so that reports age correctly on a phone set wrong. */
export function useNow() {
  return useDeviceTime() + useSelector(selectClockOffsetMs);
}
