import { z } from 'zod';
import type { Disk } from './disk';
import { createSingleRecord, type SingleRecord } from './single-record';

const accountSettingsShape = z.object({ voiceEnabled: z.boolean(), notifyEnabled: z.boolean() });

const shape = accountSettingsShape.extend({
  spokenCuesEnabled: z.boolean(),
  /** The account's settings as the server last had them. What differs was changed here. */
  synced: accountSettingsShape,
  /** Whose those are. They outlast a sign-in that the server ends, as the queue does. */
  userId: z.string().optional(),
});

export type Preferences = z.infer<typeof shape>;

const USUAL = { voiceEnabled: true, notifyEnabled: true };

/** The settings that follow an account, as they are without one. */
export const GUEST_SETTINGS = { ...USUAL, synced: USUAL, userId: undefined };

export function createPreferences(disk: Disk): SingleRecord<Preferences> {
  const initial = { ...GUEST_SETTINGS, spokenCuesEnabled: false };
  return createSingleRecord(disk, { name: 'preferences', format: 1, shape }, initial);
}
