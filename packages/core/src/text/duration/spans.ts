import { HOUR_SEC, MINUTE_SEC } from '../../schedule';
import { wordList } from '../word-list';
import { endsClause, type Figure, figureAt } from './figures';
import { numberAt } from './numbers';
import { phrase, skipWords, textAt, type Token } from './tokens';
import { unitAt } from './units';

/** A length as written: one figure, a range, or words that stand for one. */
export type Span = {
  kind: 'figure' | 'overnight' | 'vague';
  minSec: number;
  maxSec: number;
  unitSec: number;
  next: number;
};

const RANGE_LINKS = wordList('- to or ~ /');
/** "Gas mark 4 - 25 minutes" is no range. */
const NUMBERED_THINGS = wordList('step mark gas speed setting level');
const BEFORE_BARE_NUMBER = wordList('for another further additional');
const OTHER_SIDE = /^(?:more )?on the (?:other|second)\b/;
const VAGUE_COUNTS = new Map(Object.entries({ couple: 2, few: 3, several: 4 }));
const OVERNIGHT = [['overnight'], ['over', 'night'], ['over', '-', 'night'], ['o', '/', 'n']];
const OVERNIGHT_STARTS = new Set(OVERNIGHT.map(([first]) => first));

/** `earlier` is the span before this one, whose unit a bare number takes. */
export function spanAt(tokens: Token[], index: number, earlier?: Span): Span | undefined {
  const figure = figureAt(tokens, index);
  if (figure) return rangeFrom(tokens, index, figure) ?? spanTo(figure, figure.sec);
  return (
    sharedUnitRangeAt(tokens, index) ??
    overnightAt(tokens, index) ??
    vagueAt(tokens, index) ??
    (earlier && otherSideAt(tokens, index, earlier.unitSec)) ??
    (earlier && bareNumberAt(tokens, index, earlier.unitSec))
  );
}

function spanTo({ sec, unitSec, next }: Figure, minSec: number): Span {
  return { kind: 'figure', minSec, maxSec: sec, unitSec, next };
}

/** The index after the "to" of a range that starts at `index`. */
function skipRangeLink(tokens: Token[], index: number, linkIndex: number): number | undefined {
  const link = textAt(tokens, linkIndex);
  const isBetween = link === 'and' && textAt(tokens, index - 1) === 'between';
  if (!RANGE_LINKS.has(link) && !isBetween) return undefined;
  // "10--15 min", "a 10- to 15-minute rest"
  return RANGE_LINKS.has(textAt(tokens, linkIndex + 1)) ? linkIndex + 2 : linkIndex + 1;
}

/** "45 min. to 1 hour", "2 hours to overnight", "a minute or two". */
function rangeFrom(tokens: Token[], index: number, least: Figure): Span | undefined {
  const mostIndex =
    skipWords(tokens, least.next, ['.', 'to']) ?? skipRangeLink(tokens, index, least.next);
  if (!mostIndex) return undefined;
  const night = textAt(tokens, mostIndex - 1) === 'to' && overnightAt(tokens, mostIndex);
  if (night && least.sec < night.maxSec) return { ...night, minSec: least.sec };

  const most = figureAt(tokens, mostIndex) ?? vagueFigureAt(tokens, mostIndex);
  // "4 hours or 8 hours on low" is a choice.
  const isChoice = textAt(tokens, least.next) === 'or';
  if (most) return most.sec > least.sec && !isChoice ? spanTo(most, least.sec) : undefined;
  const next = skipWords(tokens, least.next, ['or', 'two']);
  return next ? spanTo({ ...least, sec: 2 * least.sec, next }, least.sec) : undefined;
}

/** "35 to 40 minutes". */
function sharedUnitRangeAt(tokens: Token[], index: number): Span | undefined {
  const least = numberAt(tokens, index);
  const mostIndex = least && skipRangeLink(tokens, index, least.next);
  if (!least || !mostIndex || NUMBERED_THINGS.has(textAt(tokens, index - 1))) return undefined;
  const most = figureAt(tokens, mostIndex);
  if (!most) return undefined;
  const minSec = least.value * most.unitSec;
  return minSec < most.sec ? spanTo(most, minSec) : undefined;
}

function overnightAt(tokens: Token[], index: number): Span | undefined {
  if (!OVERNIGHT_STARTS.has(textAt(tokens, index))) return undefined;
  const next = OVERNIGHT.map((words) => skipWords(tokens, index, words)).find(Boolean);
  if (!next) return undefined;
  const [minSec, maxSec] = [8 * HOUR_SEC, 16 * HOUR_SEC];
  return { kind: 'overnight', minSec, maxSec, unitSec: HOUR_SEC, next };
}

function vagueAt(tokens: Token[], index: number): Span | undefined {
  const figure = vagueFigureAt(tokens, index);
  return figure && { ...spanTo(figure, figure.sec), kind: 'vague' };
}

/** "A few seconds", "several hours". A few minutes is no better than the usual guess. */
function vagueFigureAt(tokens: Token[], index: number): Figure | undefined {
  const wordIndex = textAt(tokens, index) === 'a' ? index + 1 : index;
  const count = VAGUE_COUNTS.get(textAt(tokens, wordIndex));
  if (!count) return undefined;
  const unit = unitAt(tokens, skipWords(tokens, wordIndex + 1, ['of']) ?? wordIndex + 1);
  if (!unit || (unit.value === MINUTE_SEC && count > 2)) return undefined;
  return { sec: count * unit.value, unitSec: unit.value, next: unit.next };
}

/** The end of "5 minutes on one side and 2-3 on the other". */
function otherSideAt(tokens: Token[], index: number, unitSec: number): Span | undefined {
  const least = numberAt(tokens, index);
  if (!least) return undefined;
  const mostIndex = skipRangeLink(tokens, index, least.next);
  const most = mostIndex ? numberAt(tokens, mostIndex) : least;
  if (!most || most.value < least.value) return undefined;
  if (!OTHER_SIDE.test(phrase(tokens, most.next, most.next + 4))) return undefined;
  return spanTo({ sec: most.value * unitSec, unitSec, next: most.next }, least.value * unitSec);
}

/** The end of "bake for 20 minutes, turn, and bake for another 10". */
function bareNumberAt(tokens: Token[], index: number, unitSec: number): Span | undefined {
  if (unitSec !== MINUTE_SEC || !BEFORE_BARE_NUMBER.has(textAt(tokens, index - 1))) {
    return undefined;
  }
  const number = numberAt(tokens, index);
  const countsPeople = /^(?:enough|serve|dinner|lunch|table)$/.test(textAt(tokens, index - 2));
  if (!number || countsPeople || !endsClause(tokens, number.next)) return undefined;
  const sec = number.value * unitSec;
  return spanTo({ sec, unitSec, next: number.next }, sec);
}
