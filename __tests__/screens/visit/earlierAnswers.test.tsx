import { screen } from '@testing-library/react-native';

import { advanceTime, pressControl } from '../../support/app';
import { createDeferred } from '../../support/builders';
import { getRequestBodies, server } from '../../support/server';
import {
  buildContribution,
  CONTRIBUTION_ENDPOINT,
  getRadio,
  renderVisitSheet,
  stubContribution,
  submitVisit,
  VOTES_ENDPOINT,
} from '../../support/visit';

const EARLIER_ANSWERS = {
  stars: 2,
  votes: [
    { diet: 'kosher', vote: 'reject' },
    { diet: 'vegan', vote: 'confirm', isWholeMenu: true },
  ],
};

test("the sheet starts on the user's earlier answers", async () => {
  stubContribution(EARLIER_ANSWERS);
  await renderVisitSheet();

  expect(await screen.findByRole('checkbox', { name: /vegan\? Yes/ })).toBeChecked();
  expect(getRadio('2 stars out of 5')).toBeChecked();
  expect(getRadio('Reject Kosher')).toBeChecked();
});

test.each(['Reject Vegan', 'Skip Vegan', '5 stars out of 5'])(
  'earlier answers that arrive late do not undo a tap on "%s"',
  async (choice) => {
    const response = createDeferred();
    server.onGet(CONTRIBUTION_ENDPOINT).reply(() => response.promise);
    await renderVisitSheet();
    await pressControl(choice, 'radio');

    response.resolve([200, buildContribution(EARLIER_ANSWERS)]);
    await advanceTime(100);
    expect(getRadio('Reject Kosher')).toBeChecked();
    expect(getRadio(choice)).toBeChecked();
  },
);

test('Skip says that it keeps an earlier vote', async () => {
  stubContribution(EARLIER_ANSWERS);
  await renderVisitSheet();
  await pressControl('Skip Kosher', 'radio');

  expect(screen.getByText(/You rejected this before/)).toBeOnTheScreen();
});

test('a revote is stamped after the earlier vote when the clock is behind', async () => {
  stubContribution({ ...EARLIER_ANSWERS, updatedAt: '2027-02-01T00:00:00Z' });
  await renderVisitSheet();
  await submitVisit('Reject Vegan');

  expect(getRequestBodies(VOTES_ENDPOINT)[0].createdAt).toBe('2027-02-01T00:00:00.001Z');
});
