import { formatLength, SECOND_MS } from '@meanwhile/core';
import { t } from '../../i18n';
import { formatMoment } from '../../i18n/time';
import { describeLength, nameOf } from '../../i18n/wording';
import { isOver, type Slot } from './timetable';

type Span = { startSec: number; endSec: number };

export function formatOffset(offsetSec: number): string {
  return offsetSec === 0 ? t('views.chart.zero') : formatLength(offsetSec);
}

/** "18:00 to 18:20", or "0 min to 20 min" where the start has no clock time. */
export function formatSpan({ startSec, endSec }: Span, originAt: number | undefined): string {
  const format = (offsetSec: number): string =>
    originAt === undefined
      ? formatOffset(offsetSec)
      : formatMoment(originAt + offsetSec * SECOND_MS, Date.now());
  return startSec === endSec
    ? t('views.step.moment', { time: format(startSec) })
    : t('views.step.span', { start: format(startSec), end: format(endSec) });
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
