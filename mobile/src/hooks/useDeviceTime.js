import { useFocusEffect } from '@react-navigation/native';
import { SECOND_MS } from '@trofare/common/time.js';
import { useCallback, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectIsForeground } from '../store/connection.slice';

/**
 * Returns the device's time while the screen is visible. It updates at each multiple of `intervalMs`,
 * so all countdowns change together, and a rule that changes on the minute is applied on the minute.
 */
export function useDeviceTime(intervalMs = 15 * SECOND_MS) {
  const [now, setNow] = useState(() => Date.now());
  const isForeground = useSelector(selectIsForeground);

  useFocusEffect(
    useCallback(() => {
      if (!isForeground) return undefined;

      let timer;
      function updateNow() {
        const currentTime = Date.now();
        setNow(currentTime);
        timer = setTimeout(updateNow, intervalMs - (currentTime % intervalMs));
      }
      updateNow();
      return () => clearTimeout(timer);
    }, [intervalMs, isForeground]),
  );
  return now;
}
