import { pattern } from '../words/pattern';
import { EXERCISE } from '../words/vocabulary';
import { stemsOf } from '../words/words';
import { type Clause, FULL_STOP } from './clause';

/** A clause with the bare ones listed before it, or failing those, after it. */
export function listAround(clauses: Clause[], index: number): Clause[] {
  const isListed = (at: number): boolean => isBare(clauses[at]) && clauses[at + 1]?.lead !== ':';
  const carriesOn = (at: number): boolean =>
    !pattern`${FULL_STOP}|then`.test(clauses[at]?.lead ?? '');
  let [first, last] = [index, index];
  while (isListed(first - 1) && carriesOn(first)) first -= 1;
  if (first < index) return clauses.slice(first, index + 1);
  while (isListed(last + 1) && carriesOn(last + 1)) last += 1;
  return clauses.slice(first, last + 1);
}

/** Whether a clause names something and has no figure. */
export function isBare(clause?: Clause): boolean {
  return clause !== undefined && !/[{<[]/.test(clause.text) && stemsOf(clause.text).length > 0;
}

/** "A and B" as two clauses, each with the figure. */
export function eachThing(clause: Clause, figure: string): Clause[] {
  const things = clause.text.split(' and ').filter((thing) => thing.trim());
  return things.map((thing, index) => ({
    ...clause,
    lead: index === 0 ? clause.lead : ',',
    text: `${thing} ${figure}`,
  }));
}

export function listsExercises(clauses: Clause[]): boolean {
  return clauses.filter(({ text }) => EXERCISE.test(text) || /\d reps\b/.test(text)).length > 1;
}
