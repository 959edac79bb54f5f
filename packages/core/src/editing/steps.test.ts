import { buildSchedule, dependencyNames, newId, stepNamed } from '../../test';
import { addStep, changeStep, deleteStep, duplicateStep } from './steps';

const dinner = buildSchedule({
  Prep: { minutes: 15 },
  Roast: { minutes: 75, after: ['Prep'] },
  Carve: { minutes: 5, after: ['Roast'], lag: 10 },
  Gravy: { minutes: 8, after: ['Roast'], track: 'Sauce' },
});
const roast = stepNamed(dinner, 'Roast');

test('a new step waits for the last one in its own track', () => {
  const added = addStep(dinner, { id: newId(), trackId: roast.trackId, name: 'Serve' });

  expect(dependencyNames(added).Serve).toEqual(['Carve']);
});

test('the first step of a track waits for nothing', () => {
  const empty = { ...dinner, steps: [] };

  const added = addStep(empty, { id: newId(), trackId: roast.trackId, name: 'Shop' });

  expect(dependencyNames(added)).toEqual({ Shop: [] });
});

test('changing a step leaves the others as the very same objects', () => {
  const changed = changeStep(dinner, roast.id, { durationSec: 60 });

  expect(changed.steps.filter((step) => !dinner.steps.includes(step))).toEqual([
    { ...roast, durationSec: 60 },
  ]);
});

test('a duplicate joins the chain straight after its original', () => {
  const copyId = newId();

  const duplicated = changeStep(duplicateStep(dinner, roast, copyId), copyId, { name: 'Copy' });

  expect(Object.entries(dependencyNames(duplicated))).toEqual([
    ['Prep', []],
    ['Roast', ['Prep']],
    ['Copy', ['Roast']],
    ['Carve', ['Copy']],
    ['Gravy', ['Roast']],
  ]);
});

test('deleting a step links its neighbours, in every track', () => {
  expect(dependencyNames(deleteStep(dinner, roast.id))).toEqual({
    Prep: [],
    Carve: ['Prep'],
    Gravy: ['Prep'],
  });
});

test('a step keeps its lag when the step before it is deleted', () => {
  const carve = stepNamed(deleteStep(dinner, roast.id), 'Carve');

  expect(carve.dependencies).toMatchObject([{ lagSec: 600 }]);
});

test('deleting one of two steps that wait for each other frees the other', () => {
  const cycle = buildSchedule({ A: { minutes: 1, after: ['B'] }, B: { minutes: 1, after: ['A'] } });

  expect(dependencyNames(deleteStep(cycle, stepNamed(cycle, 'B').id))).toEqual({ A: [] });
});
