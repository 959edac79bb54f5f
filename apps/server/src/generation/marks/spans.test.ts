import { draftOf } from '../../../test/drafts';

test.each([
  [
    'a break every so often cuts a long step into spells',
    'study for 1 hour with a 10 min break every 30 minutes',
    'Study (1 of 2) 0-30, Break (1 of 2) 30-40, Study (2 of 2) 40-70',
  ],
  [
    'a reminder every so often adds no time',
    'smoke 2 h, spritz every hour, rest 20 min',
    'Smoke (1 of 2) 0-60, Spritz (1 of 2) 60-60, Smoke (2 of 2) 60-120, Rest 120-140',
  ],
])('%s', async (_behaviour, prompt, timeline) => {
  expect((await draftOf(prompt)).timeline).toBe(timeline);
});

test('a reminder that fits no step is said to be left out', async () => {
  const { unrecognised } = await draftOf('bike 90 min, run 30 min. take a gel every 40 min');

  expect(unrecognised).toEqual(['take a gel every 40 min']);
});
