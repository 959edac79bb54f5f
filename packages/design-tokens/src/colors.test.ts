import { palettes, trackColorsOnLight } from './colors';

const channels = (hex: string) => hex.match(/\w\w/g)!.map((pair) => parseInt(pair, 16) / 255);

/** WCAG's relative luminance of layers of colour, the lowest first. */
function luminance(layers: string[]) {
  const [red, green, blue] = layers
    .map(channels)
    .reduce((below, [r, g, b, alpha = 1]) =>
      [r, g, b].map((value, index) => value * alpha + below[index] * (1 - alpha))
    )
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(text: string, ...background: string[]) {
  const both = [luminance([text]) + 0.05, luminance(background) + 0.05];
  return Math.max(...both) / Math.min(...both);
}

const ACCENTS = ['primary', 'attention', 'done', 'danger'] as const;

describe.each([
  ['dark', palettes.dark, Object.keys(trackColorsOnLight)],
  ['light', palettes.light, Object.values(trackColorsOnLight)],
])('the %s theme', (_name, colors, trackColors) => {
  const grounds = [colors.groundTop, colors.groundBottom, colors.panel];

  test.each(['ink', 'muted', ...ACCENTS] as const)('%s text is readable on any surface', (tone) => {
    const surfaces = [colors.card, colors.well, ...ACCENTS.map((name) => colors[`${name}Soft`])];
    const ratios = grounds.flatMap((ground) =>
      surfaces.map((surface) => contrast(colors[tone], ground, surface))
    );

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
  });

  test('text is readable on every accent and track colour', () => {
    const fills = [...ACCENTS.map((name) => colors[name]), ...trackColors];
    const ratios = fills.map((fill) => contrast(colors.onAccent, fill));

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
  });
});
