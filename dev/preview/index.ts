import { registerApp } from '@/lib/registerApp';

import { getDevServerUrl } from '../serverUrl';
import { browserConnectivity } from './browserConnectivity';
import { browserLocation } from './browserLocation';

registerApp({
  // The browser tests store the address of their own server under this key.
  serverUrl: localStorage.getItem('dev.serverUrl') ?? getDevServerUrl(window.location.href),
  connectivity: browserConnectivity,
  location: browserLocation,
});
