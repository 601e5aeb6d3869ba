import { registerApp } from '@/lib/registerApp';
import { deviceServices } from '@/lib/services/deviceServices';
import Constants from 'expo-constants';

import { getDevServerUrl } from '../serverUrl';

registerApp({
  ...deviceServices,
  serverUrl: getDevServerUrl(`http://${Constants.expoConfig?.hostUri}`),
});
