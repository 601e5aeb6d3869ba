import { create } from 'zustand';

import type { City, Coordinates, Diet, NearestMatch } from '@/lib/api/schema';
import type { FilterFlag, FilterFlags } from '@/lib/api/search';
import { hasSameDiets } from '@/lib/utils/diets';

import { usePreferencesStore, useSavedDiets } from './preferencesStore';
import { addRecentCity } from './recentCitiesStore';

type NamedArea = { kind: 'device' } | { kind: 'city'; name: string; center: Coordinates };
export type SearchArea =
  | NamedArea
  | { kind: 'map'; center: Coordinates }
  | { kind: 'match'; locality: string; center: Coordinates };

interface ExploreState {
  /** Each selection makes a new object, by which the map knows to move its camera. */
  area: SearchArea;
  /** The device or city area that was selected last. Recentring the map returns to it. */
  namedArea: NamedArea;
  /** The diet chips while they differ from the saved diets, else null. */
  dietOverride: Diet[] | null;
  flags: FilterFlags;
}

/** Not persisted: each start searches near the device, for the saved diets, with no flag set. */
export const useExploreStore = create<ExploreState>(() => ({
  area: { kind: 'device' },
  namedArea: { kind: 'device' },
  dietOverride: null,
  flags: { openNow: false, verifiedOnly: false, dedicatedOnly: false },
}));

/** Returns the diets that Explore searches for. */
export function useActiveDiets(): Diet[] {
  const savedDiets = useSavedDiets();
  return useExploreStore((state) => state.dietOverride) ?? savedDiets;
}

export function setActiveDiets(diets: Diet[]): void {
  const isSaved = hasSameDiets(diets, usePreferencesStore.getState().diets);
  useExploreStore.setState({ dietOverride: isSaved ? null : diets });
}

export function resetActiveDiets(): void {
  useExploreStore.setState({ dietOverride: null });
}

export function setFilterFlag(flag: FilterFlag, isActive: boolean): void {
  useExploreStore.setState(({ flags }) => ({ flags: { ...flags, [flag]: isActive } }));
}

function selectNamedArea(area: NamedArea): void {
  useExploreStore.setState({ area, namedArea: area });
}

export function selectCity(city: City): void {
  const { name, lat, lng } = city;
  selectNamedArea({ kind: 'city', name, center: { lat, lng } });
  addRecentCity(city);
}

export function selectDeviceArea(): void {
  selectNamedArea({ kind: 'device' });
}

export function selectMapArea(center: Coordinates): void {
  useExploreStore.setState({ area: { kind: 'map', center } });
}

export function selectMatchArea({ locality, lat, lng }: NearestMatch): void {
  useExploreStore.setState({ area: { kind: 'match', locality, center: { lat, lng } } });
}

export function restoreNamedArea(): void {
  selectNamedArea({ ...useExploreStore.getState().namedArea });
}

// An override must never hide a diet that the user has saved since.
usePreferencesStore.subscribe((state, previousState) => {
  if (!hasSameDiets(state.diets, previousState.diets)) resetActiveDiets();
});
