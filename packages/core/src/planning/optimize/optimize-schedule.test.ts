import fc from 'fast-check';
import {
  anySchedule,
  buildSchedule,
  largeSchedule,
  planFaults,
  plannedMinutes,
  roastDinner,
} from '../../../test';
import type { Schedule } from '../../schedule';
import { planSchedule } from '../plan-schedule';
import { optimizeSchedule } from './optimize-schedule';

const options = { tries: 120, seed: 1 };
const busy = largeSchedule({ steps: 120, seed: 2 });
const roastBeforeCake = buildSchedule({
  Roast: { minutes: 60, uses: ['Oven'] },
  Cake: { minutes: 25, uses: ['Oven'] },
  Cool: { minutes: 45, after: ['Cake'] },
});

async function progressOf(schedule: Schedule, tries: number) {
  const progress: number[] = [];
  const keepGoing = (triesDone: number) => {
    progress.push(triesDone);
    return true;
  };
  await optimizeSchedule(schedule, { tries, seed: 1, keepGoing });
  return progress;
}

function forAnyOptimized(check: (before: Schedule, after: Schedule) => void) {
  return fc.asyncProperty(anySchedule, fc.integer(), async (schedule, seed) => {
    check(schedule, await optimizeSchedule(schedule, { ...options, seed }));
  });
}

test('a cake that must cool gets the oven first', async () => {
  const optimized = await optimizeSchedule(roastBeforeCake, options);
  expect([roastBeforeCake, optimized].map(plannedMinutes)).toEqual([130, 85]);
});

test('more tries find a shorter plan for a busy schedule', async () => {
  const quick = await optimizeSchedule(busy, { tries: 4, seed: 1 });
  const thorough = await optimizeSchedule(busy, { tries: 400, seed: 1 });
  expect(plannedMinutes(thorough)).toBeLessThan(plannedMinutes(quick));
});

test('the very same schedule comes back when no order is better', async () => {
  const dinner = roastDinner();
  expect(await optimizeSchedule(dinner, options)).toBe(dinner);
});

test('a schedule without steps comes back as it is', async () => {
  const empty = buildSchedule({});
  expect(await optimizeSchedule(empty, options)).toBe(empty);
});

test('the same seed and tries give the same order', async () => {
  expect(await optimizeSchedule(busy, options)).toEqual(await optimizeSchedule(busy, options));
});

test('the caller is asked before every try', async () => {
  expect(await progressOf(busy, 5)).toEqual([0, 1, 2, 3, 4]);
});

test('the search stops once no plan could be shorter', async () => {
  expect((await progressOf(roastBeforeCake, 5000)).length).toBeLessThan(10);
});

test('a search that is stopped gives the best order so far', async () => {
  const keepGoing = jest.fn(async (triesDone: number) => triesDone < 20);
  const optimized = await optimizeSchedule(busy, { ...options, keepGoing });
  expect(keepGoing).toHaveBeenLastCalledWith(20);
  expect(plannedMinutes(optimized)).toBeLessThan(plannedMinutes(busy));
});

test('optimizing changes nothing but the order', async () => {
  const withoutOrder = (schedule: Schedule) => ({
    ...schedule,
    steps: schedule.steps.map((step) => ({ ...step, order: 0 })),
  });
  await fc.assert(
    forAnyOptimized((before, after) => expect(withoutOrder(after)).toEqual(withoutOrder(before)))
  );
});

test('an optimized plan is never longer, and never misses more waits', async () => {
  await fc.assert(
    forAnyOptimized((before, after) => {
      const [was, is] = [planSchedule(before), planSchedule(after)];
      expect(is.totalSec).toBeLessThanOrEqual(was.totalSec);
      expect(is.missedWaits.length).toBeLessThanOrEqual(was.missedWaits.length);
    })
  );
});

test('an optimized plan breaks no dependency, capacity or setting', async () => {
  await fc.assert(forAnyOptimized((_, after) => expect(planFaults(after)).toEqual([])));
});
