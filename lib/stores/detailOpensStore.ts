import type { Tier } from '@/lib/api/schema';
import { getDeviceDate } from '@/lib/utils/clock';

import { createPersistedStore } from './createPersistedStore';

interface DetailOpensState {
  /** The device's local date, as yyyy-MM-dd. */
  date: string;
  /** Every place opened on `date`, on either tier. */
  placeIds: string[];
  /** How many of them were first opened on the free tier. */
  detailOpens: number;
}

/** The fair-use counter. It belongs to the device, so a change of account does not reset it. */
export const useDetailOpensStore = createPersistedStore<DetailOpensState>(
  { name: 'sumac.detailOpens', version: 1 },
  { date: '', placeIds: [], detailOpens: 0 },
);

export function selectDetailOpens(state: DetailOpensState, date: string): DetailOpensState {
  return state.date === date ? state : { date, placeIds: [], detailOpens: 0 };
}

export function recordDetailOpen(placeId: string, tier: Tier): void {
  const date = getDeviceDate();
  const { placeIds, detailOpens } = selectDetailOpens(useDetailOpensStore.getState(), date);
  if (placeIds.includes(placeId)) return;
  useDetailOpensStore.setState({
    date,
    placeIds: [...placeIds, placeId],
    detailOpens: tier === 'free' ? detailOpens + 1 : detailOpens,
  });
}
