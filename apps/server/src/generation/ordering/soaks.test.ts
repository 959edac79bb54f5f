import { draftOf } from '../../../test/drafts';

test.each([
  [
    'other chores are done during a soak',
    'sweep 5 min, soak the pans 45 min, wipe counters 20 min',
    'Sweep 0-5, Soak the pans 5-50, Wipe counters 5-25',
  ],
  [
    'rinsing waits for the soak',
    'soak the whites 30 min, rinse 5 min',
    'Soak the whites 0-30, Rinse 30-35',
  ],
  [
    'what sees to itself is not left until last',
    'tidy 40 min, chill the wine 2 h',
    'Tidy 0-40, Chill the wine 0-120',
  ],
  [
    '"leave 30 min" is a wait, and no departure',
    'spray the tiles 5 min, leave 30 min, scrub 10 min',
    'Spray the tiles 0-5, Let it sit 5-35, Scrub 35-45',
  ],
])('%s', async (_behaviour, prompt, timeline) => {
  expect((await draftOf(prompt)).timeline).toBe(timeline);
});
