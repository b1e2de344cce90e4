import { createContext, use } from 'react';
import type { Camera } from '@/lib/device/camera';
import type { Clipboard } from '@/lib/device/clipboard';
import type { Connectivity } from '@/lib/device/connectivity';
import type { Display } from '@/lib/device/display';
import type { Haptics } from '@/lib/device/haptics';
import type { Linking } from '@/lib/device/linking';
import type { LocationService } from '@/lib/device/location';
import type { Printer } from '@/lib/device/printer';
import type { PushGateway } from '@/lib/device/pushGateway';
import type { ShareSheet } from '@/lib/device/shareSheet';
import type { PointsMapView } from '@/lib/map/pointsMapView';

/** Everything outside the app that it depends on. Each entry point chooses the implementations. */
export interface Services {
  apiUrl: string;
  camera: Camera;
  clipboard: Clipboard;
  connectivity: Connectivity;
  display: Display;
  haptics: Haptics;
  linking: Linking;
  location: LocationService;
  PointsMapView: PointsMapView;
  printer: Printer;
  pushGateway: PushGateway;
  shareSheet: ShareSheet;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) {
    throw new Error('useServices was called outside AppProviders');
  }
  return services;
}
