import { fireEvent, screen } from '@testing-library/react-native';
import MapView from 'react-native-maps';

import { advanceTime, pressControl, renderApp } from './app';
import { buildPlace, buildTag } from './builders';
import { stubSearch } from './server';

const FRAME_MS = 20;

/** Three places that are too far apart to form a cluster. */
export const MAP_PLACES = [
  buildPlace({ dietTags: [buildTag('vegan'), buildTag('halal')] }),
  buildPlace({ name: 'Komorebi', cuisine: 'japanese', lat: 48.854, lng: 2.348 }),
  buildPlace({ name: 'Trattoria Verde', cuisine: 'italian', lat: 48.853, lng: 2.358 }),
];

/** The commands that the native map receives. Jest has no native view to run them. */
export const animateToRegion = jest.spyOn(MapView.prototype, 'animateToRegion').mockReturnValue();
export const animateCamera = jest.spyOn(MapView.prototype, 'animateCamera').mockReturnValue();

export function clearCameraCommands() {
  animateToRegion.mockClear();
  animateCamera.mockClear();
}

beforeEach(clearCameraCommands);

/** Runs the next frame, in which the map sends a pending camera command. */
export function advanceFrame() {
  return advanceTime(FRAME_MS);
}

/** Sends an event from the native map. */
export async function fireMapEvent(eventName, nativeEvent = {}) {
  fireEvent(await screen.findByTestId('map'), eventName, { nativeEvent });
  await advanceFrame();
}

export async function showMap() {
  await pressControl('Map', 'radio');
  await fireMapEvent('mapReady');
}

/** Launches the app, and shows `places` on Explore's map. */
export async function renderMap(places = MAP_PLACES, preferences = {}) {
  stubSearch({ places });
  await renderApp(preferences);
  await showMap();
}

export function moveMap({ lat, lng }, { isGesture = true, span = 0.01 } = {}) {
  const region = { latitude: lat, longitude: lng, latitudeDelta: span, longitudeDelta: span };
  return fireMapEvent('regionChangeComplete', { region, isGesture });
}

/** Returns the names that a screen reader speaks for the markers, in alphabetical order. */
export function getMarkerTitles() {
  return screen
    .queryAllByTestId('map-marker')
    .map((marker) => marker.props.title)
    .sort();
}

/** Presses a marker. As on a phone, the event then bubbles to the map. */
export async function pressMarker(title) {
  const nativeEvent = { action: 'marker-press' };
  const marker = screen.getAllByTestId('map-marker').find(({ props }) => props.title === title);
  expect(marker).toBeOnTheScreen();
  fireEvent.press(marker, { nativeEvent });
  await fireMapEvent('press', nativeEvent);
}

/** Reports whether the region that the map was last sent to contains the point. */
export function isInCameraRegion({ lat, lng }) {
  const [region] = animateToRegion.mock.lastCall;
  return (
    Math.abs(lat - region.latitude) < region.latitudeDelta / 2 &&
    Math.abs(lng - region.longitude) < region.longitudeDelta / 2
  );
}
