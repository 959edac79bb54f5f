import { readClockMark } from '../marks/clocks';
import { CLOCK, COUNT, LENGTH, mark } from '../marks/marks';
import { minutesUntil } from '../time-of-day';
import { anyOf, pattern } from '../words/pattern';
import { EXERCISE, REST } from '../words/vocabulary';
import { stemsOf } from '../words/words';
import { type Clause, FULL_STOP, withoutClauses } from './clause';
import { stepName } from './step-name';

const FOR_EACH = pattern`(${LENGTH}) (?:(?:for |on )?each|apiece|per)(?: of| exercise| move| station| room)?\b(?! side| leg| arm)|(?:^\w+ )?\beach (?:\w+ )?(?:takes? )?(${LENGTH})`;
const BOUNDARY = pattern`^${anyOf('ends? ending finish(?:es|ed)? done close home curfew leave bed')}$`;

/** Gives clauses the lengths that they only imply. */
export function withImpliedLengths(clauses: Clause[]): Clause[] {
  return fromAgenda(fromWorkAndRest(fromEach(clauses)));
}

/** "Squats, lunges and plank, 45 s each". */
function fromEach(clauses: Clause[]): Clause[] {
  const lengths = new Map<Clause, string>();
  for (const [index, clause] of clauses.entries()) {
    const [, before, after] = FOR_EACH.exec(clause.text) ?? [];
    const length = before ?? after;
    if (!length || COUNT.test(clause.text)) continue;
    const listed = listAround(clauses, index);
    if (listed.length > 1 || / and /.test(clause.text))
      listed.forEach((one) => lengths.set(one, length));
  }
  return clauses.flatMap((clause) => {
    const length = lengths.get(clause);
    if (!length) return clause;
    return eachThing({ ...clause, text: clause.text.replace(FOR_EACH, '') }, length);
  });
}

function listAround(clauses: Clause[], index: number): Clause[] {
  const isListed = (at: number): boolean => isBare(clauses[at]) && clauses[at + 1]?.lead !== ':';
  const carriesOn = (at: number): boolean =>
    !pattern`${FULL_STOP}|then`.test(clauses[at]?.lead ?? '');
  let [first, last] = [index, index];
  while (isListed(first - 1) && carriesOn(first)) first -= 1;
  if (first < index) return clauses.slice(first, index + 1);
  while (isListed(last + 1) && carriesOn(last + 1)) last += 1;
  return clauses.slice(first, last + 1);
}

function isBare(clause?: Clause): boolean {
  return clause !== undefined && !/[{<[]/.test(clause.text) && stemsOf(clause.text).length > 0;
}

function eachThing(clause: Clause, length: string): Clause[] {
  const things = clause.text.split(' and ').filter((thing) => thing.trim());
  return things.map((thing, index) => ({
    ...clause,
    lead: index === 0 ? clause.lead : ',',
    text: `${thing} ${length}`,
  }));
}

/** "40 s on, 20 s off: squats, burpees" is a spell of work and a rest for each exercise. */
function fromWorkAndRest(clauses: Clause[]): Clause[] {
  const work = clauses.find(({ text }) => LENGTH.test(text) && /^(?:Work|)$/.test(stepName(text)));
  const bare = clauses.filter(isBare);
  const first = bare.findIndex(({ text }) => EXERCISE.test(text));
  if (!work || first < 0) return clauses;

  const exercises = bare.slice(first);
  const next = clauses[clauses.indexOf(work) + 1];
  const rests = next && REST.test(next.text) && !/between/.test(next.text) ? [next] : [];
  const counts = [work, ...rests].flatMap(({ text }) => COUNT.exec(text) ?? []);
  const spells = exercises
    .flatMap((exercise) => eachThing(exercise, LENGTH.exec(work.text)?.[0] ?? ''))
    .flatMap((spell) => [spell, ...rests])
    .map(({ text }, index) => ({
      lead: index === 0 ? work.lead.replace(FULL_STOP, ',') : ',',
      text: text.replace(COUNT, ''),
    }));
  const expanded = clauses.flatMap((clause) =>
    clause === work ? [...spells, ...counts.map((text) => ({ lead: ',', text }))] : clause
  );
  return withoutClauses(expanded, (clause) => [...exercises, ...rests].includes(clause));
}

/** "9:00 welcome, 9:15 keynote": each lasts until the next begins, or until its own end. */
function fromAgenda(clauses: Clause[]): Clause[] {
  const slots = clauses.filter(({ text }) => CLOCK.test(text) && namesSlot(text));
  if (slots.length < 2) return clauses;
  return clauses.map((clause, index) => {
    if (!slots.includes(clause) || LENGTH.test(clause.text)) return clause;
    const [own, next] = [clause, clauses[index + 1]].map((slot) =>
      readClockMark(CLOCK.exec(slot?.text ?? '')?.[0] ?? '')
    );
    const end = own?.to ?? next?.from ?? next?.to;
    if (!own?.from || !end || clauses[index + 1]?.lead === ':') return clause;
    const length = mark('length', `${minutesUntil(own.from.minutes, end.minutes)} min`);
    return { ...clause, text: `${clause.text} ${length}` };
  });
}

export function namesSlot(text: string): boolean {
  const name = stepName(text);
  return (stemsOf(name).length > 0 || name === 'Guests') && !BOUNDARY.test(name);
}
