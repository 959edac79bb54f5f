import { LENGTH } from '../marks/marks';
import type { Clause } from './clause';

const AFTERTHOUGHT_LEAD = /^(?:|with|plus|and|[,.]|, (?:with|plus))$/i;

/** "…, with a 5 minute warm-up" is said last and done first. "Before and after" is done twice. */
export function withWarmUpFirst(clauses: Clause[]): Clause[] {
  const [firstTimed, ...laterTimed] = clauses.filter(({ text }) => LENGTH.test(text));
  const atBothEnds = laterTimed.find(({ relation }) => relation?.words === 'and after');
  if (atBothEnds) {
    const others = clauses.filter((clause) => clause !== atBothEnds);
    return [...startingWith(atBothEnds, others), { lead: '. Then', text: atBothEnds.text }];
  }

  const warmUp = [firstTimed, ...laterTimed].find(isWarmUp);
  const isLate =
    warmUp !== firstTimed || (warmUp?.lead === 'with' && /\d/.test(clauses[0]?.text ?? ''));
  if (!warmUp || !isLate || !AFTERTHOUGHT_LEAD.test(warmUp.lead)) return clauses;
  return startingWith(
    warmUp,
    clauses.filter((clause) => clause !== warmUp)
  );
}

function isWarmUp(clause?: Clause): boolean {
  return /\bwarms?[- ]?up/i.test(clause?.text ?? '');
}

function startingWith({ text }: Clause, clauses: Clause[]): Clause[] {
  const following = clauses.map((clause, index) =>
    index > 0 ? clause : { ...clause, lead: 'then' }
  );
  return [{ lead: '', text }, ...following];
}
