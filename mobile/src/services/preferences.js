import { observeStore } from '../store';
import { restorePreferences, selectPreferences } from '../store/preferences.slice';
import { loadRecord, saveRecord } from './stored-records';

export const PREFERENCES_RECORD = { key: 'trofare.preferences', version: 1 };

export async function loadPreferences({ device, store }) {
  store.dispatch(restorePreferences(await loadRecord(device.storage, PREFERENCES_RECORD)));
}

/** Saves each change to the preferences. Returns the unsubscribe function. */
export function persistPreferences({ device, store }) {
  return observeStore(store, selectPreferences, (preferences) =>
    saveRecord(device.storage, PREFERENCES_RECORD, preferences),
  );
}
