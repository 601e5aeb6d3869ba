import { type Diet, dietValues, type Place } from '@/lib/api/schema';

/** Adds `diet` to `diets` or removes it. The result is in the API's order. */
export function toggleDiet(diets: Diet[], diet: Diet): Diet[] {
  return dietValues.filter((value) =>
    value === diet ? !diets.includes(value) : diets.includes(value),
  );
}

export function hasSameDiets(first: Diet[], second: Diet[]): boolean {
  return first.length === second.length && first.every((diet) => second.includes(diet));
}

export function matchesDiet(place: Place, diet: Diet): boolean {
  return place.dietTags.some((tag) => tag.diet === diet && tag.isMatch);
}
