import { draftOf } from '../../../test/drafts';

test('dishes at one temperature share a preheat', async () => {
  const { names } = await draftOf('roast chicken and roast potatoes');

  expect(names.filter((name) => name.startsWith('Preheat'))).toEqual([
    'Preheat the oven to 200 °C',
  ]);
});

test('the oven changes temperature only once its dishes are out', async () => {
  const { step } = await draftOf('roast beef and Yorkshire puddings');

  expect(step('220 °C').start).toBeGreaterThanOrEqual(step('Roast the beef').end);
});

test('a pudding at another temperature bakes first, so that the main stays hot', async () => {
  const { step } = await draftOf('roast chicken and apple crumble');

  expect(step('Bake the crumble').end).toBeLessThan(step('Roast the chicken').start);
});

test('a quick side is held back until the main is nearly done', async () => {
  const { step } = await draftOf('roast chicken and green beans');

  expect(step('Boil the green beans').start).toBeGreaterThan(step('Roast the chicken').end);
});

test('eggs are cooked after the long job at the hob', async () => {
  const { step } = await draftOf('pancakes and scrambled eggs');

  expect(step('Scramble').start).toBeGreaterThanOrEqual(step('Fry the pancakes').end);
});

test("the notes list every dish's ingredients", async () => {
  const { schedule } = await draftOf('roast chicken and peas');

  expect(schedule.notes).toMatch(/^Roast chicken\n.*whole chicken.*Buttered peas\n.*peas/s);
});

test('roast potatoes stay in while the oven goes up for another side', async () => {
  const { step, minutes } = await draftOf('roast beef, roast potatoes and Yorkshire puddings');

  expect(step('Roast the potatoes').end).toBe(minutes);
});

test('a hot dish that has to stand is named', async () => {
  const { assumptions } = await draftOf('roast dinner for 4 with all the trimmings');

  expect(assumptions).toContainEqual(expect.stringMatching(/potatoes.*Keep that dish warm/));
});

test('a cold side is made before the main leaves the hob', async () => {
  const { step, minutes } = await draftOf('tacos and guacamole');

  expect(step('Fill the tacos').end).toBe(minutes);
});

test('a dish that rests off the heat is named too if it has to stand', async () => {
  const { assumptions } = await draftOf('butter chicken, naan and rice');

  expect(assumptions).toContainEqual(expect.stringMatching(/rice.*Keep that dish warm/));
});
