import type { QueryKey } from '@tanstack/react-query';

import { queryClient } from './queryClient';

export function patchQuery<Data>(queryKey: QueryKey, patchData: (data: Data) => Data): void {
  const state = queryClient.getQueryState<Data | null>(queryKey);
  if (state?.data) {
    // The other fields are no fresher than before.
    queryClient.setQueryData(queryKey, patchData(state.data), { updatedAt: state.dataUpdatedAt });
  }
  void repeatUnsettledFetch(queryKey);
}

/**
 * A response in flight may predate the change, and would undo it. A screen whose request failed
 * shows a copy from another query, which it reads again only when its own query changes.
 */
export async function repeatUnsettledFetch(queryKey: QueryKey): Promise<void> {
  const state = queryClient.getQueryState(queryKey);
  if (state?.fetchStatus !== 'fetching' && state?.status !== 'error') return;
  await queryClient.cancelQueries({ queryKey, exact: true });
  await queryClient.invalidateQueries({ queryKey, exact: true });
}
