import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, pressControl, renderApp } from '../../support/app';
import { findDetailHeading, PLACE_LINK, renderDetail } from '../../support/detail';
import { buildPhotos, stubPlaceDetail } from '../../support/places';
import { services } from '../../support/services';

const getCarousel = () => screen.getByRole('adjustable', { name: 'Photos' });

async function adjustCarousel(actionName) {
  fireEvent(getCarousel(), 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime(0);
}

async function openViewer() {
  await renderDetail({ photos: buildPhotos(2) });
  await pressControl('View photos');
}

test.each([
  [['increment'], 'Photo 2 of 3'],
  [['increment', 'increment', 'decrement'], 'Photo 2 of 3'],
  [['increment', 'increment', 'increment'], 'Photo 3 of 3'],
  [['decrement'], 'Photo 1 of 3'],
])('a screen reader that performs %j reaches "%s"', async (actionNames, expectedText) => {
  await renderDetail({ photos: buildPhotos(3) });
  for (const actionName of actionNames) await adjustCarousel(actionName);

  expect(getCarousel()).toHaveAccessibilityValue({ text: expectedText });
});

test('the counter shows how many photos are locked', async () => {
  await renderDetail({ photos: buildPhotos(2), lockedPhotoCount: 6 });

  const counter = screen.getByRole('button', { name: '6 more photos with Premium' });
  expect(counter).toHaveTextContent(/6 more/);
});

test('a place without photos has no carousel', async () => {
  await renderDetail();
  expect(screen.queryByLabelText(/photos/i)).toBeNull();
});

test("the viewer opens at the carousel's photo, with its credit", async () => {
  await renderDetail({ photos: buildPhotos(3) });
  await adjustCarousel('increment');
  await pressControl('View photos');

  expect(await screen.findByText('Photo by Author 2')).toBeOnTheScreen();
});

test.each([
  ['Photo by Author 2', 'https://maps.example/authors/1'],
  ['Open in Google Maps', 'https://maps.example/photos/1'],
  ['Report', 'https://maps.example/photos/1/report'],
])('after Next photo, the link "%s" opens %s', async (name, expectedUrl) => {
  await openViewer();
  await pressControl('Next photo');
  await pressControl(name, 'link');

  expect(services.links.openUrl).toHaveBeenCalledWith(expectedUrl);
});

test('Next photo is disabled at the last photo', async () => {
  await openViewer();
  await pressControl('Next photo');

  expect(screen.getByRole('button', { name: 'Next photo' })).toBeDisabled();
});

test('the viewer says when a photo fails to load', async () => {
  await openViewer();
  fireEvent(screen.getByTestId('photos-image'), 'error', { nativeEvent: { error: 'HTTP 503' } });

  expect(screen.getByText(/Couldn't load this photo/)).toBeOnTheScreen();
});

test('Close returns from the viewer to the place', async () => {
  await openViewer();
  await pressControl('Close');

  expect(screen).toHavePathname(PLACE_LINK);
});

test('a link to the viewer opens the place', async () => {
  stubPlaceDetail();
  await renderApp({ url: `${PLACE_LINK}/photos?index=99` });

  expect(await findDetailHeading()).toBeOnTheScreen();
});
