import { screen } from '@testing-library/react-native';

import { advanceTime } from '../../support/app';
import { renderDetail } from '../../support/detail';

const LUNCH = { opensAt: '11:00', closesAt: '15:00' };
const DINNER = { opensAt: '19:00', closesAt: '02:00' };

function buildWeeklyHours(mondayOverrides = {}) {
  return [1, 2, 3, 4, 5, 6, 0].map((weekday) => ({
    weekday,
    isOpenAllDay: false,
    periods: [LUNCH],
    ...(weekday === 1 && mondayOverrides),
  }));
}

test.each([
  ['each period', { periods: [LUNCH, DINNER] }, 'Monday11:00–15:0019:00–02:00'],
  ['a closed day', { periods: [] }, 'MondayClosed'],
  ['a day that never closes', { periods: [], isOpenAllDay: true }, 'MondayOpen 24 hours'],
])('the weekly hours show %s', async (_, monday, expectedText) => {
  await renderDetail({ weeklyHours: buildWeeklyHours(monday) });
  expect(screen.getAllByTestId('detail-hours-row')[0]).toHaveTextContent(expectedText);
});

test("today is the place's day, not the device's", async () => {
  await renderDetail({ weeklyHours: buildWeeklyHours(), utcOffsetMinutes: 540 });

  expect(screen.getByText(/Today/)).toHaveTextContent('Friday · Today');
  expect(screen.getByText(/restaurant's local time/)).toBeOnTheScreen();
});

test("no day is marked when the place's time zone is unknown", async () => {
  await renderDetail({ weeklyHours: buildWeeklyHours(), utcOffsetMinutes: null });

  expect(screen.getAllByTestId('detail-hours-row')).toHaveLength(7);
  expect(screen.queryByText(/Today/)).toBeNull();
});

test('missing hours read as unknown, not as closed', async () => {
  await renderDetail({ openIntervals: [], hoursValidUntil: null });

  expect(screen.getByText('Hours unknown')).toBeOnTheScreen();
  expect(screen.queryByText('Closed')).toBeNull();
});

test('the open status follows the clock', async () => {
  await renderDetail({
    openIntervals: [{ start: '2027-01-14T11:00:00+01:00', end: '2027-01-14T20:01:00+01:00' }],
  });
  expect(screen.getByText('until 20:01')).toBeOnTheScreen();

  await advanceTime(60_000);
  expect(screen.getByText('Closes soon · 20:01')).toBeOnTheScreen();
});

test.each([
  ['closed_temporarily', 'Temporarily closed'],
  ['closed_permanently', 'Permanently closed'],
])('a place that is %s says so and shows no hours', async (businessStatus, expectedText) => {
  await renderDetail({ businessStatus, weeklyHours: buildWeeklyHours() });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryByText(/Open|11:00/)).toBeNull();
});
