import { registerApp } from '@/lib/registerApp';

import { getDevServerUrl } from '../serverUrl';
import { browserConnectivity } from './browserConnectivity';
import { browserLinks } from './browserLinks';
import { browserLocation } from './browserLocation';
import { PreviewMapView } from './map/PreviewMapView';

registerApp({
  // The browser tests store the address of their own server under this key.
  serverUrl: localStorage.getItem('dev.serverUrl') ?? getDevServerUrl(window.location.href),
  connectivity: browserConnectivity,
  links: browserLinks,
  location: browserLocation,
  MapView: PreviewMapView,
});
