import { LABEL_PADDING, labelWidths } from '../canvas/text-fit';
import type { Slot } from '../timetable';

const MARK_WIDTH = 18;

/** Holds a step's length, and makes the cell of the thinnest bar wide enough to tap. */
const NARROWEST_TEXT = 44;
const WIDEST_TEXT_BESIDE = 220;

/** A name as short as this stays on one line, and has its length on the other. */
const SHORT_NAME = 72;

const SIDES = ['inside', 'after', 'before'] as const;
type Side = (typeof SIDES)[number];

export type Label = {
  side: Side;
  /** With its padding and mark. */
  width: number;
  /** What is free of the second line: all of it, or none if the name runs on to it. */
  spareWidth: number;
};

/** Puts a step's name in its bar if it fits, else beside it, so that the shortest step is named. */
export function placeLabel(slot: Slot, room: Record<Side, number>, textScale: number): Label {
  // In a run every step keeps room for a mark, so that rows don't reshuffle as steps start and end.
  const hasMark = slot.step.manualStart || slot.phase !== undefined;
  const trim = 2 * LABEL_PADDING + (hasMark ? MARK_WIDTH : 0);
  const around = (text: number): number => trim + Math.max(text, NARROWEST_TEXT) * textScale;

  const { oneLine, twoLines } = labelWidths(slot.step.name);
  const least = around(Math.min(twoLines, WIDEST_TEXT_BESIDE));
  const side =
    SIDES.find((candidate) => room[candidate] >= least) ??
    SIDES.reduce((best, candidate) => (room[candidate] > room[best] ? candidate : best));

  const unwrapped = around(Math.max(oneLine, side === 'inside' ? SHORT_NAME : 0));
  const wanted = side === 'inside' || oneLine <= SHORT_NAME ? unwrapped : least;
  const width = Math.min(wanted, room[side]);
  return { side, width, spareWidth: width >= around(oneLine) ? (width - trim) / textScale : 0 };
}
