import { countIn, counting, type Times } from './counts';
import type { Mention } from './mentions';
import { findNumbers } from './numbers';

const NEW_ACTION = /\b(?:and|then|turning|stirring|flipping|basting|inverting)\b|(?<!\d)[;.]/;
const SIDE_ACTION = /\b(?:turning|stirring|flipping|basting|inverting)\b[^,]*/;

// "3 x 5 min"
const TIMES_FIGURE = counting(/COUNT (?:x|\*|times)(?: ,| \()?$/);
// "three times in PBS for 5 min"
const TIMES_EARLIER = counting(/COUNT (?:more )?(?:times|washes|rinses|changes|pulses)\b(?!.* ,)/);
// "3X with PBS for 5 min", "wash 3X PBS", where "in 2X SSC" would be a strength
const X_EARLIER = counting(/COUNT x (?:in|with|for|the)\b(?!.* ,)/);
const X_AFTER_WASH = counting(/\b(?:wash|rinse) COUNT x\b/);
// "four times, in buffer, for 5 min each"
const TIMES_ANYWHERE = counting(/COUNT (?:times|washes|rinses|changes|x (?:in|with|the|,|\d))/);
const EACH = /^(?:each|every time|(?:per|\/) (?:wash|rinse|time|change))\b/;
// "three 5-minute washes"
const BARE_COUNT = counting(/COUNT(?: ,)?$/);
const PLURAL = /^(?:washes|rinses|pulses|bursts|spins|rounds|sets|cycles|sprints|incubations)\b/;
// "5 min x 3", "5 min in PBS, three times"
const X_LATER = counting(/^(?:each )?(?:[,(] )?x COUNT(?![\d,]| g\b)/);
const TIMES_LATER = counting(
  /^(?:each )?(?:(?:in|with|at|on) [^,]*?)?(?:, |\( )?COUNT (?:times|x \)|x $)/
);

const SIDE_NEXT =
  /^(?:\) |or so |more )?(?:per|a|\/|(?:on |for )?(?:each|either|every)) (?:side|leg|arm)\b/;
const SIDE_LATER = /\b(?:per|on each) side\b/;
const SIDE_EARLIER = /\b(?:each|per|either) side\b(?!.*\bwith\b)/;
const OTHER_SIDE_TOO = /\b(?:repeat|the same) (?:on|for|with) the (?:other|second) side\W*$/;

const OPENS_ROUNDS = counting(/COUNT (?:(?:pcr )?(?:cycles|rounds|sets)\b(?! [),;.])|x [([])/);
const CLOSES_ROUNDS = /\b(?:final|finally|finish|hold at|cool down)\b|^[^([]*[)\]]/;
const REPEATS = counting(/\brepeat(?: \w+){0,3}? COUNT (?:times|rounds|cycles)\b/);
const REPEATS_IN_ALL = counting(/\brepeat\b.* total of COUNT\b/);
const REPEATS_MORE = counting(/\brepeat(?: \w+){0,3}? COUNT (?:more times|times more)\b/);

/** A sentence's lengths, each multiplied by how often it is spent. */
export function multiplied(mentions: Mention[]): Mention[] {
  const repeats = repeatsOfAll(mentions.at(-1)?.after ?? '');
  let rounds: Times | undefined;
  return mentions.map((mention) => {
    if (rounds && CLOSES_ROUNDS.test(mention.before)) rounds = undefined;
    rounds = countIn(mention.before, [OPENS_ROUNDS]) ?? rounds;
    if (mentions.length === 1 && isAloneInBrackets(mention)) rounds = undefined;
    const times = sidesOf(mention) ?? countOf(mention) ?? bathsOf(mention) ?? rounds ?? repeats;
    if (!times) return mention;
    const { minSec, maxSec } = mention;
    return { ...mention, minSec: minSec * times.least, maxSec: maxSec * times.most };
  });
}

/** "Run 30 cycles (90 min)" gives the length of them all. */
function isAloneInBrackets({ before, after }: Mention): boolean {
  return /\((?: about| ~)?$/.test(before) && after.startsWith(')');
}

/** The words on either side of a length that belong to its own action. */
function ownAction({ before, after }: Mention): { lead: string; tail: string } {
  return {
    lead: before.replace(SIDE_ACTION, '').split(NEW_ACTION).at(-1) ?? '',
    tail: after.split(NEW_ACTION, 1)[0] ?? '',
  };
}

/** "4 minutes per side" and "each side for 4 minutes", but not "4 minutes on both sides". */
function sidesOf(mention: Mention): Times | undefined {
  const { after } = mention;
  const { lead, tail } = ownAction(mention);
  const isDoubled =
    SIDE_NEXT.test(after) ||
    SIDE_LATER.test(tail) ||
    OTHER_SIDE_TOO.test(after) ||
    (lead.includes('both sides') && EACH.test(after)) ||
    // In "3 minutes per side, rest 5 minutes" the sides belong to the length before.
    (SIDE_EARLIER.test(lead) && !SIDE_NEXT.test(lead));
  return isDoubled ? { least: 2, most: 2 } : undefined;
}

function countOf(mention: Mention): Times | undefined {
  const { before, after } = mention;
  const { lead, tail } = ownAction(mention);
  if (PLURAL.test(after)) return countIn(lead, [BARE_COUNT, TIMES_FIGURE]);
  const count =
    countIn(lead, [TIMES_FIGURE, TIMES_EARLIER, X_EARLIER, X_AFTER_WASH]) ??
    countIn(tail, [X_LATER, TIMES_LATER]);
  return count ?? (EACH.test(after) ? countIn(before, [TIMES_ANYWHERE]) : undefined);
}

/** "In 50%, 80% and 100% ethanol for 3 min each". */
function bathsOf({ before, after }: Mention): Times | undefined {
  if (!EACH.test(after)) return undefined;
  const series = /(?:\d+ (?:% )?, )+(?:\d+ (?:% )?)?(?:and )?\d+ %/.exec(`${before} ${after}`);
  const baths = series && findNumbers(series[0]).length;
  return baths ? { least: baths, most: baths } : undefined;
}

/** "Repeat 8 times" is 8 in all, but "repeat twice" and "repeat 2 more times" are 3. */
function repeatsOfAll(after: string): Times | undefined {
  if (!after.includes('repeat')) return undefined;
  const spelledOut = after
    .replace(/\bonce\b|\bone more time\b/, '1 more times')
    .replace(/\btwice\b/, '2 more times');
  const more = countIn(spelledOut, [REPEATS_MORE]);
  return more
    ? { least: more.least + 1, most: more.most + 1 }
    : countIn(after, [REPEATS, REPEATS_IN_ALL]);
}
