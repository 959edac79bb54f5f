import { DAY_SEC, HOUR_SEC, MINUTE_SEC } from './limits';

const ROUGH_FROM_SEC = 3 * MINUTE_SEC;

/** A length in its two largest units: "45 s", "1 min 30 s", "2 h 10", "3 d 4 h". */
export function formatLength(lengthSec: number): string {
  const seconds = Math.round(lengthSec);
  if (seconds < MINUTE_SEC) return `${seconds} s`;
  if (seconds < HOUR_SEC) return inUnits(seconds, 60, 'min', (rest) => `${rest} s`);

  const minutes = Math.round(seconds / MINUTE_SEC);
  if (seconds < 2 * DAY_SEC) return inUnits(minutes, 60, 'h', (rest) => `${rest}`.padStart(2, '0'));

  return inUnits(Math.round(seconds / HOUR_SEC), 24, 'd', (rest) => `${rest} h`);
}

/** An estimate of more than a few minutes is not known to the second, and shows none. */
export function formatEstimate(lengthSec: number): string {
  if (lengthSec < ROUGH_FROM_SEC) return formatLength(lengthSec);
  return formatLength(Math.round(lengthSec / MINUTE_SEC) * MINUTE_SEC);
}

function inUnits(
  amount: number,
  perUnit: number,
  unit: string,
  formatRest: (rest: number) => string
): string {
  const whole = `${Math.floor(amount / perUnit)} ${unit}`;
  const rest = amount % perUnit;
  return rest === 0 ? whole : `${whole} ${formatRest(rest)}`;
}
