import { draftOf } from '../../../test/drafts';

test.each([
  [
    'a side in its own pot cooks beside the main',
    'season the chicken 5 min, roast 45 min, steam the peas 5 min',
    'Season the chicken 0-5, Roast 5-50, Steam the peas 45-50',
  ],
  [
    'an unknown word among dishes is a dish',
    'salmon 15 min, rice 20 min, kohlrabi 10 min',
    'Salmon 5-20, Rice 0-20, Kohlrabi 10-20',
  ],
  [
    '"in the oven" goes on with the same dish',
    'lasagne takes 20 min prep and 50 min in the oven, dinner at 7',
    'Lasagne prep 0-20, In the oven 20-70',
  ],
  [
    'a dish that "takes" a time waits for nothing',
    'trim 30 min, smoke 2 h. The beans take 45 min',
    'Trim 0-30, Smoke 30-150, Beans 105-150',
  ],
  [
    '"so it is ready when" finishes together',
    "simmer the sauce 30 min. Cook the pasta 10 min so it's ready when the sauce is",
    'Simmer the sauce 0-30, Cook the pasta 20-30',
  ],
  [
    'mash is a dish unless there is something to mash',
    'sausages 25 min, mash 30 min',
    'Sausages 5-30, Mash 0-30',
  ],
  [
    'a new sentence may begin a dish with its preparing',
    'Start the rice 25 min. Marinate the tofu 15 min',
    'Start the rice 0-25, Marinate the tofu 10-25',
  ],
  [
    '"before it is done" counts back from the end',
    'stew 2 h. 30 min before it is done, add dumplings',
    'Stew 0-120, Add dumplings 90-120',
  ],
])('%s', async (_behaviour, prompt, timeline) => {
  expect((await draftOf(prompt)).timeline).toBe(timeline);
});

test('a sauce and the oven are got ready while the dough rises', async () => {
  const { minutes } = await draftOf(
    'knead 10 min, rise 90 min, sauce simmers 30 min, oven takes 25 min to heat up, then bake 10 min'
  );

  expect(minutes).toBe(110);
});

test('a dish that is cooked after one that is only named is cooked beside it', async () => {
  const { tracks } = await draftOf(
    'eggs 6 min then ice bath 5 min, noodles 3 min, fry the pork 8 min'
  );

  expect(tracks).toEqual(['Eggs', 'Noodles', 'Pork']);
});

test('a preheat that is said last ends as the baking begins', async () => {
  const { step } = await draftOf('rise 1 h, bake 20 min. oven takes 15 min to heat');

  expect(step('Preheat').end).toBe(step('Bake').start);
});

test('a bare number before "plus" or "to" is a length', async () => {
  const { timeline } = await draftOf('salmon takes 12 min, rice takes 20 plus 10 to sit');

  expect(timeline).toBe('Salmon 18-30, Rice 0-20, Sit 20-30');
});

test('a recipe that opens with a preheat has a track named after its dish', async () => {
  const { tracks } = await draftOf(
    'Preheat oven 10 min. Bake cake 35 min. While it bakes make icing 10 min'
  );

  expect(tracks).toEqual(['Cake', 'Make icing']);
});

test('chopping goes on while an untimed preheat runs', async () => {
  const { minutes } = await draftOf('Preheat the oven. Chop the squash 10 min, roast 35 min');

  expect(minutes).toBe(50);
});

test('what is added near the end is cooked just before that', async () => {
  const { step } = await draftOf(
    'simmer the lentils 60 min. fry onions 10 min and add to the lentils for the last 20 min'
  );

  expect(step('Fry onions').end).toBe(40);
});

test('toast and coffee are dishes of their own', async () => {
  const { timeline } = await draftOf('Boil eggs 9, toast 3, coffee 5');

  expect(timeline).toBe('Boil eggs 0-9, Toast 6-9, Coffee 4-9');
});

test('a bake waits for its dough', async () => {
  const { step } = await draftOf(
    'dough needs 2 h to rise, sauce simmers 20 min, bake the pizza 10 min'
  );

  expect(step('Bake').start).toBe(120);
});
