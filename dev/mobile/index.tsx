import '@expo/metro-runtime';
import { deviceServices } from '@/deviceServices';
import { registerApp } from '@/registerApp';
import { Platform } from 'react-native';
import { browserServices } from './fakes/browserServices';
import { createPollingPushGateway } from './fakes/pushGateway';

const lanApiUrl: unknown = process.env.EXPO_PUBLIC_API_URL;
if (typeof lanApiUrl !== 'string') {
  throw new Error('EXPO_PUBLIC_API_URL is not set; start this project with `npm run dev` from the repository root');
}

const isBrowser = Platform.OS === 'web';
// A phone needs the LAN address. A browser reaches the API on the host that served the preview.
const apiUrl = isBrowser ? `http://${window.location.hostname}:${new URL(lanApiUrl).port}` : lanApiUrl;

registerApp({
  ...deviceServices,
  ...(isBrowser ? browserServices : {}),
  apiUrl,
  pushGateway: createPollingPushGateway(apiUrl),
});
