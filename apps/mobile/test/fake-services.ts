import type { Services } from '../src/services';
import { FakeTimePicker } from './FakeTimePicker';
import { createMemoryStorage, createMemoryTokenStore } from './memory-storage';

export type FakeServices = ReturnType<typeof createFakeServices>;

export function createFakeServices() {
  return {
    apiUrl: 'http://api.invalid',
    storage: createMemoryStorage(),
    tokenStore: createMemoryTokenStore(),
    files: {
      shareText: jest.fn(async () => {}),
      shareJsonFile: jest.fn(async () => {}),
      pickFile: jest.fn(),
    },
    TimePicker: FakeTimePicker,
  } satisfies Services;
}
