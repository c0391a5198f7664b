// An item is a report or a post. Its kind is `fare`, `queue`, `incident` or `post`.

const ITEM_ENDPOINTS = {
  fare: {
    path: '/fare-reports',
    replyField: 'fareReport',
    editableFields: ['amount', 'vehicle', 'note'],
  },
  queue: {
    path: '/queue-reports',
    replyField: 'queueReport',
    editableFields: ['level', 'waitMin'],
  },
  incident: { path: '/incidents', replyField: 'incident', editableFields: ['type', 'note'] },
  post: { path: '/posts', replyField: 'post', editableFields: ['text', 'stationId', 'routeId'] },
};

function getItemPath(kind, id) {
  return `${ITEM_ENDPOINTS[kind].path}/${id}`;
}

function listEditableEntries(kind, body) {
  return Object.entries(body).filter(([name]) =>
    ITEM_ENDPOINTS[kind].editableFields.includes(name),
  );
}

/** Tells whether the two bodies differ only in fields that `updateItem` can change. */
export function isEditableChange(kind, previousBody, body) {
  return Object.keys({ ...previousBody, ...body })
    .filter((name) => previousBody[name] !== body[name])
    .every((name) => ITEM_ENDPOINTS[kind].editableFields.includes(name));
}

/** Sends the editable fields of `body`. Resolves to `{ item, user }`; a post has no `user`. */
export async function updateItem(http, kind, { id, ...body }) {
  const { data } = await http.patch(
    getItemPath(kind, id),
    Object.fromEntries(listEditableEntries(kind, body)),
  );
  return { item: data[ITEM_ENDPOINTS[kind].replyField], user: data.user };
}

/**
 * Deletes the earlier attempts in `replacedIds`, then creates the item. Resolves to
 * `{ item, award, user }`. A post has only `item`, and an edit has no `award`.
 */
export async function createItem(http, kind, { replacedIds = [], ...body }) {
  for (const replacedId of replacedIds) await deleteItem(http, kind, replacedId);

  const { path, replyField } = ITEM_ENDPOINTS[kind];
  const { data, status } = await http.post(path, body);
  const item = data[replyField];

  // Status 200 means that an earlier attempt was stored. The form may have changed since.
  const isOutdated =
    status === 200 && listEditableEntries(kind, body).some(([name, value]) => item[name] !== value);
  return isOutdated ? updateItem(http, kind, body) : { item, award: data.award, user: data.user };
}

/** Also resolves when the server no longer has the item, as on a retry after a lost reply. */
export async function deleteItem(http, kind, id) {
  try {
    await http.delete(getItemPath(kind, id));
  } catch (error) {
    if (error.status !== 404) throw error;
  }
}

export async function flagItem(http, kind, id) {
  await http.post(`${getItemPath(kind, id)}/flag`);
}

export async function hideItem(http, kind, id) {
  await http.post(`/admin/review/${kind}/${id}/hide`);
}
