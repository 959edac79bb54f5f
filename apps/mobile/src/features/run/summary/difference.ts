import { formatLength } from '@meanwhile/core';
import { t } from '../../../i18n';
import type { Tone } from '../../../theme/use-theme';

/** Actual less planned: "+4 min", "−30 s" or "As planned". */
export function describeDifference(differenceSec: number): { value: string; tone: Tone } {
  if (Math.abs(differenceSec) < 1) return { value: t('run.summary.asPlanned'), tone: 'muted' };
  const length = formatLength(Math.abs(differenceSec));
  return differenceSec > 0
    ? { value: t('run.summary.longer', { length }), tone: 'attention' }
    : { value: t('run.summary.shorter', { length }), tone: 'done' };
}
