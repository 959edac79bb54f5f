import type { Mention } from './mentions';

const NEW_ACTION = /\b(?:and|then|before|followed|until)\b|(?<!\d)[,;.]/;
const OFFERS_CHOICE = /\b(?:or|but|preferably|ideally|alternatively|otherwise|instead of)\b/;
const NOT_A_CHOICE = /\bor (?:until|till|so|more|longer|less|when)\b|\bbut not\b|\([^()]*\)/g;

const RULES = [
  isChoice,
  isInListOfChoices,
  isOtherCase,
  isInBrackets,
  isCheckpoint,
  isWarning,
  isCondition,
  isComment,
  isTimerSetting,
  isPulse,
];

/** Whether a length is another way to give the one before it, and so adds nothing to it. */
export function isAlternative(mention: Mention, earlier: Mention): boolean {
  return !isFurther(mention) && RULES.some((applies) => applies(mention, earlier));
}

/** "Another 5 minutes", "5 minutes more". */
function isFurther({ before, after }: Mention): boolean {
  return /\b(?:another|additional|further)$/.test(before) || /^more\b/.test(after);
}

/** "20 minutes at 180 °C, or 15 minutes with a fan", but not "add stock or water and boil 5 min". */
function isChoice({ before }: Mention): boolean {
  if (/\bor(?: for| about| even)*$/.test(before)) return !/\bthen\b/.test(before);
  const between = before.replace(NOT_A_CHOICE, '');
  if (between.startsWith(', or ')) return true;
  const choice = OFFERS_CHOICE.exec(between);
  if (!choice) return false;
  const leadUp = between.slice(0, choice.index).replace(/[,;.] $/, '');
  const offer = between.slice(choice.index);
  return !NEW_ACTION.test(leadUp) && !/\b(?:and|then|followed|add)\b/.test(offer);
}

/** The middle of "overnight at 37 °C, 6 hours at 45 °C, or 2 hours at 55 °C". */
function isInListOfChoices({ before, after }: Mention): boolean {
  return /,(?: for)?$/.test(before) && /\bor(?: for)?$/.test(after);
}

/** "4 minutes for rare, 6 minutes for medium". */
function isOtherCase({ before, after }: Mention, earlier: Mention): boolean {
  const namesCase = /^(?:(?:per|a|each) side )?(?:for|if|when)\b/;
  return namesCase.test(earlier.after) && namesCase.test(after) && !/\bthen\b/.test(before);
}

/** "90 s (2 x 45 s)", "an hour in the fridge (15 minutes in the freezer)". */
export function isInBrackets({ before }: Mention): boolean {
  const opening = before.lastIndexOf('(');
  const isOpen = opening > before.lastIndexOf(')');
  return isOpen && !NEW_ACTION.test(before.slice(0, opening).replace(/^\. /, ''));
}

/** "Bake 40 minutes, turning after 20 minutes", "covered for the first 10 minutes". */
function isCheckpoint({ before }: Mention): boolean {
  return (
    /\b(?:after|the first|at the)(?: about| around)?$/.test(before) && !/\bthen\b/.test(before)
  );
}

/** "Boil 10 minutes; do not boil for more than 15 minutes". */
function isWarning({ before }: Mention): boolean {
  return /\b(?:not|t|never)\b[^,;)]* (?:than|exceed|over|beyond|past)$/.test(before);
}

/** The end of "soak for 1 hour if the beans have sat for 2 weeks". */
function isCondition({ before }: Mention): boolean {
  return before.startsWith('if ') && !NEW_ACTION.test(before);
}

/** The end of "bake 20 minutes, until set (mine took 25 minutes)". */
function isComment({ before }: Mention): boolean {
  return /[(,;.-] (?:i \w+|mine|my|note :)(?: |$)/.test(before) && !/\bthen\b/.test(before);
}

/** "Set a timer for 20 minutes and leave the dough for 20 minutes". */
function isTimerSetting(mention: Mention, earlier: Mention): boolean {
  const setsTimer = [mention, earlier].filter(({ before }) => /\btimer\b/.test(before));
  return setsTimer.length === 1 && mention.maxSec === earlier.maxSec;
}

/** "Sonicate for 5 min, 30 s on and 30 s off". */
function isPulse({ after }: Mention, earlier: Mention): boolean {
  const onOrOff = /^(?:on|off)(?! (?!and\b)\w)\b/;
  return onOrOff.test(after) && !onOrOff.test(earlier.after);
}
