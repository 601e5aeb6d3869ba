import { screen } from '@testing-library/react-native';

import { pressControl } from '../../support/app';
import { renderDetail } from '../../support/detail';
import { buildReview } from '../../support/places';
import { services } from '../../support/services';

const LONG_TEXT = 'A long evening. '.repeat(40);
const DIET_REVIEWS = [
  buildReview({ authorName: 'Omar', text: 'All halal.', mentionedDiets: ['halal'] }),
  buildReview({ text: 'The vegan dish had cheese.', rating: 1, mentionedDiets: ['vegan'] }),
];

test("a review that mentions the user's diet comes first, even a critical one", async () => {
  await renderDetail({ reviews: DIET_REVIEWS }, { diets: ['vegan'] });
  expect(screen.getAllByTestId('detail-review')[0]).toHaveTextContent(/had cheese/);
});

test("only mentions of the user's diets are marked", async () => {
  await renderDetail({ reviews: DIET_REVIEWS }, { diets: ['vegan'] });
  expect(screen.getByText(/^Mentions/)).toHaveTextContent('Mentions Vegan');
});

test('a review shows its author, rating, age and month of visit', async () => {
  await renderDetail({ reviews: [buildReview({ visitMonth: '2026-12' })] });

  expect(screen.getByTestId('detail-review')).toHaveTextContent(
    /NKNadia Karim.*3 days ago.*Visited in December 2026/,
  );
  expect(screen.getByLabelText('4 stars out of 5')).toBeOnTheScreen();
});

test.each([
  ['Nadia Karim', 'https://maps.example/authors/nadia'],
  ['Open in Google Maps', 'https://maps.example/reviews/1'],
  ['Report', 'https://maps.example/reviews/1/report'],
])('the link "%s" opens %s', async (name, expectedUrl) => {
  await renderDetail({ reviews: [buildReview()] });
  await pressControl(name, 'link');

  expect(services.links.openUrl).toHaveBeenCalledWith(expectedUrl);
});

test('Read more shows the whole of a long review', async () => {
  await renderDetail({ reviews: [buildReview({ text: LONG_TEXT })] });
  await pressControl('Read more');

  expect(screen.getByText(LONG_TEXT)).not.toHaveProp('numberOfLines', expect.any(Number));
});

test("a long review that mentions the user's diet is never cut", async () => {
  const reviews = [buildReview({ text: LONG_TEXT, mentionedDiets: ['vegan'] })];
  await renderDetail({ reviews }, { diets: ['vegan'] });

  expect(screen.getByText(LONG_TEXT)).not.toHaveProp('numberOfLines', expect.any(Number));
});

test('locked reviews show as a count', async () => {
  await renderDetail({ reviews: DIET_REVIEWS, lockedReviewCount: 3 });
  expect(screen.getByText('3 more reviews with Premium')).toBeOnTheScreen();
});

test('a place without reviews says so', async () => {
  await renderDetail();
  expect(screen.getByText('No reviews yet.')).toBeOnTheScreen();
});
