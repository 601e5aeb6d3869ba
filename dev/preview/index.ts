import { registerApp } from '@/lib/registerApp';

import { sandboxBilling } from '../billing/sandboxBilling';
import { getDevServerUrl } from '../serverUrl';
import { browserConnectivity } from './browserConnectivity';
import { browserLinks } from './browserLinks';
import { browserLocalization } from './browserLocalization';
import { browserLocation } from './browserLocation';
import { browserPhotoPicker } from './browserPhotoPicker';
import { browserTokenStorage } from './browserTokenStorage';
import { testIdentity } from '../signIn/testIdentity';
import { PreviewMapView } from './map/PreviewMapView';
import { PreviewRoot } from './PreviewRoot';

registerApp(
  {
    // The browser tests store the address of their own server under this key.
    serverUrl: localStorage.getItem('dev.serverUrl') ?? getDevServerUrl(window.location.href),
    backButton: { interceptPresses: () => () => {} },
    billing: sandboxBilling,
    connectivity: browserConnectivity,
    haptics: { playImpact: async () => {}, playSuccess: async () => {} },
    identity: testIdentity,
    links: browserLinks,
    localization: browserLocalization,
    location: browserLocation,
    photoPicker: browserPhotoPicker,
    screenReader: { isEnabled: async () => false, announceMessage: () => {} },
    tokenStorage: browserTokenStorage,
    MapView: PreviewMapView,
  },
  PreviewRoot,
);
