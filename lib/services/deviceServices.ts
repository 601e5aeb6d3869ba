import Constants from 'expo-constants';

import { deviceBackButton } from './backButton';
import { unavailableBilling } from './billing';
import { deviceConnectivity } from './connectivity';
import { deviceHaptics } from './haptics';
import { deviceIdentity } from './identity';
import { deviceLinks } from './links';
import { deviceLocalization } from './localization';
import { deviceLocation } from './location';
import { DeviceMapView } from './map/DeviceMapView';
import { devicePhotoPicker } from './photoPicker';
import { deviceScreenReader } from './screenReader';
import type { Services } from './services';
import { deviceTokenStorage } from './tokenStorage';

export const deviceServices: Services = {
  serverUrl: Constants.expoConfig?.extra?.serverUrl,
  backButton: deviceBackButton,
  billing: unavailableBilling,
  connectivity: deviceConnectivity,
  haptics: deviceHaptics,
  identity: deviceIdentity,
  links: deviceLinks,
  localization: deviceLocalization,
  location: deviceLocation,
  photoPicker: devicePhotoPicker,
  screenReader: deviceScreenReader,
  tokenStorage: deviceTokenStorage,
  MapView: DeviceMapView,
};
