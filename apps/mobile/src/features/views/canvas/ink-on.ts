import { palettes } from '@meanwhile/design-tokens';

/** The luminance at which dark and light text have the same contrast. */
const EVEN_LUMINANCE = 0.18;

/** Dark or light text, whichever reads better on a track's colour. A file may bring any colour. */
export function inkOn(color: string): string {
  const channel = (at: number): number => (parseInt(color.slice(at, at + 2), 16) / 255) ** 2.2;
  const luminance = 0.2126 * channel(1) + 0.7152 * channel(3) + 0.0722 * channel(5);
  return palettes[luminance > EVEN_LUMINANCE ? 'dark' : 'light'].onAccent;
}
