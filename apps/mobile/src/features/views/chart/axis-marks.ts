import { DAY_SEC, SECOND_MS } from '@meanwhile/core';
import { t } from '../../../i18n';
import { formatClock, formatDay } from '../../../i18n/time';
import { type Box, MARGIN } from '../canvas/camera';
import { LABEL_PADDING, textWidth } from '../canvas/text-fit';
import { formatOffset } from '../slot-words';
import type { Timetable } from '../timetable';
import { type Tick, ticksFor } from './ticks';

/** The label is left out where the chart's end would cut it. */
export type AxisMark = Tick & { x: number; label?: string };

type View = { area: Box; pointsPerSec: number; textScale: number; now: number };

const LEAST_GAP = 48;

/** The closest round ticks in the area whose labels stay clear of each other. */
export function axisMarks(timetable: Timetable, view: View, leastGap = LEAST_GAP): AxisMark[] {
  const { totalSec, originAt } = timetable;
  const { area, pointsPerSec, textScale, now } = view;
  const marks = ticksFor({
    fromSec: Math.max(0, area.x / pointsPerSec),
    untilSec: Math.min(totalSec, (area.x + area.width) / pointsPerSec),
    leastGapSec: leastGap / pointsPerSec,
    originAt,
  }).map((tick) => {
    const label = labelOf(tick, originAt, now);
    return { tick, label, width: textWidth(label) * textScale + 2 * LABEL_PADDING };
  });

  const widest = Math.max(...marks.map((mark) => mark.width));
  if (widest > leastGap) return axisMarks(timetable, view, widest);

  return marks.map(({ tick, label, width }) => {
    const x = tick.atSec * pointsPerSec;
    return { ...tick, x, label: x + width <= totalSec * pointsPerSec + MARGIN ? label : undefined };
  });
}

function labelOf({ atSec, startsDay }: Tick, originAt: number | undefined, now: number): string {
  if (originAt === undefined) {
    if (startsDay) return t('views.chart.day', { number: atSec / DAY_SEC + 1 });
    return formatOffset(atSec % DAY_SEC);
  }
  const at = Math.round(originAt + atSec * SECOND_MS);
  return startsDay ? formatDay(at, now) : formatClock(at);
}
