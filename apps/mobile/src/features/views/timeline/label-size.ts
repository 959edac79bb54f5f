import { LABEL_PADDING, labelWidths } from '../canvas/text-fit';
import type { Slot } from '../timetable';

const MARK_WIDTH = 18;

/** Makes the thinnest bar, with its label, wide enough to tap. */
const NARROWEST_TEXT = 44;

/** A name no wider than this is never broken. */
const SHORT_NAME = 64;

/** A name that needs more than two lines of this width is cut short. */
const WIDEST_TEXT = 220;

/** Room for the longest lengths: "45 min 30 s", and "about 45 min 30 s". */
const LENGTH_WIDTH = { fixed: 72, variable: 108 };

/** The widths that a step's label may take, with its padding and mark. */
export type LabelSize = {
  /** The name on two lines. */
  least: number;
  /** The name on one line, and the step's length below it. */
  full: number;
};

export function labelSize({ step, phase }: Slot, textScale: number): LabelSize {
  // In a run every step keeps room for a mark, so that rows don't reshuffle as steps start and end.
  const hasMark = step.manualStart || phase !== undefined;
  const trim = 2 * LABEL_PADDING + (hasMark ? MARK_WIDTH : 0);
  const { oneLine, twoLines } = labelWidths(step.name);
  const wrapped = oneLine <= SHORT_NAME ? oneLine : Math.min(twoLines, WIDEST_TEXT);
  return {
    least: trim + Math.max(NARROWEST_TEXT, wrapped) * textScale,
    full: trim + Math.max(oneLine, LENGTH_WIDTH[step.variable ? 'variable' : 'fixed']) * textScale,
  };
}
