import type { Choosing } from '../choosing/named-entries';
import { type Clause, NEW_SENTENCE, THEN } from '../clauses/clause';
import { stepName } from '../clauses/step-name';
import { countsCopies } from '../marks/counts';
import { lengthIn } from '../marks/lengths';
import { CLOCK, COUNT, LENGTH } from '../marks/marks';
import { isAction } from '../words/actions';
import { everywhere, pattern } from '../words/pattern';
import { VERB } from '../words/vocabulary';
import { singular } from '../words/words';

type Headed = { title?: string; wantedSec?: number; clauses: Clause[] };

/** "Sam mows the lawn", "my partner does the dishes", "I vacuum". */
const PERSON = /^(?!it |that )((?:my )?[a-z]+)('ll| will)? ([a-z]+) /i;

const EVERYONE = /^(?:we|they|both|everyone)\b/i;

/** Finds the prompt's title, and notes in each clause the heading or person that it stands under. */
export function readHeadings(clauses: Clause[], choosing: Choosing): Headed {
  const [first, ...rest] = clauses;
  if (!first || !isTitle(first, rest, choosing)) return { clauses: withOwners(clauses) };
  return {
    title: stepName(first.text) || undefined,
    wantedSec: lengthIn(first.text)?.durationSec,
    clauses: [onlyFigures(first), ...withOwners(rest)],
  };
}

function isTitle(first: Clause, rest: Clause[], { finder, category }: Choosing): boolean {
  const lead = rest[0]?.lead ?? '';
  const timed = rest.filter(({ text }) => LENGTH.test(text));
  const spellsOutSteps = timed.length > 1 || timed.some(({ text }) => COUNT.test(text));
  const entriesIn = ({ text }: Clause): { role?: string }[] =>
    finder.phrasesIn(stepName(text)).flatMap(({ entry }) => entry ?? []);

  if (lead.startsWith(':')) {
    const [nextHeading] = headingsOf(rest);
    if (spellsOutSteps) return !nextHeading || nextHeading === rest[0] || CLOCK.test(first.text);
    const listed = rest.filter((clause) => !timed.includes(clause)).flatMap(entriesIn);
    const listsTheMain =
      listed.some(({ role = 'main' }) => role === 'main') && category !== 'event';
    return entriesIn(first).length === 0 || listsTheMain;
  }
  const standsApart = NEW_SENTENCE.test(lead) || (lead === ',' && category !== 'cooking');
  const isStep = LENGTH.test(first.text) || isAction(stepName(first.text)) || THEN.test(lead);
  const namesCopies = countsCopies(first.text) && !LENGTH.test(first.text);
  return spellsOutSteps && (namesCopies || (standsApart && !isStep));
}

/** The named clauses that introduce steps with a colon or a bracket. */
function headingsOf(clauses: Clause[]): Clause[] {
  return clauses.filter(({ text }, index) => {
    const next = clauses[index + 1];
    const introduces = next && /^[:(]/.test(next.lead) && /[{[]/.test(next.text);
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
  const hasPeople = new Set(timed.flatMap((clause) => personIn(clause) ?? [])).size > 1;
  let owner: string | undefined;
  return clauses.map((clause) => {
    if (clause.lead.includes(')') || (THEN.test(clause.lead) && /^[.\n]/.test(clause.lead)))
      owner = undefined;
    if (headings.includes(clause)) {
      owner = stepName(clause.text);
      return onlyFigures(clause);
    }
    if (hasPeople) owner = EVERYONE.test(clause.text) ? undefined : (personIn(clause) ?? owner);
    return { ...clause, owner };
  });
}

function personIn({ text }: Clause): string | undefined {
  const [, person = '', will, verb = ''] = PERSON.exec(text) ?? [];
  const plainVerb = verb === 'does' ? 'do' : singular(verb);
  if (plainVerb !== 'do' && !VERB.test(plainVerb)) return undefined;
  if (/^i$/i.test(person)) return 'Me';
  return (will || plainVerb !== verb) && !VERB.test(person)
    ? stepName(person) || undefined
    : undefined;
}

/** A heading is no step, but its count and its time of day still apply. */
function onlyFigures({ lead, text }: Clause): Clause {
  return { lead, text: text.match(everywhere(pattern`${COUNT}|${CLOCK}`))?.join(' ') ?? '' };
}
