import fc from 'fast-check';
import { anySchedule, buildSchedule, plannedMinutes, roastDinner } from '../../../test';
import type { Schedule } from '../../schedule';
import { placingOrder } from '../placing-order';
import { toTasks } from '../task';
import { boundsOf } from './bounds';

const shortestMinutes = (schedule: Schedule) =>
  boundsOf(placingOrder(toTasks(schedule)), schedule.resources).shortestSec / 60;

test('no plan is shorter than the longest chain', () => {
  expect(shortestMinutes(roastDinner())).toBe(105);
});

test('no plan is shorter than a resource’s work, with what comes before and after it', () => {
  const schedule = buildSchedule({
    Mix: { minutes: 10 },
    Pie: { minutes: 20, after: ['Mix'], uses: ['Oven'] },
    Tart: { minutes: 20, after: ['Mix'], uses: ['Oven'] },
    Serve: { minutes: 5, after: ['Pie', 'Tart'] },
  });
  expect(shortestMinutes(schedule)).toBe(55);
});

test('no plan beats the bound', () => {
  fc.assert(
    fc.property(anySchedule, (schedule) => shortestMinutes(schedule) <= plannedMinutes(schedule))
  );
});
