import { draftOf } from '../../../test/drafts';

test.each([
  'Shower 10 min, breakfast 15 min',
  'shower 10, breakfast 15',
  '10m shower 15m breakfast',
  '1. Shower (10 mins)\r\n2. Breakfast (15 mins)',
  'Shower: 10 minutes; Breakfast: 15 minutes',
  'My shower takes ten minutes and then breakfast is a quarter of an hour.',
  'I need to shower for 10 min 🚿 → breakfast – 15min',
  'SHOWER 10M THEN BREAKFAST 15M',
])('%j is read as the same two steps', async (prompt) => {
  expect((await draftOf(prompt)).timeline).toBe('Shower 0-10, Breakfast 10-25');
});

test('a range makes a variable step', async () => {
  const { step } = await draftOf('mix 5 min, bake 25-35 min');

  expect(step('Bake')).toMatchObject({ variable: true, minSec: 25 * 60, maxSec: 35 * 60 });
});

test("the user's own steps gain no preheat and no equipment", async () => {
  const { names, schedule } = await draftOf('mix 5 min, bake 30 min at 180C');

  expect(names).toEqual(['Mix', 'Bake at 180C']);
  expect(schedule.resources).toEqual([]);
});

test('a step without a length is a guess that the draft owns up to', async () => {
  const { step, assumptions } = await draftOf('chop the onions, fry 5 min');

  expect(step('Chop').variable).toBe(true);
  expect(assumptions).toEqual(['Guessed the length of "Chop the onions".']);
});

test('a detail after a comma stays with its step', async () => {
  const { names } = await draftOf('simmer 20 min, stirring often, then cool 5 min');

  expect(names).toEqual(['Simmer, stirring often', 'Cool']);
});

test("a heading over the user's own steps is a title, though the catalogue has its name", async () => {
  const { schedule, names } = await draftOf('Western blot: block 1 h, primary overnight');

  expect(schedule.title).toBe('Western blot');
  expect(names).toEqual(['Block', 'Primary']);
});

test.each([
  ['knead 10 min, prove 1 h', 'cooking'],
  ['lyse 10 min, incubate 1 h', 'lab'],
  ['squats 1 min, plank 1 min', 'workout'],
  ['welcome 5 min, keynote 40 min', 'event'],
  ['dust 10 min, mop 10 min', 'other'],
])('"%s" is filed under %s', async (prompt, category) => {
  expect((await draftOf(prompt)).schedule.category).toBe(category);
});

test('a remark about the steps is not one of them', async () => {
  const { names } = await draftOf('sound 1 h, lights 90 min, they can happen at the same time');

  expect(names).toEqual(['Sound', 'Lights']);
});

test('sports in a list are each a leg of some length', async () => {
  const { timeline } = await draftOf('swim, bike, run');

  expect(timeline).toBe('Swim 0-20, Bike 20-40, Run 40-60');
});

test('"next steps" keeps its whole name', async () => {
  const { names } = await draftOf('intros 5 min, next steps 5 min');

  expect(names).toEqual(['Intros', 'Next steps']);
});
