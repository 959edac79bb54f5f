import { isHeading, sectionTitled } from './headings';
import { continuesLine, wrapWidth } from './wrapping';

/** A line as its writer meant it: wrapped pieces joined, and its marker taken off. */
export type Line = { kind: 'heading' | 'numbered' | 'bullet' | 'tableRow' | 'plain'; text: string };

const MARKERS: [Line['kind'], RegExp][] = [
  ['numbered', /^(?:#{1,6} ?)?step ?#?\d{1,3}(?: of \d{1,3})?\b ?[.):-]? ?/i],
  ['numbered', /^(?:\d{1,3}(?:\.\d{1,2}){0,3}\.(?!\d)|\(?\d{1,3}\.?\)|\[[\d.]{1,8}\]) ?/],
  ['numbered', /^(?:\d{1,3}(?:: | - )(?=\D)|\d{1,2}(?:\.\d{1,2}){0,3} (?=[A-Z][a-z]+ the ))/],
  ['bullet', /^(?:[-*+] \[[ x]\] |[-*+>] |-(?=[a-z])|[•·◦▪▫●○■□▢☐✓✔‣→] ?)/i],
  ['bullet', /^(?:\(?[a-z]\) |[a-h]\. ?(?=[A-Z]))/],
  ['bullet', /^\(?(?:i{1,3}|iv|vi{0,3}|ix)[.)] /],
  ['heading', /^#{1,6}(?!\d) ?/],
];

const UNDERLINE = /^(?:-{3,}|={3,})$/;
const ALL_BOLD = /^\*\*[^*.]{1,60}\*\*$/;
const HAS_LETTER = /\p{L}/u;

export function readLines(cleanText: string): Line[] {
  const rows = cleanText.split('\n').flatMap((row) => atRunInNumbers(row.trim()));
  const width = wrapWidth(rows);
  const lines: Line[] = [];
  let open: Line | undefined;

  for (const [index, row] of rows.entries()) {
    const line = lineOf(row);
    if (open && line.kind === 'plain' && continuesLine(rows[index - 1] ?? '', line.text, width)) {
      open.text += ` ${line.text}`;
    } else if (hasWords(line.text)) {
      const isStyled = ALL_BOLD.test(row) || UNDERLINE.test(rows[index + 1] ?? '');
      if (line.kind === 'plain' && isStyled && !row.endsWith('.')) line.kind = 'heading';
      lines.push(line);
      open = mayWrap(line) ? line : undefined;
    } else {
      open = undefined;
    }
  }
  return lines.map(({ kind, text }) => ({ kind: isHeading(text) ? 'heading' : kind, text }));
}

export function hasWords(text: string): boolean {
  return HAS_LETTER.test(text);
}

export function isMethodTitle({ kind, text }: Line): boolean {
  return kind === 'heading' && sectionTitled(text) === 'method';
}

function mayWrap({ kind, text }: Line): boolean {
  return kind !== 'heading' && kind !== 'tableRow' && !isHeading(text);
}

/** "1) mix 2) bake". With brackets about, a "2)" may be the end of "(makes 2)". */
function atRunInNumbers(row: string): string[] {
  return /^\d\) /.test(row) && !row.includes('(') ? row.split(/ (?=\d\d?\) )/) : [row];
}

function lineOf(row: string): Line {
  const text = withoutEmphasis(row);
  if (text.startsWith('|')) return { kind: 'tableRow', text: cellsOf(text).join(' · ') };
  for (const [kind, marker] of MARKERS) {
    if (marker.test(text)) return { kind, text: text.replace(marker, '') };
  }
  return { kind: 'plain', text };
}

/** A Markdown table row's cells, less any that is empty or only numbers the row. */
function cellsOf(row: string): string[] {
  const cells = row.replace(/^\| ?\d{1,2}\.? ?\|/, '').split('|');
  return cells.map((cell) => cell.trim()).filter(Boolean);
}

function withoutEmphasis(row: string): string {
  return row
    .replace(/\*\*|__|`/g, '')
    .replace(/(?<![\w*])([*_])(?! )([^*_]{1,200})(?<! )\1(?!\w)/g, '$2');
}
