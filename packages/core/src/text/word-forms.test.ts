import { singular, stem } from './word-forms';

test.each([
  ['baking', 'bake'],
  ['chopped', 'chop'],
  ['potatoes', 'potato'],
  ['chillies', 'chilli'],
])('"%s" has the stem of "%s"', (form, word) => {
  expect(stem(form)).toBe(stem(word));
});

test.each([
  ['batches', 'batch'],
  ['loaves', 'loaf'],
  ['potatoes', 'potato'],
  ['colonies', 'colony'],
  ['cookies', 'cookie'],
  ['glass', 'glass'],
])('the singular of "%s" is "%s"', (noun, one) => {
  expect(singular(noun)).toBe(one);
});
