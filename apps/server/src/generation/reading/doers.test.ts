import { draftOf } from '../../../test/drafts';

test.each([
  [
    'rooms run side by side',
    'room A has talks 60 min, room B has demos 40 min. Then lunch 30 min',
    'Room A has talks 0-60, Room B has demos 0-40, Lunch 60-90',
  ],
  [
    'crews set up side by side',
    'caterers need 2 h, decorations take 1 h. Guests arrive at 5',
    'Caterers 0-120, Decorations 0-60',
  ],
  [
    "a new sentence is nobody's, and waits for all",
    'Tom sweeps 20 min while I dust 15 min. Sale runs 2 h',
    'Tom sweeps 0-20, Dust 0-15, Sale runs 20-140',
  ],
  [
    "someone else's job waits for none of the user's",
    'mow 40 min. My son rakes 30 min',
    'Mow 0-40, Son rakes 0-30',
  ],
  [
    'what all do waits for each',
    'Dad mows 60 min, kids tidy 30 min then we all rest 10 min',
    'Dad mows 0-60, Kids tidy 0-30, All rest 60-70',
  ],
])('%s', async (_behaviour, prompt, timeline) => {
  expect((await draftOf(prompt)).timeline).toBe(timeline);
});

test('people who are joined by "and" start together', async () => {
  const { step } = await draftOf(
    'makeup 90 min. Meanwhile florist sets up 60 min and the DJ does sound check 30 min'
  );

  expect(step('DJ').start).toBe(0);
});

test('partners who each do the steps have a track each', async () => {
  const { tracks } = await draftOf('my sister and I each do 10 min rowing and 10 min of core');

  expect(tracks).toEqual(['Person 1', 'Person 2']);
});
