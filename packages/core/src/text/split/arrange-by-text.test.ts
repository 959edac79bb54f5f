import { newId } from '../../../test';
import { outlineOf } from '../../outline';
import { scheduleFromText } from '../schedule-from-text';
import { splitIntoTracks } from './split-into-tracks';

/** The split steps, with `after` as places in the list. */
function split(...lines: string[]) {
  const instructions = lines.join('\n');
  const draft = scheduleFromText({ title: 'Dinner', category: 'other', instructions }, newId);
  const { steps } = outlineOf(splitIntoTracks(draft, newId));
  const keys = steps.map(({ key }) => key);
  return steps.map((step) => ({
    ...step,
    after: step.after.map(({ key }) => keys.indexOf(key)).sort((a, b) => a - b),
    lagsSec: step.after.map(({ lagSec }) => lagSec),
  }));
}

const linksIn = (...lines: string[]) => split(...lines).map(({ after }) => after);
const tracksIn = (...lines: string[]) => split(...lines).map(({ track }) => track);

test('steps with no cue keep their order', () => {
  expect(linksIn('Boil the rice 10 min.', 'Chop the herbs.', 'Serve.')).toEqual([[], [0], [1]]);
});

describe('meanwhile', () => {
  test.each([
    'Meanwhile, chop the herbs.',
    'In the meantime chop the herbs.',
    'While the rice is cooking, chop the herbs.',
    'Chop the herbs while it simmers.',
    'In a separate pan, fry the leeks.',
    'During the incubation, label the tubes.',
  ])('"%s" runs beside the step before it', (cued) => {
    expect(linksIn('Rinse the rice.', 'Boil 10 min.', cued, 'Serve.')).toEqual([
      [],
      [0],
      [0],
      [1, 2],
    ]);
  });

  test.each([
    'While stirring, add the milk.',
    'Slice while it is still hot.',
    'Meanwhile, go back to the sauce and strain it.',
    'Press it down while it cooks.',
    'As the stock simmers, skim it.',
    'While the motor is running, pour in the oil.',
    'Meanwhile, melt butter in the same pan.',
  ])('"%s" is no cue', (sentence) => {
    expect(linksIn('Simmer 10 min.', sentence)).toEqual([[], [0]]);
  });

  test('"while you make" puts the next step beside this one', () => {
    expect(linksIn('Chill 1 hour while you make the icing.', 'Beat the butter.', 'Serve.')).toEqual(
      [[], [], [0, 1]]
    );
  });

  test('"while you make" never reaches back past its own step', () => {
    const links = linksIn('Fry the lamb.', 'Set aside while you make the sauce.', 'Fry the leeks.');
    expect(links).toEqual([[], [0], [1]]);
  });

  test('a side strand with no pan of its own waits for "the pan"', () => {
    const links = linksIn('Fry the prawns.', 'Meanwhile, trim the peas.', 'Add oil to the pan.');
    expect(links[2]).toEqual([0, 1]);
  });

  test('a cue looks back past a step that needs hands', () => {
    expect(linksIn('Boil the pasta.', 'Drain.', 'Meanwhile, chop basil.', 'Serve.')).toEqual([
      [],
      [0],
      [],
      [1, 2],
    ]);
  });

  test('nothing runs beside a step that is stirred constantly', () => {
    expect(linksIn('Cook 2 min, stirring constantly.', 'Meanwhile, chop nuts.')).toEqual([[], [0]]);
  });

  test('a cue with nothing running keeps the order', () => {
    expect(linksIn('Chop the leeks.', 'Meanwhile, grate the cheese.')).toEqual([[], [0]]);
  });

  test('"while" finds the step that it names', () => {
    const links = linksIn(
      'Roast the lamb 1 hour.',
      'Peel the carrots.',
      'Boil them 10 min.',
      'While the lamb roasts, chop the mint.'
    );
    expect(links[3]).toEqual([]);
  });

  test('a side strand goes on until a step names something from outside it', () => {
    expect(
      tracksIn(
        'Boil the potatoes.',
        'Meanwhile, fry the leeks.',
        'Add the cream.',
        'Add the potatoes.'
      )
    ).toEqual(['Main', 'Meanwhile', 'Meanwhile', 'Main']);
  });

  test('a side strand keeps the steps that handle its own things', () => {
    const potatoes = 'Meanwhile, peel the potatoes. Put them in a pot. Boil 20 min. Drain.';
    expect(linksIn('Roast the lamb 1 hour.', potatoes, 'Serve.').at(-1)).toEqual([0, 4]);
  });

  test('pouring a side strand over something waits for that thing', () => {
    expect(
      linksIn('Bake 30 min.', 'Meanwhile, whisk the glaze.', 'Pour the glaze over.')[2]
    ).toEqual([0, 1]);
  });

  test('a second bowl waits for a pan that needs watching', () => {
    expect(linksIn('Fry the bacon.', 'In a separate bowl, whisk the eggs.')).toEqual([[], [0]]);
  });

  test('a thing is waited for under its general name too', () => {
    const links = linksIn('Boil the spaghetti.', 'Meanwhile, fry the bacon.', 'Add the pasta.');
    expect(links[2]).toEqual([0, 1]);
  });

  test('a step that could belong to either strand waits for both', () => {
    expect(linksIn('Bake 30 min.', 'Meanwhile, whisk the glaze.', 'Let cool.')[2]).toEqual([0, 1]);
  });

  test('strands that never meet get a closing milestone', () => {
    expect(split('Bake 30 min.', 'Meanwhile, make a salad.')[2]).toMatchObject({
      durationSec: 0,
      after: [0, 1],
    });
  });
});

