import { useEffect } from 'react';
import { create } from 'zustand';

/** The server closes a socket that watches more. */
const MAX_WATCHED_PLACE_COUNT = 200;

/** Holds the place ids of each mounted `useWatchedPlaces`, newest first. */
export const useWatchedPlacesStore = create<{ idLists: string[][] }>(() => ({ idLists: [] }));

/** Has the live socket report the votes and ratings of `places` while the caller is mounted. */
export function useWatchedPlaces(places: readonly { placeId: string }[]): void {
  const joinedIds = places.map(({ placeId }) => placeId).join();

  useEffect(() => {
    if (joinedIds === '') return;
    const placeIds = joinedIds.split(',');
    useWatchedPlacesStore.setState(({ idLists }) => ({ idLists: [placeIds, ...idLists] }));
    return () =>
      useWatchedPlacesStore.setState(({ idLists }) => ({
        idLists: idLists.filter((idList) => idList !== placeIds),
      }));
  }, [joinedIds]);
}

/** Returns the distinct ids to watch, sorted. Past the server's limit, the oldest are left out. */
export function getWatchedPlaceIds(): string[] {
  const placeIds = new Set(useWatchedPlacesStore.getState().idLists.flat());
  return [...placeIds].slice(0, MAX_WATCHED_PLACE_COUNT).sort();
}
