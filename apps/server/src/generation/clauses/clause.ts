import { LENGTH } from '../marks/marks';
import { anyOf, pattern } from '../words/pattern';

/** How a clause is timed against something that is named elsewhere: "once the dough has risen". */
export type Relation = {
  kind: 'after' | 'before' | 'during';
  /** The word that says so: "once". */
  keyword: string;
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
  'at-the-same-time in-parallel simultaneously concurrently side-by-side at-once separately'
);

export const MEANWHILE = pattern`${anyOf('meanwhile in-the-meantime while')}|${AT_ONCE}`;

/** "The rice takes 20 min" says how long, and nothing about when. */
export const STATES_A_NEED = pattern`${anyOf('takes? needs?')} ${LENGTH}`;

/** What leads up to "ready" or "done": "so that it's", "and needs to be". */
export const MUST_BE = pattern`(?:${anyOf(`and so that which it it's its they they're them is are be to must
  should needs? has have want i we timed`)} )*`;

/** "Ready when the roast is": it runs beside what it names, and ends with it. */
export const ENDS_WITH = pattern`${anyOf('ready done finish(?:es|ed|ing)?')} (?:just |right )?
  ${anyOf('when as(?!-soon) by-the-time at-the-same-time-as')}`;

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
