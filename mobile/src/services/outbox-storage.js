// Each entry has its own key, so that no unreadable value or interrupted write affects another.
import { loadRecord, saveRecord } from './stored-records';

const KEY_PREFIX = 'trofare.outbox.';
const OUTBOX_VERSION = 1;

/** Never rejects, so that the app still starts. Unreadable entries stay stored for the next launch. */
export async function loadStoredEntries(storage) {
  const allKeys = await storage.getAllKeys().catch(() => []);
  const keys = allKeys.filter((key) => key.startsWith(KEY_PREFIX));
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
