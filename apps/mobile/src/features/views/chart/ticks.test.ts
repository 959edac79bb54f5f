/** @jest-environment ../../packages/core/test/new-york-environment.cjs */
import { ticksFor } from './ticks';

const HOUR = 3600;

const clockTimes = (originAt: number, axis) =>
  ticksFor({ fromSec: 0, originAt, ...axis }).map(({ atSec, startsDay }) => {
    const time = new Date(originAt + atSec * 1000).toTimeString().slice(0, 5);
    return startsDay ? `${time} new day` : time;
  });

test('ticks fall on the first round length that leaves room for a label', () => {
  const ticks = ticksFor({ fromSec: 100, untilSec: 1000, leastGapSec: 200 });

  expect(ticks.map((tick) => tick.atSec)).toEqual([300, 600, 900]);
});

test('a plan with no clock time starts a new day every 24 hours', () => {
  const ticks = ticksFor({ fromSec: 0, untilSec: 50 * HOUR, leastGapSec: 5 * HOUR });

  expect(ticks.filter((tick) => tick.startsDay).map((tick) => tick.atSec / HOUR)).toEqual([24, 48]);
});

test('a run that starts at an odd time has ticks at round clock times', () => {
  const originAt = Date.parse('2027-03-01T23:23:17-05:00');

  expect(clockTimes(originAt, { untilSec: HOUR, leastGapSec: 700 })).toEqual([
    '23:30',
    '23:45',
    '00:00 new day',
    '00:15',
  ]);
});

test('ticks stay round when the clocks go forward', () => {
  const originAt = Date.parse('2027-03-13T22:00:00-05:00');

  expect(clockTimes(originAt, { untilSec: 27 * HOUR, leastGapSec: 12 * HOUR })).toEqual([
    '00:00 new day',
    '12:00',
    '00:00 new day',
  ]);
});

test('a stretch that lies past the end has no ticks', () => {
  expect(ticksFor({ fromSec: 900, untilSec: 100, leastGapSec: 60 })).toEqual([]);
});
