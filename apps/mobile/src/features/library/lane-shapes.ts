import { inOrder, planSchedule, type Schedule } from '@meanwhile/core';

export const THUMBNAIL_SIZE = 44;
const MOST_LANES = 5;
const LANE_HEIGHT = 6;
const LANE_PITCH = 9;
const LEAST_BAR_WIDTH = 2;
const GAP = 1;

export type LaneShape = { trackId: string; color: string; path: string };

/** A valid schedule's first lanes in miniature, one SVG path each. */
export function laneShapes(schedule: Schedule): LaneShape[] {
  const plan = planSchedule(schedule);
  const scale = (THUMBNAIL_SIZE - LEAST_BAR_WIDTH) / Math.max(1, plan.totalSec);
  const tracks = inOrder(schedule.tracks).slice(0, MOST_LANES);
  const top = (THUMBNAIL_SIZE - (tracks.length - 1) * LANE_PITCH - LANE_HEIGHT) / 2;

  return tracks.map(({ id, color }, lane) => {
    const bars = plan.steps
      .filter((_, index) => schedule.steps[index]?.trackId === id)
      .map(({ startSec, endSec }) => {
        const width = Math.max(LEAST_BAR_WIDTH, Math.round((endSec - startSec) * scale) - GAP);
        const corner = `${Math.round(startSec * scale)} ${top + lane * LANE_PITCH}`;
        return `M${corner}h${width}v${LANE_HEIGHT}h${-width}z`;
      });
    return { trackId: id, color, path: bars.join('') };
  });
}
