import { z } from 'zod';
import type { Disk } from './disk';
import { createSingleRecord, type SingleRecord } from './single-record';

const shape = z.object({ seen: z.boolean() });

/** Whether this install has had its first Sign-in screen. */
export type Welcome = SingleRecord<z.infer<typeof shape>>;

export function createWelcome(disk: Disk): Welcome {
  return createSingleRecord(disk, { name: 'welcome', format: 1, shape }, { seen: false });
}
