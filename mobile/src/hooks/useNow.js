import { useFocusEffect } from '@react-navigation/native';
import { SECOND_MS } from '@trofare/common/time.js';
import { useCallback, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectIsForeground } from '../store/connection.slice';

/** Returns the device's time, updated every `intervalMs` while the screen is visible. */
export function useNow(intervalMs = 15 * SECOND_MS) {
  const [now, setNow] = useState(() => Date.now());
  const isForeground = useSelector(selectIsForeground);

  useFocusEffect(
    useCallback(() => {
      if (!isForeground) return undefined;

      setNow(Date.now());
      const timer = setInterval(() => setNow(Date.now()), intervalMs);
      return () => clearInterval(timer);
    }, [intervalMs, isForeground]),
  );
  return now;
}
