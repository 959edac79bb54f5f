import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Services } from '../../src/services';
import { standInIdentities } from '../stand-in-identities';
import { browserFiles } from './files';
import { createHandsFreeStandIns } from './hands-free';
import { BrowserTimePicker } from './TimePicker';
import { browserTokenStore } from './token-store';

export function createBrowserServices(apiUrl: string): Services {
  return {
    apiUrl,
    storage: AsyncStorage,
    tokenStore: browserTokenStore,
    identities: standInIdentities,
    files: browserFiles,
    ...createHandsFreeStandIns(),
    TimePicker: BrowserTimePicker,
  };
}
