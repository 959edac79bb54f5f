import type { Slot } from '../timetable';
import type { LabelSize } from './label-size';

/** Bars that touch can seem to overlap by a rounding error. */
const TOLERANCE = 0.001;

/** A label beside its bar is spread out no further than this, and no nearer its neighbour. */
const WIDEST_SPREAD = 190;
const NEIGHBOUR_GAP = 12;

/** A step's bar, before it has a row. */
export type Span = { slot: Slot; x: number; width: number; labelSize: LabelSize };

type Side = 'inside' | 'after' | 'before';
export type Label = { side: Side; width: number };

/** A bar in a row. Together with its label it reaches from `left` to `right`. */
export type Placed = { span: Span; label: Label; left: number; right: number };

/**
 * Stacks a lane's bars, given in time order, so that each is named and nothing overlaps.
 * A name that doesn't fit in its bar stands beside it, on whichever side saves a row.
 */
export function packNamed(spans: Span[], chartWidth: number): Placed[][] {
  const rows = pack(spans.map((span, index) => placings(span, spans[index + 1], chartWidth)));
  for (const row of rows) spreadLabels(row, chartWidth);
  return rows;
}

/** Stacks only the steps that overlap in time. */
export function packByTime(slots: Slot[]): Slot[][] {
  const rows = pack(slots.map((slot) => [{ slot, left: slot.startSec, right: slot.endSec }]));
  return rows.map((row) => row.map(({ slot }) => slot));
}

/** Takes, of each item's choices, the first that fits a row: the last item's row if it can. */
function pack<Choice extends { left: number; right: number }>(items: Choice[][]): Choice[][] {
  const rows: Choice[][] = [];
  let lastRow: Choice[] | undefined;
  const rowFor = ({ left }: Choice): Choice[] | undefined => {
    const isFree = (row: Choice[]): boolean => (row.at(-1)?.right ?? 0) <= left + TOLERANCE;
    return lastRow && isFree(lastRow) ? lastRow : rows.find(isFree);
  };

  for (const choices of items) {
    const choice = choices.find(rowFor) ?? choices[0];
    if (!choice) continue;
    lastRow = rowFor(choice) ?? [];
    if (lastRow.length === 0) rows.push(lastRow);
    lastRow.push(choice);
  }
  return rows;
}

/** The ways to label a bar, best first. */
function placings(span: Span, next: Span | undefined, chartWidth: number): Placed[] {
  const { x, width } = span;
  const { least } = span.labelSize;
  if (least <= width) return [placeInside(span)];

  const room = { before: x, inside: width, after: chartWidth - x - width };
  // A run is followed with little of the past in view, which would cut a label before its bar.
  if (span.slot.phase && least <= room.after) return [place(span, 'after', least)];

  const crowdsNext = next !== undefined && next.x < x + width + least;
  const sides: Side[] = crowdsNext ? ['before', 'after'] : ['after', 'before'];
  const roomy = sides.filter((side) => least <= room[side]);
  if (roomy.length > 0) return roomy.map((side) => place(span, side, least));

  const widest = sides.reduce((best, side) => (room[side] > room[best] ? side : best), 'inside');
  return [place(span, widest, room[widest])];
}

/** The label gets no width if the name doesn't fit in the bar. */
export function placeInside(span: Span): Placed {
  const { least, full } = span.labelSize;
  return place(span, 'inside', least <= span.width ? Math.min(full, span.width) : 0);
}

function place(span: Span, side: Side, width: number): Placed {
  const left = span.x - (side === 'before' ? width : 0);
  const right = span.x + span.width + (side === 'after' ? width : 0);
  return { span, label: { side, width }, left, right };
}

/** Gives each label beside a bar its full width, where the row has that to spare. */
function spreadLabels(row: Placed[], chartWidth: number): void {
  for (const [index, { span, label }] of row.entries()) {
    if (label.side === 'inside' || span.labelSize.full > WIDEST_SPREAD) continue;
    const spread = place(span, label.side, span.labelSize.full);
    const gap =
      label.side === 'before'
        ? spread.left - (row[index - 1]?.right ?? 0)
        : (row[index + 1]?.left ?? chartWidth) - spread.right;
    if (gap >= NEIGHBOUR_GAP) row[index] = spread;
  }
}
