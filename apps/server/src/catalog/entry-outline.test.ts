import { buildEntry, entryStep as step } from '../../test/build-entry';
import { entryOutline } from './entry-outline';

const outlineOf = (steps: object[], fields = {}) =>
  entryOutline(buildEntry({ steps, ...fields })).steps;

const lastOf = (...steps: object[]) => outlineOf(steps).at(-1);

test('a range is variable and estimated at its middle', () => {
  expect(lastOf(step('bake', { length: '10 to 20 min' }))).toMatchObject({
    variable: true,
    minSec: 600,
    durationSec: 900,
    maxSec: 1200,
  });
});

test('a hands-on step takes the Hands', () => {
  expect(lastOf(step('chop', { handsOn: true }))?.uses).toEqual([{ resource: 'Hands', amount: 1 }]);
});

test('equipment keeps its setting', () => {
  expect(lastOf(step('warm', { uses: ['water bath at 42 °C'] }))?.uses).toEqual([
    { resource: 'Water bath', amount: 1, setting: '42 °C' },
  ]);
});

test('a longest wait applies to the first step followed', () => {
  const drain = step('drain', { after: ['boil', 'grate'], within: '0 min' });

  expect(lastOf(step('grate'), step('boil'), drain)?.after).toEqual([
    { key: 'boil', maxWaitSec: 0 },
    { key: 'grate' },
  ]);
});

describe('repeats', () => {
  const steps = [step('work'), step('rest'), step('stretch')];
  const block = { steps: ['work', 'rest'], times: 2 };

  test('each round is numbered', () => {
    expect(outlineOf(steps, { repeat: block }).map(({ name }) => name)).toEqual([
      'work (1 of 2)',
      'rest (1 of 2)',
      'work (2 of 2)',
      'rest (2 of 2)',
      'stretch',
    ]);
  });

  test('without a last rest, what comes next follows the last round of work', () => {
    const outline = outlineOf(steps, { repeat: { ...block, lastRest: false } });

    expect(outline.map(({ key, after }) => [key, after[0]?.key])).toEqual([
      ['work#1', undefined],
      ['rest#1', 'work#1'],
      ['work#2', 'rest#1'],
      ['stretch', 'work#2'],
    ]);
  });
});

describe('starting by hand', () => {
  const chop = step('chop', { handsOn: true, length: 'about 5 min' });
  const fry = step('fry', { handsOn: true, length: 'about 5 min', uses: ['burner'] });
  const simmer = step('simmer', { uses: ['burner'] });

  test.each([
    ['the first step of a strand', [chop]],
    ['a timer that begins with putting something on', [chop, simmer]],
    ['a timer after one that ran out unattended', [step('soak'), step('rinse')]],
  ])('%s waits for Start', (_case, steps) => {
    expect(lastOf(...steps)?.manualStart).toBe(true);
  });

  test.each([
    ['work that ends with Done', [chop, fry]],
    ['cooking that carries on in the same pan', [fry, simmer]],
    ['a rest after a tap on Done', [fry, step('rest')]],
  ])('%s starts by itself', (_case, steps) => {
    expect(lastOf(...steps)?.manualStart).toBe(false);
  });

  test('a workout runs through without a tap', () => {
    const { steps } = entryOutline(buildEntry({ steps: [step('work'), step('rest')] }, 'workouts'));

    expect(steps.map(({ manualStart }) => manualStart)).toEqual([false, false]);
  });
});
