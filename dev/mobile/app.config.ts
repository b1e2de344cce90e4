import type { ExpoConfig } from 'expo/config';
import appJson from '../../mobile/app.json';

// Expo Go and the browser read no icon or splash from a build, and asset paths would not resolve from this directory.
const { icon, android, plugins, ...sharedConfig } = appJson.expo as ExpoConfig;
const { adaptiveIcon, ...androidConfig } = android ?? {};

const config: ExpoConfig = {
  ...sharedConfig,
  platforms: ['ios', 'android', 'web'],
  android: androidConfig,
  plugins: plugins?.filter(([name]) => name !== 'expo-splash-screen'),
  web: { output: 'single' },
};

export default config;
