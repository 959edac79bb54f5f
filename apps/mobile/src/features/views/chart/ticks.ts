import { DAY_SEC, HOUR_SEC, MINUTE_SEC, SECOND_MS } from '@meanwhile/core';

export type Tick = { atSec: number; startsDay: boolean };

const INTERVALS_SEC = [
  [1, 5, 15, 30],
  [1, 2, 5, 10, 15, 30].map((minutes) => minutes * MINUTE_SEC),
  [1, 2, 3, 6, 12].map((hours) => hours * HOUR_SEC),
].flat();

type Axis = {
  fromSec: number;
  untilSec: number;
  /** The least time between two ticks that leaves room for a label. */
  leastGapSec: number;
  /** With it, ticks fall on round times of the device's clock. Without, on round lengths. */
  originAt?: number;
};

export function ticksFor({ fromSec, untilSec, leastGapSec, originAt }: Axis): Tick[] {
  if (originAt === undefined) {
    return multiples(roundInterval(leastGapSec), fromSec, untilSec).map((atSec) => ({
      atSec,
      startsDay: atSec > 0 && atSec % DAY_SEC === 0,
    }));
  }

  const originSec = originAt / SECOND_MS;
  const intervalSec = roundInterval(Math.max(leastGapSec, MINUTE_SEC));
  return roundClockTimes(intervalSec, originSec + fromSec, originSec + untilSec).map(
    (epochSec) => ({
      atSec: epochSec - originSec,
      startsDay: (epochSec + zoneOffsetSec(epochSec)) % DAY_SEC === 0,
    })
  );
}

function roundInterval(leastSec: number): number {
  return INTERVALS_SEC.find((sec) => sec >= leastSec) ?? Math.ceil(leastSec / DAY_SEC) * DAY_SEC;
}

function multiples(interval: number, from: number, until: number): number[] {
  const first = Math.ceil(from / interval);
  const length = Math.floor(until / interval) - first + 1;
  return Array.from({ length }, (_, index) => (first + index) * interval);
}

/** In seconds since the epoch. */
function roundClockTimes(intervalSec: number, from: number, until: number): number[] {
  const offsetSec = zoneOffsetSec(from);
  const evenlySpaced = multiples(intervalSec, from + offsetSec, until + offsetSec).map(
    (clockSec) => clockSec - offsetSec
  );
  // When the clocks change, ticks more than an hour apart must shift with them to stay round.
  if (intervalSec <= HOUR_SEC) return evenlySpaced;
  return evenlySpaced.map((epochSec) => epochSec + offsetSec - zoneOffsetSec(epochSec));
}

function zoneOffsetSec(epochSec: number): number {
  return -new Date(epochSec * SECOND_MS).getTimezoneOffset() * MINUTE_SEC;
}
