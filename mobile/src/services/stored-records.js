// Each stored record is `{ version, value }`. A release that changes a format raises its version and
// migrates the older one when it loads it.

/** Resolves to the value, or to null when the record is missing, unreadable or of another version. */
export async function loadRecord(storage, { key, version }) {
  try {
    const record = JSON.parse(await storage.getItem(key));
    return record?.version === version ? record.value : null;
  } catch {
    return null;
  }
}

export function saveRecord(storage, { key, version }, value) {
  return storage.setItem(key, JSON.stringify({ version, value }));
}
