import {
  byId,
  lookUp,
  type Resource,
  type ResourceUsage,
  resourceUsage,
  type UsageSegment,
} from '@meanwhile/core';
import { type Box, clamp } from '../canvas/camera';
import { LANE_NAME_HEIGHT } from '../chart/lane';
import type { Slot, Timetable } from '../timetable';

const LOWEST_PLOT = 48;
const TALLEST_PLOT = 132;
const GAP_ABOVE_PLOT = 6;
const GAP_BELOW_PLOT = 12;

export type Usage = ResourceUsage & { resource: Resource };

export type UsageLane = {
  usage: Usage;
  y: number;
  height: number;
  /** Where the bars stand. */
  floorY: number;
  plotHeight: number;
  /** The height of an amount of 1. */
  unitHeight: number;
};

export type UsageBar = Box & { segment: UsageSegment; holders: Slot[] };

/** A track's part of one bar, or of several in a row. */
export type UsageBlock = Box & { color: string };

/** Resources that no step uses come last. */
export function usagesOf({ schedule, slots }: Timetable): Usage[] {
  const resources = byId(schedule.resources);
  return resourceUsage(schedule, slots)
    .map((usage) => ({ ...usage, resource: lookUp(resources, usage.resourceId) }))
    .sort((a, b) => Math.sign(b.peak) - Math.sign(a.peak));
}

/** Lanes that share the frame if they can, and are no taller than their capacities call for. */
export function layOutUsageLanes(
  usages: Usage[],
  frameHeight: number,
  textScale: number
): UsageLane[] {
  const trim = Math.round(LANE_NAME_HEIGHT * textScale) + GAP_ABOVE_PLOT + GAP_BELOW_PLOT;
  const evenShare = Math.floor(frameHeight / usages.length) - trim;
  let bottom = 0;
  return usages.map((usage) => {
    const units = Math.max(usage.resource.capacity, usage.peak);
    const plotHeight = clamp(Math.min(evenShare, units * LOWEST_PLOT), LOWEST_PLOT, TALLEST_PLOT);
    const height = plotHeight + trim;
    bottom += height;
    const floorY = bottom - GAP_BELOW_PLOT;
    return {
      usage,
      y: bottom - height,
      height,
      floorY,
      plotHeight,
      unitHeight: plotHeight / units,
    };
  });
}

type Extent = { area: Box; pointsPerSec: number };

/** The bars of a lane that lie in an area. `slots` are by step id. */
export function usageBars(lane: UsageLane, slots: Map<string, Slot>, extent: Extent): UsageBar[] {
  const { area, pointsPerSec } = extent;
  return lane.usage.segments.flatMap((segment) => {
    const x = segment.startSec * pointsPerSec;
    const width = segment.endSec * pointsPerSec - x;
    if (x + width < area.x || area.x + area.width < x) return [];
    const height = segment.amount * lane.unitHeight;
    const holders = segment.stepIds.map((stepId) => lookUp(slots, stepId));
    return { x, y: lane.floorY - height, width, height, segment, holders };
  });
}

/** Splits bars by track, from the floor up. What doesn't change from bar to bar stays one block. */
export function usageBlocks(lane: UsageLane, bars: UsageBar[]): UsageBlock[] {
  const blocks: UsageBlock[] = [];
  let open = new Map<string, UsageBlock>();
  for (const { x, width, holders } of bars) {
    const stillOpen = new Map<string, UsageBlock>();
    let level = 0;
    for (const [color, { amount, firstId }] of sharesByColor(holders, lane.usage.resourceId)) {
      level += amount;
      const key = `${firstId} ${amount} ${level}`;
      const y = lane.floorY - level * lane.unitHeight;
      const block = open.get(key) ?? { x, y, width, height: amount * lane.unitHeight, color };
      block.width = x + width - block.x;
      if (!open.has(key)) blocks.push(block);
      stillOpen.set(key, block);
    }
    open = stillOpen;
  }
  return blocks;
}

type Share = { amount: number; firstId: string };

function sharesByColor(holders: Slot[], resourceId: string): Map<string, Share> {
  const shares = new Map<string, Share>();
  for (const { step, track } of holders) {
    const share = shares.get(track.color) ?? { amount: 0, firstId: step.id };
    share.amount += step.resources.find((use) => use.resourceId === resourceId)?.amount ?? 0;
    shares.set(track.color, share);
  }
  return shares;
}
