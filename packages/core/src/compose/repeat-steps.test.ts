import fc from 'fast-check';
import {
  accepted,
  anySchedule,
  buildSchedule,
  dependencyNames,
  newId,
  stepNamed,
} from '../../test';
import type { Schedule } from '../schedule';
import { repeatSteps } from './repeat-steps';

function repeat(schedule: Schedule, names: string[], { times = 2, dropLastRest = false } = {}) {
  const stepIds = names.map((name) => stepNamed(schedule, name).id);
  return repeatSteps(schedule, { stepIds, times, dropLastRest }, newId);
}

const intervals = buildSchedule({
  Jog: { minutes: 10 },
  Sprint: { minutes: 1, after: ['Jog'] },
  Rest: { minutes: 2, after: ['Sprint'], maxWait: 0 },
  Stretch: { minutes: 5, after: ['Rest'] },
});

test('rounds follow one another, between what came before and what came after', () => {
  expect(dependencyNames(accepted(repeat(intervals, ['Sprint', 'Rest'])))).toEqual({
    Jog: [],
    'Sprint (1)': ['Jog'],
    'Rest (1)': ['Sprint (1)'],
    'Sprint (2)': ['Rest (1)'],
    'Rest (2)': ['Sprint (2)'],
    Stretch: ['Rest (2)'],
  });
});

test('without the last rest, what came after follows the last effort', () => {
  const repeated = accepted(repeat(intervals, ['Sprint', 'Rest'], { dropLastRest: true }));
  expect(Object.entries(dependencyNames(repeated)).slice(-2)).toEqual([
    ['Sprint (2)', ['Rest (1)']],
    ['Stretch', ['Sprint (2)']],
  ]);
});

test('a round of one step has no rest to leave out', () => {
  const repeated = accepted(repeat(intervals, ['Sprint'], { dropLastRest: true }));
  expect(dependencyNames(repeated).Rest).toEqual(['Sprint (2)']);
});

test('the first round keeps its ids', () => {
  const repeated = accepted(repeat(intervals, ['Sprint']));
  expect(stepNamed(repeated, 'Sprint (1)').id).toBe(stepNamed(intervals, 'Sprint').id);
});

test('a longest wait inside the round is in every round', () => {
  const repeated = accepted(repeat(intervals, ['Sprint', 'Rest']));
  expect(stepNamed(repeated, 'Rest (2)').dependencies).toMatchObject([{ maxWaitSec: 0 }]);
});

test('a round of parallel steps waits for the whole round before', () => {
  const partners = buildSchedule({ Row: { minutes: 3 }, Plank: { minutes: 1 } });
  const repeated = accepted(repeat(partners, ['Row', 'Plank']));
  expect(dependencyNames(repeated)['Plank (2)']).toEqual(['Row (1)', 'Plank (1)']);
});

test('a step between the chosen ones happens once, in the first round', () => {
  expect(dependencyNames(accepted(repeat(intervals, ['Jog', 'Rest'])))).toMatchObject({
    Sprint: ['Jog (1)'],
    'Rest (1)': ['Sprint'],
    'Rest (2)': ['Jog (2)'],
  });
});

test('a long name is shortened to make room for its number', () => {
  const name = 'a'.repeat(120);
  const repeated = accepted(repeat(buildSchedule({ [name]: { minutes: 1 } }), [name]));
  expect(repeated.steps[1]?.name).toBe(`${'a'.repeat(115)}… (2)`);
});

test.each([
  [1, { code: 'tooSmall', field: 'times', limit: 2 }],
  [2.5, { code: 'malformed', field: 'times' }],
  [1e9, { code: 'tooMany', field: 'steps', limit: 300 }],
])('repeating %d times is refused', (times, problem) => {
  expect(repeat(intervals, ['Sprint'], { times })).toMatchObject({ problems: [problem] });
});

test('repeating no steps is refused', () => {
  expect(repeat(intervals, [])).toMatchObject({ problems: [{ code: 'empty', field: 'steps' }] });
});

test('repeating any choice of steps gives a valid schedule', () => {
  const anyChoice = anySchedule.chain((schedule) => {
    const names = schedule.steps.map((step) => step.name);
    return fc.tuple(fc.constant(schedule), fc.subarray(names, { minLength: 1 }));
  });
  fc.assert(
    fc.property(anyChoice, fc.boolean(), ([schedule, names], dropLastRest) => {
      expect(repeat(schedule, names, { times: 3, dropLastRest })).toMatchObject({ ok: true });
    }),
    { numRuns: 300 }
  );
});
