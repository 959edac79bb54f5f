import { palettes, trackColorsOnLight } from '@meanwhile/design-tokens';
import { inkOn } from './ink-on';

test('text is dark on the bright track colours', () => {
  expect(new Set(Object.keys(trackColorsOnLight).map(inkOn))).toEqual(
    new Set([palettes.dark.onAccent])
  );
});

test('text is light on the deep track colours', () => {
  expect(new Set(Object.values(trackColorsOnLight).map(inkOn))).toEqual(
    new Set([palettes.light.onAccent])
  );
});
