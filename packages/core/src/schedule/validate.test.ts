import fc from 'fast-check';
import { anySchedule, buildSchedule, largeSchedule, newId, stepNamed } from '../../test';
import { dependencyOn } from './create';
import { findProblems, parseSchedule } from './validate';

const toast = (fields = {}) => buildSchedule({ Toast: { minutes: 3, ...fields } });

test('a cycle names its steps and no others', () => {
  const schedule = buildSchedule({
    Serve: { minutes: 1, after: ['A'] },
    A: { minutes: 1, after: ['B'] },
    B: { minutes: 1, after: ['A'] },
  });
  expect(findProblems(schedule)).toMatchObject([
    { code: 'cycle', items: [{ name: 'A' }, { name: 'B' }] },
  ]);
});

test('a faulty step is found again each time that its draft is checked', () => {
  const draft = toast({ minutes: -1 });
  findProblems(draft);
  expect(findProblems(draft)).toMatchObject([{ code: 'tooSmall', items: [{ name: 'Toast' }] }]);
});

test('a step that waits for itself is a cycle', () => {
  expect(findProblems(toast({ after: ['Toast'] }))).toMatchObject([{ code: 'cycle' }]);
});

test('an empty title does not hide a cycle', () => {
  const draft = { ...toast({ after: ['Toast'] }), title: '  ' };
  expect(findProblems(draft).map((problem) => problem.code)).toEqual(['empty', 'cycle']);
});

test('a step may not use more of a resource than there is', () => {
  expect(findProblems(toast({ uses: ['Grill'], amount: 2 }))).toMatchObject([
    { code: 'overCapacity', limit: 1, items: [{ name: 'Toast' }, { name: 'Grill' }] },
  ]);
});

test('a variable step is not estimated below its minimum', () => {
  expect(findProblems(toast({ variable: true, least: 4 }))).toMatchObject([
    { code: 'belowMinimum' },
  ]);
});

test('a variable step is not estimated above its maximum', () => {
  expect(findProblems(toast({ variable: true, most: 2 }))).toMatchObject([
    { code: 'aboveMaximum' },
  ]);
});

test('a problem with a field names the step that holds it', () => {
  expect(findProblems(toast({ notes: 'x'.repeat(2001) }))).toMatchObject([
    { code: 'tooLong', field: 'notes', limit: 2000, items: [{ name: 'Toast' }] },
  ]);
});

test.each([
  ['steps', 300, largeSchedule({ steps: 301 })],
  ['tracks', 20, largeSchedule({ steps: 21, tracks: 21 })],
])('too many %s are refused with the limit of %d', (field, limit, schedule) => {
  expect(findProblems(schedule)).toMatchObject([{ code: 'tooMany', field, limit }]);
});

test('more than 6,000 dependencies are refused', () => {
  const schedule = largeSchedule({ steps: 120 });
  schedule.steps.forEach((step, index) => {
    step.dependencies = schedule.steps.slice(0, index).map(({ id }) => dependencyOn(id));
  });
  expect(findProblems(schedule)).toMatchObject([{ code: 'tooMany', limit: 6000 }]);
});

test('the size limit counts bytes, not characters', () => {
  const schedule = largeSchedule();
  for (const step of schedule.steps) step.notes = '鍋'.repeat(1500);
  expect(findProblems(schedule)).toMatchObject([{ code: 'oversized' }]);
});

test('a dependency on a missing step is a broken link', () => {
  const schedule = toast();
  stepNamed(schedule, 'Toast').dependencies = [dependencyOn(newId())];
  expect(findProblems(schedule)).toMatchObject([{ code: 'brokenLink', field: 'dependencies' }]);
});

test('two steps may not share an id', () => {
  const schedule = buildSchedule({ A: { minutes: 1 }, B: { minutes: 1 } });
  stepNamed(schedule, 'B').id = stepNamed(schedule, 'A').id;
  expect(findProblems(schedule)).toMatchObject([{ code: 'repeated', field: 'id' }]);
});

test('parsing drops stray spaces and characters that cannot be stored', () => {
  const parsed = parseSchedule({ ...toast(), title: ' Tea\0 🍵\ud83d ' });
  expect(parsed).toMatchObject({ schedule: { title: 'Tea 🍵' } });
});

test('every generated schedule is valid', () => {
  fc.assert(fc.property(anySchedule, (schedule) => parseSchedule(schedule).ok));
});

test('arbitrary JSON is refused, never thrown on', () => {
  fc.assert(fc.property(fc.jsonValue(), (value) => !parseSchedule({ steps: value }).ok));
});
