import { readDuration } from '../duration/read-duration';
import { startsWithAction } from './actions';
import type { Line } from './lines';

/** A few words with no figure and no full stop: "Glaze", "Shape the rolls -". */
const LABEL = /^(\p{Lu}[\p{L}'-]*(?: [\p{L}&][\p{L}'-]*){0,5})(?: ?[-:])?$/u;
const ENDS_SENTENCE = /[.!]\)?$/;
const SHORTEST_PARAGRAPH_CHARS = 40;

/** A web page's subheadings lose their bold when copied, but still stand out between paragraphs. */
export function withSubheadings(lines: Line[]): Line[] {
  const labels = new Set(
    lines.filter((line, index) => standsOut(line, lines[index - 1], lines[index + 1]))
  );
  return lines.map((line) => {
    if (!labels.has(line)) return line;
    // On its own, "Drain the pasta" is more likely a step that lacks its full stop.
    if (labels.size === 1 && startsWithAction(line.text) && !line.text.startsWith('Make '))
      return line;
    return { kind: 'heading', text: line.text.replace(LABEL, '$1') };
  });
}

/** A label between a bulleted list and a numbered one heads the second, and is no item of the first. */
export function withListHeadings(lines: Line[]): Line[] {
  return lines.map((line, index) => {
    const isBetween = lines[index - 1]?.kind === 'bullet' && lines[index + 1]?.kind === 'numbered';
    return isBetween && isPlainLabel(line) ? { kind: 'heading', text: line.text } : line;
  });
}

function isPlainLabel({ kind, text }: Line): boolean {
  return kind === 'plain' && LABEL.test(text) && !startsWithAction(text);
}

function standsOut({ kind, text }: Line, above?: Line, below?: Line): boolean {
  if (kind !== 'plain' || !LABEL.test(text) || !below || readDuration(text)) return false;
  const followsBreak = !above || above.kind === 'heading' || ENDS_SENTENCE.test(above.text);
  return followsBreak && isParagraph(below);
}

function isParagraph({ text }: Line): boolean {
  return text.length >= SHORTEST_PARAGRAPH_CHARS && ENDS_SENTENCE.test(text);
}
