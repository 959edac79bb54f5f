import { inOrder, type Track } from '@meanwhile/core';
import { touchTargets } from '@meanwhile/design-tokens';
import { type Box, clamp } from '../canvas/camera';
import { LINE_HEIGHT } from '../canvas/text-fit';
import { type Lane, LANE_NAME_HEIGHT } from '../chart/lane';
import { isCurrent, isOver, type Slot, type Timetable } from '../timetable';
import { labelSize } from './label-size';
import {
  type Label,
  packByTime,
  packNamed,
  type Placed,
  placeInside,
  type Span,
} from './pack-rows';

/** Arrows and ranges run in the gaps between rows, clear of the labels. */
export const ROW_GAP = 10;

const LOWEST_ROW = 22;
const THINNEST_BAR = 6;
const MILESTONE_WIDTH = 16;

export type Bar = Box & {
  slot: Slot;
  isMilestone: boolean;
  /** It has no lines where an overview lacks the room for its name. */
  label: Label & { nameLines: number; hasLength: boolean };
  /** The bar with its label and the gaps above and below. This is what takes the tap. */
  cell: Box;
};

export type TimelineLayout = { lanes: Lane[]; bars: Bar[] };

type Scale = { pointsPerSec: number; textScale: number };
type TrackRows = { track: Track; rows: Placed[][] };

/** A lane for each track that has steps, with every step named and large enough to tap. */
export function layOutTimeline(timetable: Timetable, scale: Scale): TimelineLayout {
  const chartWidth = Math.max(1, timetable.totalSec) * scale.pointsPerSec;
  const tracks = slotsByTrack(timetable).map(({ track, slots }) => {
    const spans = slots.map((slot) => spanOf(slot, chartWidth, scale));
    return { track, rows: packNamed(spans, chartWidth) };
  });
  return stack(tracks, fullRowHeight(scale), scale);
}

/** The whole job within one frame, as far as it can be. Only names that fit their bars are kept. */
export function layOutOverview(
  timetable: Timetable,
  scale: Scale,
  frameHeight: number
): TimelineLayout {
  const chartWidth = Math.max(1, timetable.totalSec) * scale.pointsPerSec;
  const placed = (slot: Slot): Placed => placeInside(spanOf(slot, chartWidth, scale));
  const tracks = slotsByTrack(timetable).map(({ track, slots }) => ({
    track,
    rows: packByTime(slots).map((row) => row.map(placed)),
  }));

  const rowCount = tracks.reduce((sum, { rows }) => sum + rows.length, 0);
  const room = frameHeight - tracks.length * LANE_NAME_HEIGHT * scale.textScale;
  return stack(tracks, clamp(Math.floor(room / rowCount), LOWEST_ROW, fullRowHeight(scale)), scale);
}

export function slotsByTrack({ schedule, slots }: Timetable): { track: Track; slots: Slot[] }[] {
  return inOrder(schedule.tracks)
    .map((track) => ({ track, slots: slots.filter((slot) => slot.track === track) }))
    .filter((lane) => lane.slots.length > 0);
}

/** How far down to look in a run: at all that is left, but at the current steps above all. */
export function followedY({ bars }: TimelineLayout, frameHeight: number): number | undefined {
  const topOf = (some: Bar[]): number => Math.min(...some.map((bar) => bar.y)) - LANE_NAME_HEIGHT;
  const current = bars.filter((bar) => isCurrent(bar.slot));
  if (current.length === 0) return undefined;
  const bottom = Math.max(...current.map(({ cell }) => cell.y + 2 * cell.height));
  return clamp(
    topOf(bars.filter((bar) => !isOver(bar.slot))),
    bottom - frameHeight,
    topOf(current)
  );
}

function fullRowHeight({ textScale }: Scale): number {
  return Math.round(touchTargets.touch * textScale);
}

function isMilestone({ step, startSec, endSec }: Slot): boolean {
  return step.durationSec === 0 && startSec === endSec;
}

function spanOf(slot: Slot, chartWidth: number, { pointsPerSec, textScale }: Scale): Span {
  const width = isMilestone(slot)
    ? MILESTONE_WIDTH
    : Math.max(THINNEST_BAR, (slot.endSec - slot.startSec) * pointsPerSec);
  const x = slot.startSec * pointsPerSec - (isMilestone(slot) ? width / 2 : 0);
  return { slot, x: clamp(x, 0, chartWidth - width), width, labelSize: labelSize(slot, textScale) };
}

function stack(tracks: TrackRows[], rowHeight: number, { textScale }: Scale): TimelineLayout {
  const nameHeight = Math.floor(LANE_NAME_HEIGHT * textScale);
  const lines = Math.floor((rowHeight - ROW_GAP) / (LINE_HEIGHT * textScale));
  const lanes: Lane[] = [];
  const bars: Bar[] = [];
  let y = 0;
  for (const { track, rows } of tracks) {
    const height = nameHeight + rows.length * rowHeight;
    lanes.push({ id: track.id, name: track.name, color: track.color, y, height });
    y += nameHeight;
    for (const row of rows) {
      for (const placed of row) bars.push(barOf(placed, y, rowHeight, lines));
      y += rowHeight;
    }
  }
  return { lanes, bars };
}

function barOf(
  { span, label, left, right }: Placed,
  y: number,
  rowHeight: number,
  lines: number
): Bar {
  const { side, width } = label;
  const linesNeeded = width >= span.labelSize.full ? 1 : 2;
  const nameLines = width > 0 && linesNeeded <= lines ? linesNeeded : 0;
  return {
    x: span.x,
    y,
    width: span.width,
    height: rowHeight - ROW_GAP,
    slot: span.slot,
    isMilestone: isMilestone(span.slot),
    label: { side, width, nameLines, hasLength: linesNeeded < lines },
    cell: { x: left, y: y - ROW_GAP / 2, width: right - left, height: rowHeight },
  };
}
