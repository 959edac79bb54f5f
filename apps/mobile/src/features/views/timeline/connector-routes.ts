import { lookUp } from '@meanwhile/core';
import { type Box, overlaps } from '../canvas/camera';
import { isOver } from '../timetable';
import { type Bar, ROW_GAP } from './timeline-layout';

/** How far from a bar's end an arrow leaves it, and from its start one arrives. */
const INSET = 3;
const CORNER = 4;
const HEAD = 3;

/** A dependency: down or up from one bar's end, along the gap beside the other, and into its start. */
export type Arrow = {
  fromX: number;
  fromY: number;
  gapY: number;
  toX: number;
  toY: number;
  /** The step starts as soon as this dependency lets it, so a delay there is a delay here. */
  isTight: boolean;
};

/** The arrows to and from the bars in an area. Bars that touch in one row need none. */
export function arrowsIn(area: Box, bars: Bar[]): Arrow[] {
  const barsByStep = new Map(bars.map((bar) => [bar.slot.stepId, bar]));
  const inArea = new Set(bars.filter((bar) => overlaps(bar.cell, area)));
  const arrows: Arrow[] = [];
  for (const to of bars) {
    for (const { fromStepId, lagSec } of to.slot.step.dependencies) {
      const from = lookUp(barsByStep, fromStepId);
      const touches = from.y === to.y && to.x - from.x - from.width < 1;
      if (!touches && (inArea.has(from) || inArea.has(to))) arrows.push(route(from, to, lagSec));
    }
  }
  return arrows;
}

function route(from: Bar, to: Bar, lagSec: number): Arrow {
  const entersBelow = to.y < from.y;
  const toX = to.x + (to.isMilestone ? to.width / 2 : INSET);
  return {
    fromX: from.x + from.width - (from.isMilestone ? from.width / 2 : INSET),
    fromY: edgeY(from, to.y > from.y),
    gapY: entersBelow ? to.y + to.height + ROW_GAP - HEAD : to.y - ROW_GAP + HEAD,
    toX,
    toY: edgeY(to, entersBelow),
    isTight: to.slot.startSec - from.slot.endSec - lagSec < 1,
  };
}

function edgeY(bar: Bar, isBottom: boolean): number {
  const reach = (bar.isMilestone ? bar.width : bar.height) / 2;
  return bar.y + bar.height / 2 + (isBottom ? reach : -reach);
}

export function arrowPath({ fromX, fromY, gapY, toX, toY }: Arrow): string {
  const across = Math.sign(toX - fromX) * Math.min(CORNER, Math.abs(toX - fromX) / 2);
  const leaving = Math.sign(gapY - fromY) * HEAD;
  const arriving = Math.sign(toY - gapY) * HEAD;
  return (
    `M${fromX} ${fromY}V${gapY - leaving}Q${fromX} ${gapY} ${fromX + across} ${gapY}` +
    `H${toX - across}Q${toX} ${gapY} ${toX} ${gapY + arriving}V${toY}` +
    `m${-HEAD} ${-arriving}l${HEAD} ${arriving}l${HEAD} ${-arriving}`
  );
}

/** The line under a variable step, from its earliest end to its latest. */
export function rangeOf({ slot, x, y, width, height }: Bar, pointsPerSec: number): Box | undefined {
  const { variable, minSec = 0, maxSec = 0 } = slot.step;
  if (!variable || isOver(slot)) return undefined;
  const earliest = minSec * pointsPerSec;
  const latest = Math.max(width, maxSec * pointsPerSec);
  return { x: x + earliest, y: y + height + INSET, width: latest - earliest, height: 0 };
}
