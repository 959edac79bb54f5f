import { COUNT, LENGTH } from '../marks/marks';
import { pattern } from '../words/pattern';
import { REST } from '../words/vocabulary';
import { type Clause, withoutClauses } from './clause';
import { eachThing, listAround } from './lists';

const SETS = pattern`${COUNT} [\d-]+ reps|\[\d+_sets_each\]`;
const FOR_EACH = pattern`^(?:all |each )?(${SETS})(?: each| of)?$|(${SETS}) each$`;

/** Gives each lift of a list the sets, and the rests, that are said only once. */
export function withSharedSets(clauses: Clause[]): Clause[] {
  return withRestCarriedOn(withSharedRest(withSharedReps(clauses)));
}

/** "Squats, lunges and rows, 3 x 10 each". */
function withSharedReps(clauses: Clause[]): Clause[] {
  const stating = clauses.find(({ text }) => FOR_EACH.test(text));
  if (!stating) return clauses;
  const [, alone, sets = alone ?? ''] = FOR_EACH.exec(stating.text) ?? [];
  const listed = listAround(clauses, clauses.indexOf(stating));
  if (alone && listed.length === 1) return clauses;
  const lifts = clauses.flatMap((clause) => {
    if (!listed.includes(clause) || (alone && clause === stating)) return clause;
    return eachThing({ ...clause, text: clause.text.replace(FOR_EACH, '') }, sets);
  });
  return withoutClauses(lifts, (clause) => clause === stating);
}

/** "Bench 4 x 8, rows 3 x 10, 90 s rest" rests between all the sets. */
function withSharedRest(clauses: Clause[]): Clause[] {
  const [rest, another] = clauses.filter(isRest);
  if (!rest || another || /between|after/i.test(rest.text)) return clauses;
  const place = clauses.indexOf(rest);
  const lifts = clauses.slice(0, place).filter(({ text }) => SETS.test(text));
  return lifts.length > 1
    ? clauses.with(place, { ...rest, text: `${rest.text} between sets` })
    : clauses;
}

/** "Bench 4 x 8, 2 min rest, rows 3 x 10": a lift with no rest of its own keeps the last one said. */
function withRestCarriedOn(clauses: Clause[]): Clause[] {
  const place = clauses.findLastIndex(isRest);
  const [lift, rest] = [clauses[place - 1], clauses[place]];
  if (!rest || !lift || !SETS.test(lift.text)) return clauses;
  return clauses.flatMap((clause, index) =>
    index > place && SETS.test(clause.text) ? [clause, { ...rest }] : clause
  );
}

function isRest({ text }: Clause): boolean {
  return LENGTH.test(text) && REST.test(text);
}
