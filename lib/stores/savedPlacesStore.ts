// Each place has its own storage row: Android cannot read a row over 2 MB, and saving one place
// must not rewrite the others.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import type { Place, PlaceLookup } from '@/lib/api/schema';
import { pickCardFields } from '@/lib/utils/placeCard';

import { findFavorite } from './favoritesStore';

/** Holds the version. Raise it, and convert older rows on load, when `SavedPlace` changes. */
const KEY_PREFIX = 'sumac.savedPlace.v1.';

/** The card of a favorite, kept so that it shows and opens offline. */
export interface SavedPlace {
  placeId: string;
  /** Null when the provider retired the id before this device saw the place. */
  place: Place | null;
  isRetired: boolean;
  /** When the server last reported on the place, in epoch milliseconds. */
  checkedAt: number;
}

export const useSavedPlacesStore = create<Record<string, SavedPlace>>(() => ({}));

const indexByPlaceId = (savedPlaces: SavedPlace[]) =>
  Object.fromEntries(savedPlaces.map((savedPlace) => [savedPlace.placeId, savedPlace]));

function writeSavedPlaces(savedPlaces: SavedPlace[]): void {
  if (savedPlaces.length === 0) return;
  useSavedPlacesStore.setState(indexByPlaceId(savedPlaces));
  void AsyncStorage.multiSet(
    savedPlaces.map((savedPlace) => [KEY_PREFIX + savedPlace.placeId, JSON.stringify(savedPlace)]),
  );
}

function buildSavedPlace(place: Place, checkedAt: number): SavedPlace {
  return { placeId: place.placeId, place: pickCardFields(place), isRetired: false, checkedAt };
}

/** Stores a card that is on screen. Its age is unknown, so it counts as due for a refresh. */
export function storePlaceCard(place: Place): void {
  writeSavedPlaces([buildSavedPlace(place, 0)]);
}

/** Stores what the server reported, for those places that are favorites. */
export function receivePlaces({
  places,
  retiredPlaceIds,
}: Pick<PlaceLookup, 'places' | 'retiredPlaceIds'>): void {
  const checkedAt = Date.now();
  const knownPlaces = places.map((place) => buildSavedPlace(place, checkedAt));
  const retiredPlaces = retiredPlaceIds.map((placeId) => {
    const place = useSavedPlacesStore.getState()[placeId]?.place ?? null;
    return { placeId, place, isRetired: true, checkedAt };
  });
  writeSavedPlaces(
    [...knownPlaces, ...retiredPlaces].filter(({ placeId }) => findFavorite(placeId)),
  );
}

/** Changes some fields of a stored card, if there is one. */
export function patchSavedPlace(placeId: string, fields: Partial<Place>): void {
  const savedPlace = useSavedPlacesStore.getState()[placeId];
  if (!savedPlace?.place) return;
  writeSavedPlaces([{ ...savedPlace, place: { ...savedPlace.place, ...fields } }]);
}

export function findSavedPlace(placeId: string): Place | undefined {
  const savedPlace = useSavedPlacesStore.getState()[placeId];
  return savedPlace?.place && !savedPlace.isRetired ? savedPlace.place : undefined;
}

/** Deletes the cards of removed favorites. A removal itself keeps the card, for Undo. */
export function pruneSavedPlaces(): void {
  const savedPlaces = Object.values(useSavedPlacesStore.getState());
  const unusedPlaces = savedPlaces.filter(({ placeId }) => !findFavorite(placeId));
  if (unusedPlaces.length === 0) return;
  const usedPlaces = savedPlaces.filter(({ placeId }) => findFavorite(placeId));
  useSavedPlacesStore.setState(indexByPlaceId(usedPlaces), true);
  void AsyncStorage.multiRemove(unusedPlaces.map(({ placeId }) => KEY_PREFIX + placeId));
}

export async function loadSavedPlaces(): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  const rows = await AsyncStorage.multiGet(keys);
  const savedPlaces = rows.flatMap(([, json]): SavedPlace[] => (json ? [JSON.parse(json)] : []));
  useSavedPlacesStore.setState(indexByPlaceId(savedPlaces));
}
