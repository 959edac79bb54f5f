import { type Span, spanAt } from './spans';
import { phrase, placeOf, tokenize } from './tokens';

/** A length that a text mentions, whether or not it is how long anything takes. */
export type Mention = Pick<Span, 'kind' | 'minSec' | 'maxSec'> & {
  /** Its place in the text, as `slice` takes it. */
  start: number;
  end: number;
  /** The words on either side, as far as the neighbouring mentions, spaced as `phrase` does. */
  before: string;
  after: string;
};

/** Rules see no further than this, which keeps reading linear however long the text is. */
const CONTEXT_TOKENS = 30;
const CONTEXT_CHARS = 200;

/** Every length in a text, as written: nothing is added, multiplied or left out. */
export function findLengths(text: string): Mention[] {
  const tokens = tokenize(text);
  const found: { from: number; span: Span }[] = [];
  let index = 0;
  while (index < tokens.length) {
    const span = spanAt(tokens, index, found.at(-1)?.span);
    if (span) found.push({ from: index, span });
    index = span?.next ?? index + 1;
  }

  return found.map(({ from, span: { kind, minSec, maxSec, next } }, place) => {
    const earliest = Math.max(from - CONTEXT_TOKENS, found[place - 1]?.span.next ?? 0);
    const latest = Math.min(next + CONTEXT_TOKENS, found[place + 1]?.from ?? tokens.length);
    const { start, end } = placeOf(tokens, from, next);
    return {
      kind,
      minSec: Math.round(minSec),
      maxSec: Math.round(maxSec),
      start,
      end,
      before: phrase(tokens, earliest, from).slice(-CONTEXT_CHARS),
      after: phrase(tokens, next, latest).slice(0, CONTEXT_CHARS),
    };
  });
}
