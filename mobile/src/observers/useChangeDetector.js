import { useCallback, useRef } from 'react';

/** Returns `hasChanged(value)`, which compares `value` as JSON with that of the previous call. */
export function useChangeDetector() {
  const previousJsonRef = useRef(null);

  return useCallback((value) => {
    const previousJson = previousJsonRef.current;
    previousJsonRef.current = JSON.stringify(value);
    return previousJsonRef.current !== previousJson;
  }, []);
}
