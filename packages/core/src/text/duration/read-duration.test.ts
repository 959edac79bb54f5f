import { readDuration } from './read-duration';

const minutes = (least: number, most = least) => ({ minSec: least * 60, maxSec: most * 60 });

test.each([
  'Roast 1.5 hours',
  'Roast 1,5 h',
  '1 1/2 hours',
  '1-1/2 hours',
  '1½ hours',
  '1h30',
  '1 hour and 30 minutes',
  '1 hr 30 mins',
  'an hour and a half',
  'one and a half hours',
  'ninety minutes',
  '01:30:00',
  '90 MIN',
])('"%s" is an hour and a half', (text) => {
  expect(readDuration(text)).toEqual(minutes(90));
});

test.each([
  ['half an hour', 30],
  ['a quarter of an hour', 15],
  ['three-quarters of an hour', 45],
  ['twenty-five minutes', 25],
  ['ten (10) minutes', 10],
  ['Stir for another minute', 1],
  ['Give it a 15-minute rest', 15],
  ['Cook 10 more minutes', 10],
  ["Spin 5' at 4 °C", 5],
  ['Hold for 2:30', 2.5],
  ['Incubate 10 ± 1 min', 10],
])('the figure in "%s" is %d minutes', (text, expected) => {
  expect(readDuration(text)).toEqual(minutes(expected));
});

test.each([
  ['Bake 35 to 40 minutes', 35, 40],
  ['Bake 35–40 min', 35, 40],
  ['Fry 2 or 3 minutes', 2, 3],
  ['Rest between 10 and 15 minutes', 10, 15],
  ['Simmer 45 minutes to 1 hour', 45, 60],
  ['Stir for a minute or two', 1, 2],
  ['Boil 10/15 minutes', 10, 15],
  ['Chill 30 min. to 1 hr.', 30, 60],
  ['Marinate 2 hours to overnight', 120, 960],
  ['Marinate 30 minutes to a couple of hours', 30, 120],
  ['Brine at least 30 minutes (2 hours max)', 30, 120],
  ['Cool 10 minutes, then chill 1 hour or up to 2 hours', 70, 130],
  ['Soak overnight', 480, 960],
  ['Grow o/n at 37 °C', 480, 960],
])('"%s" is a range of %d to %d minutes', (text, least, most) => {
  expect(readDuration(text)).toEqual(minutes(least, most));
});

test.each(['Chill at least 1 hour', 'Chill 1 hour or longer', 'Chill 1+ hours', 'Chill for > 1 h'])(
  '"%s" has a least and no most',
  (text) => {
    expect(readDuration(text)).toEqual({ minSec: 3600 });
  }
);

test.each(['Soak up to 1 hour', 'Soak no more than 1 hour', 'Soak 1 hour at most'])(
  '"%s" has a most and no least',
  (text) => {
    expect(readDuration(text)).toEqual({ maxSec: 3600 });
  }
);

test('a least and a most given apart make one range', () => {
  expect(readDuration('Chill at least 30 minutes and up to 2 hours')).toEqual(minutes(30, 120));
});

test.each([
  ['Boil 5 minutes, then simmer 20 minutes', 25],
  ['Bake for 20 minutes, turn, and bake for another 10', 30],
  ['Fry 2 min, add stock or water and boil 5 min', 7],
  ['Fry 5 minutes on one side and 3 on the other', 8],
  ['Rest 10 min, then cool fully, or for 1 hour', 70],
  ['Sear 3 minutes per side, rest 5 minutes', 11],
])('the actions in "%s" add up to %d minutes', (text, expected) => {
  expect(readDuration(text)).toEqual(minutes(expected));
});

test('a stated total wins over its parts', () => {
  expect(readDuration('Grill 3 minutes a side, 7 minutes in total')).toEqual(minutes(7));
});

