import { formatEstimate, type ReadStep } from '@meanwhile/core';
import { t } from '../../../i18n';
import { joinFacts } from '../../../i18n/wording';

/** How long the steps take one after another. */
export function totalSecOf(steps: ReadStep[]): number {
  return steps.reduce((sum, { length }) => sum + length.durationSec, 0);
}

/** "7 steps · 45 min". */
export function describeSize(count: number, totalSec: number): string {
  return joinFacts([t('common.steps', { count }), formatEstimate(totalSec)]);
}
