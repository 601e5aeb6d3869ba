import { QueryClient } from '@tanstack/react-query';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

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
