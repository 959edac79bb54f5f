import { formatEstimate, formatLength } from './format-length';

test.each([
  [0, '0 s'],
  [45, '45 s'],
  [90, '1 min 30 s'],
  [1200, '20 min'],
  [3600, '1 h'],
  [3900, '1 h 05'],
  [7190, '2 h'],
  [7800, '2 h 10'],
  [108_000, '30 h'],
  [273_600, '3 d 4 h'],
])('%d seconds read "%s"', (seconds, words) => {
  expect(formatLength(seconds)).toBe(words);
});

test('an estimate of many minutes shows no seconds', () => {
  expect(formatEstimate(990)).toBe('17 min');
});

test('a short estimate keeps its seconds', () => {
  expect(formatEstimate(90)).toBe('1 min 30 s');
});
