import { LENGTH } from '../marks/marks';
import { anyOf, pattern } from '../words/pattern';
import { stemsOf } from '../words/words';
import { type Clause, withoutClauses } from './clause';
import { stepName } from './step-name';

const DOES_THAT = pattern`${anyOf('do does')} ${anyOf('this that it')}$`;

/** "Vacuum 20, dust 15. Dust before vacuuming" orders a step of the list, and adds none. */
export function withoutRestatements(clauses: Clause[]): Clause[] {
  const restatements: Clause[] = [];
  for (const clause of clauses) {
    const step = stepRestated(clause, clauses);
    if (!step) continue;
    step.relation = clause.relation;
    restatements.push(clause);
  }
  return withoutClauses(clauses, (clause) => restatements.includes(clause));
}

function stepRestated(clause: Clause, clauses: Clause[]): Clause | undefined {
  if (!clause.relation || LENGTH.test(clause.text)) return undefined;
  const steps = clauses.filter(({ text, relation }) => LENGTH.test(text) && !relation);
  const previous = clauses[clauses.indexOf(clause) - 1];
  if (DOES_THAT.test(clause.text)) return steps.find((step) => step === previous);
  const meaning = meaningOf(clause);
  return steps.find((step) => meaning !== '' && meaningOf(step) === meaning);
}

function meaningOf({ text }: Clause): string {
  return stemsOf(stepName(text)).join(' ');
}
