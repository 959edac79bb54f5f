import type { ComponentType } from 'react';
import type { Files } from './files';
import type { Identities } from './identities';
import type { KeyValueStorage } from './key-value-storage';
import type { LockScreen } from './lock-screen';
import type { Notifier } from './notifier';
import type { Speech } from './speech';
import type { TimePickerProps } from './time-picker';
import type { TokenStore } from './token-store';

/** All that the app needs from the device. An entry point hands it in. */
export type Services = {
  apiUrl: string;
  storage: KeyValueStorage;
  tokenStore: TokenStore;
  identities: Identities;
  files: Files;
  notifier: Notifier;
  lockScreen: LockScreen;
  speech: Speech;
  TimePicker: ComponentType<TimePickerProps>;
};
