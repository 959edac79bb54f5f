import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.meanwhile.mobile';

const config: ExpoConfig = {
  name: 'Meanwhile',
  slug: 'meanwhile',
  version: '0.1.0',
  scheme: 'meanwhile',
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#0d1020',
    },
  },
  plugins: [
    'expo-router',
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 120,
        backgroundColor: '#f8fafd',
        dark: { backgroundColor: '#05060f' },
      },
    ],
  ],
  extra: { apiUrl: process.env.API_URL },
};

export default config;
