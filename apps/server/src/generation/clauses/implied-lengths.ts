import { readClockMark } from '../marks/clocks';
import { CLOCK, COUNT, LENGTH, mark } from '../marks/marks';
import { minutesAfter } from '../time-of-day';
import { anyOf, pattern } from '../words/pattern';
import { EXERCISE, REST } from '../words/vocabulary';
import { stemsOf } from '../words/words';
import { type Clause, FULL_STOP, withoutClauses } from './clause';
import { eachThing, isBare, listAround } from './lists';
import { withSharedSets } from './shared-sets';
import { stepName } from './step-name';

const FOR_EACH = pattern`(${LENGTH}) (?:(?:for |on )?each|apiece|per)(?: of| exercise| move| station| room)?\b(?! side| leg| arm)|(?:^\w+ )?\beach (?:\w+ )?(?:takes? )?(${LENGTH})(?! to )`;
const EACH_SIDE = /(\{[^}]*_side\})/i;
const PAUSE = pattern`${REST}|${anyOf('switch change')}`;
/** Slots whose names are made only of what is filler elsewhere. */
const PLAIN_SLOT = /^guests$| ready$|\bsession\b/i;
const SWAP = /^(?:swap|switch)(?: over| places)?$/i;
const BOUNDARY = pattern`^${anyOf('ends? ending finish(?:es|ed)? done close home curfew leave bed')}$`;

/** Gives clauses the lengths that they only imply. */
export function withImpliedLengths(clauses: Clause[]): Clause[] {
  const stages = [withSharedSets, fromEach, fromWorkAndRest, fromNamesakes, fromAgenda];
  return stages.reduce((result, stage) => stage(result), clauses);
}

/** "Squats, lunges and plank, 45 s each". */
function fromEach(clauses: Clause[]): Clause[] {
  const isOnlyLength = clauses.filter(({ text }) => LENGTH.test(text)).length === 1;
  const lengths = new Map<Clause, string>();
  for (const [index, clause] of clauses.entries()) {
    const [, before, after] =
      FOR_EACH.exec(clause.text) ?? (isOnlyLength ? EACH_SIDE.exec(clause.text) : null) ?? [];
    const length = before ?? after;
    if (!length || COUNT.test(clause.text)) continue;
    const listed = listAround(clauses, index);
    if (listed.length > 1 || / and /.test(clause.text))
      listed.forEach((one) => lengths.set(one, length));
  }
  return clauses.flatMap((clause) => {
    const length = lengths.get(clause);
    if (!length) return clause;
    return eachThing(
      { ...clause, text: clause.text.replace(FOR_EACH, '').replace(length, '') },
      length
    );
  });
}

/** "40 s on, 20 s off: squats, burpees" is a spell of work and a rest for each exercise. */
function fromWorkAndRest(clauses: Clause[]): Clause[] {
  const work = clauses.find(
    ({ text }) =>
      LENGTH.test(text) && /^(?:Work|Hold(?: each)?|Exercise|Move|)$/.test(stepName(text))
  );
  const bare = clauses.filter(isBare);
  const first = bare.findIndex(({ text }) => EXERCISE.test(text));
  if (!work || first < 0) return clauses;

  const exercises = bare.slice(first);
  const next = clauses[clauses.indexOf(work) + 1];
  const rests = next && PAUSE.test(next.text) && !/between/.test(next.text) ? [next] : [];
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

/** A step that comes again takes as long as before, and so do partners after they swap. */
function fromNamesakes(clauses: Clause[]): Clause[] {
  const lengths = new Map<string, string>();
  return clauses.map((clause, index) => {
    const name = stepName(clause.text).replace(/ again$/i, '');
    const [own] = LENGTH.exec(clause.text) ?? [];
    if (own) lengths.set(name, own);
    if (own || !name || CLOCK.test(clause.text)) return clause;
    const previous = clauses[index - 1];
    const swaps = SWAP.test(name) && previous?.lead === 'while';
    const length = swaps ? LENGTH.exec(previous.text)?.[0] : lengths.get(name);
    return length ? { ...clause, text: `${clause.text} ${length}` } : clause;
  });
}

/** "9:00 welcome, 9:15 keynote": each lasts until the next begins, or until its own end. */
function fromAgenda(clauses: Clause[]): Clause[] {
  const slots = clauses.filter(({ text }) => CLOCK.test(text) && namesSlot(text));
  // On its own, "party 2-4pm" is the time of the whole, unless it is listed as a step.
  const [first] = clauses.filter((clause) => slots.includes(clause) || LENGTH.test(clause.text));
  if (slots.every((slot) => slot === first && slot.lead !== ':')) return clauses;
  return clauses.map((clause, index) => {
    if (!slots.includes(clause) || LENGTH.test(clause.text)) return clause;
    const [own, next] = [clause, clauses[index + 1]].map((slot) =>
      readClockMark(CLOCK.exec(slot?.text ?? '')?.[0] ?? '')
    );
    const end = own?.to ?? next?.from ?? next?.to;
    if (!own?.from || !end || clauses[index + 1]?.lead === ':') return clause;
    const minutes = minutesAfter(own.from.minutes, end.minutes);
    if (minutes < 0) return clause;
    return { ...clause, text: `${clause.text} ${mark('length', `${minutes} min`)}` };
  });
}

export function namesSlot(text: string): boolean {
  const name = stepName(text);
  return (stemsOf(name).length > 0 || PLAIN_SLOT.test(name)) && !BOUNDARY.test(name);
}
