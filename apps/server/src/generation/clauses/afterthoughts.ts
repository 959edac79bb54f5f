import { CLOCK, LENGTH, withoutMarks } from '../marks/marks';
import { anyOf, pattern } from '../words/pattern';
import { SETTING_UP } from '../words/vocabulary';
import { stemsOf } from '../words/words';
import {
  type Clause,
  FULL_STOP,
  NEW_SENTENCE,
  STATES_A_NEED,
  THEN,
  withoutClauses,
} from './clause';

export const DONE_FIRST = pattern`(?<!the) ${anyOf('first before beforehand in-advance ahead-of-time at-the-start')}$(?<=${LENGTH}.*)`;

const BEFORE_THAT = pattern`^${anyOf('before-(?:that|then|this) beforehand')} ?`;
const NEED_TO = pattern`^(?:i |we )?(?:still )?${anyOf('need have-to')}`;
const MIXING = pattern`^(?:the )?${anyOf('dough batter prep')} ${STATES_A_NEED}`;
const LASTS = pattern`${LENGTH}|<[^>]*_to_`;

/** "The reader needs 20 min to warm up first": before the step that uses it, or else before all. */
export function readAfterthought(clause: Clause, read: Clause[]): void {
  const isBeforehand = !/(?:first|start)$/i.test(clause.text);
  const step = { ...clause, isBeforehand, text: clause.text.replace(DONE_FIRST, '') };
  const partner = step.lead === 'and' ? read.at(-1) : undefined;
  if (partner) partner.isBeforehand = isBeforehand;
  const [subject = ''] = stemsOf(withoutMarks(step.text));
  const timed = read.filter(({ text }) => LENGTH.test(text));
  const firstStep = timed[0] ?? read.find(({ lead }) => lead === ':');
  const user = timed.find(({ text }) => stemsOf(text).includes(subject));

  if (user) read.push({ ...step, relation: { kind: 'before', words: withoutMarks(user.text) } });
  else if (step.lead === ':') read.push(step);
  else if (!NEW_SENTENCE.test(step.lead) && !clause.text.endsWith('start')) putAhead(step, read);
  else if (firstStep) putAt(read.indexOf(firstStep), step, read);
  else read.push(step);
}

/** "A and B after C": C goes ahead of both. */
export function putAhead(step: Clause, clauses: Clause[]): void {
  putAt(
    clauses.findLastIndex(({ lead }) => !/^(?:and|with|\/|)$/i.test(lead)),
    step,
    clauses
  );
}

function putAt(index: number, step: Clause, clauses: Clause[]): void {
  const place = Math.max(index, 0);
  const [displaced = step] = clauses.splice(place, 1);
  clauses.splice(place, 0, { ...step, lead: displaced.lead }, { ...displaced, lead: 'then' });
}

/** Moves a sentence of preparations ahead of the one that they prepare for. */
export function withPreparationsAhead(clauses: Clause[]): Clause[] {
  const sentences: Clause[][] = [];
  for (const clause of clauses) {
    if (sentences.length === 0 || FULL_STOP.test(clause.lead)) sentences.push([]);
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

function preparesFor(previous: Clause[], sentence: Clause[]): boolean {
  const [said = '', words = ''] = [previous, sentence].map((list) =>
    list.map(({ text }) => text).join(', ')
  );
  if (!LASTS.test(said) || DONE_FIRST.test(words) || THEN.test(sentence[0]?.lead ?? ''))
    return false;
  const setsUp = CLOCK.test(said) && NEED_TO.test(words) && SETTING_UP.test(words);
  return BEFORE_THAT.test(words) || setsUp || (/\bbake\b/i.test(said) && MIXING.test(words));
}
