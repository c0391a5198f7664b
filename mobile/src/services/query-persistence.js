import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

const CACHE_KEY = 'trofare.cache';
const CACHE_VERSION = '1';
const STORED_PAGE_COUNT = 2;
// Android cannot read back an AsyncStorage value over about 2 MB.
const MAX_CACHE_BYTES = 1_500_000;

const textEncoder = new TextEncoder();

/** Includes a query whose last refresh failed. Bundled data has no update time. */
function shouldStoreQuery({ state, meta }) {
  return state.dataUpdatedAt > 0 && !meta?.isVolatile;
}

function toStoredQuery({ state, ...query }) {
  const { pages, pageParams } = state.data;
  const data = pages
    ? {
        pages: pages.slice(0, STORED_PAGE_COUNT),
        pageParams: pageParams.slice(0, STORED_PAGE_COUNT),
      }
    : state.data;
  // `isInvalidated` makes the next launch refresh the data after it shows it.
  return {
    ...query,
    state: {
      ...state,
      data,
      status: 'success',
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  };
}

/** The tabs' lists, whose keys have one part, come first. The most recently updated follow. */
function compareStoragePriority(left, right) {
  const isTabList = ({ queryKey }) => queryKey.length === 1;
  return isTabList(right) - isTabList(left) || right.state.dataUpdatedAt - left.state.dataUpdatedAt;
}

function serializeCache({ clientState, ...metadata }) {
  const queries = [];
  let remainingBytes = MAX_CACHE_BYTES;
  for (const query of clientState.queries.map(toStoredQuery).sort(compareStoragePriority)) {
    const queryBytes = textEncoder.encode(JSON.stringify(query)).length;
    if (queryBytes <= remainingBytes) {
      queries.push(query);
      remainingBytes -= queryBytes;
    }
  }
  return JSON.stringify({ ...metadata, clientState: { queries, mutations: [] } });
}

function createPersistOptions({ device, queryClient }) {
  return {
    queryClient,
    persister: createAsyncStoragePersister({
      storage: device.storage,
      key: CACHE_KEY,
      serialize: serializeCache,
    }),
    buster: CACHE_VERSION,
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery: shouldStoreQuery },
  };
}

export async function loadQueryCache(services) {
  try {
    await persistQueryClientRestore(createPersistOptions(services));
  } catch {
    // The library has deleted the unreadable cache, and the app starts from the bundled network.
  }
}

/**
 * Saves the cache when stored data changes. Returns the unsubscribe function. The library's own
 * subscription also serializes the whole cache for each request, mutation and device query.
 */
export function persistQueryCache(services) {
  const persistOptions = createPersistOptions(services);
  return services.queryClient.getQueryCache().subscribe(({ type, action, query }) => {
    const hasDataChanged = type === 'removed' || action?.type === 'success';
    if (hasDataChanged && shouldStoreQuery(query)) persistQueryClientSave(persistOptions);
  });
}
