import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { addRecentSearch } from '../../../store/preferences.slice';

/** `setSearch` takes `{ origin, dest }`, each a station or undefined, and records a complete search. */
export function useTripSearch(stationsById) {
  const dispatch = useDispatch();
  const [stationIds, setStationIds] = useState({});

  function setSearch({ origin, dest }) {
    const search = { originStationId: origin?.id, destStationId: dest?.id };
    setStationIds(search);
    if (origin && dest && origin.id !== dest.id) dispatch(addRecentSearch(search));
  }

  return {
    origin: stationsById.get(stationIds.originStationId),
    dest: stationsById.get(stationIds.destStationId),
    setSearch,
  };
}
