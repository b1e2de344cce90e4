import { deviceCamera } from '@/components/camera';
import { VectorMap } from '@/components/map';
import type { Services } from '@/context/services';
import { clipboard } from '@/lib/device/clipboard';
import { connectivity } from '@/lib/device/connectivity';
import { display } from '@/lib/device/display';
import { haptics } from '@/lib/device/haptics';
import { linking } from '@/lib/device/linking';
import { location } from '@/lib/device/location';
import { printer } from '@/lib/device/printer';
import { disabledPushGateway } from '@/lib/device/pushGateway';
import { shareSheet } from '@/lib/device/shareSheet';

/** The implementations that run on a phone. */
export const deviceServices: Omit<Services, 'apiUrl'> = {
  camera: deviceCamera,
  clipboard,
  connectivity,
  display,
  haptics,
  linking,
  location,
  PointsMapView: VectorMap,
  printer,
  pushGateway: disabledPushGateway,
  shareSheet,
};
