import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import type { Services } from '../services';
import { deviceFiles } from './files';
import { createIdentities } from './identities';
import { createLiveActivities } from './lock-screen/live-activity';
import { createOngoingNotifications } from './lock-screen/ongoing-notification';
import { createAndroidNotifier } from './notifier/android-notifier';
import { createIosNotifier } from './notifier/ios-notifier';
import type { BuildSettings } from './settings';
import { createDeviceSpeech } from './speech';
import { splitStorage } from './split-storage';
import { AndroidTimePicker, IosTimePicker } from './TimePicker';
import { secureTokenStore } from './token-store';

export function createDeviceServices(settings: BuildSettings): Services {
  return {
    apiUrl: settings.apiUrl,
    storage: Platform.OS === 'ios' ? AsyncStorage : splitStorage(AsyncStorage),
    tokenStore: secureTokenStore,
    identities: createIdentities(settings),
    files: deviceFiles,
    notifier: Platform.OS === 'ios' ? createIosNotifier() : createAndroidNotifier(),
    lockScreen: Platform.OS === 'ios' ? createLiveActivities() : createOngoingNotifications(),
    speech: createDeviceSpeech(),
    TimePicker: Platform.OS === 'ios' ? IosTimePicker : AndroidTimePicker,
  };
}
