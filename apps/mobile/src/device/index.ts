import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import type { Services } from '../services';
import { deviceFiles } from './files';
import type { BuildSettings } from './settings';
import { AndroidTimePicker, IosTimePicker } from './TimePicker';
import { secureTokenStore } from './token-store';

export function createDeviceServices({ apiUrl }: BuildSettings): Services {
  return {
    apiUrl,
    storage: AsyncStorage,
    tokenStore: secureTokenStore,
    files: deviceFiles,
    TimePicker: Platform.OS === 'ios' ? IosTimePicker : AndroidTimePicker,
  };
}
