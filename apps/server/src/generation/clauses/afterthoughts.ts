import { LENGTH, withoutMarks } from '../marks/marks';
import { FLOOR_JOB } from '../words/housework';
import { anyOf, pattern } from '../words/pattern';
import { VERB } from '../words/vocabulary';
import { countShared, stemsOf } from '../words/words';
import { type Clause, NEW_SENTENCE, withoutClauses } from './clause';

export const DONE_FIRST = pattern`(?<!the) ${anyOf('first before beforehand in-advance ahead-of-time at-the-start')}$(?<=${LENGTH}.*)
  |(?<!the) first(?= ${LENGTH}$)`;

/** Unlike the verb of "the talks last 20 min". */
const DONE_LAST = pattern`(?<!the) last$|(?<=^(?:do|${VERB})\b.*)(?<!the) last(?= ${LENGTH}$)`;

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

  if (user)
    read.push({
      ...step,
      relation: { kind: 'before', keyword: 'before', words: withoutMarks(user.text) },
    });
  else if (step.lead === ':') read.push(step);
  else if (!NEW_SENTENCE.test(step.lead) && !clause.text.endsWith('start')) putAhead(step, read);
  else if (firstStep) putAt(read.indexOf(firstStep), step, read);
  else read.push(step);
}

/** "Do the floor last", wherever that is said, and whether or not the floor is listed too. */
export function withLastAtEnd(clauses: Clause[]): Clause[] {
  const last = clauses.find(({ text }) => DONE_LAST.test(text));
  if (!last) return clauses;
  const words = last.text.replace(DONE_LAST, '');
  const firstStep = Math.max(
    clauses.findIndex(({ lead }) => lead === ':'),
    0
  );
  const listed = clauses
    .slice(firstStep)
    .filter((clause) => clause !== last && speaksOf(words, clause));
  const others = withoutClauses(clauses, (clause) => clause === last || listed.includes(clause));
  const moved = listed.length > 0 ? listed.map(({ text }) => text) : [words];
  return [...others, ...moved.map((text) => ({ lead: '. Finally', text }))];
}

function speaksOf(words: string, { text }: Clause): boolean {
  const stems = stemsOf(words);
  if (LENGTH.test(words) || stems.length === 0) return false;
  const meansFloorJob = stems.join() === 'floor' && FLOOR_JOB.test(text);
  return meansFloorJob || countShared(stems, stemsOf(text)) === stems.length;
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
