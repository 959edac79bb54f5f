import { buildEntry } from '../../test/build-entry';
import { createSearch } from './search';

const search = createSearch([
  buildEntry({ title: 'Tuna pasta bake', contains: ['fish', 'gluten'] }),
  buildEntry({ title: 'Lasagne', tags: ['italian', 'pasta'], contains: ['beef', 'gluten'] }),
  buildEntry({ title: 'Aubergine parmigiana', otherNames: ['eggplant parmesan'] }),
  buildEntry({ title: 'Crêpes', kind: 'pancake', materials: ['300 ml milk'] }),
  buildEntry({ title: 'Chicken curry', tags: ['gluten-free'] }),
  buildEntry({ title: 'Green curry', otherNames: ['curry'], contains: ['chicken'] }),
]);

const titles = (query: string) => search(query).map(({ title }) => title);

test('an empty query lists every entry by title', () => {
  expect(titles('')).toEqual([
    'Aubergine parmigiana',
    'Chicken curry',
    'Crêpes',
    'Green curry',
    'Lasagne',
    'Tuna pasta bake',
  ]);
});

test.each([
  ['case and accents', 'CREPES', 'Crêpes'],
  ['a misspelling', 'lasange', 'Lasagne'],
  ['another name', 'eggplant', 'Aubergine parmigiana'],
  ['a half-typed word', 'auber', 'Aubergine parmigiana'],
  ['a slip in a half-typed word', 'auberj', 'Aubergine parmigiana'],
  ['a word that it does not know', 'easy lasagne', 'Lasagne'],
  ['the order of words', 'bake tuna', 'Tuna pasta bake'],
])('search forgives %s', (_case, query, title) => {
  expect(titles(query)).toEqual([title]);
});

test('an entry is found by its kind', () => {
  expect(titles('pancakes')).toEqual(['Crêpes']);
});

test('an entry is found by an ingredient', () => {
  expect(titles('milk')).toEqual(['Crêpes']);
});

test('a plural finds what its singular does', () => {
  expect(titles('curries')).toEqual(['Green curry', 'Chicken curry']);
});

test('a word in a title outranks the same word in a tag', () => {
  expect(titles('pasta')).toEqual(['Tuna pasta bake', 'Lasagne']);
});

test('the entry that the whole query names comes first', () => {
  expect(titles('curry')).toEqual(['Green curry', 'Chicken curry']);
});

test('each further word narrows the results', () => {
  expect(titles('pasta with beef')).toEqual(['Lasagne']);
});

test('a diet is found with or without its hyphen', () => {
  expect(titles('gluten free')).toEqual(['Chicken curry']);
});

test('a diet that no entry claims is not passed over', () => {
  expect(titles('nut-free curry')).toEqual([]);
});

test('a dish is not found by what it is free of', () => {
  expect(titles('gluten')).toEqual(['Lasagne', 'Tuna pasta bake']);
});

test.each(['xylophone', 'green wooden xylophone', '.*', '🍝'])('"%s" finds nothing', (query) => {
  expect(titles(query)).toEqual([]);
});

test('a query gives its best 80 matches at most', () => {
  const soups = Array.from({ length: 81 }, (_, index) => buildEntry({ title: `Soup ${index}` }));

  expect(createSearch(soups)('soup')).toHaveLength(80);
});
