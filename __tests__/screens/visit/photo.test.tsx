import { screen } from '@testing-library/react-native';

import { renderSignedIn } from '../../support/account';
import { pressControl } from '../../support/app';
import { PLACE_LINK } from '../../support/detail';
import { getRequests, server } from '../../support/server';
import { services } from '../../support/services';
import {
  renderVisitSheet,
  stubVisitRoutes,
  submitVisit,
  UPLOAD_ENDPOINT,
  VOTES_ENDPOINT,
} from '../../support/visit';

describe('a visit whose upload fails', () => {
  beforeEach(async () => {
    server.onPost(UPLOAD_ENDPOINT).networkError();
    await renderVisitSheet();
    await pressControl(/Add a menu or certificate photo/);
    await pressControl('Take a photo');
    await submitVisit('Confirm Vegan');
    await screen.findByText(/Check your connection/);
  });

  test('still sends its votes', () => {
    expect(getRequests(VOTES_ENDPOINT)).toHaveLength(1);
  });

  test('sends the same photo again, and only the photo', async () => {
    stubVisitRoutes();
    await pressControl('Send photo');

    expect(getRequests(UPLOAD_ENDPOINT)[1].data.getAll('photo')).toEqual(['menu.jpg']);
    expect(getRequests(VOTES_ENDPOINT)).toHaveLength(1);
  });

  test('asks before the photo is discarded', async () => {
    await pressControl('Close');
    expect(screen.getByText('Discard this photo?')).toBeOnTheScreen();
  });
});

describe('the Add a photo sheet', () => {
  beforeEach(async () => {
    await renderSignedIn({ url: PLACE_LINK });
    await pressControl(/Add a photo/);
  });

  test('uploads the photo with its kind', async () => {
    await pressControl('Choose a photo');
    await pressControl('Certificate', 'radio');
    await pressControl('Send photo');

    expect(getRequests(UPLOAD_ENDPOINT)[0].data.getAll('kind')).toEqual(['certificate']);
  });

  test('says that an uploaded photo awaits approval', async () => {
    await pressControl('Choose a photo');
    await pressControl('Send photo');

    expect(screen.getByTestId('toast')).toHaveTextContent(/once it's approved/);
  });

  test.each([
    [403, 'uploader_blocked', /turned off photos for your account/],
    [413, 'photo_too_large', /over 10 MB/],
    [415, 'photo_type_unsupported', /isn't a JPEG or PNG/],
    [422, 'photo_too_many_pixels', /over 50 megapixels/],
    [422, 'photo_corrupt', /damaged/],
    [429, 'photo_limit_reached', /10 photos a day/],
    [503, 'service_unavailable', /try again in a moment/],
  ])('explains %d %s and keeps the photo', async (status, code, expectedText) => {
    server.onPost(UPLOAD_ENDPOINT).reply(status, { code });
    await pressControl('Choose a photo');
    await pressControl('Send photo');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByTestId('picked-photo')).toBeOnTheScreen();
  });

  test('asks for a photo after a cancelled picker', async () => {
    services.photoPicker.pickPhoto.mockResolvedValue(null);
    await pressControl('Choose a photo');
    await pressControl('Send photo');

    expect(screen.getByText('Take or choose a photo first.')).toBeOnTheScreen();
  });

  test('leads to the settings when the camera is denied', async () => {
    services.photoPicker.requestCameraPermission.mockResolvedValue(false);
    await pressControl('Take a photo');
    await pressControl('Settings');

    expect(services.photoPicker.openSettings).toHaveBeenCalled();
  });

  test('says so when the camera fails', async () => {
    services.photoPicker.pickPhoto.mockRejectedValue(new Error('the device has no camera'));
    await pressControl('Take a photo');

    expect(await screen.findByText(/Couldn't use the camera/)).toBeOnTheScreen();
  });

  test('aborts the upload of a discarded photo', async () => {
    server.onPost(UPLOAD_ENDPOINT).reply(() => new Promise(() => {}));
    await pressControl('Choose a photo');
    await pressControl('Send photo');
    await pressControl('Close');
    await pressControl('Discard');

    expect(getRequests(UPLOAD_ENDPOINT)[0].signal.aborted).toBe(true);
  });
});
