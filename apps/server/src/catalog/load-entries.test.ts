import { stringify } from 'yaml';
import { entryStep as step } from '../../test/build-entry';
import { parseEntry } from './load-entries';

const parse = (steps: object[], fields = {}) =>
  parseEntry('meals/soup.yaml', stringify({ title: 'Soup', kind: 'soup', steps, ...fields }));

test('an entry takes its id and section from its path', () => {
  expect(parse([step('boil')])).toMatchObject({ id: 'soup', section: 'meals' });
});

test('a step follows the one before it unless it says otherwise', () => {
  const { steps } = parse([step('chop'), step('boil')]);

  expect(steps.map(({ after }) => after)).toEqual([[], ['chop']]);
});

test('a single repeat block reads as a list of one', () => {
  const { repeat } = parse([step('stir')], { repeat: { steps: ['stir'], times: 3 } });

  expect(repeat).toEqual([{ steps: ['stir'], times: 3, lastRest: true }]);
});

test('broken YAML is refused with the name of its file', () => {
  expect(() => parseEntry('meals/soup.yaml', 'title: [Soup')).toThrow('meals/soup.yaml');
});

test('a file outside the known folders is refused', () => {
  expect(() => parseEntry('snacks/soup.yaml', 'title: Soup')).toThrow('It belongs in one of');
});

test('a repeat block that names no step of the entry is refused', () => {
  const repeat = { steps: ['rest'], times: 3 };

  expect(() => parse([step('stir')], { repeat })).toThrow(`"rest" doesn't exist`);
});

test.each([
  ['an unknown key', [step('boil', { handson: true })], 'handson'],
  ['a vague length', [step('boil', { length: 'a while' })], 'steps[0].length'],
  ['a link to a later step', [step('a', { after: ['b'] }), step('b')], 'not an earlier step'],
  ['a step that nothing waits for', [step('a'), step('b', { after: [] })], 'No step waits for "a"'],
  ['a step id used twice', [step('a'), step('a')], 'Two steps have the id "a"'],
  ['a longest wait after nothing', [step('a', { within: '0 min' })], 'follows nothing'],
])('%s is refused', (_fault, steps, message) => {
  expect(() => parse(steps)).toThrow(message);
});
