export const HALF_DAY_MINUTES = 12 * 60;
const DAY_MINUTES = 2 * HALF_DAY_MINUTES;

/** Minutes since midnight as "HH:MM". A time before midnight falls on the day before. */
export function timeOfDay(minutes: number): string {
  const inDay = minutesUntil(0, Math.floor(minutes));
  return [Math.floor(inDay / 60), inDay % 60].map((part) => `${part}`.padStart(2, '0')).join(':');
}

/** How long it is from one time of day until the next time that the clock shows another. */
export function minutesUntil(from: number, to: number): number {
  return (((to - from) % DAY_MINUTES) + DAY_MINUTES) % DAY_MINUTES;
}

/** As `minutesUntil`, but a time a few hours earlier is before the other, and not on the next day. */
export function minutesAfter(from: number, to: number): number {
  const minutes = minutesUntil(from, to);
  return to < from && minutes > HALF_DAY_MINUTES ? to - from : minutes;
}
