import { DAY_SEC, LIMITS } from '../../schedule';
import type { Mention } from './mentions';

const ASIDES = [
  isFrequency,
  isPartOfStep,
  isMoment,
  isLeadTime,
  isThreshold,
  isComparison,
  isDescription,
  isLightCycle,
  isStorageAdvice,
];

/** Whether a length says something other than how long the step takes. */
export function isAside(mention: Mention): boolean {
  return mention.minSec > LIMITS.lengthSec || ASIDES.some((applies) => applies(mention));
}

/** "Every 5 minutes", "in 30-second bursts". */
function isFrequency({ before, after }: Mention): boolean {
  return (
    /\b(?:every|every other|per|intervals of|increments of)(?: about| ~)?$/.test(before) ||
    /(?:ing each|° c \/)$/.test(before) ||
    /^(?:intervals?|increments?|apart|at a time|every$)\b/.test(after) ||
    (/\b(?:in|use|using)$/.test(before) && /^(?:bursts|blasts|pulses)\b/.test(after))
  );
}

/** "During the last 3 minutes", "with 5 minutes to go". */
function isPartOfStep({ before, after }: Mention): boolean {
  return (
    /\b(?:last|the final|during the|during this)$/.test(before) ||
    (/\bduring$/.test(before) && /^(?:incubation|wait|spin|rest)\b/.test(after)) ||
    (/\badding\b(?!.*\bfor\b)/.test(before) && after.startsWith('before')) ||
    /^(?:left|remaining|to go|into|from the end)\b/.test(after)
  );
}

/** "Not fed in two days", "within 30 minutes", "check at 20 minutes". */
function isMoment({ before }: Mention): boolean {
  return (
    /\b(?:not|t|never) [^,;.]* in(?: at least| over)?$/.test(before) ||
    /\b(?:within(?: about| the first)?|if after)$/.test(before) ||
    /\b(?:check|test|start checking)(?: \w+){0,2} at$/.test(before)
  );
}

/** "A day ahead" and "a day before", but not "chill a day before slicing". */
function isLeadTime({ before, after }: Mention): boolean {
  if (/\bfor(?: \S+){0,2}$/.test(before)) return false;
  return /^(?:ahead|in advance|ago|earlier|beforehand|before the end|before(?! \w))\b/.test(after);
}

/** "If you chill it longer than 2 hours, let it soften", "for runs longer than a day, top up". */
function isThreshold({ before, after }: Mention): boolean {
  return /^(?:if|for) [^,]* than$/.test(before) && after.startsWith(',');
}

/** "2 minutes less than the packet says". */
function isComparison({ after }: Mention): boolean {
  return /^(?:(?:less|fewer|longer|more) than|(?:short|shy) of)\b/.test(after);
}

/** "3-day-old bread", "the 5-minute rice", "the overnight culture", "Figure 2h", "m-2 s-1". */
function isDescription({ kind, before, after }: Mention): boolean {
  if (kind === 'overnight') return /^(?:cultures?|oats)\b/.test(after);
  return (
    /^(?:old|- old|- long)\b/.test(after) ||
    /\b(?:(?<!for )the|m -|figure|fig|fig \.)$/.test(before)
  );
}

/** "16 h light/8 h dark", "a 12 h:12 h cycle". */
function isLightCycle({ before, after }: Mention): boolean {
  return (
    /^(?:of )?(?:light\b|photoperiod|day [/:])/.test(after) ||
    (/^(?:of )?(?:light|day)\b/.test(before) && /^(?:of )?(?:dark|night)/.test(after)) ||
    (after === ':' && /\b(?:a|an|under)$/.test(before))
  );
}

const KEEPS = /\b(?:keeps|will (?:keep|last|stay)|stable|(?:good|fresh) for|shelf life)\b[^;(]*$/;
const MAY_BE_STORED =
  /\b(?:can|may) (?:\w+ )?be (?:stored|kept|frozen|refrigerated|held|re(?: - )?used)\b/;
const STORES = /\b(?:stor(?:e|ed|es|ing|age)|lasts?|leftovers?)\b/;
const HOLDS_UP_TO = /\b(?:keep|kept|chilled|refrigerate|freeze|frozen|fridge|freezer)\b.*\bup to$/;
const KEPT_COLD = /\bkeep\b.*\b(?:fridge|refrigerator|freezer|airtight)\b/;
const MATURES = /\b(?:until|at least|ferment|infuse|mature|shaking)\b/;

/** "Keeps for five days", "store in the fridge for up to a week". */
export function isStorageAdvice({ maxSec, before, after }: Mention): boolean {
  if (KEEPS.test(before) || MAY_BE_STORED.test(before)) return true;
  if (maxSec < DAY_SEC || MATURES.test(`${before} ${after}`)) return false;
  return [STORES, HOLDS_UP_TO, KEPT_COLD].some((pattern) => pattern.test(before));
}
