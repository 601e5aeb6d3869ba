import { type ComponentType, createContext, use } from 'react';

import type { BackButtonService } from './backButton';
import type { Billing } from './billing';
import type { Connectivity } from './connectivity';
import type { Haptics } from './haptics';
import type { IdentityService } from './identity';
import type { LinkService } from './links';
import type { Localization } from './localization';
import type { LocationService } from './location';
import type { MapViewProps } from './map/types';
import type { PhotoPicker } from './photoPicker';
import type { ScreenReader } from './screenReader';
import type { TokenStorage } from './tokenStorage';

/** Everything that depends on the device or the deployment. The entry point provides it. */
export interface Services {
  serverUrl: string;
  backButton: BackButtonService;
  billing: Billing;
  connectivity: Connectivity;
  haptics: Haptics;
  identity: IdentityService;
  links: LinkService;
  localization: Localization;
  location: LocationService;
  photoPicker: PhotoPicker;
  screenReader: ScreenReader;
  tokenStorage: TokenStorage;
  /** Fills its parent. */
  MapView: ComponentType<MapViewProps>;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesContext');
  return services;
}
