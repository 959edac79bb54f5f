import { CLOCK, LENGTH } from '../marks/marks';
import { anyOf, pattern } from '../words/pattern';
import { SETTING_UP } from '../words/vocabulary';
import { DONE_FIRST } from './afterthoughts';
import { type Clause, FULL_STOP, STATES_A_NEED, THEN, withoutClauses } from './clause';

const BEFORE_THAT = pattern`^${anyOf('before-(?:that|then|this) beforehand')} ?`;
const NEED_TO = pattern`^(?:i |we )?(?:still )?${anyOf('need have-to')}`;
const MIXING = pattern`^(?:the )?${anyOf('dough batter prep')} ${STATES_A_NEED}`;
/** A length, or hours such as "11 to 1". */
const LASTS = pattern`${LENGTH}|<[^>]*_to_`;

/** Moves a sentence of preparations ahead of the one that they prepare for. */
export function withPreparationsAhead(clauses: Clause[]): Clause[] {
  const sentences: Clause[][] = [];
  for (const clause of clauses) {
    const opens = FULL_STOP.test(clause.lead) || BEFORE_THAT.test(clause.text);
    if (sentences.length === 0 || opens) sentences.push([]);
    sentences.at(-1)?.push(clause);
  }
  const place = sentences.findIndex((sentence, index) =>
    preparesFor(sentences[index - 1] ?? [], sentence)
  );
  const [opening, ...preparations] = sentences[place] ?? [];
  const occasion = sentences[place - 1]?.find(({ lead, text }) => lead === ':' || LASTS.test(text));
  if (!opening || !occasion) return clauses;
  const moved = [
    { lead: occasion.lead, text: opening.text.replace(BEFORE_THAT, '') },
    ...preparations,
    { ...occasion, lead: '. Then' },
  ];
  const others = clauses.filter((clause) => clause !== opening && !preparations.includes(clause));
  return withoutClauses(
    others.flatMap((clause) => (clause === occasion ? moved : clause)),
    ({ text }) => text === ''
  );
}

/** "Before that, …", "I need to set up …" after a stated time, or "the dough takes …" after baking. */
function preparesFor(previous: Clause[], sentence: Clause[]): boolean {
  const [said = '', words = ''] = [previous, sentence].map((list) =>
    list.map(({ text }) => text).join(', ')
  );
  if (!LASTS.test(said) || DONE_FIRST.test(words) || THEN.test(sentence[0]?.lead ?? ''))
    return false;
  const setsUp = CLOCK.test(said) && NEED_TO.test(words) && SETTING_UP.test(words);
  return BEFORE_THAT.test(words) || setsUp || (/\bbake\b/i.test(said) && MIXING.test(words));
}
