import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import type { Services } from '../services';
import { deviceFiles } from './files';
import type { BuildSettings } from './settings';
import { AndroidTimePicker, IosTimePicker } from './TimePicker';

export function createDeviceServices({ apiUrl }: BuildSettings): Services {
  return {
    apiUrl,
    storage: AsyncStorage,
    files: deviceFiles,
    TimePicker: Platform.OS === 'ios' ? IosTimePicker : AndroidTimePicker,
  };
}
