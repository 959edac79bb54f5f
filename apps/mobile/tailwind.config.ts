import { join } from 'node:path';
import {
  fonts,
  type Palette,
  palettes,
  radii,
  spacing,
  touchTargets,
  typeScale,
} from '@meanwhile/design-tokens';
import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';

function mapValues<From, To>(
  tokens: Record<string, From>,
  convert: (value: From, name: string) => To
): Record<string, To> {
  return Object.fromEntries(
    Object.entries(tokens).map(([name, value]) => [name, convert(value, name)])
  );
}

function cssVariables(palette: Palette): Record<string, string> {
  return Object.fromEntries(Object.entries(palette).map(([name, color]) => [`--${name}`, color]));
}

const px = (size: number): string => `${size}px`;

export default {
  content: [join(__dirname, 'src/**/*.tsx')],
  presets: [require('nativewind/preset')],
  // "font-medium" and the like name font families here.
  corePlugins: { fontWeight: false },
  theme: {
    colors: {
      transparent: 'transparent',
      ...mapValues(palettes.dark, (_, name) => `var(--${name})`),
    },
    fontFamily: fonts,
    fontSize: mapValues(typeScale, (type): [string, string] => [
      px(type.fontSize),
      px(type.lineHeight),
    ]),
    extend: {
      spacing: mapValues({ ...spacing, ...touchTargets }, px),
      borderRadius: mapValues(radii, px),
      maxWidth: { dialog: px(420), page: px(680) },
    },
  },
  plugins: [
    plugin((tailwind) =>
      tailwind.addBase({
        ':root': cssVariables(palettes.light),
        '@media (prefers-color-scheme: dark)': { ':root': cssVariables(palettes.dark) },
      })
    ),
  ],
} satisfies Config;
