// Writes an admin's own change into the cached list, so that it shows without a socket event.
import { indexById } from '@trofare/common/collections.js';
import { selectUserId } from '../store/session.slice';
import { getAdminListKey } from './api/admin.api';
import { patchQueryData } from './cache-updates';
import { ROUTES_KEY, STATIONS_KEY, TIMETABLE_KEY } from './query-keys';

function patchRecordList({ queryClient, store }, recordType, getPatchedList) {
  const userId = selectUserId(store.getState());
  const { queryKey, field } = {
    station: { queryKey: STATIONS_KEY },
    route: { queryKey: ROUTES_KEY, field: 'routes' },
    railLine: { queryKey: TIMETABLE_KEY, field: 'railLines' },
    departure: { queryKey: TIMETABLE_KEY, field: 'departures' },
    fareChange: { queryKey: getAdminListKey(userId, 'fareChanges') },
    reviewItem: { queryKey: getAdminListKey(userId, 'reviewItems') },
    suspension: { queryKey: getAdminListKey(userId, 'suspensions') },
  }[recordType];

  patchQueryData(queryClient, queryKey, (data) =>
    field ? { ...data, [field]: getPatchedList(data[field]) } : getPatchedList(data),
  );
}

/** Replaces the cached record that has the same id, or appends `record`. */
export function upsertCachedRecord(services, recordType, record) {
  patchRecordList(services, recordType, (records) => [...indexById([...records, record]).values()]);
}

export function removeCachedRecord(services, recordType, id) {
  patchRecordList(services, recordType, (records) => records.filter((record) => record.id !== id));
}
