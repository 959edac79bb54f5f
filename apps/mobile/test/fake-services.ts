import { createRecordingNotifier } from '../dev/recording-notifier';
import { createTypedSpeech } from '../dev/typed-speech';
import type { Services } from '../src/services';
import { createFakeIdentities } from './fake-identities';
import { createFakeLockScreen } from './fake-lock-screen';
import { FakeTimePicker } from './FakeTimePicker';
import { createMemoryStorage, createMemoryTokenStore } from './memory-storage';

export type FakeServices = ReturnType<typeof createFakeServices>;

export function createFakeServices() {
  return {
    apiUrl: 'http://api.invalid',
    storage: createMemoryStorage(),
    tokenStore: createMemoryTokenStore(),
    identities: createFakeIdentities(),
    files: {
      shareText: jest.fn(async () => {}),
      shareJsonFile: jest.fn(async () => {}),
      pickFile: jest.fn(),
    },
    notifier: createRecordingNotifier(),
    lockScreen: createFakeLockScreen(),
    speech: createTypedSpeech(),
    TimePicker: FakeTimePicker,
  } satisfies Services;
}
