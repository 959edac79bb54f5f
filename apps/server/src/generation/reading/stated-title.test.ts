import { draftOf } from '../../../test/drafts';

test.each([
  [
    'a bullet is never a title',
    '- skirting\n- sand 20 min\n- prime 15 min',
    'Skirting 0-15, Sand 15-35, Prime 35-50',
  ],
  [
    'a summary of the steps adds none',
    'PCR then a gel. Mix 20 min, cycle 90 min, image 5 min',
    'Mix 0-20, Cycle 20-110, Image 110-115',
  ],
  [
    "an occasion's length is no step",
    'The class is 1 hour. Talk 20 min, quiz 10 min',
    'Talk 0-20, Quiz 20-30',
  ],
  [
    "an outline gives way to the user's own parts",
    'birthday party 2-3pm. Games, pizza, cake',
    'Games 0-20, Pizza 20-40, Cake 40-60',
  ],
  [
    "a workout's name gives way to the user's own lifts",
    'Pull day: 10 rows, 20 glute bridges',
    '10 rows 0-0.5, 20 glute bridges 0.5-1.5',
  ],
  [
    'a chore that is then spelled out adds no steps',
    'Clean the flat. Kitchen 30 min, bathroom 20',
    'Kitchen 0-30, Bathroom 30-50',
  ],
  [
    'a greeting is not the title',
    'Hi! Roast dinner. Chicken 90 min, peas 5 min',
    'Chicken 0-90, Peas 85-90',
  ],
])('%s', async (_behaviour, prompt, timeline) => {
  expect((await draftOf(prompt)).timeline).toBe(timeline);
});

test('a counted exercise ahead of "on" and "off" names those rounds', async () => {
  const { minutes } = await draftOf('jump rope 10 rounds, 1 min on 30 sec off');

  expect(minutes).toBe(15);
});

test('an event in the title outweighs the food that is served at it', async () => {
  const { schedule } = await draftOf('Sleepover: pizza 45 min, movie 2 hours');

  expect(schedule.category).toBe('event');
});
