import { useState } from 'react';
import { clamp, MARGIN } from '../canvas/camera';
import { type Frame, useFrame } from '../canvas/use-frame';
import type { Timetable } from '../timetable';

const MOST_POINTS_PER_SEC = 6;

/** Positions are 32-bit floats on the phone, and past this they begin to jitter. */
const WIDEST_DRAWING = 1_000_000;

/** A plan opens whole. A run opens close enough for a step of average length to be this wide. */
const LIVE_STEP_WIDTH = 80;

export type TimeScale = {
  frame: Frame;
  /** The width of the whole timetable at zoom 1, where it just fits the frame. */
  fitWidth: number;
  pointsPerSec: number;
  zoom: number;
  minZoom: number;
  maxZoom: number;
  setZoom: (zoom: number) => void;
};

export function useTimeScale(
  { schedule, totalSec, live }: Timetable,
  { minZoom = 1 } = {}
): TimeScale {
  const frame = useFrame();
  const [chosenZoom, setZoom] = useState<number>();

  const fitWidth = frame.size.width - 2 * MARGIN;
  const fitPointsPerSec = fitWidth / Math.max(1, totalSec);
  const maxZoom = clamp(MOST_POINTS_PER_SEC / fitPointsPerSec, 1, WIDEST_DRAWING / fitWidth);

  const { steps } = schedule;
  const averageSec = steps.reduce((sum, step) => sum + step.durationSec, 0) / steps.length;
  const openingZoom = live ? Math.max(1, LIVE_STEP_WIDTH / (averageSec * fitPointsPerSec)) : 1;
  const zoom = clamp(chosenZoom ?? openingZoom, minZoom, maxZoom);
  return { frame, fitWidth, pointsPerSec: fitPointsPerSec * zoom, zoom, minZoom, maxZoom, setZoom };
}
