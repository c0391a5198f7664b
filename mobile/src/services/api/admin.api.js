// A record is a row that admins maintain. Its type is also its field in the server's reply.
import { getUserKey } from '../query-keys';

const RECORD_PATHS = {
  station: '/admin/stations',
  route: '/admin/routes',
  railLine: '/admin/rail-lines',
  departure: '/admin/departures',
  fareChange: '/admin/fare-changes',
};

const LIST_PATHS = {
  reviewItems: '/admin/review',
  suspensions: '/admin/suspensions',
  fareChanges: RECORD_PATHS.fareChange,
};

export function getAdminListKey(userId, listName) {
  return getUserKey(userId, 'admin', listName);
}

/** `listName` is a key of LIST_PATHS. These lists hold hidden content, so they are never stored. */
export function createAdminListQuery(http, userId, listName) {
  return {
    queryKey: getAdminListKey(userId, listName),
    queryFn: async () => (await http.get(LIST_PATHS[listName])).data[listName],
    meta: { isVolatile: true },
  };
}

/** Updates the record with `id`, or creates one when `id` is undefined. Resolves to the record. */
export async function sendRecord(http, recordType, { id, ...body }) {
  const path = RECORD_PATHS[recordType];
  const { data } = await (id ? http.patch(`${path}/${id}`, body) : http.post(path, body));
  return data[recordType];
}

export async function deleteRecord(http, recordType, id) {
  await http.delete(`${RECORD_PATHS[recordType]}/${id}`);
}

export async function restoreItem(http, kind, id) {
  await http.post(`/admin/review/${kind}/${id}/restore`);
}

export async function deleteReviewItem(http, kind, id) {
  await http.delete(`/admin/review/${kind}/${id}`);
}

export async function suspendAuthor(http, kind, id) {
  await http.post(`/admin/review/${kind}/${id}/suspend-author`);
}

export async function deleteSuspension(http, id) {
  await http.delete(`/admin/suspensions/${id}`);
}
