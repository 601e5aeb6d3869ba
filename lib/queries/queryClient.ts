import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import {
  type PersistQueryClientProviderProps,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { findLastSearch, SEARCH_QUERY_KEY } from './searchQuery';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 5 * millisecondsInMinute,
      gcTime: millisecondsInDay,
      // A retry after the 15 s timeout would double the wait. Screens offer their own retry.
      retry: false,
    },
  },
});

/** Only the last search is stored: the cache is one row, and Android cannot read one over 2 MB. */
export const persistOptions: PersistQueryClientProviderProps['persistOptions'] = {
  persister: createAsyncStoragePersister({ storage: AsyncStorage, key: 'sumac.queries' }),
  maxAge: 30 * millisecondsInDay,
  buster: '1',
  dehydrateOptions: {
    shouldDehydrateMutation: () => false,
    shouldDehydrateQuery: ({ queryKey, state }) =>
      queryKey[0] === SEARCH_QUERY_KEY[0] &&
      state.data !== undefined &&
      state.data === findLastSearch(queryClient),
  },
};

export async function clearQueryCache(): Promise<void> {
  queryClient.clear();
  await persistQueryClientSave({ queryClient, ...persistOptions });
}
