import { getProfileKey, getUserKey } from '../query-keys';

export function createProfileQuery(http, userId) {
  return {
    queryKey: getProfileKey(userId),
    queryFn: async () => (await http.get('/me')).data.user,
    enabled: userId !== null,
  };
}

export function createItemCountsQuery(http, userId) {
  return {
    queryKey: getUserKey(userId, 'item-counts'),
    queryFn: async () => (await http.get('/me/item-counts')).data.itemCounts,
    enabled: userId !== null,
  };
}

export function createBlocksQuery(http, userId) {
  return {
    queryKey: getUserKey(userId, 'blocks'),
    queryFn: async () => (await http.get('/me/blocks')).data.blocks,
    enabled: userId !== null,
  };
}

/** Resolves to `{ items, nextCursor }`. */
export async function fetchOwnReportPage(http, kind, cursor) {
  const { data } = await http.get('/me/reports', { params: { kind, cursor } });
  return { items: data.reports, nextCursor: data.nextCursor };
}

export async function updateProfile(http, changes) {
  return (await http.patch('/me', changes)).data.user;
}

export async function deleteBlock(http, blockId) {
  await http.delete(`/me/blocks/${blockId}`);
}

export async function deleteAccount(http) {
  await http.delete('/me');
}
