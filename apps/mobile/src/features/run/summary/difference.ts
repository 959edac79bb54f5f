import { formatEstimate, MINUTE_SEC, type StepSummary } from '@meanwhile/core';
import { t } from '../../../i18n';
import type { Tone } from '../../../theme/use-theme';

/** Actual less planned: "+4 min", "−30 s" or "As planned". */
export function describeDifference(differenceSec: number): { value: string; tone: Tone } {
  if (Math.abs(differenceSec) < 1) return { value: t('run.summary.asPlanned'), tone: 'muted' };
  const length = formatEstimate(Math.abs(differenceSec));
  return differenceSec > 0
    ? { value: t('run.summary.longer', { length }), tone: 'attention' }
    : { value: t('run.summary.shorter', { length }), tone: 'done' };
}

/** Names the step that overran most, if any did by a minute or more. */
export function describeOverrun(steps: StepSummary[]): string | undefined {
  const mostSec = Math.max(...steps.map(({ differenceSec = 0 }) => differenceSec));
  const worst = steps.find(({ differenceSec }) => differenceSec === mostSec);
  if (!worst || mostSec < MINUTE_SEC) return undefined;
  return t('run.summary.overrun', { step: worst.step.name, length: formatEstimate(mostSec) });
}
