import { type AccountChange, accountChangeSchema } from '@meanwhile/contracts';
import { isSame } from '@meanwhile/core';
import type { Preferences } from '../storage/preferences';
import type { SyncContext } from './context';

const NAMES = accountChangeSchema.keyof().options;

function changesSince(before: Preferences['synced'], now: Preferences): AccountChange {
  const changed = NAMES.filter((name) => now[name] !== before[name]);
  return Object.fromEntries(changed.map((name) => [name, now[name]]));
}

export function hasUnsyncedSettings(preferences: Preferences): boolean {
  return NAMES.some((name) => preferences[name] !== preferences.synced[name]);
}

/** Sends the settings that were changed here, and takes the account's for the rest. */
export async function syncSettings({ api, preferences }: SyncContext): Promise<void> {
  const before = preferences.getState();
  const { user } = hasUnsyncedSettings(before)
    ? await api.changeAccount(changesSince(before.synced, before))
    : await api.readAccount();

  const now = preferences.getState();
  const synced = { voiceEnabled: user.voiceEnabled, notifyEnabled: user.notifyEnabled };
  const next = { ...now, ...synced, ...changesSince(before, now), synced };
  if (!isSame(now, next)) await preferences.change(next);
}
