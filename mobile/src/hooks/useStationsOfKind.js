import { useMemo } from 'react';
import { useStations } from './useStations';

/** Returns the stations that serve `kind`, which is `trotro` or `rail`. */
export function useStationsOfKind(kind) {
  const { stations } = useStations();
  return useMemo(
    () => stations.filter((station) => station.kind === kind || station.kind === 'both'),
    [stations, kind],
  );
}
