import type { Choosing } from '../choosing/named-entries';
import { type Clause, STATES_A_NEED, THEN } from '../clauses/clause';
import { stepName } from '../clauses/step-name';
import { lengthIn } from '../marks/lengths';
import { CLOCK, COUNT, LENGTH } from '../marks/marks';
import { FOOD } from '../words/food';
import { everywhere, pattern } from '../words/pattern';
import { withDoers } from './doers';
import { isTitle, withSummaryJoined } from './stated-title';

type Headed = { title?: string; wantedSec?: number; clauses: Clause[] };

/** Finds the prompt's title, and notes in each clause the heading or person that it stands under. */
export function readHeadings(clauses: Clause[], choosing: Choosing, mayHaveTitle: boolean): Headed {
  const [first, ...rest] = withSummaryJoined(clauses, choosing);
  if (!first || !mayHaveTitle || !isTitle(first, rest, headingsOf(rest)[0], choosing))
    return { clauses: withOwners(clauses) };
  return {
    title: stepName(first.text) || undefined,
    wantedSec: lengthIn(first.text)?.durationSec,
    clauses: [onlyFigures(first), ...withOwners(rest)],
  };
}

/** The named clauses that introduce steps with a colon or a bracket. */
function headingsOf(clauses: Clause[]): Clause[] {
  return clauses.filter(({ text }, index) => {
    const next = clauses[index + 1];
    const isAside = next?.lead === '(' && STATES_A_NEED.test(next.text) && FOOD.test(next.text);
    const introduces = next && !isAside && /^[:(]/.test(next.lead) && /[{[]/.test(next.text);
    return (
      introduces &&
      !LENGTH.test(text) &&
      !COUNT.test(text) &&
      !/^(?:for )?each/i.test(text) &&
      stepName(text)
    );
  });
}

function withOwners(clauses: Clause[]): Clause[] {
  const timed = clauses.filter(({ text }) => LENGTH.test(text));
  const headings = timed.length > 1 ? headingsOf(clauses) : [];
  if (headings.length === 0) return withDoers(clauses);
  let owner: string | undefined;
  return clauses.map((clause) => {
    if (clause.lead.includes(')') || (THEN.test(clause.lead) && /^[.\n]/.test(clause.lead)))
      owner = undefined;
    if (headings.includes(clause)) {
      owner = stepName(clause.text);
      return onlyFigures(clause);
    }
    return { ...clause, owner };
  });
}

/** A heading is no step, but its count and its time of day still apply. */
function onlyFigures({ lead, text }: Clause): Clause {
  return { lead, text: text.match(everywhere(pattern`${COUNT}|${CLOCK}`))?.join(' ') ?? '' };
}
