import { LENGTH } from '../marks/marks';
import { anyOf, pattern } from '../words/pattern';

/** How a clause is timed against something that is named elsewhere: "once the dough has risen". */
export type Relation = {
  kind: 'after' | 'before' | 'during';
  words: string;
  lagSec?: number;
  /** It comes before its clause, and so may govern those that follow too. */
  opensSentence?: boolean;
};

/** A stretch of the prompt that says one thing, and has one length at most. */
export type Clause = {
  /** The punctuation and linking words before it: ", and then". */
  lead: string;
  /** With its figures marked. */
  text: string;
  relation?: Relation;
  /** The person, dish or place under whose heading it stands. */
  owner?: string;
  /** It is said to come before the occasion itself. */
  isBeforehand?: boolean;
};

export const THEN = anyOf(
  'then followed-by after-that after-which afterwards? finally lastly next'
);

export const AT_ONCE = anyOf(
  'at-the-same-time in-parallel simultaneously concurrently side-by-side at-once'
);

export const MEANWHILE = pattern`${anyOf('meanwhile in-the-meantime separately while')}|${AT_ONCE}`;

/** "The rice takes 20 min" says how long, and nothing about when. */
export const STATES_A_NEED = pattern`${anyOf('takes? needs?')} ${LENGTH}`;

export const FULL_STOP = /[.!?]/;
export const NEW_SENTENCE = /[.!?;\n]/;

/** Whether a clause is placed in time against another, rather than only listed. */
export function movesOn({ lead, relation }: Clause): boolean {
  return THEN.test(lead) || MEANWHILE.test(lead) || relation !== undefined;
}

/** Passes the leads of dropped clauses on to the next, so that no "then" or full stop is lost. */
export function withoutClauses(
  clauses: Clause[],
  isDropped: (clause: Clause) => boolean
): Clause[] {
  const kept: Clause[] = [];
  let lead = '';
  for (const clause of clauses) {
    lead = `${lead} ${clause.lead}`.replace(/^ | $/g, '');
    if (isDropped(clause)) continue;
    kept.push({ ...clause, lead });
    lead = '';
  }
  return kept;
}
