import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { connectionSlice } from './connection.slice';
import { outboxSlice } from './outbox.slice';
import { preferencesSlice } from './preferences.slice';
import { sessionSlice } from './session.slice';

export function createStore() {
  return configureStore({
    reducer: combineSlices(connectionSlice, outboxSlice, preferencesSlice, sessionSlice),
  });
}

/** Calls `handleChange(value)` each time `selectValue` changes. Returns the unsubscribe function. */
export function observeStore(store, selectValue, handleChange) {
  let previousValue = selectValue(store.getState());
  return store.subscribe(() => {
    const value = selectValue(store.getState());
    if (value === previousValue) return;

    previousValue = value;
    handleChange(value);
  });
}
