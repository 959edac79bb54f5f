import { CLOCK, LENGTH } from '../marks/marks';
import { anyOf, pattern } from '../words/pattern';
import { countShared, stemsOf } from '../words/words';
import { type Clause, MUST_BE, withoutClauses } from './clause';

/** The step that stands for the 20 minutes of "done 20 min before the speeches". */
export const BUFFER = 'Buffer';

const DONE = anyOf(
  'ready done made (?:make|do)-(?:it|this|that) finish(?:es|ed|ing)? end(?:s|ing)?'
);
const DONE_EARLY = pattern`^(?<subject>(?:[a-z]+ ){0,3}?)${MUST_BE}${DONE} (?<margin>${LENGTH} before.*)`;
const THERE_EARLY = pattern`${anyOf('be-(?:at|there) get-(?:to|there) arrive')}[^{]*${LENGTH} (?:before|early)`;
const JOURNEY = anyOf('drive driving taxi uber cab commute journey travel');
const BARE_BEFORE = / before(?:hand)?$/i;

/** Makes a step of the time that is to be left in hand, straight after what is to be done early. */
export function withTimeInHand(clauses: Clause[]): Clause[] {
  return withArrivalLast(withBuffers(clauses));
}

function withBuffers(clauses: Clause[]): Clause[] {
  const placed: Clause[] = [];
  for (const clause of clauses) {
    const { subject = '', margin } = DONE_EARLY.exec(clause.text)?.groups ?? {};
    const place = margin ? placed.findLastIndex((other) => isStepCalled(subject, other)) : -1;
    if (margin && place >= 0) {
      placed.splice(place + 1, 0, {
        lead: 'then',
        text: `${BUFFER} ${margin.replace(BARE_BEFORE, '')}`,
      });
    } else {
      placed.push(clause);
    }
  }
  return placed;
}

/** With no subject, or only "it", any step will do. */
function isStepCalled(subject: string, { text }: Clause): boolean {
  const stems = stemsOf(subject);
  return LENGTH.test(text) && (stems.length === 0 || countShared(stems, stemsOf(text)) > 0);
}

/** "Be at the airport 2 h before" is said first and done last, with the journey just ahead of it. */
function withArrivalLast(clauses: Clause[]): Clause[] {
  const arrival = clauses.find(({ text }) => THERE_EARLY.test(text));
  const journey = clauses.find(({ text }) => JOURNEY.test(text) && LENGTH.test(text));
  if (!arrival || !journey || arrival === journey) return clauses;
  const occasion = clauses
    .slice(0, clauses.indexOf(arrival))
    .filter(({ text }) => CLOCK.test(text) && LENGTH.test(text));
  const last = [...new Set([journey, arrival, ...occasion])];
  return [
    ...withoutClauses(clauses, (clause) => last.includes(clause)),
    ...last.map(({ text }) => ({ lead: '. Then', text: text.replace(BARE_BEFORE, '') })),
  ];
}
