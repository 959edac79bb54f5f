import { CLOCK, LENGTH } from '../marks/marks';
import { anyOf, pattern } from '../words/pattern';
import { COMPANION } from '../words/vocabulary';
import { countShared, stemsOf } from '../words/words';
import { type Clause, withoutClauses } from './clause';
import { stepName } from './step-name';

const DOES_THAT = pattern`${anyOf('do does')} ${anyOf('this that it')}$`;
const OFFER = pattern`^((?:my )?${COMPANION} (?:can|will)) ${anyOf('do handle')} ([a-z ]+)$`;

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

/** "Put up signs 20 min, … my son can do the signs" hands a step over, and adds none. */
export function withStepsHandedOver(clauses: Clause[]): Clause[] {
  const handedOver: Clause[] = [];
  const reworded = clauses.map((clause) => {
    const [, helper, job = ''] = OFFER.exec(clause.text) ?? [];
    const step =
      helper &&
      clauses.find(({ text }) => LENGTH.test(text) && countShared(stemsOf(job), stemsOf(text)) > 0);
    if (!step) return clause;
    handedOver.push(step);
    return { ...clause, text: `${helper} ${step.text}` };
  });
  return withoutClauses(reworded, (clause) => handedOver.includes(clause));
}

function stepRestated(clause: Clause, clauses: Clause[]): Clause | undefined {
  if (!clause.relation || LENGTH.test(clause.text)) return undefined;
  const steps = clauses.filter(
    ({ text, relation }) => !relation && (LENGTH.test(text) || !CLOCK.test(text))
  );
  const previous = clauses[clauses.indexOf(clause) - 1];
  if (DOES_THAT.test(clause.text)) return steps.find((step) => step === previous);
  const meaning = meaningOf(clause);
  return steps.find((step) => meaning !== '' && meaningOf(step) === meaning);
}

function meaningOf({ text }: Clause): string {
  return stemsOf(stepName(text)).join(' ');
}
