// The one write path for reports and text posts: persist, send in order, remove after the reply.
import { MAX_AGE_SECONDS } from '@trofare/common/limits.js';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { observeStore } from '../store';
import { selectCanUseNetwork, selectIsOnline } from '../store/connection.slice';
import {
  removeEntry,
  selectAllEntries,
  selectEntryById,
  selectNextPendingEntry,
  setEntry,
} from '../store/outbox.slice';
import { createItem, deleteItem } from './api/item.api';
import { createBackoff } from './backoff';
import { patchQueryData } from './cache-updates';
import { refreshItemQueries } from './item-refresh';
import { deleteStoredEntry, loadStoredEntries, saveStoredEntry } from './outbox-storage';
import { getProfileKey } from './query-keys';

function selectSendableEntry(state) {
  return selectCanUseNetwork(state) ? selectNextPendingEntry(state) : undefined;
}

/** Clamped, because the user can change the device's clock while an entry waits. */
function calculateAgeSeconds(entry) {
  return Math.min(Math.max(differenceInSeconds(Date.now(), entry.createdAt), 0), MAX_AGE_SECONDS);
}

export function createOutbox(services) {
  const { device, store, queryClient, http } = services;
  const backoff = createBackoff(flushOutbox);
  const deliveryListeners = new Set();
  let isFlushing = false;

  async function loadOutbox() {
    for (const entry of await loadStoredEntries(device.storage)) store.dispatch(setEntry(entry));
  }

  async function deleteEntry(entryId) {
    await deleteStoredEntry(device.storage, entryId);
    store.dispatch(removeEntry(entryId));
  }

  async function sendEntry(entry) {
    const { id, kind, body, userId } = entry;
    const result = await createItem(http, kind, {
      ...body,
      id,
      ageSeconds: calculateAgeSeconds(entry),
    });
    if (result.user) patchQueryData(queryClient, getProfileKey(userId), () => result.user);
    refreshItemQueries(services, kind, result.item);
    return result;
  }

  /** The user can discard an entry while its request is in flight. */
  function isDiscarded({ id }) {
    return !selectEntryById(store.getState(), id);
  }

  /** Sends `entry`, or marks it as failed when the server refuses it. Rejects when it should be retried. */
  async function deliverEntry(entry) {
    try {
      const result = await sendEntry(entry);
      if (isDiscarded(entry)) {
        await deleteItem(http, entry.kind, entry.id);
        refreshItemQueries(services, entry.kind, result.item);
        return;
      }
      deliveryListeners.forEach((listener) => listener(result));
    } catch (error) {
      if (isDiscarded(entry)) return;
      if (error.isRetryable || error.code === 'unauthorized') throw error;

      const failedEntry = { ...entry, status: 'failed', errorCode: error.code };
      await saveStoredEntry(device.storage, failedEntry);
      store.dispatch(setEntry(failedEntry));
      return;
    }
    await deleteEntry(entry.id);
  }

  async function flushOutbox() {
    if (isFlushing) return;

    isFlushing = true;
    try {
      while (selectSendableEntry(store.getState())) {
        await deliverEntry(selectSendableEntry(store.getState()));
        backoff.resetBackoff();
      }
    } catch {
      backoff.scheduleRetry();
    } finally {
      isFlushing = false;
    }
  }

  /**
   * Resolves to `{ isPending: true }` when the write must wait, and otherwise to the server's result.
   * When sending fails, the write leaves the outbox and the promise rejects, so its form can retry.
   */
  async function submitWrite({ id, userId, kind, body }) {
    const sequenceNumber = (selectAllEntries(store.getState()).at(-1)?.sequenceNumber ?? 0) + 1;
    const entry = {
      id,
      sequenceNumber,
      userId,
      kind,
      body,
      createdAt: Date.now(),
      status: 'pending',
    };
    await saveStoredEntry(device.storage, entry);

    if (!selectIsOnline(store.getState()) || selectNextPendingEntry(store.getState())) {
      store.dispatch(setEntry(entry));
      return { isPending: true };
    }

    store.dispatch(setEntry({ ...entry, status: 'submitting' }));
    try {
      return await sendEntry(entry);
    } finally {
      await deleteEntry(id);
    }
  }

  /** Flushes on launch, reconnect, sign-in and return to the foreground. Returns the stop function. */
  function startOutbox() {
    const unsubscribe = observeStore(store, selectSendableEntry, flushOutbox);
    flushOutbox();
    return () => {
      unsubscribe();
      backoff.resetBackoff();
    };
  }

  /** Calls `listener(result)` for each pending entry that is accepted. Returns the unsubscribe function. */
  function onDelivery(listener) {
    deliveryListeners.add(listener);
    return () => deliveryListeners.delete(listener);
  }

  return { loadOutbox, startOutbox, submitWrite, deleteEntry, onDelivery };
}
