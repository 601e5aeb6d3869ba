import { fireEvent, screen } from '@testing-library/react-native';

import { renderSignedIn } from '../../support/account';
import { pressControl } from '../../support/app';
import { PLACE_LINK, renderDetail } from '../../support/detail';
import { getRequestBodies, server } from '../../support/server';
import { DINER_PHOTOS, signInFromSheet } from '../../support/visit';

const getNoteField = () => screen.getByLabelText(/^Details/);

async function sendReport(reason, note) {
  await renderSignedIn({ url: PLACE_LINK });
  await pressControl(/Report a problem/);
  if (reason) await pressControl(reason, 'radio');
  fireEvent.changeText(getNoteField(), note);
  await pressControl('Send report');
}

beforeEach(() => {
  server.onPost('/reports').reply(204);
});

test('a report has its place, reason and trimmed note', async () => {
  await sendReport(/It has closed/, '  Now a bank. ');

  expect(getRequestBodies('/reports')).toEqual([
    { placeId: 'Maison-Zaatar', reason: 'closed', note: 'Now a bank.' },
  ]);
});

test('a note of 500 emoji is within the limit', async () => {
  await sendReport(/Wrong information/, '🥙'.repeat(500));
  expect(screen.getByTestId('toast')).toHaveTextContent(/moderators will take a look/);
});

test.each([
  ['no reason', null, '', "Choose what's wrong."],
  ['no word on what is wrong', /Wrong information/, ' ', 'Tell us which information is wrong.'],
  ['too long a note', /It has closed/, 'a'.repeat(501), 'Use at most 500 characters.'],
])('a report with %s is not sent', async (_, reason, note, expectedError) => {
  await sendReport(reason, note);

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
  expect(getRequestBodies('/reports')).toEqual([]);
});

test('a refused report is explained and keeps its note', async () => {
  server.onPost('/reports').reply(429, { code: 'report_limit_reached' });
  await sendReport(/It has closed/, 'Now a bank.');

  expect(await screen.findByText(/20 reports a day/)).toBeOnTheScreen();
  expect(getNoteField()).toHaveDisplayValue('Now a bank.');
});

test('the viewer reports the photo that it shows, after a sign-in', async () => {
  await renderDetail({ dinerPhotos: DINER_PHOTOS });
  await pressControl(/View the menu/);
  await pressControl('Next photo');
  await pressControl(/Report this photo/);
  await pressControl('Send report');
  await signInFromSheet();

  expect(getRequestBodies('/reports')).toMatchObject([
    { reason: 'photo', photoId: 'certificate-id' },
  ]);
});
