import { LIMITS } from '../../schedule';
import { type Length, readLength } from '../duration/read-length';
import { startsWithAction } from './actions';
import { withoutEcho } from './echo';
import { sectionTitled } from './headings';
import { hasWords, type Line } from './lines';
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
  let lastLength: Length | undefined;
  let isInList = false;
  for (const line of lines) {
    if (line.kind === 'heading' && lastLength)
      isUnderRemarks = sectionTitled(line.text) === 'remarks';
    if (!isListItem(line)) isInList = false;
    const isRemark = isInList || (isUnderRemarks && line.kind !== 'numbered');
    for (const [place, text] of piecesOf(line).entries()) {
      const length = readLength(withoutEcho(text, lastLength));
      const role = isRemark ? 'remark' : roleOf(text, length, place === 0 ? line.kind : 'plain');
      if (role === 'step' || role === 'timing') lastLength = length;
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

function piecesOf({ kind, text }: Line): string[] {
  const sentences = kind === 'heading' ? [text] : splitSentences(text);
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
