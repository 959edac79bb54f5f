import { z } from 'zod';
import type { Disk } from './disk';
import { createSingleRecord, type SingleRecord } from './single-record';

const shape = z.object({
  voiceEnabled: z.boolean(),
  notifyEnabled: z.boolean(),
  spokenCuesEnabled: z.boolean(),
});

export type Preferences = z.infer<typeof shape>;

export function createPreferences(disk: Disk): SingleRecord<Preferences> {
  const initial = { voiceEnabled: true, notifyEnabled: true, spokenCuesEnabled: false };
  return createSingleRecord(disk, { name: 'preferences', format: 1, shape }, initial);
}
