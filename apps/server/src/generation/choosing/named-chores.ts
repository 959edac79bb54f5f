import type { Entry } from '../../catalog/entry';
import type { Clause } from '../clauses/clause';
import { stepName } from '../clauses/step-name';
import { LENGTH } from '../marks/marks';
import { anyOf, everywhere, pattern } from '../words/pattern';
import { stemsOf } from '../words/words';
import type { EntryFinder } from './entry-finder';

/** "Clean my whole 2 bedroom flat" asks for no more than "clean flat". */
const PADDING = everywhere(
  pattern`\d[- ](?:bed|bath)(?:room)?\b|${anyOf('my our whole entire all both up speed quickly thoroughly \\d')}`
);

/** Where "clean the fridge and the oven" leaves its verb out. */
const SHARED_VERB = /(?<= and )the (?<=\bclean .*)/gi;

/** The catalogue's chore that these words ask for. "Mop the kitchen" is not "kitchen". */
export function choreNamed(words: string, finder: EntryFinder): Entry | undefined {
  const [first, next] = finder
    .phrasesIn(words.replace(PADDING, '').replace(/^cleaning (?=the|my)/i, 'clean '))
    .filter((phrase) => phrase.entry ?? stemsOf(phrase.words).length > 0);
  const describesNext = next && !first?.words.includes(' ');
  return first?.entry?.section === 'chores' && !describesNext ? first.entry : undefined;
}

/** Gives each half of "do the laundry and walk the dog" a clause of its own. */
export function withChoresApart(clauses: Clause[], finder: EntryFinder): Clause[] {
  return clauses.flatMap((clause) => {
    const parts = clause.text.replace(SHARED_VERB, 'clean the ').split(' and ');
    const isList = parts.length > 1 && !LENGTH.test(clause.text);
    if (!isList || !parts.some((part) => choreNamed(stepName(part), finder))) return clause;
    return parts.map((text, index) => ({ ...clause, text, lead: index > 0 ? ',' : clause.lead }));
  });
}
