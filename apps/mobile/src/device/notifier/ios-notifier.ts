import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';
import { Linking } from 'react-native';
import type { Notifier } from '../../services/notifier';
import { followKeptTaps } from '../kept-taps';
import { createExpoNotifier, refusalOf } from './expo-notifier';

export function createIosNotifier(): Notifier {
  return {
    ...createExpoNotifier(),

    async access() {
      const permissions = await getPermissionsAsync();
      return refusalOf(permissions) ?? (permissions.ios?.allowsSound ? 'granted' : 'silent');
    },

    async requestAccess(present) {
      if (present !== 'unasked') return Linking.openSettings();
      await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    },

    onAction: (listener) => followKeptTaps('alert', listener),
  };
}
