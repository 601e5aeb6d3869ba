import { act, screen } from '@testing-library/react-native';

import { advanceTime, getPlaceNames, pressControl, renderApp } from '../../support/app';
import { buildPlace, buildTag } from '../../support/builders';
import { server, stallRequests, stubSearch } from '../../support/server';

test('skeletons show while the search runs', async () => {
  stallRequests('/places/search');
  await renderApp();

  expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('cards keep the order of the response', async () => {
  stubSearch({ places: [buildPlace({ name: 'Zinc' }), buildPlace({ name: 'Amandier' })] });
  await renderApp();

  await screen.findByText('2 places within 3 km · nearest first');
  expect(getPlaceNames()).toEqual(['Zinc', 'Amandier']);
});

test('a card shows cuisine, distance, open status and rating', async () => {
  await renderApp();

  expect(await screen.findByText('Lebanese · 240 m · Open until 22:30')).toBeOnTheScreen();
  expect(screen.getByLabelText('Rated 4.7 on Google by 812 people')).toBeOnTheScreen();
});

test('a card without rating or hours invents neither', async () => {
  stubSearch({ places: [buildPlace({ rating: null, hoursValidUntil: null, openIntervals: [] })] });
  await renderApp();

  expect(await screen.findByText('Lebanese · 240 m · Hours unknown')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/Rated/)).toBeNull();
});

test('distances follow the units preference', async () => {
  await renderApp({ units: 'mi' });

  expect(await screen.findByText(/Lebanese · 790 ft/)).toBeOnTheScreen();
  expect(screen.getByText('1 place within 1.9 mi')).toBeOnTheScreen();
});

test('the open status follows the clock', async () => {
  jest.setSystemTime(new Date('2027-01-14T21:29:30+01:00'));
  await renderApp();
  await screen.findByText('Open until 22:30');

  await advanceTime(30_000);
  expect(screen.getByText('Lebanese · 240 m · Closes soon · 22:30')).toBeOnTheScreen();
});

test('a verified tag is marked', async () => {
  stubSearch({ places: [buildPlace({ dietTags: [buildTag('kosher', { state: 'verified' })] })] });
  await renderApp();

  expect(await screen.findByLabelText('Kosher, verified by diners')).toBeOnTheScreen();
});

test('a verified tag is shown before unverified ones', async () => {
  const dietTags = [
    ...['vegan', 'vegetarian', 'pescatarian'].map((diet) => buildTag(diet)),
    buildTag('gluten_free', { state: 'verified' }),
  ];
  stubSearch({ places: [buildPlace({ dietTags })] });
  await renderApp();

  expect(await screen.findByTestId('place-card')).toHaveTextContent(/Gluten-free.*Vegan\+2/);
});

test('a tag that does not match is left off the card', async () => {
  const dietTags = [buildTag('halal', { state: 'disputed', isMatch: false })];
  stubSearch({ places: [buildPlace({ dietTags })] });
  await renderApp();

  expect(await screen.findByTestId('place-card')).not.toHaveTextContent(/Halal/);
});

test('a card names every selected diet and counts the others', async () => {
  const diets = ['halal', 'vegan', 'dairy_free', 'alcohol_free'];
  const dietTags = ['vegetarian', 'pescatarian', ...diets].map((diet) => buildTag(diet));
  stubSearch({ places: [buildPlace({ dietTags })] });
  await renderApp({ diets });

  expect(await screen.findByTestId('place-card')).toHaveTextContent(
    /Halal.*Vegan.*Dairy-free.*Alcohol-free\+2/,
  );
});

test('pulling the list repeats the search', async () => {
  await renderApp();
  const list = await screen.findByTestId('explore-list');
  stubSearch({ places: [buildPlace({ name: 'Le Potager Vert' })] });

  await act(() => list.props.refreshControl.props.onRefresh());
  expect(await screen.findByText('Le Potager Vert')).toBeOnTheScreen();
});

test('Keep looking continues a partial search', async () => {
  stubSearch({ isPartial: true });
  await renderApp();
  await screen.findByText('There may be more');
  stubSearch({ places: [buildPlace(), buildPlace({ name: 'Le Potager Vert' })] });

  await pressControl('Keep looking');
  expect(await screen.findByText('Le Potager Vert')).toBeOnTheScreen();
  expect(screen.queryByText('There may be more')).toBeNull();
});

test('stale results carry a warning', async () => {
  stubSearch({ isStale: true });
  await renderApp();

  expect(await screen.findByText('Results may be out of date')).toBeOnTheScreen();
});

test('Try again recovers from a server error', async () => {
  server.onGet('/places/search').reply(500);
  await renderApp();
  await screen.findByText("Couldn't load places");
  stubSearch();

  await pressControl('Try again');
  expect(await screen.findByText('Maison Zaatar')).toBeOnTheScreen();
});
