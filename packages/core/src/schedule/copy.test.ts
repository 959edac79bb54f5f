import fc from 'fast-check';
import { anySchedule, buildSchedule, newId, stepNamed } from '../../test';
import { copySchedule } from './copy';
import { findProblems } from './validate';

const dinner = buildSchedule({
  Prep: { minutes: 10 },
  Roast: { minutes: 20, after: ['Prep'], uses: ['Oven'] },
});

test('a copy shares no id with its original', () => {
  const copy = JSON.stringify(copySchedule(dinner, newId));
  const items = [dinner, ...dinner.tracks, ...dinner.resources, ...dinner.steps];
  expect(items.filter(({ id }) => copy.includes(id))).toEqual([]);
});

test('a copied step waits for the copy of its dependency', () => {
  const copy = copySchedule(dinner, newId);
  expect(stepNamed(copy, 'Roast').dependencies).toMatchObject([
    { fromStepId: stepNamed(copy, 'Prep').id },
  ]);
});

test('a copy of a valid schedule is valid', () => {
  fc.assert(
    fc.property(anySchedule, (schedule) => findProblems(copySchedule(schedule, newId)).length === 0)
  );
});
