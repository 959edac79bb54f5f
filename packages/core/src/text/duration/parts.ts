import { LIMITS } from '../../schedule';
import { isAlternative, isInBrackets } from './alternatives';
import { isAside } from './asides';
import { findLengths, type Mention } from './mentions';
import { multiplied } from './multiples';

/** One stretch of the time that a sentence takes. "At least" has no `maxSec`, "up to" no `minSec`. */
export type Part = {
  minSec?: number;
  maxSec?: number;
  estimateSec: number;
  /** It came with "about" or the like. */
  rough: boolean;
  /** It had no figure: "a few hours". */
  vague: boolean;
};

const AT_LEAST = /(?:\bat ?least|\bminimum(?: of)?|\b(?:no|not) less than|[>≥])(?: for| another)?$/;
const MORE_THAN = /\b(?:more than|longer than|for over)$/;
const OR_LONGER = /^(?:\( |, )?(?:or (?:longer|more)|minimum|at least)\b(?! \d)/;
const UP_TO = /(?:\bup ?to|\bat most|\bmaximum of|\bfor (?:a )?max(?:imum)?|\bless than|[<≤])$/;
const NO_MORE_THAN = /\b(?:no|not|t|never)\b[^,;]* (?:more than|longer than|exceed)$/;
const AT_MOST = /^(?:\( |, )?(?:at (?:the )?most|or less|max(?:imum)?(?! \w))\b/;
const OR_UP_TO = /(?:^|[,(] |\b(?:and|or|but) )(?:for )?(?:up to|no (?:more|longer) than)$/;
const ABOUT =
  /(?:\b(?:about|around|approx|approximately|roughly|circa|ca|nearly|almost)|~)(?: \S+)?$/;
const OR_SO = /^(?:or so|(?:- )?ish|approx|approximately)\b/;
const TOTAL_BEFORE = /\b(?:total|totall?ing)(?: \w+ing)?(?: time)?(?: of| is| :)?(?: about| ~)?$/;
const TOTAL_AFTER = /^(?:total|in total|in all|altogether|overall)\b/;

/** The stretches of time that add up to how long a sentence takes. */
export function readParts(text: string): Part[] {
  const mentions = findLengths(text).filter((mention) => !isAside(mention));
  const total = mentions.find(isTotal);
  if (total) return [partOf(total, text)];

  const limits = limitsAmong(mentions);
  const limiting = new Set(limits.values());
  const spent = withoutAlternatives(mentions.filter((mention) => !limiting.has(mention)));
  return multiplied(spent).map((mention) => {
    const part = partOf(mention, text);
    const limit = limits.get(mention.start);
    return limit ? { ...part, maxSec: Math.max(limit.maxSec, mention.maxSec) } : part;
  });
}

function isTotal({ before, after }: Mention): boolean {
  return TOTAL_BEFORE.test(before) || TOTAL_AFTER.test(after);
}

/** Each length that only limits the one before it, by where that one starts. */
function limitsAmong(mentions: Mention[]): Map<number, Mention> {
  const limits = new Map<number, Mention>();
  for (const [index, mention] of mentions.entries()) {
    const next = mentions[index + 1];
    if (next && next.maxSec > mention.maxSec && setsLimit(next)) limits.set(mention.start, next);
  }
  return limits;
}

/** The end of "at least 30 minutes, and up to 2 hours" or "30 minutes (2 hours at most)". */
function setsLimit({ before, after }: Mention): boolean {
  return OR_UP_TO.test(before) || (/^\W*(?:and|but)?$/.test(before) && AT_MOST.test(after));
}

function withoutAlternatives(mentions: Mention[]): Mention[] {
  const kept: Mention[] = [];
  let isInSideNote = false;
  for (const mention of mentions) {
    // Brackets that open with an alternative hold nothing else that counts.
    if (isInSideNote && !mention.before.includes(')')) continue;
    const earlier = kept.at(-1);
    const counts = !earlier || !isAlternative(mention, earlier);
    if (counts) kept.push(mention);
    else if (spellsOut(mention, earlier)) kept[kept.length - 1] = mention;
    isInSideNote = !counts && isInBrackets(mention);
  }
  // Beside a real figure, "a few seconds" is noise.
  const exact = kept.filter((mention) => mention.kind !== 'vague');
  return exact.length > 0 ? exact : kept;
}

/** The figure in "overnight (18 h)". */
function spellsOut(mention: Mention, earlier: Mention): boolean {
  const isPlainer = earlier.kind !== 'figure' && mention.kind === 'figure';
  return isPlainer && isInBrackets(mention) && !/\bor\b/.test(mention.before);
}

function partOf(mention: Mention, text: string): Part {
  const { kind, minSec, maxSec, before, after } = mention;
  const written = text.slice(mention.start, mention.end);
  const hasNoLeast = NO_MORE_THAN.test(before) || AT_MOST.test(after);
  const saysMore = MORE_THAN.test(before) || OR_LONGER.test(after) || /\+|or more/.test(written);
  const isAtLeast = AT_LEAST.test(before) || (saysMore && !hasNoLeast);
  const isUpTo = !isAtLeast && (hasNoLeast || UP_TO.test(before));
  return {
    minSec: isUpTo ? undefined : minSec,
    maxSec: isAtLeast ? undefined : maxSec,
    estimateSec: Math.round((minSec + maxSec) / 2),
    rough: ABOUT.test(before) || OR_SO.test(after) || /ish|or so/.test(written),
    vague: kind === 'vague',
  };
}

/** The least and most that parts take together. A bound that the text leaves open is left out. */
export function boundsOf(parts: Part[]): Pick<Part, 'minSec' | 'maxSec'> {
  const minSec = parts.reduce((sum, part) => sum + (part.minSec ?? 0), 0);
  const maxSec = parts.reduce((sum, part) => sum + (part.maxSec ?? Infinity), 0);
  return {
    ...(parts.some((part) => part.minSec !== undefined) && { minSec }),
    ...(maxSec <= LIMITS.lengthSec && { maxSec }),
  };
}
