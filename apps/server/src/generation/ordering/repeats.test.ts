import { draftOf } from '../../../test/drafts';

async function stepsOf(prompt: string) {
  const { names } = await draftOf(prompt);
  return names.map((name) => name.replace(/ \(.*/, '').toLowerCase()).join(' ');
}

test.each([
  '2 rounds of 1 min sprint, 30 s rest',
  '2 x (sprint 1 min, rest 30s)',
  'sprint 1:00 rest 0:30 x2',
  'sprint for a minute, rest 30 seconds, repeat twice',
  'Two sets:\n- sprint 60s\n- rest 30s',
  'alternate 1 min sprint and 30 s rest for 3 minutes',
])('"%s" is two rounds that keep their last rest', async (prompt) => {
  expect(await stepsOf(prompt)).toBe('sprint rest sprint rest');
});

test.each([
  [
    'a rest between rounds is not taken after the last',
    '2 rounds of 3 min boxing with 1 min rest between',
    'boxing rest boxing',
  ],
  [
    'a lift with no rest of its own keeps the last one said',
    'bench 2x8 rest 2 min, curls 2x10',
    'bench 8 reps rest bench 8 reps rest curls 10 reps rest curls 10 reps rest',
  ],
  [
    'an unknown exercise in a list is a step',
    '2 rounds: 10 squats, 15 wall balls, rest 2 min',
    '10 squats 15 wall balls rest 10 squats 15 wall balls rest',
  ],
  [
    'a break between steps parts each from the next',
    'maths 30 min, art 20 min, music 20 min, 5 min breaks in between',
    'maths break art break music',
  ],
  [
    '"then" ends the rounds',
    '2 rounds of 1 min row, 1 min rest, then plank 1 min',
    'row rest row rest plank',
  ],
  [
    'the warm-up and cool-down are done once',
    'warmup 5 min, run 3 min, walk 1 min, repeat 2 times, cooldown 5 min',
    'warmup run walk run walk cooldown',
  ],
  [
    'a warm-up that is said last is done first',
    '2 x 4 min run with a 10 min warmup',
    'warmup run run',
  ],
  [
    'a count within a step repeats only that step',
    'fix 10 min, wash 3 x 5 min, block 1 h',
    'fix wash wash wash block',
  ],
  [
    'rounds nest in sets',
    '2 sets of 2 rounds of 20 s work, 1 min rest between sets',
    'work work rest work work',
  ],
  [
    '"each" gives one length to a whole list',
    'squats, lunges and dips 45 s each',
    'squats lunges dips',
  ],
  [
    'spells of work and rest apply to each exercise',
    '40 on 20 off: burpees, squats',
    'burpees rest squats rest',
  ],
  [
    'a circuit is repeated to fill the time given',
    '3 minute circuit: squats 1 min, plank 30 s',
    'squats plank squats plank',
  ],
  [
    'a break halfway is taken once',
    '4 talks of 20 min with a 10 min break halfway',
    'talk talk break talk talk',
  ],
  [
    'a break follows the round that it names',
    '3 talks of 20 min, 10 min break after the first',
    'talk break talk talk',
  ],
  [
    'sets that are "apart" cover only their own step',
    '2 sets of folds 30 min apart, bake 40 min',
    'folds folds bake',
  ],
  [
    'sets that are said once apply to each lift',
    'squats and dips, 2 x 8 each, 1 min rest',
    'squats 8 reps rest squats 8 reps rest dips 8 reps rest dips 8 reps',
  ],
  [
    '"before and after" is done at both ends',
    '2 x 30 s sprint, 1 min rest, 10 min jog before and after',
    'jog sprint rest sprint rest jog',
  ],
  [
    'washes between steps repeat nothing else',
    'block 1 h, primary 1 h, wash 3 x 5 min between each step',
    'block wash × 3 primary',
  ],
  [
    '"sets each of" takes one lift at a time',
    '2 sets each of squats and dips',
    'squats squats dips dips',
  ],
  [
    'a job that is then counted out is only a title',
    'paint the fence, 2 coats, 1 h each',
    'coat coat',
  ],
  [
    'exercises with no figures get three sets',
    'squats, dips',
    'squats squats squats dips dips dips',
  ],
  ['a warm-up comes before a distance too', '5k run with a 10 min warmup', 'warmup 5k run'],
  [
    "a title's colon does not stretch the rounds",
    'Fair: 2 rounds of 15 min games, then awards 5 min',
    'games games awards',
  ],
])('%s', async (_behaviour, prompt, steps) => {
  expect(await stepsOf(prompt)).toBe(steps);
});

test('each sample has a track of its own', async () => {
  const { tracks } = await draftOf('3 samples, each: thaw 5 min, vortex 1 min');

  expect(tracks).toEqual(['Sample 1', 'Sample 2', 'Sample 3']);
});

test('staggered samples start that far apart', async () => {
  const { step } = await draftOf('3 samples staggered by 2 min: treat 10 min, quench 1 min');

  expect(step('Treat (sample 3)').start).toBe(4);
});

test('loads take turns at each step', async () => {
  const { timeline } = await draftOf('2 loads: wash 40 min, dry 60 min');

  expect(timeline).toBe(
    'Wash (load 1) 0-40, Dry (load 1) 40-100, Wash (load 2) 40-80, Dry (load 2) 100-160'
  );
});

test('a step that is repeated twice over says what each number counts', async () => {
  const { names } = await draftOf('2 plates: fix 10 min, wash 3 x 5 min');

  expect(names).toContain('Wash (3 of 3, plate 2)');
});

test('there is no half time after the last half', async () => {
  const { minutes } = await draftOf('two 45 minute halves with 15 min half time');

  expect(minutes).toBe(105);
});

test('a break halfway cuts a single step in two', async () => {
  const { timeline } = await draftOf('film 2 h with a 10 min intermission halfway');

  expect(timeline).toBe('Film (1 of 2) 0-60, Intermission 60-70, Film (2 of 2) 70-130');
});

test('a rest in a new sentence that opens with "then" follows all the rounds', async () => {
  const { names } = await draftOf('2 rounds: squats 1 min, plank 1 min. Then rest 3 min');

  expect(names.filter((name) => name.startsWith('Rest'))).toEqual(['Rest']);
});

test('one length "to" do two things is one step', async () => {
  const { names } = await draftOf(
    '2 pizzas, each needs 5 min to stretch and top and 8 min in the oven'
  );

  expect(names).toContain('Stretch and top (pizza 1)');
});

test('a step before the time points is done only once', async () => {
  const { names } = await draftOf('Induce with IPTG then take samples at 1, 2 and 4 hours');

  expect(names.filter((name) => name.startsWith('Induce'))).toHaveLength(1);
});

test('"cycles of" covers its whole list, also after a name', async () => {
  const { minutes } = await draftOf('PCR 10 cycles of 95C 30s, 58C 30s, 72C 1 min');

  expect(minutes).toBe(20);
});

test('transitions come between the legs', async () => {
  const { timeline } = await draftOf('swim 30 min, bike 60 min, run 20 min with 5 min transitions');

  expect(timeline).toBe('Swim 0-30, Transition 30-35, Bike 35-95, Transition 95-100, Run 100-120');
});

test("an EMOM's exercises take its minutes in turn", async () => {
  const { minutes } = await draftOf('EMOM 12 minutes: burpees, swings, squats');

  expect(minutes).toBe(12);
});

test("a comma after an EMOM's length adds no second step to each minute", async () => {
  expect((await draftOf('12 minute EMOM, kettlebell swings')).minutes).toBe(12);
});
