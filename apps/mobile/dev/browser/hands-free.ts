import type { Services } from '../../src/services';
import type { LockScreen } from '../../src/services/lock-screen';
import { createRecordingNotifier } from '../recording-notifier';
import { createTypedSpeech } from '../typed-speech';

const disabledLockScreen: LockScreen = {
  start: () => Promise.reject(new Error('A browser has no lock screen')),
  update: async () => {},
  end: async () => {},
  activeIds: async () => [],
  onAction: () => {},
};

/** Try them in the console: `standIns.speech.hear('potatoes done')`, `standIns.notifier.alerts()`. */
export function createHandsFreeStandIns(): Pick<Services, 'notifier' | 'lockScreen' | 'speech'> {
  const standIns = { notifier: createRecordingNotifier(), speech: createTypedSpeech() };
  Object.assign(globalThis, { standIns });
  return { ...standIns, lockScreen: disabledLockScreen };
}
