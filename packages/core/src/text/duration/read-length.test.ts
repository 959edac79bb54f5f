import { readLength } from './read-length';

const GUESS = { durationSec: 300, variable: true, guessed: true };
const variable = (seconds: object) => ({ variable: true, guessed: false, ...seconds });

test('one figure is a fixed length', () => {
  expect(readLength('Boil 10 minutes')).toEqual({
    durationSec: 600,
    variable: false,
    guessed: false,
  });
});

test.each([
  'Boil about 10 minutes',
  'Boil ~10 min',
  'Boil 10 minutes or so',
  'Boil 10 minutes, until soft',
])('"%s" is variable, with no bounds', (text) => {
  expect(readLength(text)).toEqual(variable({ durationSec: 600 }));
});

test('a range is variable, estimated at its middle', () => {
  expect(readLength('Bake 35 to 40 minutes')).toEqual(
    variable({ durationSec: 2250, minSec: 2100, maxSec: 2400 })
  );
});

test('"at least" is estimated at its figure, with only a least', () => {
  expect(readLength('Rest at least 10 min')).toEqual(variable({ durationSec: 600, minSec: 600 }));
});

test('"up to" is estimated at its figure, with only a most', () => {
  expect(readLength('Rest up to 10 min')).toEqual(variable({ durationSec: 600, maxSec: 600 }));
});

test('overnight is 8 to 16 hours', () => {
  expect(readLength('Soak overnight')).toEqual(
    variable({ durationSec: 12 * 3600, minSec: 8 * 3600, maxSec: 16 * 3600 })
  );
});

test('of alternatives, the first counts', () => {
  expect(readLength('Block for 1 hour or overnight').durationSec).toBe(3600);
});

test('a sentence with no figure is guessed at five minutes', () => {
  expect(readLength('Add 1.5 ml at 37 °C')).toEqual(GUESS);
});

test('"a few hours" is guessed in hours', () => {
  expect(readLength('Chill for a few hours')).toEqual({ ...GUESS, durationSec: 3 * 3600 });
});

test('lengths that add up to over 30 days are not used', () => {
  expect(readLength('Ferment 3 weeks, then age 3 weeks')).toEqual(GUESS);
});
