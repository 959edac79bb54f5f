import { formatLength, SECOND_MS } from '@meanwhile/core';
import { t } from '../../i18n';
import { nameOf } from '../../i18n/names';
import { formatMoment, formatPeriod } from '../../i18n/time';
import { describeLength } from '../../i18n/wording';
import { isOver, type Slot } from './timetable';

type Span = { startSec: number; endSec: number };

export function formatOffset(offsetSec: number): string {
  return offsetSec === 0 ? t('views.chart.zero') : formatLength(offsetSec);
}

/** "18:00 to 18:20", or "0 min to 20 min" where the start has no clock time. */
export function formatSpan({ startSec, endSec }: Span, originAt: number | undefined): string {
  const isMoment = startSec === endSec;
  if (originAt === undefined) {
    const start = formatOffset(startSec);
    if (isMoment) return t('views.step.moment', { time: start });
    return t('common.span', { start, end: formatOffset(endSec) });
  }
  const startAt = originAt + startSec * SECOND_MS;
  if (isMoment) return t('views.step.moment', { time: formatMoment(startAt, Date.now()) });
  return formatPeriod(startAt, originAt + endSec * SECOND_MS, Date.now());
}

export function formatSlotLength(slot: Slot): string {
  const isEstimate = slot.step.variable && !isOver(slot);
  return describeLength({ durationSec: slot.lengthSec, variable: isEstimate });
}

/** All that a step's bar shows, for screen readers: "Roast, 10 min to 30 min, Main, Running". */
export function describeSlot(slot: Slot, originAt: number | undefined): string {
  const { step, track, phase } = slot;
  return [
    nameOf(step),
    formatSpan(slot, originAt),
    nameOf(track),
    step.manualStart && t('views.step.manual'),
    step.variable && t('views.step.variable'),
    phase && t(`views.phase.${phase}`),
  ]
    .filter(Boolean)
    .join(', ');
}
