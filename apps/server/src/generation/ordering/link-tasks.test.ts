import { draftOf } from '../../../test/drafts';

test.each([
  ['a list is done in order', 'sweep 5 min, mop 10 min', 'Sweep 0-5, Mop 5-15'],
  [
    '"meanwhile" starts beside the last step',
    'chop 5 min, simmer 30 min, meanwhile wash up 10 min',
    'Chop 0-5, Simmer 5-35, Wash up 5-15',
  ],
  [
    '"meanwhile" looks past a step that is too short for it',
    'roast 60 min, rest 10 min. Meanwhile boil 20 min',
    'Roast 0-60, Rest 60-70, Boil 0-20',
  ],
  [
    '"while" finds the step that it names',
    'soak 30 min, scrub 5 min. While it soaks dust 10 min',
    'Soak 0-30, Scrub 30-35, Dust 0-10',
  ],
  [
    '"then" carries on within a "while"',
    'While the paint dries for 1 h, sweep 10 min and then mop 15 min',
    'Paint dries 0-60, Sweep 0-10, Mop 10-25',
  ],
  [
    'a new sentence waits for everything under way',
    'Digest 60 min, meanwhile pour 20 min. Then image 5 min',
    'Digest 0-60, Pour 0-20, Image 60-65',
  ],
  [
    'serving waits for every strand',
    'bake 30 min, meanwhile whip 5 min, serve 2 min',
    'Bake 0-30, Whip 0-5, Serve 30-32',
  ],
  [
    '"after" two steps means that they run side by side',
    'A takes 10 min. B takes 20 min. C takes 5 min after A and B',
    'A 0-10, B 0-20, C 20-25',
  ],
  [
    '"after" puts the later words first',
    'stretch 5 min after a 20 min run',
    'Run 0-20, Stretch 20-25',
  ],
  [
    '"before" puts a step ahead of the one that it names',
    'intro 5 min, demo 20 min. Sound check 15 min before the intro',
    'Intro 15-20, Demo 20-40, Sound check 0-15',
  ],
  [
    '"at the same time" covers the list before it',
    'dust 10 min and sweep 15 min at the same time, then mop 5 min',
    'Dust 0-10, Sweep 0-15, Mop 15-20',
  ],
  [
    'each heading has a list of its own',
    'Sam: mow 30 min, rake 10 min. Alex: dust 20 min',
    'Mow 0-30, Rake 30-40, Dust 0-20',
  ],
  [
    'each person has a list of their own',
    'Sam mows 30 min, Alex dusts 20 min then mops 5 min',
    'Sam mows 0-30, Alex dusts 0-20, Mops 20-25',
  ],
  ['"first" puts a step ahead', 'simmer 3 h, but roast 40 min first', 'Roast 0-40, Simmer 40-220'],
  [
    '"first" may come before the length',
    'defrost 2 h. Empty it first (10 min)',
    'Empty it 0-10, Defrost 10-130',
  ],
  [
    'a "meanwhile" dish that outlasts the main is begun first',
    'grill the fish 8 min, meanwhile bake potatoes 50 min',
    'Grill the fish 42-50, Bake potatoes 0-50',
  ],
  [
    '"last" puts a step at the end',
    'mow 40 min, do the edging last 15 min, weed 30 min',
    'Mow 0-40, Weed 40-70, Edging 70-85',
  ],
  [
    '"before that" may follow a comma',
    'paint 60 min, before that sand 20 min',
    'Sand 0-20, Paint 20-80',
  ],
  [
    '"separately" covers the list before it',
    'dilute DNA 5 min and reagent 5 min separately, then incubate 20 min',
    'Dilute DNA 0-5, Reagent 0-5, Incubate 5-25',
  ],
  [
    '"later" may follow its step',
    'seed 10 min, rinse 2 hours later',
    'Seed 0-10, Wait 10-130, Rinse 130-131',
  ],
  [
    '"later" is a wait',
    'seed 10 min, 2 hours later feed 5 min',
    'Seed 0-10, Wait 10-130, Feed 130-135',
  ],
  [
    'listed dishes finish together',
    'chicken 45 min, rice 20, peas 5',
    'Chicken 0-45, Rice 25-45, Peas 40-45',
  ],
  [
    "one dish's ingredients go in one after another",
    'fry the chicken 8 min, add the rice 2 min',
    'Fry the chicken 0-8, Add the rice 8-10',
  ],
  [
    '"for the last" ends with the step before',
    'stew 2 h, dumplings for the last 20 min',
    'Stew 0-120, Dumplings 100-120',
  ],
])('%s', async (_behaviour, prompt, timeline) => {
  expect((await draftOf(prompt)).timeline).toBe(timeline);
});

test('what someone else does "at the same time" leaves your own list in order', async () => {
  const { timeline } = await draftOf('mow 40, edge 15, my son rakes 30 min at the same time');

  expect(timeline).toBe('Mow 0-40, Edge 40-55, Son rakes 0-30');
});

test('"while it runs" starts with the rounds, and not with the short step after them', async () => {
  const { step } = await draftOf(
    'PCR: 95C 3 min, then 30 cycles of 95C 30s, 72C 1 min, final extension 5 min. Pour gel while it runs'
  );

  expect(step('Pour gel').start).toBe(3);
});

test('a lone verb may follow "after 20 min"', async () => {
  const { step } = await draftOf('roast 60 min, after 20 min baste');

  expect(step('Baste').start).toBe(20);
});
