import { registerApp } from '@/lib/registerApp';
import { createElement } from 'react';

import { sandboxBilling } from '../billing/sandboxBilling';
import { PromptHost } from '../prompts/PromptHost';
import { getDevServerUrl } from '../serverUrl';
import { browserConnectivity } from './browserConnectivity';
import { browserLinks } from './browserLinks';
import { browserLocation } from './browserLocation';
import { browserPhotoPicker } from './browserPhotoPicker';
import { browserTokenStorage } from './browserTokenStorage';
import { testIdentity } from '../signIn/testIdentity';
import { PreviewMapView } from './map/PreviewMapView';

registerApp(
  {
    // The browser tests store the address of their own server under this key.
    serverUrl: localStorage.getItem('dev.serverUrl') ?? getDevServerUrl(window.location.href),
    billing: sandboxBilling,
    connectivity: browserConnectivity,
    haptics: { playImpact: async () => {}, playSuccess: async () => {} },
    identity: testIdentity,
    links: browserLinks,
    location: browserLocation,
    photoPicker: browserPhotoPicker,
    tokenStorage: browserTokenStorage,
    MapView: PreviewMapView,
  },
  createElement(PromptHost),
);
