import { LIMITS } from '../../schedule';
import { isVerb, wordsOf } from '../steps/actions';
import { capitalised, cutAtWord } from '../steps/step-name';
import { wordList } from '../word-list';

const PART_HEADING =
  /^(?:for|(?:to )?(?:make|prepare)|making|preparing) (?:the )?(?!serv|assembl|finish|garnish|each|every|and )(.+)/;
const PART_OPENING = /^(?:meanwhile,? )?(?:for|to make|to prepare) the ([a-z -]{3,30})[,:]/;
const USUAL_PARTS = wordList(`
  base batter buttercream cake crumble crust custard dip dough dressing filling frosting ganache
  glaze gravy icing marinade meatballs meringue pastry rice salad salsa sauce slaw sponge stuffing
  syrup topping vinaigrette
`);

const STARTING_VERBS = wordList(`
  beat blend blitz boil bring chop combine cook cream crush cut dice dilute dissolve fry grate grind
  heat label make melt microwave mince mix peel prepare rinse rub saute sauté sift slice thaw
  toast trim warm weigh whip whisk
`);
const FOLLOWING_VERBS = wordList('add knead mash reduce season simmer stir taste');
const HANDLING_VERBS = wordList('cover drain leave let place pour put set strain transfer');
const TENDING_VERBS = wordList('baste check continue flip keep serve skim');
const NEW_VESSEL =
  /\b(?:in|into|to) (?:a|another) (?:\S+ ){0,2}(?:bowl|pan|pot|saucepan|skillet|jug|blender)\b/;
const SAME_VESSEL =
  /\bsame (?:\S+ )?(?:pan|pot|saucepan|skillet|wok)\b|\b(?:motor|mixer|blender|processor) is (?:still )?running\b/;
const ADDS_TO_SOMETHING = /^\w+ in (?!a\b)/;
const GOES_ON_SOMETHING = /\b(?:over|onto|cover with)\b(?! (?:\w+ )?water)/;

/** Signs that a step uses what was made elsewhere, without naming it. */
const USES_EARLIER_WORK = [
  /\b(?:serve|assemble|everything|both|same|on top|back)\b/,
  /\b(?:reserved|cooked|cooled|chilled|baked|roasted|boiling|drained)\b/,
  /\b(?:juices|drippings|cooking water|cooking liquid)\b/,
  /^(?:once|when|after|during the last|halfway)\b/,
  /^(?:cut|slice) (?:into|and|it)\b/,
];

/** The track for the steps under "For the sauce:" or "Dough:". "Day 2" and "To serve" have none. */
export function partHeaded(heading: string): string | undefined {
  const isUsual = USUAL_PARTS.has(wordsOf(heading).at(-1) ?? '') && !heading.includes(' the ');
  const name = PART_HEADING.exec(heading)?.[1] ?? (isUsual ? heading : undefined);
  return name && trackName(name);
}

/** The track for "For the sauce, melt the butter". */
export function partOpenedBy(sentence: string): string | undefined {
  const [, name] = PART_OPENING.exec(sentence) ?? [];
  return name && trackName(name);
}

/** Whether a step can be the first of something: "Melt the butter", but not "Add the butter". */
export function startsAfresh(sentence: string): boolean {
  if (usesEarlierWork(sentence) || ADDS_TO_SOMETHING.test(sentence)) return false;
  return STARTING_VERBS.has(firstVerb(sentence)) || NEW_VESSEL.test(sentence);
}

/** Whether a step reads as more of the same preparation: "Add the garlic", but not "Let cool". */
export function carriesOn(
  sentence: string,
  sentenceBefore: string,
  handlesOwnThing: boolean
): boolean {
  if (usesEarlierWork(sentence)) return false;
  const verb = firstVerb(sentence);
  if (STARTING_VERBS.has(verb) || FOLLOWING_VERBS.has(verb)) return true;
  if (!HANDLING_VERBS.has(verb) || GOES_ON_SOMETHING.test(sentence)) return false;

  // Anything can be poured or drained, so these verbs need a sign of whose it is.
  const drainsOwnPot = verb === 'drain' && sentenceBefore.includes('boil');
  const movesOwnWork = /^pour in\b|^\w+ them\b/.test(sentence);
  return handlesOwnThing || drainsOwnPot || movesOwnWork;
}

/** "Keep stirring" and "heat butter in the same pan" can't go beside the step before them. */
export function tendsWorkInHand(sentence: string): boolean {
  const action = sentence.replace(/^(?:while|whilst|as) [^,]+,/, '');
  return (
    TENDING_VERBS.has(firstVerb(action)) || SAME_VESSEL.test(sentence) || /\bback to\b/.test(action)
  );
}

function usesEarlierWork(sentence: string): boolean {
  return USES_EARLIER_WORK.some((sign) => sign.test(sentence));
}

function firstVerb(sentence: string): string {
  return wordsOf(sentence).find((word) => word !== 'separate' && isVerb(word)) ?? '';
}

function trackName(part: string): string {
  return cutAtWord(capitalised(part.trim()), LIMITS.trackNameChars);
}
