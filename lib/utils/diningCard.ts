// A rule covers one food, not one diet, so diets that exclude the same food share its lines.
import type { Diet } from '@/lib/api/schema';
import type { en } from '@/lib/i18n/locales/en';

export type StaffLine = Exclude<keyof typeof en.diningCard.staff, 'diets'>;

/** The lines that follow each rule's statement, in the order of the card. */
const RULE_DETAILS = {
  gluten: ['glutenSources', 'glutenHiddenSources'],
  meat: ['meatSources'],
  pork: ['porkSources'],
  halalMeat: ['meatDerivatives'],
  kosherMeat: ['meatDerivatives'],
  halalKosherMeat: ['meatDerivatives'],
  meatWithDairy: ['meatWithDairySources'],
  seafood: ['seafoodSources'],
  fish: [],
  kosherFish: ['kosherFishSources', 'meatWithFish'],
  dairy: ['dairySources'],
  rennet: [],
  kosherCheese: [],
  animalProducts: ['eggSources'],
  alcohol: ['alcoholSources'],
  kosherWine: [],
  kosherGrapeJuice: [],
  crossContact: ['sharedEquipment', 'crumbs'],
  kosherKitchen: [],
} satisfies Partial<Record<StaffLine, StaffLine[]>>;

export type Statement = keyof typeof RULE_DETAILS;

export interface CardRule {
  statement: Statement;
  details: StaffLine[];
}

/** Reports which lines hold for `diets`. A detail without an entry holds whenever its rule does. */
function getLineConditions(
  diets: Diet[],
): Record<Statement, boolean> & Partial<Record<StaffLine, boolean>> {
  const isHalal = diets.includes('halal');
  const isKosher = diets.includes('kosher');
  const isVegan = diets.includes('vegan');
  const excludesGluten = diets.includes('gluten_free');
  const excludesFish = isVegan || diets.includes('vegetarian');
  const excludesMeat = excludesFish || diets.includes('pescatarian');
  const excludesDairy = isVegan || diets.includes('dairy_free');
  const excludesAlcohol = isHalal || diets.includes('alcohol_free');

  // A line that permits a food, even on a condition, requires that no other diet excludes it.
  return {
    gluten: excludesGluten,
    meat: excludesMeat,
    pork: (isHalal || isKosher) && !excludesMeat,
    halalMeat: isHalal && !isKosher && !excludesMeat,
    kosherMeat: isKosher && !isHalal && !excludesMeat,
    halalKosherMeat: isHalal && isKosher && !excludesMeat,
    meatWithDairy: isKosher && !excludesMeat && !excludesDairy,
    seafood: excludesFish,
    fish: excludesMeat && !excludesFish && !isKosher,
    kosherFish: isKosher && !excludesFish,
    meatWithFish: !excludesMeat,
    dairy: excludesDairy,
    rennet: excludesFish && !excludesDairy,
    kosherCheese: isKosher && !excludesDairy,
    animalProducts: isVegan,
    alcohol: excludesAlcohol,
    kosherWine: isKosher && !excludesAlcohol,
    kosherGrapeJuice: isKosher && excludesAlcohol,
    crossContact: diets.some((diet) => diet !== 'alcohol_free'),
    crumbs: excludesGluten,
    kosherKitchen: isKosher,
  };
}

export function listCardRules(diets: Diet[]): CardRule[] {
  const conditions = getLineConditions(diets);
  const isApplicable = (line: StaffLine) => conditions[line] ?? true;
  return (Object.keys(RULE_DETAILS) as Statement[])
    .filter(isApplicable)
    .map((statement) => ({ statement, details: RULE_DETAILS[statement].filter(isApplicable) }));
}

/** Omits a diet whose name would suggest a food that a stricter one of `diets` excludes. */
export function listCardDiets(diets: Diet[]): Diet[] {
  const meatlessDiets: Diet[] = ['vegan', 'vegetarian', 'pescatarian'];
  const strictestDiet = meatlessDiets.find((diet) => diets.includes(diet));
  return diets.filter((diet) => diet === strictestDiet || !meatlessDiets.includes(diet));
}