test.each([
  ['Fry 4 minutes per side', 8],
  ['Fry each side for 4 minutes', 8],
  ['Fry 4 minutes and repeat on the other side', 8],
  ['Hold for 30 seconds on each leg', 1],
  ['Wash 3 x 5 min', 15],
  ['Wash 5 min × 3', 15],
  ['Wash three times in PBS for 5 min each', 15],
  ['Rinse 3 more times for 5 min', 15],
  ['Rinse twice for 5 min', 10],
  ['Give it three 5-minute washes', 15],
  ['Pass through 50%, 80% and 100% ethanol for 3 min each', 9],
  ['Run 30 cycles of 30 s at 95 °C and 90 s at 72 °C, then a final 5 min', 65],
  ['Sprint 30 s, walk 90 s, repeat 8 times', 16],
  ['Spin 5 min, decant, and repeat for a total of three washes', 15],
  ['Rest 10 minutes, fold, and repeat twice', 30],
])('the repeats in "%s" come to %d minutes', (text, expected) => {
  expect(readDuration(text)).toEqual(minutes(expected));
});

test.each([
  'Brown on both sides for 10 minutes',
  'Bake 10 minutes, turning twice',
  'Leave until twice the size (10 min)',
  'Give it twice as long (10 min)',
  'Run all 30 cycles in the machine (10 min)',
  'Wash in 2X SSC for 10 min',
  'Spin 10 min at 12,000 x g',
])('nothing in "%s" multiplies its length', (text) => {
  expect(readDuration(text)).toEqual(minutes(10));
});

test.each([
  ['a choice', 'Bake 20 minutes at 180 °C, or 15 minutes with a fan'],
  ['a list of choices', 'Digest 20 min at 55 °C, 40 min at 45 °C, or 1 h at 37 °C'],
  ['another case', 'Roast 20 minutes for rare, 30 minutes for medium'],
  ['a length in brackets', 'Chill 20 minutes (10 minutes in the freezer)'],
  ['a second length in brackets', 'Steep 20 minutes (ideally 1 hour, though 2 hours is fine)'],
  ['another method', 'Roast 20 minutes, or heat a pan and fry them for 6 minutes'],
  ['a condition', 'Soak for 20 minutes if the beans have sat for 2 weeks'],
  ["the writer's comment", 'Bake 20 minutes, until set (mine took 25 minutes)'],
  ['a timer', 'Set a timer for 20 minutes and leave the dough for 20 minutes'],
  ['a checkpoint', 'Bake 20 minutes, turning after 10 minutes'],
  ['a warning', 'Boil 20 minutes; do not boil for more than 25 minutes'],
  ['a pulse', 'Sonicate for 20 min, 30 s on and 30 s off'],
  ['a frequency', 'Simmer 20 minutes, stirring every 5 minutes'],
  ['a part of the step', 'Boil 20 minutes, adding the peas for the last 3 minutes'],
  ['a moment', 'Rest 20 minutes and use within 2 hours'],
  ['a lead time', 'A day ahead, toast the nuts for 20 minutes'],
  ['a comparison', 'Boil 20 minutes, 2 minutes less than the packet says'],
  ['a name', 'Add the 5-minute rice and bake 20 minutes'],
  ['a description', 'Soak the 2-day-old bread for 20 minutes'],
  ['an overnight culture', 'Spin the overnight culture for 20 min'],
  ['storage advice', 'Cool for 20 minutes; it keeps for five days'],
])('%s adds nothing to the length', (_kind, text) => {
  expect(readDuration(text)).toEqual(minutes(20));
});

test.each([
  'Add 1.5 ml at 37 °C',
  'Add 3 M sodium acetate',
  'Run 400m',
  'Beat with beads at 6 m/s',
  'Melt it using 20-second bursts',
  'Pick a starter that has not been fed in two days',
  'Best fresh, or frozen for up to 3 weeks',
  'If it rests longer than 2 hours, knead it again',
  'The custard can be chilled up to 4 days',
  'Make the stock a day before',
  'Keep them, wrapped, in the fridge for 3 days',
  'Amplify the 16S gene',
  'Dissolve the FeCl3·6H2O',
  'Grease a 9" tin',
  "Label the 3' end",
  'Add a second egg',
  'Serve at 7:30 pm',
  'Feed twice a day',
  'Grow under 16 h light/8 h dark',
  'Age for 6 months',
  'Knead for a few minutes',
])('"%s" states no length', (text) => {
  expect(readDuration(text)).toBeUndefined();
});
