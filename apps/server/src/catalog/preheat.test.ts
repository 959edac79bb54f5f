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
