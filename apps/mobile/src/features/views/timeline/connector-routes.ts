import { lookUp } from '@meanwhile/core';
import { type Box, overlaps, type Point } from '../canvas/camera';
import { isOver } from '../timetable';
import { type Bar, ROW_GAP } from './timeline-layout';

/** How far past a bar's end an arrow turns, and past its start one arrives. */
const INSET = 3;
const CORNER = 4;
const HEAD = 3;
const SHORTEST_RANGE = 10;

export type Arrow = {
  /** Its start, its corners and its tip. */
  points: Point[];
  /** The step starts as soon as this dependency lets it, so a delay there is a delay here. */
  isTight: boolean;
};

/** The dependencies to and from the bars in an area. Bars that touch in one row need no arrow. */
export function arrowsIn(area: Box, bars: Bar[]): Arrow[] {
  const barsByStep = new Map(bars.map((bar) => [bar.slot.stepId, bar]));
  const inArea = new Set(bars.filter((bar) => overlaps(bar.cell, area)));
  const arrows: Arrow[] = [];
  for (const to of bars) {
    for (const { fromStepId, lagSec } of to.slot.step.dependencies) {
      const from = lookUp(barsByStep, fromStepId);
      const touches = from.y === to.y && to.x - from.x - from.width < 1;
      if (touches || !(inArea.has(from) || inArea.has(to))) continue;
      const isTight = to.slot.startSec - from.slot.endSec - lagSec < 1;
      // A slack arrow to or from somewhere out of sight is only one more line to look past.
      if (isTight || (inArea.has(from) && inArea.has(to)))
        arrows.push({ points: route(from, to), isTight });
    }
  }
  return arrows;
}

/** Out of one bar's end, down or up, along the gap beside the other bar, and into its start. */
function route(from: Bar, to: Bar): Point[] {
  const entersBelow = to.y < from.y;
  const tip = { x: to.x + (to.isMilestone ? to.width / 2 : INSET), y: edgeY(to, entersBelow) };
  const end = { x: from.x + from.width - INSET, y: from.y + from.height / 2 };
  const x = from.x + from.width + INSET;

  const followsAtOnce = from.y !== to.y && Math.abs(tip.x - x) <= 2 * INSET;
  if (followsAtOnce) return [end, { x: tip.x, y: end.y }, tip];

  const gapY = entersBelow ? to.y + to.height + ROW_GAP - HEAD : to.y - ROW_GAP + HEAD;
  return [end, { x, y: end.y }, { x, y: gapY }, { x: tip.x, y: gapY }, tip];
}

function edgeY(bar: Bar, isBottom: boolean): number {
  const reach = (bar.isMilestone ? bar.width : bar.height) / 2;
  return bar.y + bar.height / 2 + (isBottom ? reach : -reach);
}

export function arrowPath({ points }: Arrow): string {
  const legs = points.map((point, index) => {
    const before = points[index - 1];
    const after = points[index + 1];
    if (!before) return `M${point.x} ${point.y}`;
    if (after) return `L${towards(point, before)}Q${point.x} ${point.y} ${towards(point, after)}`;
    const barb = Math.sign(point.y - before.y) * HEAD;
    return `V${point.y}m${-HEAD} ${-barb}l${HEAD} ${barb}l${HEAD} ${-barb}`;
  });
  return legs.join('');
}

/** Where the rounding of a corner meets the leg that leads to `other`. */
function towards(corner: Point, other: Point): string {
  const reach = (gap: number): number => Math.sign(gap) * Math.min(CORNER, Math.abs(gap) / 2);
  return `${corner.x + reach(other.x - corner.x)} ${corner.y + reach(other.y - corner.y)}`;
}

/** The line under a variable step, from its earliest end to its latest. */
export function rangeOf({ slot, x, y, width, height }: Bar, pointsPerSec: number): Box | undefined {
  const { variable, minSec = 0, maxSec = 0 } = slot.step;
  if (!variable || isOver(slot)) return undefined;
  const earliest = minSec * pointsPerSec;
  const latest = Math.max(width, maxSec * pointsPerSec, earliest + SHORTEST_RANGE);
  return { x: x + earliest, y: y + height + INSET, width: latest - earliest, height: 0 };
}
