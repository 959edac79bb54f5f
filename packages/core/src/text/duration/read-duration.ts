import { HOUR_SEC, MINUTE_SEC } from '../../schedule';

export type Duration = { minSec?: number; maxSec?: number };

const UNIT_SEC: Record<string, number> = { s: 1, m: MINUTE_SEC, h: HOUR_SEC };

export function readDuration(text: string): Duration | undefined {
  const match = /(\d+)(?: to (\d+))? ?(?=s\b|sec|min|h\b|hour)(.)/.exec(text);
  if (!match) return undefined;
  const [, least, most = least, unit = ''] = match;
  const unitSec = UNIT_SEC[unit] ?? 1;
  return { minSec: Number(least) * unitSec, maxSec: Number(most) * unitSec };
}
