import { LENGTH } from '../marks/marks';
import type { Clause } from './clause';

/** "…, with a 5 minute warm-up" is said last and done first. */
export function withWarmUpFirst(clauses: Clause[]): Clause[] {
  const warmUp = clauses.find(({ text }) => LENGTH.test(text) && /\bwarm[- ]?up/i.test(text));
  const [first, ...others] = clauses.filter((clause) => clause !== warmUp);
  if (!warmUp || !first || !/^(?:|with|plus|and|[,.]|, (?:with|plus))$/i.test(warmUp.lead))
    return clauses;
  const isLate = clauses.slice(0, clauses.indexOf(warmUp)).some(({ text }) => LENGTH.test(text));
  return isLate ? [{ ...warmUp, lead: '' }, { ...first, lead: 'then' }, ...others] : clauses;
}
