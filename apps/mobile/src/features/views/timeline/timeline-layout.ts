import { inOrder, type Track } from '@meanwhile/core';
import { touchTargets } from '@meanwhile/design-tokens';
import { type Box, clamp } from '../canvas/camera';
import { type Lane, LANE_NAME_HEIGHT } from '../chart/lane';
import { isCurrent, type Slot, type Timetable } from '../timetable';
import { type Label, placeLabel } from './place-label';

/** Arrows and ranges run in the gaps between rows, clear of the labels. */
export const ROW_GAP = 10;

const THINNEST_BAR = 6;
const MILESTONE_WIDTH = 16;

/** Bars that touch can seem to overlap by a rounding error. */
const TOLERANCE = 0.001;

export type Bar = Box & {
  slot: Slot;
  isMilestone: boolean;
  label: Label;
  /** The bar with its label and the gaps above and below. It takes the tap, and overlaps no other. */
  cell: Box;
};

export type TimelineLayout = { lanes: Lane[]; bars: Bar[] };

type Scale = { pointsPerSec: number; textScale: number };

/** A lane for each track that has steps. Steps stack where they, or their labels, would overlap. */
export function layOutTimeline(timetable: Timetable, scale: Scale): TimelineLayout {
  const { pointsPerSec, textScale } = scale;
  const chartWidth = Math.max(1, timetable.totalSec) * pointsPerSec;
  const rowHeight = Math.round(touchTargets.touch * textScale);
  const nameHeight = Math.round(LANE_NAME_HEIGHT * textScale) - ROW_GAP / 2;
  const lanes: Lane[] = [];
  const bars: Bar[] = [];

  let laneY = 0;
  for (const { track, slots } of slotsByTrack(timetable)) {
    const rowEnds: number[] = [];
    for (const slot of slots) {
      const isMilestone = slot.step.durationSec === 0 && slot.endSec === slot.startSec;
      const width = isMilestone
        ? MILESTONE_WIDTH
        : Math.max(THINNEST_BAR, (slot.endSec - slot.startSec) * pointsPerSec);
      const startX = slot.startSec * pointsPerSec - (isMilestone ? width / 2 : 0);
      const x = clamp(startX, 0, chartWidth - width);

      const room = { before: x, inside: width, after: chartWidth - x - width };
      const label = placeLabel(slot, room, textScale);
      const cellX = label.side === 'before' ? x - label.width : x;
      const cellWidth = label.side === 'inside' ? width : width + label.width;
      const cellY = laneY + nameHeight + takeRow(rowEnds, cellX, cellX + cellWidth) * rowHeight;
      const cell = { x: cellX, y: cellY, width: cellWidth, height: rowHeight };

      const y = cellY + ROW_GAP / 2;
      bars.push({ x, y, width, height: rowHeight - ROW_GAP, slot, isMilestone, label, cell });
    }
    const height = nameHeight + rowEnds.length * rowHeight + ROW_GAP / 2;
    lanes.push({ id: track.id, name: track.name, color: track.color, y: laneY, height });
    laneY += height;
  }
  return { lanes, bars };
}

export function slotsByTrack({ schedule, slots }: Timetable): { track: Track; slots: Slot[] }[] {
  return inOrder(schedule.tracks)
    .map((track) => ({ track, slots: slots.filter((slot) => slot.track === track) }))
    .filter((lane) => lane.slots.length > 0);
}

/** Books a stretch of the first row that is free from `start` on, and returns that row. */
export function takeRow(rowEnds: number[], start: number, end: number): number {
  const free = rowEnds.findIndex((rowEnd) => rowEnd <= start + TOLERANCE);
  const row = free === -1 ? rowEnds.length : free;
  rowEnds[row] = end;
  return row;
}

/** How far down a frame must look to show a run's current steps, the topmost above all. */
export function currentStepsY({ bars }: TimelineLayout, frameHeight: number): number | undefined {
  const cells = bars.filter((bar) => isCurrent(bar.slot)).map((bar) => bar.cell);
  if (cells.length === 0) return undefined;
  const top = Math.min(...cells.map((cell) => cell.y)) - LANE_NAME_HEIGHT + ROW_GAP / 2;
  const bottomOfNextRow = Math.max(...cells.map((cell) => cell.y + 2 * cell.height));
  return clamp(bottomOfNextRow - frameHeight, 0, top);
}
