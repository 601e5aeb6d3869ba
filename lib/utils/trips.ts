import type { Favorite } from '@/lib/api/schema';

import { moveToFront } from './arrays';
import { collapseWhitespace, countCharacters } from './text';

export const MAX_TRIP_LABEL_LENGTH = 40;

export interface Trip {
  /** Null for the favorites that are in no trip. */
  label: string | null;
  favorites: Favorite[];
}

export interface NamedTrip extends Trip {
  label: string;
}

export function isNamedTrip(trip: Trip): trip is NamedTrip {
  return trip.label !== null;
}

export function parseTripLabel(text: string) {
  const label = collapseWhitespace(text);
  const isTooLong = countCharacters(label) > MAX_TRIP_LABEL_LENGTH;
  return { label, isTooLong, isValid: label !== '' && !isTooLong };
}

/** Labels that differ only in case or accents name one trip, and have one key. */
export function getTripKey(label: string | null): string {
  return (label ?? '')
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

export function findTrip(trips: NamedTrip[], label: string): NamedTrip | undefined {
  const key = getTripKey(label);
  return trips.find((trip) => getTripKey(trip.label) === key);
}

/** Groups `favorites` by trip. The latest saved comes first, and the group with no trip last. */
export function groupByTrip(favorites: Favorite[]): Trip[] {
  const sortedFavorites = favorites
    .map((favorite) => ({ favorite, savedAt: Date.parse(favorite.createdAt) }))
    .sort((first, second) => second.savedAt - first.savedAt);

  const tripsByKey = new Map<string, Trip>();
  for (const { favorite } of sortedFavorites) {
    const key = getTripKey(favorite.tripLabel);
    const trip = tripsByKey.get(key) ?? { label: favorite.tripLabel, favorites: [] };
    trip.favorites.push(favorite);
    tripsByKey.set(key, trip);
  }
  return moveToFront([...tripsByKey.values()], (trip) => trip.label !== null);
}
