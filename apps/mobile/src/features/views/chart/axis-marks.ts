import { DAY_SEC, SECOND_MS } from '@meanwhile/core';
import { t } from '../../../i18n';
import { formatClock, formatDay } from '../../../i18n/time';
import { type Box, MARGIN } from '../canvas/camera';
import { LABEL_PADDING, textWidth } from '../canvas/text-fit';
import { formatOffset } from '../slot-words';
import type { Timetable } from '../timetable';
import { type Tick, ticksFor } from './ticks';

/** The label is left out where it has no room. */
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
    const width = textWidth(label) * textScale + 2 * LABEL_PADDING;
    return { tick, label, x: tick.atSec * pointsPerSec, width };
  });

  // A day's long name among clock times takes the next label's room, and doesn't thin them all out.
  const times = marks.filter((mark) => !mark.tick.startsDay);
  const widest = Math.max(...(times.length > 0 ? times : marks).map((mark) => mark.width));
  if (widest > leastGap) return axisMarks(timetable, view, widest);

  const chartEnd = totalSec * pointsPerSec + MARGIN;
  return marks.map(({ tick, label, x, width }, index) => {
    const before = marks[index - 1];
    const isClear = x + width <= chartEnd && (!before || before.x + before.width <= x);
    return { ...tick, x, label: isClear ? label : undefined };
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
