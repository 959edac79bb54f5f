import { readLength } from '@meanwhile/core';
import { describeReadLength, formatTotal } from './lengths';

test.each([
  ['Bake 35 to 40 minutes', '35–40 min'],
  ['Bake 45 minutes to 1 hour', '45 min–1 h'],
  ['Bake 1 to 1½ hours', '1 h–1 h 30'],
  ['Bake for about 10 minutes', '~10 min'],
])('"%s" is shown as %s', (sentence, shown) => {
  expect(describeReadLength(readLength(sentence))).toBe(shown);
});

test('a total is rounded up to whole minutes', () => {
  expect(formatTotal(1830)).toBe('31 min');
});
