// An entry is `{ id, sequenceNumber, userId, kind, body, createdAt, status, errorCode }`. `status`
// is `submitting` while its form waits for the reply, then `pending` or `failed`.
import { createEntityAdapter, createSelector, createSlice } from '@reduxjs/toolkit';
import { selectUserId } from './session.slice';

const entryAdapter = createEntityAdapter({
  sortComparer: (left, right) => left.sequenceNumber - right.sequenceNumber,
});

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: entryAdapter.getInitialState(),
  reducers: { setEntry: entryAdapter.setOne, removeEntry: entryAdapter.removeOne },
});

export const { setEntry, removeEntry } = outboxSlice.actions;

export const { selectAll: selectAllEntries, selectById: selectEntryById } =
  entryAdapter.getSelectors((state) => state.outbox);

/** The signed-in user's pending and failed entries, oldest first. */
export const selectUserEntries = createSelector(
  [selectAllEntries, selectUserId],
  (entries, userId) =>
    entries.filter((entry) => entry.userId === userId && entry.status !== 'submitting'),
);

export function selectNextPendingEntry(state) {
  return selectUserEntries(state).find(({ status }) => status === 'pending');
}
