import { freeStretches, SECOND_MS } from '@meanwhile/core';
import { isSameDay } from 'date-fns/isSameDay';
import type { Slot, Timetable } from '../timetable';

export type ItineraryRow = { key: string; at: number } & (
  | { kind: 'day' }
  | { kind: 'step'; slot: Slot }
  | { kind: 'now' }
  | { kind: 'free'; untilAt: number }
);

/**
 * The steps by their start, under day headings. A live run adds the present and its free stretches.
 * A plan with no usual time starts now.
 */
export function itineraryRows(timetable: Timetable, now: number): ItineraryRow[] {
  const { originAt = now } = timetable;
  const steps = timetable.slots.map((slot): ItineraryRow => {
    const at = Math.round(originAt + slot.startSec * SECOND_MS);
    return { kind: 'step', key: slot.stepId, at, slot };
  });
  const rows = [...steps, ...liveRows(timetable, now)];
  return underDayHeadings(rows.sort((a, b) => a.at - b.at || tieRank(a) - tieRank(b)));
}

function liveRows({ schedule, live }: Timetable, now: number): ItineraryRow[] {
  if (!live) return [];
  // While a run is paused, nobody knows when a free stretch would end.
  if (live.state === 'paused') return [{ kind: 'now', key: 'now', at: live.at }];

  const at = Math.max(live.at, now);
  const stretches = freeStretches(schedule, live.steps, at);
  return [
    { kind: 'now', key: 'now', at },
    ...stretches.map(({ fromAt, untilAt }): ItineraryRow => ({
      kind: 'free',
      key: `free ${untilAt}`,
      at: fromAt,
      untilAt,
    })),
  ];
}

/** At one instant: steps that have begun, the present, steps that haven't, then a free stretch. */
function tieRank(row: ItineraryRow): number {
  if (row.kind !== 'step') return row.kind === 'now' ? 1 : 3;
  return row.slot.phase === 'waiting' || row.slot.phase === 'ready' ? 2 : 0;
}

function underDayHeadings(rows: ItineraryRow[]): ItineraryRow[] {
  return rows.flatMap((row, index): ItineraryRow[] => {
    const before = rows[index - 1];
    if (before && isSameDay(before.at, row.at)) return [row];
    return [{ kind: 'day', key: `day ${row.key}`, at: row.at }, row];
  });
}
