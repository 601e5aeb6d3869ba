import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../../support/app';
import { buildTag } from '../../support/builders';
import { renderDetail } from '../../support/detail';
import { stubPlaceDetail } from '../../support/places';

const DISPUTED = { state: 'disputed', isMatch: false, rejectCount: 4 };

test.each([
  [{}, /UnverifiedFrom Google$/],
  [{ state: 'verified', confirmCount: 19 }, /Verified by dinersFrom Google · 19 diners confirmed$/],
  [
    { providerSignal: false, confirmCount: 1, rejectCount: 1 },
    /Unverified1 diner confirmed · 1 diner rejected$/,
  ],
  [DISPUTED, /DisputedFrom Google · 4 diners rejected$/],
])('a tag with %j shows its state and sources', async (overrides, expectedText) => {
  await renderDetail({ dietTags: [buildTag('halal', overrides)] });
  expect(screen.getByTestId('detail-diet-tag')).toHaveTextContent(expectedText);
});

test('a selected diet without evidence is listed first, and says so', async () => {
  await renderDetail({}, { diets: ['vegan', 'gluten_free'] });

  expect(screen.getAllByTestId('detail-diet-tag')[0]).toHaveTextContent(
    /Gluten-free.*No evidenceNot confirmed by Google or by diners/,
  );
});

test('a warning names each selected diet that is missing or disputed', async () => {
  const dietTags = [buildTag('halal', DISPUTED), buildTag('vegan')];
  await renderDetail({ dietTags }, { diets: ['halal', 'vegan', 'gluten_free'] });

  expect(screen.getByText('Not a match for: Halal, Gluten-free')).toBeOnTheScreen();
});

test('a place that fits every selected diet has no warning', async () => {
  await renderDetail({}, { diets: ['vegan'] });
  expect(screen.queryByText('This place may not suit you')).toBeNull();
});

test.each([
  ['saved with its chip off', ['gluten_free']],
  ['selected only by its chip', []],
])('the warning covers a diet that is %s', async (_, diets) => {
  stubPlaceDetail();
  await renderApp({ diets });
  await pressControl('Gluten-free', 'checkbox');
  await pressControl(/Maison Zaatar/);

  expect(await screen.findByText('Not a match for: Gluten-free')).toBeOnTheScreen();
});

test('a place without tags says so, and keeps the disclaimer', async () => {
  await renderDetail({ dietTags: [] });

  expect(screen.getByText(/Neither Google nor diners/)).toBeOnTheScreen();
  expect(screen.getByText(/guidance, not certification/)).toBeOnTheScreen();
});
