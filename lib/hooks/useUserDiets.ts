import { type Diet, dietValues } from '@/lib/api/schema';
import { useActiveDiets } from '@/lib/stores/exploreStore';
import { useSavedDiets } from '@/lib/stores/preferencesStore';

/** Returns the diets of Explore's chips and the saved ones, which hold even with their chip off. */
export function useUserDiets(): Diet[] {
  const savedDiets = useSavedDiets();
  const activeDiets = useActiveDiets();
  return dietValues.filter((diet) => savedDiets.includes(diet) || activeDiets.includes(diet));
}
