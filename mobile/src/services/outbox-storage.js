// Each entry has its own key, so that no unreadable value or interrupted write affects another.
import { loadRecord, saveRecord } from './stored-records';

const KEY_PREFIX = 'trofare.outbox.';
const OUTBOX_VERSION = 1;

export async function loadStoredEntries(storage) {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  const entries = await Promise.all(
    keys.map((key) => loadRecord(storage, { key, version: OUTBOX_VERSION })),
  );
  return entries.filter(Boolean);
}

export function saveStoredEntry(storage, entry) {
  return saveRecord(storage, { key: KEY_PREFIX + entry.id, version: OUTBOX_VERSION }, entry);
}

export function deleteStoredEntry(storage, entryId) {
  return storage.removeItem(KEY_PREFIX + entryId);
}
