export const LINE_HEIGHT = 14;
export const LABEL_PADDING = 6;

// Layout needs a label's width before it is drawn, so widths are reckoned: caption-sized Inter,
// rounded up.
const WIDTH_GROUPS: [characters: string, width: number][] = [
  [" ijlI.,:;!'’", 3.5],
  ['frt1()[]/', 5],
  ['acekszvxy-°', 7],
  ['ABCDGHKNOQRSTUVXYZ&04+', 9],
  ['mwMW%@—…', 12],
];
const WIDTHS = new Map(
  WIDTH_GROUPS.flatMap(([group, width]) => Array.from(group, (letter) => [letter, width] as const))
);
const LATIN_WIDTH = 7.6;
const OTHER_ALPHABET_WIDTH = 8.5;
const IDEOGRAPH_WIDTH = 15;

function characterWidth(character: string): number {
  if (character < '\u0370') return LATIN_WIDTH;
  return character < '\u2190' ? OTHER_ALPHABET_WIDTH : IDEOGRAPH_WIDTH;
}

export function textWidth(text: string): number {
  let width = 0;
  for (const character of text) width += WIDTHS.get(character) ?? characterWidth(character);
  return width;
}

/** The least width that holds the text on one line, and on two. */
export function labelWidths(text: string): { oneLine: number; twoLines: number } {
  const space = textWidth(' ');
  const words = text.split(' ').map(textWidth);
  const oneLine = words.reduce((sum, word) => sum + space + word);

  let twoLines = oneLine;
  let firstLine = -space;
  for (const word of words) {
    firstLine += space + word;
    twoLines = Math.min(twoLines, Math.max(firstLine, oneLine - firstLine - space));
  }
  return { oneLine, twoLines };
}
