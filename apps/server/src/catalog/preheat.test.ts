import { buildEntry, entryStep as step } from '../../test/build-entry';
import { entrySteps } from './entry-outline';
import { withPreheats } from './preheat';

const bake = (id: string, degrees: number) => step(id, { uses: [`oven at ${degrees} °C`] });
const dish = (...steps: object[]) => entrySteps(buildEntry({ steps }));
const keysOf = (steps: { key: string }[]) => steps.map(({ key }) => key);

test('a dish waits for the oven to heat', () => {
  const steps = withPreheats(dish(step('mix'), bake('bake', 180)));

  expect(steps.at(-1)?.after).toEqual([{ key: 'mix' }, { key: 'preheat 180 °C' }]);
});

test('the preheat is listed ahead of the last preparation', () => {
  const steps = withPreheats(dish(step('rise'), step('shape'), bake('bake', 220)));

  expect(keysOf(steps)).toEqual(['rise', 'preheat 220 °C', 'shape', 'bake']);
});

test('the preheat is never listed between steps that follow straight on', () => {
  const drain = step('drain', { within: '0 min' });
  const steps = withPreheats(dish(step('boil'), drain, bake('roast', 200)));

  expect(keysOf(steps)).toEqual(['preheat 200 °C', 'boil', 'drain', 'roast']);
});

test('dishes at one temperature share a preheat', () => {
  const steps = withPreheats([...dish(bake('chicken', 200)), ...dish(bake('potatoes', 200))]);

  expect(keysOf(steps)).toEqual(['preheat 200 °C', 'chicken', 'potatoes']);
});

test('turning the oven down part-way needs no second preheat', () => {
  const steps = withPreheats(dish(bake('crust', 200), step('fill'), bake('set', 160)));

  expect(keysOf(steps)).toEqual(['preheat 200 °C', 'crust', 'fill', 'set']);
});

test('the preheat is listed behind a long wait', () => {
  const steps = withPreheats(
    dish(step('mix'), step('chill', { length: '2 h' }), bake('bake', 180))
  );

  expect(keysOf(steps)).toEqual(['mix', 'chill', 'preheat 180 °C', 'bake']);
});

describe('when the oven goes on', () => {
  const lasting = (id: string, length: string) => step(id, { length });
  const preheatLinks = (steps: ReturnType<typeof dish>) =>
    withPreheats(steps).find(({ key }) => key === 'preheat 200 °C')?.after;
  const linksAfter = (...preparations: object[]) =>
    preheatLinks(dish(...preparations, bake('bake', 200)));

  test('at once, if the preparation is quick', () => {
    expect(linksAfter(step('mix'))).toEqual([]);
  });

  test('with the preparation that takes about as long as heating up', () => {
    expect(linksAfter(lasting('rise', '2 h'), lasting('shape', '20 min'))).toEqual([
      { key: 'rise' },
    ]);
  });

  test('15 minutes before the earliest end of a long wait', () => {
    expect(linksAfter(step('shape'), lasting('prove', '45 to 60 min'))).toEqual([
      { key: 'shape', lagSec: 30 * 60 },
    ]);
  });

  test('after a wait whose end is hours in doubt', () => {
    expect(linksAfter(step('shape'), lasting('prove', '8 to 16 h'))).toEqual([{ key: 'prove' }]);
  });

  test('after a long first step', () => {
    expect(linksAfter(lasting('soak', '8 h'))).toEqual([{ key: 'soak' }]);
  });

  test('by the slowest of the strands that meet in the oven', () => {
    const strands = [lasting('chill', '1 to 2 h'), step('slice', { after: [] })];

    expect(linksAfter(...strands, step('fill', { after: ['slice', 'chill'] }))).toEqual([
      { key: 'chill' },
    ]);
  });

  test('a preheat that dishes share is tied to none of them', () => {
    const rolls = dish(lasting('prove', '1 to 2 h'), bake('rolls', 200));

    expect(preheatLinks([...rolls, ...dish(bake('turkey', 200))])).toEqual([]);
  });
});
