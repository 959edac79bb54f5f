import type { Mention } from './mentions';
import { findNumbers } from './numbers';

/** How often a length is spent: "2-3 times" is 2 at least and 3 at most. */
type Times = { least: number; most: number };

const TWICE: Times = { least: 2, most: 2 };

const NUMBER = String.raw`(?:\d\d?|two|three|four|five|six|seven|eight|nine|ten|twelve)`;
const COUNT = String.raw`(?<!\S)(${NUMBER}(?: (?:-|to|or) ${NUMBER})?)`;

/** A pattern in which COUNT stands for a small number or a range of them. */
function counting(pattern: RegExp): RegExp {
  return new RegExp(pattern.source.replace('COUNT', COUNT));
}

const COUNTS_BEFORE = [
  // "3 x 5 min"
  counting(/COUNT (?:x|\*|times)(?: ,| \()?$/),
  // "three times in PBS for 5 min"
  counting(/COUNT (?:times|washes|rinses|changes|pulses)\b(?:(?!\band\b|\bthen\b| [,;.]).)*$/),
  // "3X with PBS for 5 min", where "2X SSC" would be a strength
  counting(/COUNT x (?:in|with|for|the)\b(?:(?!\band\b|\bthen\b| [,;.]).)*$/),
];
// "Four times, in buffer, for 5 min each"
const COUNT_BEFORE_EACH = counting(/COUNT (?:times|washes|rinses|changes|x (?:in|with|the|,|\d))/);
const EACH = /^(?:each|every time|(?:per|\/) (?:wash|rinse|time|change))\b/;
// "Three 5-minute washes"
const COUNT_BEFORE_PLURAL = counting(/COUNT(?: ,)?$/);
const PLURAL = /^(?:washes|rinses|pulses|bursts|spins|rounds|sets|cycles|sprints|incubations)\b/;

const COUNTS_AFTER = [
  // "5 min x 3"
  counting(/^(?:each )?(?:[,(] )?x COUNT(?![\d,]| g\b)/),
  // "5 min in PBS, three times"
  counting(
    /^(?:each )?(?:(?:in|with|at|on) (?:(?!and |\w+ing )[^ ,;]+ ){1,6})?(?:[,(] )?COUNT (?:times|x(?= [.)]|$))/
  ),
];

const SIDE_AFTER =
  /^(?:\) |or so |more )?(?:per|a|\/|(?:on |for |from )?(?:each|either|every)) side\b/;
const SIDE_LATER = /^(?:(?!and |then )[^ ,;.]+ ){1,5}(?:per|on each) side\b/;
const SIDE_BEFORE = /\b(?:each|per|either) side\b(?:(?!\band\b|\bthen\b|\bwith\b|;).)*$/;

const OPENS_ROUNDS = counting(/COUNT (?:(?:pcr )?(?:cycles|rounds|sets)\b(?! \)| ?[,;.])|x [([])/);
const CLOSES_ROUNDS = /\b(?:final|finally|finish|hold at|cool down)\b|^[^([]*[)\]]/;
const REPEATS = counting(/\brepeat(?: \w+){0,3}? COUNT (?:times|rounds|cycles)\b/);
const REPEATS_MORE = counting(/\brepeat(?: \w+){0,3}? COUNT (?:more times|times more)\b/);

/** A sentence's lengths, each multiplied by how often it is spent. */
export function multiplied(mentions: Mention[]): Mention[] {
  const repeats = repeatsOfAll(mentions.at(-1)?.after ?? '');
  let rounds: Times | undefined;
  return mentions.map((mention) => {
    if (CLOSES_ROUNDS.test(mention.before)) rounds = undefined;
    rounds = countIn(mention.before, [OPENS_ROUNDS]) ?? rounds;
    const times = sidesOf(mention) ?? countOf(mention) ?? rounds ?? repeats;
    if (!times) return mention;
    const { minSec, maxSec } = mention;
    return { ...mention, minSec: minSec * times.least, maxSec: maxSec * times.most };
  });
}

function sidesOf({ before, after }: Mention): Times | undefined {
  const isPerSide = SIDE_AFTER.test(after) || SIDE_LATER.test(after);
  // In "3 minutes per side, rest 5 minutes" the sides belong to the length before.
  const followsSides = SIDE_BEFORE.test(before) && !SIDE_AFTER.test(before);
  return isPerSide || followsSides ? TWICE : undefined;
}

function countOf({ before, after }: Mention): Times | undefined {
  const patterns = [...COUNTS_BEFORE];
  if (EACH.test(after)) patterns.push(COUNT_BEFORE_EACH);
  if (PLURAL.test(after)) patterns.push(COUNT_BEFORE_PLURAL);
  // "Cook, turning twice, for 10 minutes" counts the turns.
  const action = before.replace(/\b(?:turning|stirring|flipping|basting|inverting)\b[^,]*/, '');
  return countIn(action, patterns) ?? countIn(after, COUNTS_AFTER);
}

/** "Repeat 8 times" is 8 in all, but "repeat twice" and "repeat 2 more times" are 3. */
function repeatsOfAll(after: string): Times | undefined {
  if (!after.includes('repeat')) return undefined;
  const spelledOut = after
    .replace(/\bonce\b|\bone more time\b/, '1 more times')
    .replace(/\btwice\b/, '2 more times');
  const more = countIn(spelledOut, [REPEATS_MORE]);
  return more ? { least: more.least + 1, most: more.most + 1 } : countIn(after, [REPEATS]);
}

function countIn(words: string, patterns: RegExp[]): Times | undefined {
  const spelledOut = words.replace('twice', '2 times').replace('thrice', '3 times');
  const count = patterns.map((pattern) => pattern.exec(spelledOut)?.[1]).find(Boolean);
  if (!count) return undefined;
  const values = findNumbers(count).map((number) => number.value);
  return { least: Math.min(...values), most: Math.max(...values) };
}
