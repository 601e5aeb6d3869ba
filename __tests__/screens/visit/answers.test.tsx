import { screen } from '@testing-library/react-native';

import { pressControl } from '../../support/app';
import { buildTag } from '../../support/builders';
import { renderDetail } from '../../support/detail';
import { getRequestBodies } from '../../support/server';
import { services } from '../../support/services';
import {
  getRadio,
  RATING_ENDPOINT,
  renderVisitSheet,
  signInFromSheet,
  submitVisit,
  VOTES_ENDPOINT,
} from '../../support/visit';

const querySheet = () => screen.queryByRole('heading', { name: 'How was it?' });

test("the rows are the user's diets and then the place's tags, all on Skip", async () => {
  const dietTags = [buildTag('halal', { state: 'disputed', isMatch: false }), buildTag('vegan')];
  await renderDetail({ dietTags }, { diets: ['gluten_free'] });
  await pressControl('I ate here');

  const choices = screen.getAllByRole('radio', { checked: true });
  expect(choices.map(({ props }) => props.accessibilityLabel)).toEqual([
    'Skip Gluten-free',
    'Skip Halal',
    'Skip Vegan',
  ]);
});

test('the sheet shows the disclaimer', async () => {
  await renderVisitSheet();
  expect(screen.getByText(/guidance, not certification/)).toBeOnTheScreen();
});

test('nothing is sent without stars', async () => {
  await renderVisitSheet();
  await pressControl('Confirm Vegan', 'radio');
  await pressControl('Submit');

  expect(screen.getByText('Choose a rating to submit.')).toBeOnTheScreen();
  expect(getRequestBodies(VOTES_ENDPOINT)).toEqual([]);
});

test('stars alone send a rating and no vote', async () => {
  await renderVisitSheet();
  await submitVisit();

  expect(getRequestBodies(RATING_ENDPOINT)).toMatchObject([{ stars: 4 }]);
  expect(getRequestBodies(VOTES_ENDPOINT)).toEqual([]);
});

test('a diet that has no row can be added and voted on', async () => {
  await renderVisitSheet();
  await pressControl('Add another diet');
  await pressControl('Add Kosher');
  await submitVisit('Confirm Kosher', 'Reject Vegan');

  expect(getRequestBodies(VOTES_ENDPOINT)[0].votes).toEqual([
    { diet: 'kosher', vote: 'confirm' },
    { diet: 'vegan', vote: 'reject' },
  ]);
});

test.each([
  [['Yes'], true],
  [['No'], false],
  [['Yes', 'Yes'], undefined],
])('pressing %j under a Confirm sends isWholeMenu %s', async (answers, isWholeMenu) => {
  await renderVisitSheet();
  await pressControl('Confirm Vegan', 'radio');
  for (const answer of answers)
    await pressControl(`Is the whole menu vegan? ${answer}`, 'checkbox');
  await submitVisit();

  expect(getRequestBodies(VOTES_ENDPOINT)[0].votes).toEqual([
    { diet: 'vegan', vote: 'confirm', isWholeMenu },
  ]);
});

test('each answer plays a haptic', async () => {
  await renderVisitSheet();
  await submitVisit('Confirm Vegan');

  expect(services.haptics.playImpact).toHaveBeenCalledTimes(2);
});

test('the submission plays the success haptic', async () => {
  await renderVisitSheet();
  await submitVisit('Confirm Vegan');

  expect(services.haptics.playSuccess).toHaveBeenCalledTimes(1);
});

test('Detail shows the recounted tag and rating from the responses', async () => {
  await renderVisitSheet();
  await submitVisit('Confirm Vegan');

  expect(await screen.findByText('Verified by diners')).toBeOnTheScreen();
  expect(screen.getByLabelText('Rated 4.0 by 1 Sumac diner')).toBeOnTheScreen();
});

describe('while signed out', () => {
  beforeEach(async () => {
    await renderDetail();
    await pressControl('I ate here');
    await submitVisit('Reject Vegan');
  });

  test('signing in submits the draft', async () => {
    await signInFromSheet();

    expect(getRequestBodies(VOTES_ENDPOINT)).toMatchObject([{ votes: [{ vote: 'reject' }] }]);
    expect(querySheet()).toBeNull();
  });

  test('a cancelled sign-in keeps the draft and sends nothing', async () => {
    services.identity.requestCredential.mockResolvedValue(null);
    await pressControl('Sign in with Google');

    expect(getRadio('Reject Vegan')).toBeChecked();
    expect(getRequestBodies(VOTES_ENDPOINT)).toEqual([]);
  });
});

describe('closing the sheet', () => {
  beforeEach(renderVisitSheet);

  test('asks nothing when there is no answer', async () => {
    await pressControl('Close');
    expect(querySheet()).toBeNull();
  });

  test('keeps the answers when the user cancels', async () => {
    await pressControl('Confirm Vegan', 'radio');
    await pressControl('Close');
    await pressControl('Cancel');

    expect(getRadio('Confirm Vegan')).toBeChecked();
  });

  test('sends nothing when the user discards', async () => {
    await pressControl('4 stars out of 5', 'radio');
    await pressControl('Close');
    await pressControl('Discard');

    expect(querySheet()).toBeNull();
    expect(getRequestBodies(RATING_ENDPOINT)).toEqual([]);
  });
});
