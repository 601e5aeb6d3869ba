import { dietValues } from '@/lib/api/schema';
import { i18n } from '@/lib/i18n';
import { findCountryLanguage } from '@/lib/utils/countryLanguage';
import { listCardDiets, listCardRules } from '@/lib/utils/diningCard';

/** All 255 non-empty sets of diets. */
const COMBINATIONS = dietValues
  .reduce((sets, diet) => [...sets, ...sets.map((diets) => [...diets, diet])], [[]])
  .slice(1);

function listLines(diets) {
  return listCardRules(diets).flatMap(({ statement, details }) => [statement, ...details]);
}

function getCardText(diets) {
  return listLines(diets)
    .map((line) => i18n.t(`diningCard.staff.${line}`))
    .join(' ');
}

function listCombinationsWith(requiredDiets) {
  return COMBINATIONS.filter((diets) => requiredDiets.some((diet) => diets.includes(diet)));
}

function getStaffTexts(language) {
  return i18n.getResource(language, 'translation', 'diningCard.staff');
}

test.each([
  ['halal', ['lard', 'gelatin', 'stock', 'alcohol', 'mirin', 'frying oil']],
  ['kosher', ['lard', 'gelatin', 'shrimp', 'juice', 'kitchen is certified', 'frying oil']],
  ['vegan', ['lard', 'gelatin', 'fish stock', 'ghee', 'eggs', 'honey', 'frying oil']],
  ['vegetarian', ['chicken stock', 'lard', 'gelatin', 'fish stock', 'cheese', 'frying oil']],
  ['pescatarian', ['chicken stock', 'lard', 'gelatin', 'frying oil']],
  ['gluten_free', ['wheat', 'barley', 'rye', 'soy sauce', 'crumbs away', 'frying oil']],
  ['dairy_free', ['butter', 'ghee', 'whey', 'lactose-free', 'frying oil']],
  ['alcohol_free', ['even in cooked food', 'mirin', 'soy sauces']],
])('every card with %s names %j', (diet, sources) => {
  for (const text of listCombinationsWith([diet]).map(getCardText)) {
    expect(sources.filter((source) => !text.includes(source))).toEqual([]);
  }
});

test.each([
  [['fish'], ['vegan', 'vegetarian', 'kosher']],
  [['kosherFish'], ['vegan', 'vegetarian']],
  [
    ['pork', 'halalMeat', 'kosherMeat', 'halalKosherMeat', 'meatWithDairy', 'meatWithFish'],
    ['vegan', 'vegetarian', 'pescatarian'],
  ],
  [
    ['rennet', 'kosherCheese', 'meatWithDairy'],
    ['vegan', 'dairy_free'],
  ],
  [['kosherWine'], ['halal', 'alcohol_free']],
  [['halalMeat'], ['kosher']],
  [['kosherMeat'], ['halal']],
])('the lines %j, which imply a permitted food, never appear with any of %j', (lines, diets) => {
  const shownLines = listCombinationsWith(diets).flatMap(listLines);
  expect(lines.filter((line) => shownLines.includes(line))).toEqual([]);
});

test('no card repeats a line', () => {
  for (const lines of COMBINATIONS.map(listLines)) expect(lines).toEqual([...new Set(lines)]);
});

test('no line claims a medical condition or a faith', () => {
  expect(JSON.stringify(getStaffTexts('en'))).not.toMatch(
    /allerg|intoleran|co?eliac|\bill\b|I am/i,
  );
});

test('a pescatarian card says that fish is eaten', () => {
  expect(getCardText(['pescatarian'])).toContain('I do eat fish.');
});

test('an alcohol-free card restricts nothing else', () => {
  expect(listLines(['alcohol_free'])).toEqual(['alcohol', 'alcoholSources']);
});

test('only the strictest meatless diet is named', () => {
  expect(listCardDiets(['halal', 'vegan', 'vegetarian', 'pescatarian'])).toEqual([
    'halal',
    'vegan',
  ]);
});

test.each(['fr', 'ja', 'tr', 'ar'])('every sentence is translated into %s', (language) => {
  const { diets, ...englishLines } = getStaffTexts('en');
  const texts = getStaffTexts(language);
  const isMissing = (line) => !texts[line] || texts[line] === englishLines[line];

  expect(Object.keys(englishLines).filter(isMissing)).toEqual([]);
  expect(Object.keys(texts.diets)).toEqual(Object.keys(diets));
});

test.each([
  ['JP', 'ja'],
  ['FR', 'fr'],
  ['TR', 'tr'],
  ['AE', 'ar'],
  ['GB', 'en'],
  ['US', 'en'],
  ['KR', undefined],
  ['CH', undefined],
  ['', undefined],
])('the language of the country %j is %s', (countryCode, expectedLanguage) => {
  expect(findCountryLanguage(countryCode)).toBe(expectedLanguage);
});
