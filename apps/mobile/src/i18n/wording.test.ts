import { readLength } from '@meanwhile/core';
import { describeLengthOrRange } from './wording';

test.each([
  ['Bake 35 to 40 minutes', '35–40 min'],
  ['Bake 45 minutes to 1 hour', '45 min–1 h'],
  ['Bake 1 to 1½ hours', '1 h–1 h 30'],
  ['Bake for about 10 minutes', '~10 min'],
  ['Chill for at least 2 hours', '~2 h'],
])('"%s" is shown as %s', (sentence, shown) => {
  expect(describeLengthOrRange(readLength(sentence))).toBe(shown);
});

test('an estimate away from the middle of its range is shown itself', () => {
  const length = { ...readLength('Bake 30 to 40 minutes'), durationSec: 38 * 60 };

  expect(describeLengthOrRange(length)).toBe('~38 min');
});
