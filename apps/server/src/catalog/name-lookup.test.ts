import { buildEntry } from '../../test/build-entry';
import { createNameLookup } from './name-lookup';

const findByName = createNameLookup([
  buildEntry({ title: 'Roast potatoes', otherNames: ['roasties'] }),
  buildEntry({ title: 'Roast chicken', otherNames: ['roast', 'gravy'] }),
  buildEntry({ title: 'Gravy' }),
  buildEntry({ title: 'Bread' }),
  buildEntry({ title: 'Crème brûlée' }),
  buildEntry({ title: "Shepherd's pie" }),
  buildEntry({ title: 'Fish and chips' }),
  buildEntry({ title: 'Meatloaf' }),
  buildEntry({ title: 'Spaghetti bolognese' }),
]);

test.each([
  ['another name', 'roasties', 'Roast potatoes'],
  ['case and accents', 'CREME BRULEE', 'Crème brûlée'],
  ['a singular for a plural', 'a roast potato', 'Roast potatoes'],
  ['a curly apostrophe', 'shepherd’s pie', "Shepherd's pie"],
  ['an ampersand', 'fish & chips', 'Fish and chips'],
  ['a space within a word', 'meat loaf', 'Meatloaf'],
  ['a missing letter', 'roast chiken', 'Roast chicken'],
  ['swapped letters', 'raost chicken', 'Roast chicken'],
  ['two slips in a long word', 'spagetti bolognaise', 'Spaghetti bolognese'],
])('a name is found despite %s', (_case, name, title) => {
  expect(findByName(name)?.title).toBe(title);
});

test("a title wins over another entry's other name", () => {
  expect(findByName('gravy')?.title).toBe('Gravy');
});

test.each([
  ['part of a name', 'chicken'],
  ['an everyday word one letter from a short name', 'break'],
  ['a word with another first letter', 'toast potatoes'],
  ['no words', ' ?! '],
])('%s finds nothing', (_case, name) => {
  expect(findByName(name)).toBeUndefined();
});
