import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';

import { deviceLocation } from '@/lib/services/location';
import { refreshLocation, useLocationStore } from '@/lib/stores/locationStore';

jest.mock('expo-location');

const FIX = { coords: { latitude: 48.86, longitude: 2.35, accuracy: 3_000 } };

test('approximate location is enough for a position', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({
    granted: true,
    android: { accuracy: 'coarse' },
    ios: { accuracy: 'reduced' },
  });
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockResolvedValue(FIX);

  await refreshLocation(deviceLocation);
  expect(useLocationStore.getState().position).toEqual({ lat: 48.86, lng: 2.35 });
});

test('a recent fix is used without waiting for a new one', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(FIX);
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  expect(await deviceLocation.getPosition()).toEqual({ lat: 48.86, lng: 2.35 });
});

test('with location services off, the settings page that the platform allows opens', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);
  const expectedMethod = Platform.select({ android: 'sendIntent', ios: 'openSettings' });
  const openPage = jest.spyOn(Linking, expectedMethod).mockResolvedValue();

  await deviceLocation.openSettings();
  expect(openPage).toHaveBeenCalledTimes(1);
});
