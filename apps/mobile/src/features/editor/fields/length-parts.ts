import { HOUR_SEC, MINUTE_SEC } from '@meanwhile/core';

export const UNITS = ['hours', 'minutes', 'seconds'] as const;

/** A length as it stands in its three boxes. */
export type LengthParts = Record<(typeof UNITS)[number], string>;

/** A number, or the start of one. Some keypads have a comma for the decimal point. */
export function isFigure(text: string): boolean {
  return /^\d*[.,]?\d*$/.test(text);
}

export function toParts(lengthSec = 0): LengthParts {
  const figure = (value: number): string => (value < 1 ? '' : String(Math.floor(value)));
  return {
    hours: figure(lengthSec / HOUR_SEC),
    minutes: figure((lengthSec % HOUR_SEC) / MINUTE_SEC),
    seconds: figure(lengthSec % MINUTE_SEC),
  };
}

export function toSeconds({ hours, minutes, seconds }: LengthParts): number {
  const value = (figure: string): number => Number(`0${figure.replace(',', '.')}`);
  return Math.round(value(hours) * HOUR_SEC + value(minutes) * MINUTE_SEC + value(seconds));
}
