import type { ComponentType } from 'react';
import type { Files } from './files';
import type { KeyValueStorage } from './key-value-storage';
import type { TimePickerProps } from './time-picker';

/** All that the app needs from the device. An entry point hands it in. */
export type Services = {
  apiUrl: string;
  storage: KeyValueStorage;
  files: Files;
  TimePicker: ComponentType<TimePickerProps>;
};
