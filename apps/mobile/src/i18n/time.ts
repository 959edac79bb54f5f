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
  hour: 'numeric',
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

export function formatDay(at: number, now: number): string {
  const daysAhead = differenceInCalendarDays(at, now);
  if (daysAhead === 0) return t('common.today');
  if (daysAhead === 1) return t('common.tomorrow');
  if (daysAhead === -1) return t('common.yesterday');
  return (isSameYear(at, now) ? dayFormat : dayAndYearFormat).format(at);
}

export function formatDayAndClock(at: number, now: number): string {
  return t('common.dayAndTime', { day: formatDay(at, now), time: formatClock(at) });
}

/** A clock time, with its day unless that is today. */
export function formatMoment(at: number, now: number): string {
  return isSameDay(at, now) ? formatClock(at) : formatDayAndClock(at, now);
}

/** Like `formatMoment`, for text that may still be up after midnight, when "Tomorrow" is wrong. */
export function formatLastingMoment(at: number, now: number): string {
  const time = formatClock(at);
  if (isSameDay(at, now)) return time;
  const format = differenceInCalendarDays(at, now) < daysInWeek ? weekdayFormat : dayFormat;
  return t('common.dayAndTime', { day: format.format(at), time });
}

/** A timer's face: "4:05" or "1:04:05". It is never negative. */
export function formatTimer(lengthSec: number): string {
  const total = Math.max(0, Math.round(lengthSec));
  const hours = Math.floor(total / HOUR_SEC);
  const minutes = Math.floor((total % HOUR_SEC) / MINUTE_SEC);
  const seconds = twoDigits(total % MINUTE_SEC);
  return hours > 0 ? `${hours}:${twoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

function twoDigits(value: number): string {
  return String(value).padStart(2, '0');
}
