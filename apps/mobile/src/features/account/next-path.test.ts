import fc from 'fast-check';
import { readNextPath } from './next-path';

test.each(['/create', '/s/Ab3_x-9', '/schedule/7d0c1f0e-5a55/share'])('%s is kept', (path) => {
  expect(readNextPath(path)).toBe(path);
});

test.each([
  [undefined],
  ['https://example.com'],
  ['//example.com'],
  ['/\\example.com'],
  ['tel:123'],
  ['/sign-in'],
  [['/create', '/import']],
])('%j leads to the Library', (next) => {
  expect(readNextPath(next)).toBe('/');
});

test('no text leads out of the app', () => {
  const piece = fc.constantFrom('/', '\\', ':', '.', '@', '\t', '\n', '%2f', 'https', 'a');
  fc.assert(
    fc.property(fc.string({ unit: piece }), (next) => {
      expect(new URL(readNextPath(next), 'https://app.invalid').origin).toBe('https://app.invalid');
    })
  );
});
