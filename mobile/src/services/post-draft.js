// A draft holds Compose's values while the user is in another app, where the system can kill this one.
import { loadRecord, saveRecord } from './stored-records';

function getDraftRecord(userId) {
  return { key: `trofare.post-draft.${userId}`, version: 1 };
}

export function loadPostDraft(storage, userId) {
  return loadRecord(storage, getDraftRecord(userId));
}

export function savePostDraft(storage, userId, draft) {
  return saveRecord(storage, getDraftRecord(userId), draft);
}

export function deletePostDraft(storage, userId) {
  return storage.removeItem(getDraftRecord(userId).key);
}