describe('parts', () => {
  const dough = ['For the dough:', 'Mix the flour and yeast.', 'Leave 1 hour.'];

  test.each([
    'For the sauce:\nChop the tomatoes.',
    'SAUCE\nChop the tomatoes.',
    'To make the sauce, chop the tomatoes.',
  ])('%j starts a track of its own', (part) => {
    expect(split(...dough, part)[2]).toMatchObject({ track: 'Sauce', after: [] });
  });

  test('a part that uses an earlier one waits for it', () => {
    expect(split(...dough, 'For the rolls:', 'Cut the dough in six.')[2]).toMatchObject({
      track: 'Rolls',
      after: [1],
    });
  });

  test('a part that was begun earlier keeps its place', () => {
    expect(linksIn('Marinate the chicken.', 'For the chicken:', 'Heat a pan.')).toEqual([[], [0]]);
  });

  test('a part that opens by adding to something keeps its place', () => {
    expect(linksIn(...dough, 'For the topping:', 'Sprinkle with seeds.')[2]).toEqual([1]);
  });

  test("a protocol's parts keep their order", () => {
    const links = linksIn(
      'Incubate the cells overnight.',
      'Prepare the stain:',
      'Dilute 5 µl dye.'
    );
    expect(links).toEqual([[], [0]]);
  });

  test('a heading that names a stage starts no track', () => {
    expect(split(...dough, 'Day 2', 'Chop the olives.')[2]).toMatchObject({
      track: 'Main',
      after: [1],
    });
  });
});

describe('preheating', () => {
  const cake = ['Preheat the oven to 180 °C.', 'Mix the batter.', 'Bake 30 min.'];

  test('only the first step into the oven waits for it to heat', () => {
    expect(linksIn(...cake)).toEqual([[], [], [0, 1]]);
  });

  test('a preheat with no length takes 15 minutes, on a track of its own', () => {
    expect(split(...cake)[0]).toMatchObject({ track: 'Oven', durationSec: 900, variable: false });
  });

  test('a preheat keeps a length that the text gives', () => {
    expect(split('Preheat the oven for 45 min.', 'Bake 8 min.')[0]?.durationSec).toBe(2700);
  });

  test('the oven gets its time to heat when that step also does something else', () => {
    expect(split('Preheat the oven and grease a tin.', 'Bake 30 min.')[1]?.lagsSec).toEqual([600]);
  });

  test('a timer waits for Start when its dish has to go in first', () => {
    expect(split(...cake)[2]?.manualStart).toBe(true);
  });
});
