import '@expo/metro-runtime';
import { createDeviceServices } from './src/device';
import { readBuildSettings } from './src/device/settings';
import { startApp } from './src/runtime/start-app';

startApp(createDeviceServices(readBuildSettings()));
