import { capitalised, singular } from '@meanwhile/core';
import { type Clause, NEW_SENTENCE, STATES_A_NEED } from '../clauses/clause';
import { CLOCK, LENGTH } from '../marks/marks';
import { FOOD } from '../words/food';
import { anyOf, pattern } from '../words/pattern';
import { ACTIVITY, COMPANION, CREW, EVENT_SLOT, FILLER, VERB } from '../words/vocabulary';

const KNOWN = pattern`^(?:and )?(?:my |the )?(?<doer>
  ${anyOf('i he she kids')}|${COMPANION}|${CREW}|${anyOf('room stage track court group team')} [a-z\d]\b)
  (?:'ll|'m|'s| ${anyOf('will can is are do does has have')})* (?<job>.+)`;

/** Any other name shows itself by its verb: "Sam mows the lawn", "Alex will dust". */
const NAMED = pattern`^(?!${FILLER}|${ACTIVITY}|${FOOD})(?<doer>[a-z]+)
  (?:(?:'ll| will| can| does)(?: do)? (?<job>.+)| (?!(?:runs|takes) ${LENGTH})(?<verb>[a-z]+s) )`;

const PRONOUN = /^s?he$/i;
const WISH = pattern`^${anyOf('need want have-to like')}`;
const OTHER_SUBJECT = pattern`^${anyOf('we they both everyone')}|^${EVENT_SLOT}|${STATES_A_NEED}`;

/** Where several people or rooms each have jobs, notes in each clause whose it is. */
export function withDoers(clauses: Clause[]): Clause[] {
  const doings = clauses.map(doingIn);
  if (new Set(doings.flatMap((doing) => doing?.doer ?? [])).size < 2) return clauses;

  let owner: string | undefined;
  let lastNamed: string | undefined;
  return clauses.map((clause, index) => {
    const startsAfresh = NEW_SENTENCE.test(clause.lead) || OTHER_SUBJECT.test(clause.text);
    const { doer, job = clause.text } = doings[index] ?? {};
    if (doer) owner = PRONOUN.test(doer) ? (lastNamed ?? doer) : doer;
    else if (startsAfresh) owner = undefined;
    if (doer && doer !== 'Me' && !PRONOUN.test(doer)) lastNamed = doer;
    return { ...clause, text: job, owner };
  });
}

/** A timed clause keeps its doer's name, which says whose timer it is on the lock screen. */
function doingIn({ text }: Clause): { doer: string; job: string } | undefined {
  const { doer, job = text, verb } = (KNOWN.exec(text) ?? NAMED.exec(text))?.groups ?? {};
  if (!doer || (verb && !VERB.test(singular(verb)))) return undefined;
  const isMe = /^i$/i.test(doer);
  const isTimed = LENGTH.test(text);
  const isSlot = CREW.test(doer) && /^(?:plays? )?[{<]/.test(job);
  if (isSlot || (!isTimed && (WISH.test(job) || CLOCK.test(job)))) return undefined;
  return { doer: isMe ? 'Me' : capitalised(doer), job: isTimed ? text : job };
}
