import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';

/** Opens the Editor on an empty schedule. Nothing is stored until its first edit. */
export function openBlankSchedule(): void {
  router.push(`/schedule/${randomUUID()}?blank=true`);
}
