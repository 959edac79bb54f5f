import { buildSchedule, roastDinner, stepNamed } from '../../test';
import type { Schedule } from '../schedule';
import { planSchedule } from './plan-schedule';
import { resourceUsage } from './resource-usage';

const ovenUsage = (schedule: Schedule, times = planSchedule(schedule).steps) =>
  resourceUsage(schedule, times)[0];

const dinner = roastDinner();
const bake = { minutes: 20, uses: ['Oven'] };
const threeBakes = buildSchedule({ Pie: bake, Tart: bake, Flan: bake });

test('a new segment begins whenever the holders change', () => {
  const roast = stepNamed(dinner, 'Roast').id;
  const potatoes = stepNamed(dinner, 'Potatoes').id;
  expect(ovenUsage(dinner)?.segments).toEqual([
    { startSec: 15 * 60, endSec: 60 * 60, amount: 1, stepIds: [roast] },
    { startSec: 60 * 60, endSec: 90 * 60, amount: 2, stepIds: [roast, potatoes] },
    { startSec: 90 * 60, endSec: 105 * 60, amount: 1, stepIds: [potatoes] },
  ]);
});

test('the peak is the most that is in use at once', () => {
  expect(ovenUsage(dinner)?.peak).toBe(2);
});

test('the busy share leaves out the idle time', () => {
  expect(ovenUsage(dinner)?.busyShare).toBeCloseTo(90 / 105);
});

test('the waits of all steps in the queue add up', () => {
  expect(ovenUsage(threeBakes)?.waitSec).toBe((20 + 40) * 60);
});

test('being held back doesn’t count as waiting', () => {
  expect(ovenUsage(dinner)?.waitSec).toBe(0);
});

test('forced starts take the peak past the capacity', () => {
  const allAtOnce = threeBakes.steps.map(({ id }) => ({ stepId: id, startSec: 0, endSec: 1200 }));
  expect(ovenUsage(threeBakes, allAtOnce)?.peak).toBe(3);
});

test('a resource that no step uses is idle', () => {
  const schedule = buildSchedule({}, { capacities: { Oven: 1 } });
  expect(ovenUsage(schedule)).toMatchObject({ segments: [], peak: 0, busyShare: 0, waitSec: 0 });
});
