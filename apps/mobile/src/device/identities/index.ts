import { Platform } from 'react-native';
import type { Identities } from '../../services/identities';
import type { BuildSettings } from '../settings';
import { appleProvider } from './apple';
import { createGoogleProvider } from './google';

export function createIdentities(settings: BuildSettings): Identities {
  const { googleWebClientId: webClientId, googleIosClientId: iosClientId } = settings;
  const isIos = Platform.OS === 'ios';
  const hasGoogle = webClientId && (!isIos || iosClientId);
  return {
    google: hasGoogle ? createGoogleProvider({ webClientId, iosClientId }) : undefined,
    apple: isIos ? appleProvider : undefined,
  };
}
