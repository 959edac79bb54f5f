import { buildSchedule, dependencyNames, plannedStarts, stepNamed } from '../../test';
import type { Schedule } from '../schedule';
import type { Direction } from './lists';
import { moveStep } from './move-step';

function moved(schedule: Schedule, name: string, direction: Direction) {
  const result = moveStep(schedule, stepNamed(schedule, name), direction);
  if (!result.ok) throw new Error(`${name} couldn't move`);
  return result.schedule;
}

const chain = buildSchedule({
  A: { minutes: 1 },
  B: { minutes: 2, after: ['A'] },
  C: { minutes: 4, after: ['B'] },
  D: { minutes: 8, after: ['C'] },
});

test('a step moved up its chain happens earlier', () => {
  expect(plannedStarts(moved(chain, 'C', 'up'))).toEqual({ A: 0, C: 1, B: 5, D: 7 });
});

test('the first step moved down hands the start to the second', () => {
  expect(dependencyNames(moved(chain, 'A', 'down'))).toEqual({
    B: [],
    A: ['B'],
    C: ['A'],
    D: ['C'],
  });
});

test('a step at the end of its track moves no further', () => {
  expect(moved(chain, 'A', 'up')).toBe(chain);
  expect(moved(chain, 'D', 'down')).toBe(chain);
});

test('a moved step takes its links to other tracks along', () => {
  const schedule = buildSchedule({
    Preheat: { minutes: 15, track: 'Oven' },
    Whip: { minutes: 5 },
    Bake: { minutes: 20, after: ['Whip', 'Preheat'] },
  });

  expect(dependencyNames(moved(schedule, 'Bake', 'up'))).toMatchObject({
    Bake: ['Preheat'],
    Whip: ['Bake'],
  });
});

test('steps that are not chained only trade turns', () => {
  const schedule = buildSchedule({
    Pie: { minutes: 20, uses: ['Oven'] },
    Bread: { minutes: 30, uses: ['Oven'] },
  });

  const swapped = moved(schedule, 'Bread', 'up');

  expect(plannedStarts(swapped)).toEqual({ Bread: 0, Pie: 30 });
  expect(dependencyNames(swapped)).toEqual({ Bread: [], Pie: [] });
});

test('a move that would make a cycle by way of another track is refused', () => {
  const schedule = buildSchedule({
    Roast: { minutes: 60 },
    Gravy: { minutes: 10, after: ['Roast'], track: 'Sauce' },
    Serve: { minutes: 5, after: ['Roast', 'Gravy'] },
  });

  expect(moveStep(schedule, stepNamed(schedule, 'Serve'), 'up')).toMatchObject({
    ok: false,
    earlier: { name: 'Roast' },
    later: { name: 'Serve' },
  });
});
