import { indexById } from '@trofare/common/collections.js';
import { useMemo } from 'react';
import { createStationsQuery } from '../services/api/station.api';
import { useScreenQuery } from './useScreenQuery';
import { useServices } from './useServices';

/** Always has data: it returns the bundled stations until the server's load. */
export function useStations() {
  const { data: stations } = useScreenQuery(createStationsQuery(useServices().http));
  return useMemo(() => ({ stations, stationsById: indexById(stations) }), [stations]);
}
