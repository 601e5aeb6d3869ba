import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../../support/app';
import { buildTag } from '../../support/builders';
import { renderDetail } from '../../support/detail';
import { stubPlaceDetail } from '../../support/places';

const DISPUTED = { state: 'disputed', isMatch: false, rejectCount: 4 };

test.each([
  [{}, /UnverifiedFrom Google\W*Has options$/],
  [
    { state: 'verified', confirmCount: 19, lastConfirmedAt: '2027-01-11T00:00:00Z' },
    /Verified by dinersGoogle and 19 diners · confirmed 3 days ago/,
  ],
  [
    {
      providerSignal: false,
      confirmCount: 1,
      rejectCount: 1,
      isMixed: true,
      lastConfirmedAt: '2027-01-14T00:00:00Z',
    },
    /Unverified1 diner confirmed · 1 rejected\sLast confirmed today.*Mixed reports$/,
  ],
  [{ confirmCount: 2, lastConfirmedAt: '2026-01-13T00:00:00Z' }, /Over a year old$/],
  [{ confirmCount: 2, lastConfirmedAt: '2026-01-14T00:00:00Z' }, /Has options$/],
  [{ confirmCount: 1, lastConfirmedAt: '2027-01-13T00:00:00Z' }, /confirmed yesterday/],
  [{ confirmCount: 1, lastConfirmedAt: '2027-01-15T00:00:00Z' }, /confirmed today/],
  [{ providerSignal: false, confirmCount: 2 }, /UnverifiedFrom 2 diners/],
  [{ isDedicated: true }, /From Google\W*Dedicated: the whole menu$/],
  [DISPUTED, /DisputedFrom Google · 4 diners rejected$/],
])('a tag with %j shows its state and evidence', async (overrides, expectedText) => {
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

test('a place without tags says so', async () => {
  await renderDetail({ dietTags: [] });

  expect(screen.getByText(/Neither Google nor diners/)).toBeOnTheScreen();
});

test('a place without tags keeps the disclaimer', async () => {
  await renderDetail({ dietTags: [] });

  expect(screen.getByText(/guidance, not certification/)).toBeOnTheScreen();
});

describe('a place with many tags', () => {
  const getListedDiets = () =>
    screen.getAllByTestId('detail-diet-name').map((element) => element.props.children);

  beforeEach(() => {
    const dietTags = [
      buildTag('halal', DISPUTED),
      ...['vegan', 'vegetarian', 'pescatarian', 'dairy_free'].map((diet) => buildTag(diet)),
    ];
    return renderDetail({ dietTags }, { diets: ['dairy_free'] });
  });

  test("shows only the user's diets and the warnings", () => {
    expect(getListedDiets()).toEqual(['Dairy-free', 'Halal']);
  });

  test('shows the rest on request', async () => {
    await pressControl(/Show 3 more diets/);
    expect(getListedDiets().slice(2)).toEqual(['Vegan', 'Vegetarian', 'Pescatarian']);
  });
});

test("the diners' rating is shown apart from Google's", async () => {
  await renderDetail({ dinerRating: 4.26, dinerRatingCount: 23 });

  expect(screen.getByLabelText('Rated 4.3 by 23 Sumac diners')).toBeOnTheScreen();
  expect(screen.getByLabelText('Rated 4.7 on Google by 812 people')).toBeOnTheScreen();
});
