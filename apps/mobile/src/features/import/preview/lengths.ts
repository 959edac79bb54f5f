import { formatLength, type Length, MINUTE_SEC, type ReadStep } from '@meanwhile/core';
import { t } from '../../../i18n';
import { describeLength, joinFacts } from '../../../i18n/wording';

const REPEATED_UNIT = /^(\d+) (\w+)(–\d+ \2)$/;

/** How long the steps take one after another. */
export function totalSecOf(steps: ReadStep[]): number {
  return steps.reduce((sum, { length }) => sum + length.durationSec, 0);
}

/** In whole minutes, since the seconds in a sum of estimates mean nothing. */
export function formatTotal(totalSec: number): string {
  return formatLength(Math.ceil(totalSec / MINUTE_SEC) * MINUTE_SEC);
}

/** "7 steps · 45 min". */
export function describeSize(count: number, totalSec: number): string {
  return joinFacts([t('common.steps', { count }), formatTotal(totalSec)]);
}

/** A range as the text gave it, such as "30–35 min", and any other length as the Editor shows it. */
export function describeReadLength(length: Length): string {
  const { minSec, maxSec } = length;
  if (minSec === undefined || maxSec === undefined) return describeLength(length);
  return `${formatLength(minSec)}–${formatLength(maxSec)}`.replace(REPEATED_UNIT, '$1$3');
}
