import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Services } from '../../src/services';
import { browserFiles } from './files';
import { BrowserTimePicker } from './TimePicker';

export function createBrowserServices(apiUrl: string): Services {
  return {
    apiUrl,
    storage: AsyncStorage,
    files: browserFiles,
    TimePicker: BrowserTimePicker,
  };
}
