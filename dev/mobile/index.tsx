import '@expo/metro-runtime';
import { deviceServices } from '@/deviceServices';
import { registerApp } from '@/registerApp';
import { Platform } from 'react-native';
import { browserServices } from './fakes/browserServices';

const apiUrl: unknown = process.env.EXPO_PUBLIC_API_URL;
if (typeof apiUrl !== 'string') {
  throw new Error('EXPO_PUBLIC_API_URL is not set; start this project with `npm run dev` from the repository root');
}

registerApp({
  ...deviceServices,
  ...(Platform.OS === 'web' ? browserServices : {}),
  apiUrl,
});
