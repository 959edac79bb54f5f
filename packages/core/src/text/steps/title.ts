import { LIMITS } from '../../schedule';
import { readDuration } from '../duration/read-duration';
import { startsSentence, startsWithAction } from './actions';
import { cleanText } from './clean-text';
import { sectionTitled } from './headings';
import { type Line, readLines } from './lines';
import { isLabelledRemark, isStatement } from './remarks';
import { capitalised } from './step-name';

/** Enough of a text to show how its first line differs from those after it. */
const OPENING_CHARS = 1000;
const FIRST_LINE = /^\P{L}*\p{L}.*/u;
const LABEL = /^(?:title|name|recipe|protocol|workout): (?=\S)/i;
const PART = /^(?:(?:day|part|stage) \d|for the\b)/i;
const SENTENCE_END = /[.:;,]$/;
const ABOVE_THE_ONLY_GAP = /^.+\n\s*\n.+\n.*\S/;

/** Takes a title off the top of a text, where it would be read as a step. If unsure, takes none. */
export function separateTitle(text: string): { title?: string; instructions: string } {
  const opening = text.slice(0, OPENING_CHARS);
  const [firstLine = ''] = FIRST_LINE.exec(opening) ?? [];
  const [first, ...runOn] = readLines(cleanText(firstLine));
  const [next] = readLines(cleanText(opening.slice(firstLine.length)));
  if (!first || !next || runOn.length > 0 || !mayBeTitle(first)) return { instructions: text };

  const hasGap = ABOVE_THE_ONLY_GAP.test(cleanText(opening).trim());
  if (!isMarked(first, next) && !standsApart(first, next, hasGap)) return { instructions: text };
  const title = capitalised(first.text.replace(LABEL, ''));
  return { title, instructions: text.slice(firstLine.length) };
}

function mayBeTitle({ kind, text }: Line): boolean {
  if (kind === 'numbered' || kind === 'bullet' || text.length > LIMITS.titleChars) return false;
  return !(SENTENCE_END.test(text) || PART.test(text) || opensSection(text));
}

/** "# Focaccia", "Title: Focaccia", or the line above "Ingredients" or "Serves 4". */
function isMarked(first: Line, next: Line): boolean {
  if (first.kind === 'heading' || LABEL.test(first.text)) return true;
  return opensSection(next.text) && !readsAsStep(first.text);
}

/** A name above lines of another sort, and not the first of a list: "Shower", "Breakfast". */
function standsApart({ text }: Line, next: Line, hasGap: boolean): boolean {
  if (readsAsStep(text) || isStatement(text) || isAmount(text) || readDuration(text)) return false;
  if (hasGap || next.kind !== 'plain') return true;
  // Only their layout tells "Roast chicken" from "Boil water".
  if (startsWithAction(text)) return false;
  return isAmount(next.text) || SENTENCE_END.test(next.text) || startsWithAction(next.text);
}

function opensSection(text: string): boolean {
  const [label = ''] = text.replace(LABEL, '').split(':', 1);
  return sectionTitled(label) !== undefined || isLabelledRemark(text);
}

/** "Roast the chicken" and "Heat oven to 200", but not "Roast chicken". */
function readsAsStep(text: string): boolean {
  const opensLikeOne = startsWithAction(text) || startsSentence(text);
  return opensLikeOne && / (?:the|a|an|to|into|until|your|all|together)\b|\d/.test(text);
}

function isAmount(text: string): boolean {
  return /^[\d½¼¾⅓⅔]/.test(text);
}
