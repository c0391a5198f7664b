import { useMutation } from '@tanstack/react-query';
import { MINUTE_MS } from '@trofare/common/time.js';
import { useMemo, useRef, useState } from 'react';
import { patchQueryData } from '../services/cache-updates';
import { EMPTY_PAGED_LIST, findPageCursor, setLastPage } from '../services/paged-list';
import { useScreenQuery } from './useScreenQuery';
import { useServices } from './useServices';

/**
 * A list whose `fetchPage(cursor)` resolves to `{ items, nextCursor }`. `listProps` is for ListScreen
 * and `footerProps` for PagedListFooter.
 *
 * An infinite query would download every loaded page on each refresh. Here a refresh downloads the
 * page on screen, keeps the pages above it, and drops those below, which load again on scrolling.
 */
export function usePagedList({ queryKey, fetchPage }) {
  const { queryClient } = useServices();
  const firstVisibleIdRef = useRef(null);
  const refreshedCursorRef = useRef(null);
  const [isAtTop, setIsAtTop] = useState(true);
  const getCachedList = () => queryClient.getQueryData(queryKey) ?? EMPTY_PAGED_LIST;

  async function refreshVisiblePage() {
    const cursor = findPageCursor(getCachedList(), firstVisibleIdRef.current);
    refreshedCursorRef.current = cursor;
    const page = await fetchPage(cursor);
    return setLastPage(getCachedList(), cursor, page);
  }

  const query = useScreenQuery({ queryKey, queryFn: refreshVisiblePage, staleTime: MINUTE_MS });
  const { pages } = query.data ?? EMPTY_PAGED_LIST;
  const items = useMemo(() => pages.flatMap((page) => page.items), [pages]);
  const nextCursor = pages.at(-1)?.nextCursor;

  const nextPageMutation = useMutation({
    // Offline, the request waits for the connection.
    networkMode: 'online',
    mutationFn: fetchPage,
    onSuccess: (page, cursor) =>
      patchQueryData(queryClient, queryKey, (list) => setLastPage(list, cursor, page)),
  });
  // A refresh can change `nextCursor` while a request for the earlier one is in progress.
  const nextPageStatus =
    nextPageMutation.variables === nextCursor ? nextPageMutation.status : 'idle';

  function loadNextPage() {
    if (nextCursor && nextPageStatus !== 'pending') nextPageMutation.mutate(nextCursor);
  }

  function handleViewableItemsChanged({ viewableItems: [firstRow] }) {
    if (!firstRow?.item) return;

    firstVisibleIdRef.current = firstRow.item.id;
    setIsAtTop(firstRow.index === 0);
    // The first page missed any refresh that ran while a later page was on screen.
    if (firstRow.index === 0 && refreshedCursorRef.current !== null) query.refetch();
  }

  return {
    query,
    items,
    listProps: {
      onEndReached: loadNextPage,
      onViewableItemsChanged: handleViewableItemsChanged,
      // New items show at once at the top, and do not move the one being read further down.
      maintainVisibleContentPosition: { disabled: isAtTop },
    },
    footerProps: {
      hasNextPage: Boolean(nextCursor),
      hasFailed: nextPageStatus === 'error',
      onRetry: loadNextPage,
    },
  };
}
