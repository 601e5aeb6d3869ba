import { registerApp } from '@/lib/registerApp';
import { createElement } from 'react';

import { getDevServerUrl } from '../serverUrl';
import { browserConnectivity } from './browserConnectivity';
import { browserLinks } from './browserLinks';
import { browserLocation } from './browserLocation';
import { browserTokenStorage } from './browserTokenStorage';
import { AccountPicker } from '../signIn/AccountPicker';
import { testIdentity } from '../signIn/testIdentity';
import { PreviewMapView } from './map/PreviewMapView';

registerApp(
  {
    // The browser tests store the address of their own server under this key.
    serverUrl: localStorage.getItem('dev.serverUrl') ?? getDevServerUrl(window.location.href),
    connectivity: browserConnectivity,
    haptics: { playImpact: async () => {} },
    identity: testIdentity,
    links: browserLinks,
    location: browserLocation,
    tokenStorage: browserTokenStorage,
    MapView: PreviewMapView,
  },
  createElement(AccountPicker),
);
