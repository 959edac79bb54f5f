import { LIMITS } from '../../schedule';
import { type Length, readLength } from '../duration/read-length';
import { startsWithAction } from './actions';
import { withoutEcho } from './echo';
import { opensRemarks } from './headings';
import { hasWords, isMethodTitle, type Line } from './lines';
import { isDirection } from './materials';
import { isLabelledRemark, isStatement, onlyGivesLength } from './remarks';
import { splitSentences } from './sentences';
import { inPieces } from './step-name';

/** A sentence or heading, and the part that it plays. A `timing` says only how long a step takes. */
export type Passage = {
  role: 'step' | 'heading' | 'remark' | 'timing';
  text: string;
  length: Length;
};

/** A heading gains a colon in the notes. */
const LONGEST_PASSAGE_CHARS = LIMITS.notesChars - 1;

/** Reads as it is asked, so that a text with too many steps is refused without reading it all. */
export function* readPassages(lines: Line[]): Generator<Passage> {
  let isUnderRemarks = false;
  let isInList = false;
  const lengths: Length[] = [];
  const methodTitle = lines.findIndex(isMethodTitle);
  for (const [index, line] of lines.entries()) {
    // Above the first step, only the method's title shows where remarks end.
    if (line.kind === 'heading' && (lengths.length > 0 || index <= methodTitle)) {
      isUnderRemarks = opensRemarks(line.text, index < methodTitle);
    }
    if (!isListItem(line)) isInList = false;
    const isRemark = isInList || isTableData(line) || (isUnderRemarks && line.kind !== 'numbered');
    for (const [place, text] of piecesOf(line).entries()) {
      const length = readLength(withoutEcho(text, lengths));
      const role = isRemark ? 'remark' : roleOf(text, length, place === 0 ? line.kind : 'plain');
      if (role === 'step' || role === 'timing') lengths.push(length);
      yield { role, text, length };
    }
    if (line.kind !== 'heading' && line.text.endsWith(':')) isInList = true;
  }
}

/** "5 g tryptone", under "Dissolve the following:". */
function isListItem({ kind, text }: Line): boolean {
  const looksListed = kind === 'bullet' || (kind === 'plain' && /^\d/.test(text));
  return looksListed && !startsWithAction(text) && readLength(text).guessed;
}

/** A row such as "Primer · 1 µl", with nothing to do and no time to do it in. */
function isTableData(line: Line): boolean {
  return line.kind === 'tableRow' && !isDirection(line) && readLength(line.text).guessed;
}

function piecesOf({ kind, text }: Line): string[] {
  const sentences = kind === 'heading' || kind === 'tableRow' ? [text] : splitSentences(text);
  return sentences.flatMap((sentence) => inPieces(sentence, LONGEST_PASSAGE_CHARS));
}

/** `opens` is the kind of line that the sentence comes first in. */
function roleOf(text: string, length: Length, opens: Line['kind']): Passage['role'] {
  if (opens === 'heading') return 'heading';
  if (!hasWords(text) || isLabelledRemark(text)) return 'remark';
  // What a writer gave a number is a step, however it is worded.
  if (opens === 'numbered') return 'step';
  if (length.guessed) return isStatement(text) ? 'remark' : 'step';
  return onlyGivesLength(text) ? 'timing' : 'step';
}
