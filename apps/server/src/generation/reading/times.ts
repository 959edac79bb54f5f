import { type Category, MINUTE_SEC } from '@meanwhile/core';
import { type Clause, THEN } from '../clauses/clause';
import { stepName } from '../clauses/step-name';
import { readClockMark } from '../marks/clocks';
import { CLOCK, LENGTH } from '../marks/marks';
import { setsUp, type StatedTime, type Task } from '../request';
import { minutesUntil } from '../time-of-day';
import { anyOf, pattern } from '../words/pattern';
import { ARRIVAL, CREW, DEADLINE, EVENT_SLOT, KICK_OFF } from '../words/vocabulary';
import { stemsOf } from '../words/words';

const STARTS = pattern`<from|(?<!school |work |class )${anyOf('start(?:s|ing)? begin(?:s|ning)?')}(?![^<]*${DEADLINE}[^<]*<)`;
const FINISHES = pattern`<(?:by|before|until|til)|${DEADLINE}`;
const BOOKING = anyOf('booked booking reserved slot');
const HOSTING = anyOf('host(?:ing)? throwing');
const LEAVING = /\bout\b/i;
const STEP_IS_DUE = /<(?:by|before)|\b(?:ready|done) </i;

/** The times of day in a prompt, in its order. A meal's is its finish, and an event's its start. */
export function readTimes(clauses: Clause[], tasks: Task[], category: Category): StatedTime[] {
  const timed = clauses.filter(({ text }) => CLOCK.test(text));
  return timed.flatMap((clause): StatedTime[] => {
    const clockMark = CLOCK.exec(clause.text)?.[0] ?? '';
    const { from, to } = readClockMark(clockMark);
    const words = stepName(clause.text);
    const ownStep = tasks.find((other) => other.length && isSaidIn(clause, other));
    const finish: StatedTime[] = to ? [{ kind: 'finish', minutes: to.minutes, words }] : [];
    // "Dancing until 11" has no length but that.
    if (!from)
      return finish.map((time) => ({
        ...time,
        task: LENGTH.test(clause.text) ? undefined : ownStep,
      }));

    const listedStep = endsWithOnlyTime(clauses) ? undefined : ownStep;

    const task = (category === 'event' ? ownStep : listedStep) ?? stepMeant(words, tasks, category);
    const earlier = clauses
      .slice(0, clauses.indexOf(clause))
      .filter(({ text }) => LENGTH.test(text));
    const isDue =
      (!task && clauses[clauses.indexOf(clause) + 1]?.relation?.kind === 'before') ||
      STEP_IS_DUE.test(clause.text);
    const isPreparedFor = isOccasion(words, category) && !task && onlyPrepares(tasks);
    if (isPreparedFor || (isDue && !STARTS.test(clause.text)))
      return [{ kind: 'finish', minutes: from.minutes, words }];
    const kind = task ? 'start' : kindOf(clause, earlier, category);
    return [{ kind, minutes: from.minutes, task, words }, ...(task ? [] : finish)];
  });
}

/** The time in "mix 5 min, bake 30 min for 7pm" is that of the whole, and not of the last step. */
function endsWithOnlyTime(clauses: Clause[]): boolean {
  const first = clauses.find(({ text }) => CLOCK.test(text));
  if (!first || first !== clauses.at(-1)) return false;
  const isAppointment = THEN.test(first.lead) && first.text.includes('<at');
  return first.text.endsWith('>') && !isAppointment;
}

/** "… Dinner must start at 7" gives the time of a slot that is listed elsewhere. */
function stepMeant(words: string, tasks: Task[], category: Category): Task | undefined {
  // An instrument is booked for the measurement, which all the other steps lead up to.
  if (category === 'lab' && BOOKING.test(words)) return tasks.findLast(({ length }) => length);
  if (category !== 'event') return undefined;
  const called = ` ${stemsOf(words).join(' ')}`;
  // "Load in" and "load out" have the same stems.
  const slots = tasks.filter(({ name }) => LEAVING.test(name) === LEAVING.test(words));
  return slots.find(
    ({ name, length }) => length && called.trimEnd().endsWith(` ${stemsOf(name).join(' ')}`)
  );
}

function isOccasion(words: string, category: Category): boolean {
  return category === 'event' ? words !== '' : HOSTING.test(words);
}

/** "Party at 6: decorate, bake, tidy" lists what comes before the party. */
function onlyPrepares(tasks: Task[]): boolean {
  const others = tasks.filter((task) => task.entry ?? !setsUp(task));
  return others.length < tasks.length / 2 && !others.some(({ name }) => EVENT_SLOT.test(name));
}

/** A task's clause may have lost the name of its doer since it was written. */
function isSaidIn(written: Clause, { clause }: Task): boolean {
  return CLOCK.test(clause.text) && written.text.endsWith(clause.text);
}

function kindOf({ text }: Clause, earlierSteps: Clause[], category: Category): StatedTime['kind'] {
  // "Hair, make-up, ceremony at 2": the steps lead up to the occasion, and aren't its programme.
  const leadsUp =
    earlierSteps.length > 0 && !earlierSteps.some((step) => EVENT_SLOT.test(step.text));
  const namesOccasion =
    ['event', 'other'].includes(category) &&
    stemsOf(stepName(text).replace(pattern`${KICK_OFF}|wake`, '')).length > 0;
  if (leadsUp && namesOccasion && !LENGTH.test(text)) return 'finish';
  if (STARTS.test(text) || (CREW.test(text) && ARRIVAL.test(text))) return 'start';
  if (category === 'event' && !leadsUp) {
    return FINISHES.test(text.replace(/school/i, '')) ? 'finish' : 'start';
  }
  return category === 'cooking' || FINISHES.test(text) || ARRIVAL.test(text) ? 'finish' : 'start';
}

export function secondsBetween(times: StatedTime[]): number | undefined {
  const start = times.find(({ kind }) => kind === 'start');
  const finish = times.findLast(({ kind }) => kind === 'finish');
  return start && finish && minutesUntil(start.minutes, finish.minutes) * MINUTE_SEC;
}
