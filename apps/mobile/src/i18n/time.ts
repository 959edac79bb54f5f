import { HOUR_SEC, MINUTE_SEC } from '@meanwhile/core';
import { daysInWeek } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import { getCalendars, getLocales } from 'expo-localization';
import { t } from '.';

const [{ languageTag }] = getLocales();
export const uses24HourClock = getCalendars()[0].uses24hourClock ?? true;

// Made once, because making a formatter costs far more than using it.
const DAY = { weekday: 'short', day: 'numeric', month: 'short' } as const;
const dayFormat = new Intl.DateTimeFormat(languageTag, DAY);
const dayAndYearFormat = new Intl.DateTimeFormat(languageTag, { ...DAY, year: 'numeric' });
const weekdayFormat = new Intl.DateTimeFormat(languageTag, { weekday: DAY.weekday });
const clockFormat = new Intl.DateTimeFormat(languageTag, {
  // The leading zero tells 07:05 from a timer's 7:05.
  hour: uses24HourClock ? '2-digit' : 'numeric',
  minute: '2-digit',
  hourCycle: uses24HourClock ? 'h23' : 'h12',
});

/** "18:05" or "6:05 PM", as the device prefers. */
export function formatClock(at: number): string {
  return clockFormat.format(at);
}

/** "Mon, 1 Mar 2027", for text that may be read on another day. */
export function formatDate(at: number): string {
  return dayAndYearFormat.format(at);
}

/** For a heading or a label: "Tomorrow" or "Mon, 1 Mar". */
export function formatDay(at: number, now: number): string {
  return nearDay(at, now) ?? (isSameYear(at, now) ? dayFormat : dayAndYearFormat).format(at);
}

/** For the middle of a sentence: "tomorrow" or "on Mon, 1 Mar". */
export function formatOnDay(at: number, now: number): string {
  return nearDay(at, now)?.toLowerCase() ?? t('common.onDay', { day: formatDay(at, now) });
}

/** For a heading or a label: "Tomorrow 01:05". */
export function formatDayAndClock(at: number, now: number): string {
  return t('common.dayAndTime', { day: formatDay(at, now), time: formatClock(at) });
}

/** A clock time, with its day unless that is today: "18:05" or "01:05 tomorrow". */
export function formatMoment(at: number, now: number): string {
  const time = formatClock(at);
  return isSameDay(at, now) ? time : t('common.timeAndDay', { time, day: formatOnDay(at, now) });
}

/** "17:10 to 19:00 tomorrow". A day that both ends share is named once. */
export function formatPeriod(startAt: number, endAt: number, now: number): string {
  const start = isSameDay(startAt, endAt) ? formatClock(startAt) : formatMoment(startAt, now);
  return t('common.span', { start, end: formatMoment(endAt, now) });
}

/** Like `formatMoment`, for text that may still be up after midnight, when "tomorrow" is wrong. */
export function formatLastingMoment(at: number, now: number): string {
  const time = formatClock(at);
  if (isSameDay(at, now)) return time;
  const format = differenceInCalendarDays(at, now) < daysInWeek ? weekdayFormat : dayFormat;
  return t('common.timeAndDay', { time, day: format.format(at) });
}

/** A timer's face: "4:05" or "1:04:05". It is never negative. */
export function formatTimer(lengthSec: number): string {
  const total = Math.max(0, Math.round(lengthSec));
  const hours = Math.floor(total / HOUR_SEC);
  const minutes = Math.floor((total % HOUR_SEC) / MINUTE_SEC);
  const seconds = twoDigits(total % MINUTE_SEC);
  return hours > 0 ? `${hours}:${twoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

function nearDay(at: number, now: number): string | undefined {
  const daysAhead = differenceInCalendarDays(at, now);
  if (daysAhead === 0) return t('common.today');
  if (daysAhead === 1) return t('common.tomorrow');
  return daysAhead === -1 ? t('common.yesterday') : undefined;
}

function twoDigits(value: number): string {
  return String(value).padStart(2, '0');
}
