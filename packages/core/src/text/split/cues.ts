import { LIMITS } from '../../schedule';
import { isVerb, wordsOf } from '../steps/actions';
import { capitalised, cutAtWord } from '../steps/step-name';
import { wordList } from '../word-list';

const PART_HEADING =
  /^(?:for|(?:to )?(?:make|prepare)|making|preparing) (?:the )?(?!serv|assembl|finish|garnish)(.+)/;
const PART_OPENING = /^(?:meanwhile,? )?(?:for|to make|to prepare) the ([a-z -]{3,30})[,:]/;
const USUAL_PARTS = wordList(`
  base batter buttercream cake crumble crust custard dip dough dressing filling frosting ganache
  glaze gravy icing marinade meatballs meringue pastry rice salad salsa sauce slaw sponge stuffing
  syrup topping vinaigrette
`);

const STARTING_VERBS = wordList(`
  beat blend blitz boil bring chop combine cook cream crush cut dice dilute dissolve fry grate grind
  heat label make melt mince mix peel prepare rinse rub saute sauté sift slice thaw toast trim warm
  weigh whip whisk
`);
const FOLLOWING_VERBS = wordList('add knead mash reduce season simmer stir taste');
const NEW_VESSEL =
  /\b(?:in|into|to) (?:a|another) (?:\S+ ){0,2}(?:bowl|pan|pot|saucepan|skillet|jug|blender)\b/;
const ADDS_TO_SOMETHING = /^\w+ in (?!a\b)/;
const BRINGS_TOGETHER =
  /\b(?:serve|assemble|everything|both|reserved|cooked|cooled|chilled|baked|roasted|boiling|drained|juices|drippings|pasta water|cooking (?:water|liquid)|same|on top|back)\b|^(?:once|when|after)\b/;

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
  if (BRINGS_TOGETHER.test(sentence) || ADDS_TO_SOMETHING.test(sentence)) return false;
  return STARTING_VERBS.has(firstVerb(sentence)) || NEW_VESSEL.test(sentence);
}

/** Whether a step reads as more of the same preparation: "Add the garlic", but not "Drain". */
export function carriesOn(sentence: string): boolean {
  const verb = firstVerb(sentence);
  return (
    !BRINGS_TOGETHER.test(sentence) &&
    (STARTING_VERBS.has(verb) || FOLLOWING_VERBS.has(verb) || /^(?:pour|tip) in\b/.test(sentence))
  );
}

function firstVerb(sentence: string): string {
  return wordsOf(sentence).find((word) => word !== 'separate' && isVerb(word)) ?? '';
}

function trackName(part: string): string {
  return cutAtWord(capitalised(part.trim()), LIMITS.trackNameChars);
}
