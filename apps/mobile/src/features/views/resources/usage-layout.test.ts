import { timesByStepId } from '@meanwhile/core';
import { buildSchedule } from '@meanwhile/core/test';
import { planTimetable } from '../timetable';
import { layOutUsageLanes, usageBars, usageBlocks, usagesOf } from './usage-layout';

const timetable = planTimetable(
  buildSchedule(
    {
      Roast: { minutes: 30, uses: ['Oven'] },
      Peel: { minutes: 10, track: 'Sides' },
      Potatoes: { minutes: 20, track: 'Sides', after: ['Peel'], uses: ['Oven'] },
    },
    { capacities: { Mixer: 1, Oven: 2 } }
  )
);
const [oven] = layOutUsageLanes(usagesOf(timetable), 600, 1);

/** At one point a minute. */
const barsFrom = (x: number) =>
  usageBars(oven, timesByStepId(timetable.slots), {
    area: { x, y: 0, width: 100, height: 600 },
    pointsPerSec: 1 / 60,
  });

test('resources that no step uses come last', () => {
  expect(usagesOf(timetable).map((usage) => usage.resource.name)).toEqual(['Oven', 'Mixer']);
});

test("a bar's height is its share of the capacity", () => {
  expect(barsFrom(0).map((bar) => bar.height / oven.plotHeight)).toEqual([0.5, 1]);
});

test('bars outside the area are left out', () => {
  expect(barsFrom(15).map((bar) => bar.x)).toEqual([10]);
});

test('a step stays one block while another joins it', () => {
  expect(usageBlocks(oven, barsFrom(0))).toMatchObject([
    { x: 0, width: 30 },
    { x: 10, width: 20 },
  ]);
});
