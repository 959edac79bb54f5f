import type { Category } from '@meanwhile/core';
import type { Clause } from '../clauses/clause';
import { stepName } from '../clauses/step-name';
import { type Clock, readClockMark } from '../marks/clocks';
import { CLOCK, LENGTH, mark, unmark } from '../marks/marks';
import type { Remarks, StatedTime, Task } from '../request';
import { HALF_DAY_MINUTES, timeOfDay } from '../time-of-day';
import { anyOf, everywhere, pattern } from '../words/pattern';

const MORNING = anyOf('morning breakfast brunch wake school pancakes porridge commute');
const EVENING = anyOf('tonight evening night dinner supper bed bedtime gig concert lights-out');

const STARTS = pattern`<from|(?<!school |work |class )${anyOf('start(?:s|ing)? begin(?:s|ning)? kick-off wake')}`;
const FINISHES = pattern`<(?:by|before|until|til)|${anyOf(`ready done finish(?:es|ed|ing)? end(?:s|ing)?
  leave leaving out-the-door out-of lights-out bed asleep be-at school bus train flight`)}`;
const ARRIVES = anyOf('arrives? arriving coming come get-here');

/** Rewrites every time of day so that it says which half of the day it is in. */
export function settleClocks(text: string, category: Category, remarks: Remarks): string {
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
    return isMorning(Math.floor(morning / 60), text, category) ? morning : afternoon;
  }

  return text.replace(everywhere(CLOCK), (clockMark) => {
    const { from, to } = readClockMark(clockMark);
    const times = [from && settle(from, to), to && settle(to)].filter(Boolean);
    return mark('clock', unmark(clockMark).replace(/\d.*/, times.join(' to ')));
  });
}

function isMorning(hour: number, text: string, category: Category): boolean {
  if (hour < 5) return false;
  if (MORNING.test(text) !== EVENING.test(text)) return MORNING.test(text);
  const earliestHour = { cooking: 10, event: 9, lab: 7, workout: 6, other: 7 };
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
    const followsSteps = clauses
      .slice(0, clauses.indexOf(clause))
      .some(({ text }) => LENGTH.test(text));
    const kind =
      task && !/<(?:by|before)|\b(?:ready|done) </i.test(clause.text)
        ? 'start'
        : kindOf(clause.text, category, followsSteps);
    return [{ kind, minutes: from.minutes, task, words }, ...finish];
  });
}

function kindOf(text: string, category: Category, followsSteps: boolean): StatedTime['kind'] {
  if (STARTS.test(text)) return 'start';
  if (category === 'event' && !followsSteps) {
    return FINISHES.test(text.replace(/school/i, '')) ? 'finish' : 'start';
  }
  return category === 'cooking' || FINISHES.test(text) || ARRIVES.test(text) ? 'finish' : 'start';
}
