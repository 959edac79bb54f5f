import { type Category, MINUTE_SEC } from '@meanwhile/core';
import type { Clause } from '../clauses/clause';
import { stepName } from '../clauses/step-name';
import { type Clock, readClockMark } from '../marks/clocks';
import { CLOCK, LENGTH, mark, unmark } from '../marks/marks';
import type { Remarks, StatedTime, Task } from '../request';
import { HALF_DAY_MINUTES, minutesUntil, timeOfDay } from '../time-of-day';
import { anyOf, everywhere, pattern } from '../words/pattern';
import { ARRIVAL, DEADLINE, EVENT_SLOT } from '../words/vocabulary';
import { stemsOf } from '../words/words';
import type { Subject } from './subject';

const MORNING = anyOf('morning breakfast brunch wake school commute');
const EVENING = anyOf('tonight evening night dinner supper bed bedtime gig concert lights-out');
const SOCIAL = anyOf('party show doors drinks quiz gala meetup curtain');

const STARTS = pattern`<from|(?<!school |work |class )${anyOf('start(?:s|ing)? begin(?:s|ning)?')}`;
const KICK_OFF = anyOf('kick-off curtain wake');
const FINISHES = pattern`<(?:by|before|until|til)|${DEADLINE}`;
const STEP_IS_DUE = /<(?:by|before)|\b(?:ready|done) </i;

/** Rewrites every time of day so that it says which half of the day it is in. */
export function settleClocks(text: string, subject: Subject, remarks: Remarks): string {
  let latest: number | undefined;
  const settle = (clock: Clock, next?: Clock): string => {
    const minutes = clock.sure ? clock.minutes : likelyMinutes(clock.minutes, next);
    if (!clock.sure && latest === undefined) {
      remarks.assumptions.push(`Took the time as ${timeOfDay(minutes)}.`);
    }
    latest = minutes;
    return timeOfDay(minutes) + (minutes < HALF_DAY_MINUTES ? 'am' : 'pm');
  };

  function likelyMinutes(morning: number, next?: Clock): number {
    const afternoon = morning + HALF_DAY_MINUTES;
    if (latest !== undefined) return morning >= latest - 180 ? morning : afternoon;
    if (next?.sure) return afternoon < next.minutes || morning > next.minutes ? afternoon : morning;
    return isMorning(Math.floor(morning / 60), text, subject) ? morning : afternoon;
  }

  return text.replace(everywhere(CLOCK), (clockMark) => {
    const { from, to } = readClockMark(clockMark);
    const times = [from && settle(from, to), to && settle(to)].filter(Boolean);
    return mark('clock', unmark(clockMark).replace(/\d.*/, times.join(' to ')));
  });
}

function isMorning(hour: number, text: string, { category, isBreakfast }: Subject): boolean {
  if (hour < 5) return false;
  const suggestsMorning = isBreakfast || MORNING.test(text);
  if (suggestsMorning !== EVENING.test(text)) return suggestsMorning;
  const earliestHour = {
    cooking: 10,
    event: SOCIAL.test(text) ? 10 : 8,
    lab: 7,
    workout: 6,
    other: 7,
  };
  return hour >= earliestHour[category];
}

/** The times of day in a prompt, in its order. A meal's is its finish, and an event's its start. */
export function readTimes(clauses: Clause[], tasks: Task[], category: Category): StatedTime[] {
  const timed = clauses.filter(({ text }) => CLOCK.test(text));
  return timed.flatMap((clause): StatedTime[] => {
    const clockMark = CLOCK.exec(clause.text)?.[0] ?? '';
    const { from, to } = readClockMark(clockMark);
    const words = stepName(clause.text);
    const finish: StatedTime[] = to ? [{ kind: 'finish', minutes: to.minutes, words }] : [];
    if (!from) return finish;

    const endsPrompt = timed.length === 1 && clauses.at(-1)?.text.endsWith(clockMark);
    const task =
      endsPrompt && category !== 'event'
        ? undefined
        : tasks.find((other) => other.length && other.clause.text.includes(clockMark));
    const earlier = clauses
      .slice(0, clauses.indexOf(clause))
      .filter(({ text }) => LENGTH.test(text));
    const isDue =
      clauses[clauses.indexOf(clause) + 1]?.relation?.kind === 'before' ||
      STEP_IS_DUE.test(clause.text);
    if (isDue && !STARTS.test(clause.text))
      return [{ kind: 'finish', minutes: from.minutes, words }];
    const kind = task ? 'start' : kindOf(clause, earlier, category);
    return [{ kind, minutes: from.minutes, task, words }, ...finish];
  });
}

function kindOf({ text }: Clause, earlierSteps: Clause[], category: Category): StatedTime['kind'] {
  // "Hair, make-up, ceremony at 2": the steps lead up to the occasion, and aren't its programme.
  const leadsUp =
    earlierSteps.length > 0 && !earlierSteps.some((step) => EVENT_SLOT.test(step.text));
  const namesOccasion =
    ['event', 'other'].includes(category) &&
    stemsOf(stepName(text).replace(KICK_OFF, '')).length > 0;
  if (leadsUp && namesOccasion && !LENGTH.test(text)) return 'finish';
  if (STARTS.test(text)) return 'start';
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
