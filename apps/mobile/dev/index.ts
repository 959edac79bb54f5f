import '@expo/metro-runtime';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { startApp } from '../src/runtime/start-app';
import { standInIdentities } from './stand-in-identities';

// The dev server runs on the same computer as Metro, wherever the app itself is.
const apiUrlOn = (host: string): string =>
  `http://${host}:${process.env.EXPO_PUBLIC_API_PORT ?? 4000}`;

// Each side is loaded only where it runs: native modules fail in a browser on import.
if (Platform.OS === 'web') {
  const { createBrowserServices }: typeof import('./browser') = require('./browser');
  startApp(createBrowserServices(apiUrlOn(location.hostname)));
} else {
  const { createDeviceServices }: typeof import('../src/device') = require('../src/device');
  const metro = new URL(`http://${Constants.expoConfig?.hostUri}`);
  const device = createDeviceServices({ apiUrl: apiUrlOn(metro.hostname) });
  startApp({ ...device, identities: standInIdentities });
}
