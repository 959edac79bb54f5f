import { type Palette, palettes, trackColorsOnLight } from '@meanwhile/design-tokens';
import { useColorScheme } from 'react-native';

/** The colours that text and icons come in. */
export type Tone = 'ink' | 'muted' | 'primary' | 'attention' | 'done' | 'danger' | 'onAccent';

export type Theme = {
  scheme: 'dark' | 'light';
  colors: Palette;
  /** How a track's stored colour is drawn in this theme. */
  trackColor: (stored: string) => string;
};

const DARK: Theme = { scheme: 'dark', colors: palettes.dark, trackColor: (stored) => stored };

const LIGHT: Theme = {
  scheme: 'light',
  colors: palettes.light,
  trackColor: (stored) => trackColorsOnLight[stored] ?? stored,
};

/** For what class names can't reach: drawings, icons and other libraries' components. */
export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? DARK : LIGHT;
}
