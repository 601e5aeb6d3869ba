import { type ComponentType, createContext, use } from 'react';

import type { Connectivity } from './connectivity';
import type { LinkService } from './links';
import type { LocationService } from './location';
import type { MapViewProps } from './map/types';

/** Everything that depends on the device or the deployment. The entry point provides it. */
export interface Services {
  serverUrl: string;
  connectivity: Connectivity;
  links: LinkService;
  location: LocationService;
  /** Fills its parent. */
  MapView: ComponentType<MapViewProps>;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesContext');
  return services;
}
