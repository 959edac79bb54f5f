import { type Clock, readClockMark } from '../marks/clocks';
import { CLOCK, mark, unmark } from '../marks/marks';
import type { Remarks } from '../request';
import { HALF_DAY_MINUTES, timeOfDay } from '../time-of-day';
import { anyOf, everywhere } from '../words/pattern';
import type { Subject } from './subject';

const MORNING = anyOf('morning breakfast brunch wake commute race marathon');
const EVENING = anyOf(
  'tonight evening night dinner supper (?<!the-|my-)bed bedtime gig concert lights-out'
);
const SOCIAL = anyOf('party show doors drinks quiz gala meetup curtain hosting');

/** An agenda may go back this far in time before a figure is taken for the afternoon's. */
const BACKTRACK_MINUTES = 180;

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
    if (latest !== undefined) return morning >= latest - BACKTRACK_MINUTES ? morning : afternoon;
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
  const isSchoolDay = /\bschool\b/i.test(text) && !SOCIAL.test(text);
  const suggestsMorning = isBreakfast || isSchoolDay || MORNING.test(text);
  if (suggestsMorning !== EVENING.test(text)) return suggestsMorning;
  const earliestHour = {
    cooking: 10,
    event: SOCIAL.test(text) ? 10 : 8,
    lab: 7,
    workout: 6,
    other: SOCIAL.test(text) || /guests/i.test(text) ? 10 : 7,
  };
  return hour >= earliestHour[category];
}
