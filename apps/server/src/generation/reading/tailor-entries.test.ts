import { draftOf } from '../../../test/drafts';

test.each([
  ['a 20 minute HIIT workout', 20],
  ['yoga for half an hour', 30],
  ['a two-hour workshop', 120],
])('"%s" is fitted to %i minutes', async (prompt, minutes) => {
  expect((await draftOf(prompt)).minutes).toBe(minutes);
});

test('cooking is never shortened to meet a time', async () => {
  const { assumptions } = await draftOf('roast chicken in 30 minutes');

  expect(assumptions).toEqual(['This takes 1 h 50, which is more than the 30 min that you have.']);
});

test('a workout takes the number of rounds asked for', async () => {
  expect((await draftOf('tabata, 6 rounds')).names).toContain('Go all out (6 of 6)');
});

test('a workout loses the step that is not wanted', async () => {
  expect((await draftOf('tabata, no warm-up')).names[0]).toBe('Go all out (1 of 8)');
});

test('a second workout follows the first, with no cooling down in between', async () => {
  const { step } = await draftOf('tabata and HIIT');

  expect(step('Star jumps (1').start).toBe(step('Rest and breathe (8').end);
});

test("a protocol's step takes the length that the user gives it", async () => {
  const { step } = await draftOf('western blot with a 2 hour primary');

  expect(step('Incubate in primary').durationSec).toBe(2 * 60 * 60);
});

test('protocols of one field follow one another', async () => {
  const { step } = await draftOf('PCR and an agarose gel');

  expect(step('Load the agarose gel').start).toBeGreaterThan(step('Run the PCR').end);
});

test('a protocol is not copied for each sample', async () => {
  expect((await draftOf('PCR on 12 samples')).tracks).toEqual(['PCR']);
});

test('staggered plates each have a track', async () => {
  expect((await draftOf('ELISA, 2 plates staggered by 15 min')).tracks).toHaveLength(2);
});

test('a heavier bird roasts for longer', async () => {
  const [usual, heavy] = await Promise.all([draftOf('roast turkey'), draftOf('a 20 lb turkey')]);

  expect(heavy.minutes - usual.minutes).toBeGreaterThan(60);
});

test('a later sentence retimes the dish that it speaks of', async () => {
  const { step } = await draftOf('tikka masala and rice. The chicken needs to marinate for 2 h');

  expect(step('Marinate').durationSec).toBe(2 * 60 * 60);
});

test('one of several workouts is fitted to its own length', async () => {
  const { step } = await draftOf('12 minute core workout then stretching');

  expect(step('Stretch your neck').start).toBe(12);
});

test("setting up doesn't count against an event's length", async () => {
  const { assumptions } = await draftOf('1 hour webinar with Q&A');

  expect(assumptions).toEqual(['Fitted the usual outline to 1 h.']);
});

test.each(['webinar with Q&A', 'birthday party for my 6 year old'])(
  'nothing is left out of "%s"',
  async (prompt) => {
    expect((await draftOf(prompt)).unrecognised).toEqual([]);
  }
);

test('a short workout is mostly its rounds', async () => {
  const { step } = await draftOf('a 20 minute HIIT workout');

  expect(step('Cool down').start - step('Warm up').end).toBe(13);
});
