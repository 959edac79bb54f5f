import { formatLength, type Schedule } from '@meanwhile/core';
import { t } from '../../../i18n';
import { nameOf, titleOf } from '../../../i18n/names';
import { formatClock, formatDate } from '../../../i18n/time';
import { describeTrackAndUses, joinFacts } from '../../../i18n/wording';
import { formatSlotLength } from '../slot-words';
import { isOver, type Slot, type Timetable } from '../timetable';
import { itineraryRows } from './itinerary-rows';

/** "20 min · Turkey · Oven 180 °C · 2 × Hands" */
export function formatParticulars(slot: Slot, schedule: Schedule): string {
  return joinFacts([formatSlotLength(slot), describeTrackAndUses(slot.step, schedule)]);
}

/** The itinerary for a message. It may be read on another day, so it says no "Today" or "Now". */
export function itineraryText(timetable: Timetable, now: number): string {
  const { schedule, totalSec } = timetable;
  const lines = itineraryRows({ ...timetable, live: undefined }, now).flatMap((row) => {
    if (row.kind !== 'step') return ['', formatDate(row.at)];
    const { slot } = row;
    const outcome = slot.phase && isOver(slot) ? ` – ${t(`views.phase.${slot.phase}`)}` : '';
    const particulars = formatParticulars(slot, schedule);
    const notes = slot.step.notes?.split('\n').filter(Boolean) ?? [];
    return [
      `${formatClock(row.at)}  ${nameOf(slot.step)} (${particulars})${outcome}`,
      ...notes.map((line) => `    ${line}`),
    ];
  });
  return [`${titleOf(schedule)} (${formatLength(totalSec)})`, ...lines].join('\n');
}
