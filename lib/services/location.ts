import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';

import type { Coordinates } from '@/lib/api/schema';

export interface LocationService {
  /** Reports whether precise or approximate location is allowed, without a prompt. */
  hasPermission(): Promise<boolean>;
  /** Prompts if the system allows it, and resolves once the user has answered. */
  requestPermission(): Promise<unknown>;
  /** May stay pending while the device has no fix. */
  getPosition(): Promise<Coordinates>;
  /** Opens the system settings page on which location is turned on. */
  openSettings(): Promise<void>;
}

const MAX_FIX_AGE_MS = 60_000;

export const deviceLocation: LocationService = {
  hasPermission: async () => (await Location.getForegroundPermissionsAsync()).granted,

  requestPermission: () => Location.requestForegroundPermissionsAsync(),

  async getPosition() {
    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: MAX_FIX_AGE_MS })) ??
      (await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.Balanced,
        // Closing Android's dialog resumes the app, which would locate and show it again.
        mayShowUserSettingsDialog: false,
      }));
    return { lat: coords.latitude, lng: coords.longitude };
  },

  async openSettings() {
    if (Platform.OS === 'android' && !(await Location.hasServicesEnabledAsync())) {
      return Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
    }
    return Linking.openSettings();
  },
};
