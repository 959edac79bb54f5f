export const MINUTE_SEC = 60;
export const HOUR_SEC = 60 * MINUTE_SEC;
export const DAY_SEC = 24 * HOUR_SEC;

export const LIMITS = {
  tracks: 20,
  steps: 300,
  resources: 50,
  dependencies: 6000,
  /** The longest step, lag or wait. */
  lengthSec: 30 * DAY_SEC,
  capacity: 9999,
  titleChars: 80,
  trackNameChars: 40,
  stepNameChars: 120,
  resourceNameChars: 40,
  settingChars: 40,
  notesChars: 2000,
  scheduleNotesChars: 20_000,
  sourceRefChars: 200,
  bytes: 1_000_000,
} as const;
