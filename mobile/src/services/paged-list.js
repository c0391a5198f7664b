// A paged list is cached as `{ pages, pageParams }`, of which the stored cache keeps the first pages.
// A page is `{ items, nextCursor }`, and its param is the cursor that it was fetched with.

export const EMPTY_PAGED_LIST = { pages: [], pageParams: [] };

/** Returns the cursor of the page that holds `itemId`. It defaults to the first page's, null. */
export function findPageCursor({ pages, pageParams }, itemId) {
  const pageIndex = pages.findIndex(({ items }) => items.some(({ id }) => id === itemId));
  return pageParams[pageIndex] ?? null;
}

/**
 * Returns `list` with the `page` fetched at `cursor` as its last page, so that each page still starts
 * where the one before it ends. A page whose cursor is no longer in the list is ignored.
 */
export function setLastPage(list, cursor, page) {
  if (cursor === null) return { pages: [page], pageParams: [cursor] };

  const previousIndex = list.pages.findIndex(({ nextCursor }) => nextCursor === cursor);
  if (previousIndex === -1) return list;
  return {
    pages: [...list.pages.slice(0, previousIndex + 1), page],
    pageParams: [...list.pageParams.slice(0, previousIndex + 1), cursor],
  };
}
