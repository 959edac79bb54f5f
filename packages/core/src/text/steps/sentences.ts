import { wordList } from '../word-list';
import { startsSentence, startsWithAction } from './actions';

/** Something always follows these. */
const LEADING_ABBREVIATIONS = wordList(
  'approx appr ca cat cf dr e.g eg fig i.e ie incl mr mrs no ref st vs'
);

/** These may end a sentence ("350 F. Bake") or not ("2 tbsp. Dijon"). */
const UNIT_ABBREVIATIONS = wordList(`
  al co conc deg etc fl gal gr hr hrs in inc lb lbs ltd max med min mins ml oz pkg pt qt r.t rpm sec
  secs sp spp tb tbl tbs tbsp tbsps temp tsp tsps vol wt
`);

const STOP = /[.!?]{1,9}["')\]]{0,3}/g;
const BRACKETED = /\([^()]{0,300}\)/g;
const STEP_NUMBER = /^ ?(?:step ?\d{1,3} ?[.):-]? ?|\d{1,3}[.)](?: |$|(?=[a-z])))/i;
/** How far to look on either side of a stop. */
const NEARBY_CHARS = 40;

/** The sentences of one line, without any step numbers that stand between them. */
export function splitSentences(line: string): string[] {
  const sentences: string[] = [];
  let start = 0;
  for (const { 0: stop, index } of withBracketsBlanked(line).matchAll(STOP)) {
    if (index < start) continue;
    const end = index + stop.length;
    const before = line.slice(Math.max(start, index - NEARBY_CHARS), index);
    const after = line.slice(end, end + NEARBY_CHARS);
    const stepNumber = stepNumberIn(before, after);
    const closesAside = stop.endsWith(')') && /^ [a-z]/.test(after);
    if (stepNumber || (!closesAside && endsSentence(before, after))) {
      sentences.push(line.slice(start, end));
      start = end + stepNumber.length;
    }
  }
  return [...sentences, line.slice(start)].map((sentence) => sentence.trim()).filter(Boolean);
}

/** Whether a line's last full stop belongs to "e.g." or the like. */
export function endsInAbbreviation(line: string): boolean {
  return line.endsWith('.') && LEADING_ABBREVIATIONS.has(lastWord(line.slice(-NEARBY_CHARS, -1)));
}

/** No sentence ends inside brackets, except at the closing one. */
function withBracketsBlanked(line: string): string {
  return line.replace(BRACKETED, (aside) => aside.slice(-2).padStart(aside.length));
}

/** The "2. " of "Add 1.5 cups.2. Boil", but not the "5. " of "Set to pH 7.5. Stir". */
function stepNumberIn(before: string, after: string): string {
  const isDecimal = /[\d ]$/.test(before) && /^\d/.test(after);
  if (isDecimal || LEADING_ABBREVIATIONS.has(lastWord(before))) return '';
  const [stepNumber = ''] = STEP_NUMBER.exec(after) ?? [];
  const refersToStep =
    /^ ?step ?\d+ $/i.test(stepNumber) && /^[a-z]/.test(after.slice(stepNumber.length));
  return refersToStep ? '' : stepNumber;
}

function endsSentence(before: string, after: string): boolean {
  const word = lastWord(before);
  const next = after.trimStart();
  if (LEADING_ABBREVIATIONS.has(word)) return false;
  if (startsSentence(next)) return true;
  const mayBeAbbreviation = word.length === 1 || UNIT_ABBREVIATIONS.has(word);
  if (mayBeAbbreviation) return /^(?:min|sec|hr)s?$/.test(word) && startsWithAction(next);
  if (next === after) return /[a-z]$/.test(before) && /^[A-Z][a-z]/.test(next);
  return !/^[,;:)]/.test(next);
}

function lastWord(text: string): string {
  const words = text.toLowerCase().split(/[^a-z.]/);
  return words.at(-1)?.replace(/^\./, '') ?? '';
}
