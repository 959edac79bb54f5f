import { CLAUSE_END } from '../marks/marks';
import { anyOf, everywhere, pattern } from '../words/pattern';
import { stemsOf } from '../words/words';

/** What a prompt says of the whole, rather than of one dish. */
export type Wishes = {
  /** Tags that every chosen dish must have: "vegan", "gluten-free". */
  diets: string[];
  /** What to leave out, in the user's words. */
  excluded: string[];
  diners?: number;
  audience?: 'adults' | 'children';
  isInAHurry: boolean;
};

const DIETS: [string, RegExp][] = [
  ['vegan', anyOf('vegans? plant-based')],
  [
    'vegetarian',
    anyOf('vegetarians? meatless meat-free veggie(?=-(?:dinner|meal|lunch|main|menu))'),
  ],
  ['gluten-free', anyOf('gluten-free co?eliac')],
  ['dairy-free', anyOf('dairy-free lactose-intolerant')],
];

const REFUSAL = anyOf(`no(?!-more-than) not without except skip hold-the minus avoid nothing-with
  allergic-to (?:don't|doesn't|dont|doesnt|can't|cant)-(?:like|eat|want|have) hates?`);
const THING =
  /(?:the |any |an? )?[a-z-]+(?: (?!and|or|for|at|by|with|please|ready|in|no\b)[a-z-]+)?/;

const ALLERGEN = anyOf(
  'nuts peanuts dairy milk eggs? gluten wheat soy sesame fish shellfish pork meat'
);

const EXCLUSIONS = [
  pattern`${REFUSAL} (${ALLERGEN}(?:(?:,|,? and|,? or) ${ALLERGEN})+)${CLAUSE_END}`,
  pattern`(?:\b(?:i|we|my \w+|\d guest)(?:'m| is| am| are)? )?${REFUSAL} (${THING}(?: (?:or|nor) ${THING})*)`,
  /\b([a-z]+)[- ](?:free|allergy)\b/i,
];

const ADULT_AGE = /1[6-9]|[2-9]\d/;
const GROWN_UP = pattern`\b${ADULT_AGE}(?:st|nd|rd|th) b|turning ${ADULT_AGE}
  |${anyOf('wife husband partner boyfriend girlfriend mum mom dad grandma grandpa')}`;

const YOUNG = anyOf('kids? children toddlers? (?:\\d|1[012])-(?:years?|yrs?)-olds?');
const HURRY = anyOf('quick fast weeknight');

const GUESTS = anyOf('people persons guests adults kids children friends of-us');
const DINERS = pattern`\b(?:for|serves|serving|feeds?|feeding) (?:about |a family of )?(\d+)
  (?: ${GUESTS}|${CLAUSE_END}|(?= [<{]| (?:with|and|on|tonight|tomorrow|ready|this)\b))|\b(\d+) ${GUESTS}`;

/** Takes diets, exclusions and the number of diners out of a marked prompt. */
export function takeWishes(prompt: string): { wishes: Wishes; rest: string } {
  const wishes: Wishes = {
    diets: [],
    excluded: [],
    audience: audienceOf(prompt),
    isInAHurry: HURRY.test(prompt),
  };
  let rest = prompt.replace(DINERS, (_words, afterFor?: string, beforeGuests?: string) => {
    wishes.diners = Number(afterFor ?? beforeGuests);
    return '';
  });

  for (const [diet, words] of DIETS) {
    if (words.test(rest)) wishes.diets.push(diet);
    rest = rest.replace(everywhere(outsideSteps(words)), '');
  }
  for (const exclusion of EXCLUSIONS) {
    rest = rest.replace(everywhere(outsideSteps(exclusion)), (_words, things: string) => {
      wishes.excluded.push(
        ...things.split(/,? (?:n?or|and) |, /).filter((thing) => stemsOf(thing).length > 0)
      );
      return '';
    });
  }
  return { wishes, rest };
}

function audienceOf(prompt: string): Wishes['audience'] {
  if (YOUNG.test(prompt)) return 'children';
  return GROWN_UP.test(prompt) ? 'adults' : undefined;
}

/** "Simmer 10 min without a lid" is the user's own step, and keeps all its words. */
function outsideSteps(words: RegExp): RegExp {
  return pattern`${words}(?<!\}[^,.;:\n]*)(?![^,.;:\n]*\{)`;
}
