import { spacing } from '@meanwhile/design-tokens';

export type Point = { x: number; y: number };
export type Size = { width: number; height: number };
export type Box = Point & Size;

/** The frame's top left corner, in points of the zoomed drawing. */
export type Camera = Point & { zoom: number };

/** A drawing, and the frame through which it is seen. */
export type Stage = {
  frame: Size;
  /** At zoom 1. */
  drawing: Size;
  /** A time chart zooms along its time axis alone. */
  zooms: 'width' | 'both';
  minZoom: number;
  maxZoom: number;
};

/** The room between a drawing's edge and its frame. */
export const MARGIN = spacing.sm + spacing.xs;

export function clamp(value: number, least: number, most: number): number {
  'worklet';
  return Math.min(Math.max(value, least), most);
}

/** A drawing that is smaller than its frame stays in the middle. */
function travel(drawingLength: number, frameLength: number): [number, number] {
  'worklet';
  const overflow = drawingLength - frameLength;
  return overflow < -2 * MARGIN ? [overflow / 2, overflow / 2] : [-MARGIN, overflow + MARGIN];
}

/** The least and most that the camera's x and y can be. */
export function panLimits(stage: Stage, zoom: number): Record<keyof Point, [number, number]> {
  'worklet';
  const { frame, drawing, zooms } = stage;
  return {
    x: travel(drawing.width * zoom, frame.width),
    y:
      zooms === 'both'
        ? travel(drawing.height * zoom, frame.height)
        : [0, Math.max(0, drawing.height - frame.height)],
  };
}

export function keepOnStage(stage: Stage, { x, y, zoom }: Camera): Camera {
  'worklet';
  const limits = panLimits(stage, zoom);
  return { x: clamp(x, limits.x[0], limits.x[1]), y: clamp(y, limits.y[0], limits.y[1]), zoom };
}

/** Zooms so that whatever is at `focus`, a point of the frame, stays there. */
export function zoomAbout(stage: Stage, camera: Camera, wanted: number, focus: Point): Camera {
  'worklet';
  const zoom = clamp(wanted, stage.minZoom, stage.maxZoom);
  const growth = zoom / camera.zoom;
  return keepOnStage(stage, {
    x: (camera.x + focus.x) * growth - focus.x,
    y: stage.zooms === 'both' ? (camera.y + focus.y) * growth - focus.y : camera.y,
    zoom,
  });
}

/** Where a zoom button leads. Its notches are powers of one ratio, so they always include 1. */
export function nextZoom({ zooms }: Stage, zoom: number, way: 'in' | 'out'): number {
  const ratio = zooms === 'width' ? 2 : Math.SQRT2;
  const notch = Number((Math.log(zoom) / Math.log(ratio)).toFixed(6));
  return ratio ** (way === 'in' ? Math.floor(notch) + 1 : Math.ceil(notch) - 1);
}

/** A position to the nearest half frame. What is drawn changes only when this does. */
export function nearestStop(position: number, frameLength: number): number {
  'worklet';
  const stride = Math.max(1, frameLength / 2);
  return Math.floor(position / stride + 0.5) * stride;
}

/** What is drawn while the camera is near a stop: the frame, and half a frame all round it. */
export function areaAround(stop: Point, { width, height }: Size): Box {
  return { x: stop.x - width / 2, y: stop.y - height / 2, width: 2 * width, height: 2 * height };
}

export function overlaps(a: Box, b: Box): boolean {
  return a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;
}

export function boxAround(points: Point[]): Box {
  const xs = points.map((point) => point.x);
  const ys = points.map((point) => point.y);
  const x = Math.min(...xs);
  const y = Math.min(...ys);
  return { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y };
}

export function scaleBox({ x, y, width, height }: Box, factor: number): Box {
  return { x: x * factor, y: y * factor, width: width * factor, height: height * factor };
}
