import { guessCategory } from './guess-category';

test.each([
  ['Whisk the eggs and fry them in butter.', 'cooking'],
  ['Shake with lime juice, strain and garnish.', 'cooking'],
  ['Add 50 µl and incubate on ice.', 'lab'],
  ['20 push-ups, then a 1 min plank', 'workout'],
  ['Doors open, keynote, Q&A', 'event'],
  ['Sand the shelf, then paint it.', 'other'],
])('"%s" is %s', (text, category) => {
  expect(guessCategory(text)).toBe(category);
});

test('a stray word is outweighed by the rest', () => {
  expect(guessCategory('Boil the milk in a pan, incubate overnight and serve.')).toBe('cooking');
});
