import { useCallback, useEffect, useMemo, useState } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import {
  type DerivedValue,
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
  withDecay,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  areaAround,
  type Box,
  type Camera,
  keepOnStage,
  MARGIN,
  nearestStop,
  panLimits,
  type Point,
  type Stage,
  zoomAbout,
} from './camera';

export type Viewport = {
  stage: Stage;
  /** The zoom that React has drawn. The camera's differs from it only during a pinch. */
  zoom: number;
  /** Follows the fingers on the UI thread. */
  camera: DerivedValue<Camera>;
  /** The part of the zoomed drawing that is worth drawing. */
  area: Box;
  gesture: ComposedGesture;
  moveTo: (corner: Partial<Point>) => void;
  /** Moves by whole frames, on the user's behalf. */
  turnPage: (pages: Point) => void;
  zoomTo: (zoom: number) => void;
};

type Options = {
  stage: Stage;
  zoom: number;
  onZoom: (zoom: number) => void;
  /** The user has begun to move the drawing. */
  onMove?: () => void;
};

/** Pan and pinch. React hears of them only when a pinch ends, or a pan nears the area's edge. */
export function useViewport({ stage, zoom, onZoom, onMove }: Options): Viewport {
  const { frame } = stage;
  const x = useSharedValue(-MARGIN);
  const y = useSharedValue(-MARGIN);
  const liveZoom = useSharedValue(zoom);
  useEffect(() => liveZoom.set(zoom), [liveZoom, zoom]);
  const camera = useDerivedValue(() =>
    keepOnStage(stage, { x: x.get(), y: y.get(), zoom: liveZoom.get() })
  );

  const [stop, setStop] = useState<Point>({ x: 0, y: 0 });
  const stopNear = (corner: Point): Point => {
    'worklet';
    return { x: nearestStop(corner.x, frame.width), y: nearestStop(corner.y, frame.height) };
  };
  useAnimatedReaction(
    () => (camera.get().zoom === zoom ? stopNear(camera.get()) : undefined),
    (next, last) => {
      const known = last ?? stop;
      if (next && (next.x !== known.x || next.y !== known.y)) scheduleOnRN(setStop, next);
    }
  );

  // Pan and pinch may both report within one frame, before `camera` has caught up with either.
  const latest = (): Camera => {
    'worklet';
    return keepOnStage(stage, { x: x.get(), y: y.get(), zoom: liveZoom.get() });
  };
  const aim = (next: Camera): void => {
    'worklet';
    x.set(next.x);
    y.set(next.y);
    liveZoom.set(next.zoom);
  };
  const redrawFor = (next: Camera): void => {
    onZoom(next.zoom);
    setStop(stopNear(next));
  };
  const jumpTo = (next: Camera): void => {
    aim(next);
    redrawFor(next);
  };
  const reportMove = (): void => {
    'worklet';
    if (onMove) scheduleOnRN(onMove);
  };

  const pan = Gesture.Pan()
    .withTestId('pan')
    .averageTouches(true)
    .enableTrackpadTwoFingerGesture(true)
    .onBegin(() => aim(latest()))
    .onStart(reportMove)
    .onChange(({ changeX, changeY }) => {
      const from = latest();
      aim({ x: from.x - changeX, y: from.y - changeY, zoom: from.zoom });
    })
    .onEnd(({ velocityX, velocityY }) => {
      const limits = panLimits(stage, liveZoom.get());
      x.set(withDecay({ velocity: -velocityX, clamp: limits.x }));
      y.set(withDecay({ velocity: -velocityY, clamp: limits.y }));
    });
  const pinch = Gesture.Pinch()
    .withTestId('pinch')
    .onStart(reportMove)
    .onChange(({ scaleChange, focalX, focalY }) =>
      aim(zoomAbout(stage, latest(), liveZoom.get() * scaleChange, { x: focalX, y: focalY }))
    )
    .onEnd(() => scheduleOnRN(redrawFor, latest()));

  const moveTo = useCallback(
    (corner: Partial<Point>) => {
      if (corner.x !== undefined) x.set(corner.x);
      if (corner.y !== undefined) y.set(corner.y);
    },
    [x, y]
  );

  return {
    stage,
    zoom,
    camera,
    area: useMemo(() => areaAround(stop, frame), [stop, frame]),
    gesture: Gesture.Simultaneous(pan, pinch),
    moveTo,
    turnPage(pages) {
      const from = latest();
      const corner = { x: from.x + pages.x * frame.width, y: from.y + pages.y * frame.height };
      onMove?.();
      jumpTo(keepOnStage(stage, { ...corner, zoom }));
    },
    zoomTo(wanted) {
      const centre = { x: frame.width / 2, y: frame.height / 2 };
      jumpTo(zoomAbout(stage, latest(), wanted, centre));
    },
  };
}
