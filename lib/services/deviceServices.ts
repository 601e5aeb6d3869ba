import Constants from 'expo-constants';

import { deviceConnectivity } from './connectivity';
import { deviceLinks } from './links';
import { deviceLocation } from './location';
import { DeviceMapView } from './map/DeviceMapView';
import type { Services } from './services';

export const deviceServices: Services = {
  serverUrl: Constants.expoConfig?.extra?.serverUrl,
  connectivity: deviceConnectivity,
  links: deviceLinks,
  location: deviceLocation,
  MapView: DeviceMapView,
};
