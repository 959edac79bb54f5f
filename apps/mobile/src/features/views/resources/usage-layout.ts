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

export type UsageBar = Box & {
  segment: UsageSegment;
  holders: Slot[];
  /** One for each track colour among the holders, from the floor up. */
  layers: { color: string; y: number; height: number }[];
};

export function usagesOf({ schedule, slots }: Timetable): Usage[] {
  const resources = byId(schedule.resources);
  return resourceUsage(schedule, slots).map((usage) => ({
    ...usage,
    resource: lookUp(resources, usage.resourceId),
  }));
}

/** Lanes of one height, which share the frame if they can. */
export function layOutUsageLanes(
  usages: Usage[],
  frameHeight: number,
  textScale: number
): UsageLane[] {
  const trim = Math.round(LANE_NAME_HEIGHT * textScale) + GAP_ABOVE_PLOT + GAP_BELOW_PLOT;
  const plotHeight = clamp(
    Math.floor(frameHeight / usages.length) - trim,
    LOWEST_PLOT,
    TALLEST_PLOT
  );
  const height = plotHeight + trim;
  return usages.map((usage, index) => ({
    usage,
    y: index * height,
    height,
    floorY: (index + 1) * height - GAP_BELOW_PLOT,
    plotHeight,
    unitHeight: plotHeight / Math.max(usage.resource.capacity, usage.peak),
  }));
}

type Extent = { area: Box; pointsPerSec: number };

/** The bars of a lane that lie in an area. `slots` are by step id. */
export function usageBars(lane: UsageLane, slots: Map<string, Slot>, extent: Extent): UsageBar[] {
  const { area, pointsPerSec } = extent;
  return lane.usage.segments
    .filter(
      ({ startSec, endSec }) =>
        startSec * pointsPerSec < area.x + area.width && area.x < endSec * pointsPerSec
    )
    .map((segment) => {
      const holders = segment.stepIds.map((stepId) => lookUp(slots, stepId));
      const height = segment.amount * lane.unitHeight;
      return {
        x: segment.startSec * pointsPerSec,
        y: lane.floorY - height,
        width: (segment.endSec - segment.startSec) * pointsPerSec,
        height,
        segment,
        holders,
        layers: layersOf(holders, lane),
      };
    });
}

function layersOf(holders: Slot[], { usage, floorY, unitHeight }: UsageLane): UsageBar['layers'] {
  const heights = new Map<string, number>();
  for (const { step, track } of holders) {
    const amount = step.resources.find((use) => use.resourceId === usage.resourceId)?.amount ?? 0;
    heights.set(track.color, (heights.get(track.color) ?? 0) + amount * unitHeight);
  }
  let y = floorY;
  return Array.from(heights, ([color, height]) => {
    y -= height;
    return { color, y, height };
  });
}
