import { lengthIn } from '../marks/lengths';
import { ANY_MARK, CLOCK, LENGTH, withoutMarks } from '../marks/marks';
import { anyOf, everywhere, pattern } from '../words/pattern';
import { COMPANION, VERB } from '../words/vocabulary';
import { countShared, stemsOf } from '../words/words';
import { DONE_FIRST, putAhead, readAfterthought } from './afterthoughts';
import { type Clause, ENDS_WITH, MUST_BE, NEW_SENTENCE, type Relation, THEN } from './clause';

const DURING = anyOf('while whilst during alongside at-the-same-time-as in-parallel-with');
const AFTER = anyOf('after once when as-soon-as depends-on requires waits-for');
const KEYWORD = pattern`(?<!at )(?:${ENDS_WITH}|${DURING}|${AFTER}|\bbefore\b)(?! each| every| (?:do|should|to) )`;

const RELATED = pattern`^(?<main>.*?)(?:^| )
  (?:${MUST_BE}(?=${ENDS_WITH})|(?:and |only |right |just |starts? )*)(?<keyword>${KEYWORD}) (?<other>.+)$`;

const OPENING = pattern`^(?:and )?${KEYWORD} (?:.* )?`;
const STATE = pattern`\w+ing|${LENGTH}|${anyOf('done ready over oven hot cool risen')}`;
const PREPOSITION = anyOf('in on at with for and to of into');

/** The missing comma of "while it bakes make the salad". */
const MISSING_COMMA = pattern`
  (?<=${OPENING}(?:\w+ed|${VERB}|(?<!the )\w+s|${anyOf('on in out up')}|(?<=after )both|(?<=during the )\w+)) (?=(?:${VERB}|i|we|do|start)\b.)
  |(?<=${OPENING}${STATE}) (?=(?:${VERB}|i|we)\b.|(?!${PREPOSITION})\w+ (?:the|a|some) )`;

/** "10 min after the cake comes out" is a wait, and not how long anything takes. */
const LAG = pattern`^(?:start(?:ing)? )?${LENGTH}$`;

/** "While she does core" names a second step, where "while it bakes" points to one. */
const SOMEONE_ELSE = pattern`^(?:${anyOf('he she the-other')}|(?:my )?${COMPANION}) `;
const POINTS_BACK = pattern`^(?:${anyOf('it its they that this those waiting')}|\w+ing )`;
const LEADS = { during: 'while', before: 'then' };

/** Reads "while", "after", "once" and "before": into a clause's relation, or into the order of two. */
export function withRelations(clauses: Clause[]): Clause[] {
  const waiting = clauses.flatMap(withMissingComma);
  const read: Clause[] = [];
  for (let clause = waiting.shift(); clause; clause = waiting.shift()) {
    if (read.length > 0 && DONE_FIRST.test(clause.text)) readAfterthought(clause, read);
    else readRelation(clause, read, waiting);
  }
  return read;
}

/** Adds a clause to those `read`. One that is only a relation belongs to the one before or after. */
function readRelation(clause: Clause, read: Clause[], waiting: Clause[]): void {
  const [, main = '', keyword, other = ''] = RELATED.exec(clause.text) ?? [];
  if (!keyword) {
    read.push(clause);
    return;
  }
  const relation: Relation = { kind: kindOf(keyword), keyword, words: withoutMarks(other) };
  const figures = (other.match(everywhere(ANY_MARK)) ?? []).join(' ');
  const opensSentence = read.length === 0 || looksAhead(clause, waiting[0]);
  const pair =
    relation.kind === 'during' &&
    asTwoSteps({ ...clause, text: main }, other, [...read, ...waiting]);
  const neighbour = opensSentence ? waiting[0] : read.at(-1);

  if (CLOCK.test(other) && !LENGTH.test(other)) {
    read.push({ ...clause, text: main }, { lead: ',', text: `ready ${figures}` });
  } else if (pair) {
    read.push(...pair);
  } else if (main && !LAG.test(main)) {
    read.push({ ...clause, text: `${main} ${figures}`.trim(), relation });
  } else if (LENGTH.test(other)) {
    const step = { ...clause, text: other };
    if (opensSentence) read.push(...inOrder(relation, step, waiting.shift()));
    else if (relation.kind === 'after') putAhead(step, read);
    else read.push({ ...step, lead: LEADS[relation.kind] });
  } else if (neighbour) {
    neighbour.relation = { ...relation, opensSentence, lagSec: lengthIn(main)?.durationSec };
    if (opensSentence) neighbour.lead = clause.lead;
  }
}

function withMissingComma(clause: Clause): Clause[] {
  const at = MISSING_COMMA.exec(clause.text)?.index;
  if (at === undefined) return [{ ...clause }];
  return [
    { ...clause, text: clause.text.slice(0, at) },
    { lead: ',', text: clause.text.slice(at + 1) },
  ];
}

function kindOf(keyword: string): Relation['kind'] {
  if (DURING.test(keyword) || ENDS_WITH.test(keyword)) return 'during';
  return AFTER.test(keyword) ? 'after' : 'before';
}

function looksAhead({ lead, text }: Clause, next?: Clause): boolean {
  if (ENDS_WITH.test(text)) return false;
  return NEW_SENTENCE.test(lead) || THEN.test(lead) || (lead !== '' && next?.lead === ',');
}

/** "While A, B", "after A, B" or "before A, B", where A is a step too. */
function inOrder({ kind }: Relation, a: Clause, b?: Clause): Clause[] {
  if (!b) return [a];
  if (kind === 'before')
    return [
      { ...b, lead: a.lead },
      { ...a, lead: 'then' },
    ];
  return [a, { ...b, lead: kind === 'during' ? 'meanwhile' : 'then' }];
}

/** "A while B", where no other clause speaks of B: it is a step too, and may share A's length. */
function asTwoSteps(a: Clause, b: string, others: Clause[]): Clause[] | undefined {
  if (!LENGTH.test(b)) {
    const [length] = LENGTH.exec(a.text) ?? [];
    return length && SOMEONE_ELSE.test(b)
      ? [a, { lead: 'while', text: `${b} ${length}` }]
      : undefined;
  }
  const stems = stemsOf(withoutMarks(b));
  const isKnown = others.some(({ text }) => countShared(stems, stemsOf(text)) > 0);
  if (!a.text || isKnown || POINTS_BACK.test(b)) return undefined;
  return [
    { ...a, text: b },
    { lead: 'while', text: a.text },
  ];
}
