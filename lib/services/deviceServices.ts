import Constants from 'expo-constants';

import { deviceConnectivity } from './connectivity';
import { deviceLocation } from './location';
import type { Services } from './services';

export const deviceServices: Services = {
  serverUrl: Constants.expoConfig?.extra?.serverUrl,
  connectivity: deviceConnectivity,
  location: deviceLocation,
};
