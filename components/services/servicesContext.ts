import { createContext, use, type ComponentType, type ReactElement } from 'react';

import type { MapViewProps } from '@/lib/map/mapView';
import type { VideoViewProps } from '@/lib/playback/videoView';
import type { AppServices } from '@/lib/services/appServices';

/** The views that need a native module. An entry point supplies them. */
export interface DeviceViews {
  MapView: ComponentType<MapViewProps<ReactElement>>;
  VideoView: ComponentType<VideoViewProps>;
}

export interface Services extends AppServices {
  views: DeviceViews;
}

export const ServicesContext = createContext<Services | null>(null);

/** The result keeps its identity for as long as the app runs. */
export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices was called outside AppRoot');
  return services;
}
