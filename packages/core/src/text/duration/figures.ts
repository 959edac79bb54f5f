import { HOUR_SEC, MINUTE_SEC } from '../../schedule';
import { wordList } from '../word-list';
import { fractionAt, numberAt } from './numbers';
import { isAttached, phrase, type Read, skipWords, textAt, type Token } from './tokens';
import { unitAt } from './units';

/** One amount of time, and the unit that it was first written in. */
export type Figure = { sec: number; unitSec: number; next: number };

const ARTICLES = wordList('a an another');
/** What makes "a day" mean "each day". */
const RATE_WORDS = wordList('once twice times x minutes hours');
const CLOCK = /^(\d\d?) : ([0-5]\d)\b(?: : ([0-5]\d)\b)?/;
const CLAUSE_END = /^(?:$|[.,;)]|(?:more|and|then|until|or until)\b)/;

/** "10 minutes", "half an hour", "1 hour and 30 minutes", "1h30", "00:05:00". */
export function figureAt(tokens: Token[], index: number): Figure | undefined {
  const clock = clockAt(tokens, index);
  if (clock) return clock;
  const first = singleUnitAt(tokens, index);
  if (!first) return undefined;
  const rest =
    smallerUnitsAfter(tokens, first) ??
    fractionAfter(tokens, first) ??
    sixtiethsAfter(tokens, first);
  return rest ? { sec: first.sec + rest.value, unitSec: first.unitSec, next: rest.next } : first;
}

/** Whether a number before this token stands alone, counting nothing else. */
export function endsClause(tokens: Token[], index: number): boolean {
  return CLAUSE_END.test(phrase(tokens, index, index + 2));
}

function singleUnitAt(tokens: Token[], index: number): Figure | undefined {
  const number = numberAt(tokens, index);
  if (!number) return oneUnitAt(tokens, index);
  const next = skipGloss(tokens, number.next);
  const unit = unitAt(tokens, number.value < 1 ? skipOfAn(tokens, next) : next);
  return unit && { sec: number.value * unit.value, unitSec: unit.value, next: unit.next };
}

/** "An hour", "another minute"; but "a second" is nearly always the second of something. */
function oneUnitAt(tokens: Token[], index: number): Figure | undefined {
  const unit = ARTICLES.has(textAt(tokens, index)) ? unitAt(tokens, index + 1) : undefined;
  if (!unit || unit.value === 1 || textAt(tokens, unit.next - 1).length === 1) return undefined;
  const isRate = RATE_WORDS.has(textAt(tokens, index - 1));
  return isRate ? undefined : { sec: unit.value, unitSec: unit.value, next: unit.next };
}

/** The middle of "ten (10) minutes" and "10 ± 1 min". */
function skipGloss(tokens: Token[], index: number): number {
  const mark = textAt(tokens, index);
  if (mark === '±') return index + 2;
  return mark === '(' && textAt(tokens, index + 2) === ')' ? index + 3 : index;
}

/** The middle of "a quarter of an hour" and "half a minute". */
function skipOfAn(tokens: Token[], from: number): number {
  const index = ['of', '-'].includes(textAt(tokens, from)) ? from + 1 : from;
  return ARTICLES.has(textAt(tokens, index)) ? index + 1 : index;
}

/** The end of "1 hour and 30 minutes". */
function smallerUnitsAfter(tokens: Token[], first: Figure): Read<number> | undefined {
  const index = ['and', '&'].includes(textAt(tokens, first.next)) ? first.next + 1 : first.next;
  const part = singleUnitAt(tokens, index);
  if (!part || part.unitSec >= first.unitSec || part.sec >= first.unitSec) return undefined;
  const rest = smallerUnitsAfter(tokens, part);
  return { value: part.sec + (rest?.value ?? 0), next: rest?.next ?? part.next };
}

/** The end of "an hour and a half", though not of "an hour and half the stock". */
function fractionAfter(tokens: Token[], first: Figure): Read<number> | undefined {
  if (!skipWords(tokens, first.next, ['and', 'a'])) return undefined;
  const fraction = fractionAt(tokens, first.next + 1);
  return fraction && { value: fraction.value * first.unitSec, next: fraction.next };
}

/** The end of "1h30" and "1 hour 15". */
function sixtiethsAfter(tokens: Token[], { unitSec, next }: Figure): Read<number> | undefined {
  const digits = textAt(tokens, next);
  if (![HOUR_SEC, MINUTE_SEC].includes(unitSec) || !/^[0-5]\d$/.test(digits)) return undefined;
  const isJoined = isAttached(tokens, next) && !/^[°º˚℃]/.test(textAt(tokens, next + 1));
  if (!isJoined && !endsClause(tokens, next + 1)) return undefined;
  return { value: (Number(digits) * unitSec) / 60, next: next + 1 };
}

/** "00:05:00", "1:30 hours" and "for 2:30", but no time of day. */
function clockAt(tokens: Token[], index: number): Figure | undefined {
  if (textAt(tokens, index + 1) !== ':' || !isAttached(tokens, index + 2)) return undefined;
  const match = CLOCK.exec(phrase(tokens, index, index + 5));
  if (!match) return undefined;
  const [, first, second, third] = match;
  const amount = Number(first) + Number(second) / 60;
  if (third) return { sec: amount * HOUR_SEC + Number(third), unitSec: HOUR_SEC, next: index + 5 };

  const unit = unitAt(tokens, index + 3);
  if (unit) return { sec: amount * unit.value, unitSec: unit.value, next: unit.next };
  const isTimeOfDay = ['am', 'pm'].includes(textAt(tokens, index + 3));
  if (textAt(tokens, index - 1) !== 'for' || isTimeOfDay) return undefined;
  return { sec: amount * MINUTE_SEC, unitSec: MINUTE_SEC, next: index + 3 };
}
