import { screen, within } from '@testing-library/react-native';

import { navigateTo, pressControl, renderApp } from '../support/app';
import { renderDetail } from '../support/detail';
import { setOnline } from '../support/services';

const ENGLISH_LINE = 'I do not eat fish or seafood.';
const JAPANESE_LINE = '魚や魚介類は食べられません。';
const ARABIC_LINE = 'لا آكل السمك ولا المأكولات البحرية.';
const FALLBACK_NOTE = /don't have the local language/;

async function openCard(countryCode, diets = ['vegan']) {
  await renderDetail({ countryCode }, { diets });
  await pressControl('Show dining card');
}

test("a line shows in the language of the place's country and in the user's", async () => {
  await openCard('JP');

  expect(screen.getByText(JAPANESE_LINE)).toBeOnTheScreen();
  expect(screen.getByText(ENGLISH_LINE)).toBeOnTheScreen();
});

test("a line shows once when the staff share the user's language", async () => {
  await openCard('GB');
  expect(screen.getAllByText(ENGLISH_LINE)).toHaveLength(1);
});

test.each(['KR', ''])('the country %j gets English, and the card says so', async (countryCode) => {
  await openCard(countryCode);

  expect(screen.getByRole('radio', { name: 'English' })).toBeChecked();
  expect(screen.getByText(FALLBACK_NOTE)).toBeOnTheScreen();
});

test('an English-speaking country gets no note about a missing language', async () => {
  await openCard('US');
  expect(screen.queryByText(FALLBACK_NOTE)).toBeNull();
});

test("the staff's language can be switched", async () => {
  await openCard('FR');
  await pressControl('日本語', 'radio');

  expect(screen.getByText(JAPANESE_LINE)).toBeOnTheScreen();
});

test('an Arabic line runs right to left above an English one that does not', async () => {
  await openCard('AE');

  expect(screen.getByText(ARABIC_LINE)).toHaveStyle({ direction: 'rtl', writingDirection: 'rtl' });
  expect(screen.getByText(ENGLISH_LINE)).toHaveStyle({ direction: 'ltr', writingDirection: 'ltr' });
});

test('the card says in both languages that it is machine-translated', async () => {
  await openCard('JP');

  expect(screen.getByText(/機械翻訳/)).toBeOnTheScreen();
  expect(screen.getByText(/machine-translated/)).toBeOnTheScreen();
});

test('a vegan and pescatarian card never suggests fish', async () => {
  await openCard('GB', ['vegan', 'pescatarian']);
  const card = within(screen.getByTestId('dining-card'));

  expect(card.queryByText(/I do eat fish|Pescatarian/)).toBeNull();
});

test('the card opens from Profile offline', async () => {
  await setOnline(false);
  await renderApp({ url: '/profile', diets: ['vegan'] });
  await pressControl(/Dining card/);

  expect(screen.getByText(ENGLISH_LINE)).toBeOnTheScreen();
});

test('a saved diet stays on the card while its chip is off', async () => {
  await renderApp({ diets: ['vegan'] });
  await pressControl('Vegan', 'checkbox');
  await navigateTo('/profile');
  await pressControl(/Dining card/);

  expect(screen.getByText(ENGLISH_LINE)).toBeOnTheScreen();
});

test('without diets, the card leads to choosing them', async () => {
  await openCard('JP', []);
  await pressControl('Choose my diets');
  await pressControl('Vegetarian', 'checkbox');
  await pressControl('Save');

  expect(screen.getByText(JAPANESE_LINE)).toBeOnTheScreen();
});
