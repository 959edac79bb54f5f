import { type Anchor, HOUR_SEC } from '../schedule';
import { SECOND_MS } from './schema';

/** The instant at which the user wants a run to start, or to finish. */
export type TargetTime = { kind: Anchor['kind']; at: number };

export type StartOffer = {
  /** With `dueAt`, what `startRun` takes. */
  at: number;
  dueAt: number;
  endAt: number;
  /** False when it is too late for the target, and this is the earliest start instead. */
  meetsTarget: boolean;
};

/** Someone who opens a 7:00 workout at 7:05 is late for today's, not early for tomorrow's. */
const STILL_TODAY_SEC = HOUR_SEC;

/** Someone who opens a 16-hour brisket an hour before dinner means tomorrow's dinner. */
const LATEST_FINISH_SEC = 6 * HOUR_SEC;

/** Reads an anchor's "HH:MM". */
export function minutesSinceMidnight(time: string): number {
  const [hours = 0, minutes = 0] = time.split(':').map(Number);
  return hours * 60 + minutes;
}

/** The coming instant that an anchor means, in the device's time zone. */
export function anchorTarget({ kind, time }: Anchor, totalSec: number, now: number): TargetTime {
  const minutes = minutesSinceMidnight(time);
  const leadSec = kind === 'finish' ? totalSec : 0;
  const earliestSec = Math.max(-STILL_TODAY_SEC, leadSec - LATEST_FINISH_SEC);
  const earliest = new Date(now + earliestSec * SECOND_MS);
  const onDay = (day: number): number =>
    new Date(earliest.getFullYear(), earliest.getMonth(), day, 0, minutes).getTime();

  const sameDayAt = onDay(earliest.getDate());
  return { kind, at: sameDayAt >= earliest.getTime() ? sameDayAt : onDay(earliest.getDate() + 1) };
}

/** When to start a schedule of this length so as to meet the target, or come nearest to it. */
export function offerStart(target: TargetTime, totalSec: number, now: number): StartOffer {
  const totalMs = totalSec * SECOND_MS;
  const wantedAt = target.kind === 'start' ? target.at : target.at - totalMs;
  const at = Math.max(wantedAt, now);
  return { at, dueAt: wantedAt + totalMs, endAt: at + totalMs, meetsTarget: at === wantedAt };
}
