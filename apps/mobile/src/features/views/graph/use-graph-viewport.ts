import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { clamp, MARGIN, scaleBox, type Stage } from '../canvas/camera';
import { useTextScale } from '../canvas/CanvasText';
import { type Frame, useFrame } from '../canvas/use-frame';
import { useViewport, type Viewport } from '../canvas/use-viewport';
import type { GraphLayout } from './graph-layout';

const MAX_ZOOM = 2;

/** A graph that would have to be smaller than this to fit opens at this size, so it can be read. */
const LEAST_OPENING_ZOOM = 0.85;

type GraphViewport = {
  frame: Frame;
  viewport: Viewport;
  /** Points on screen for each point of the layout: the zoom, times the system's text size. */
  magnification: number;
};

/** A viewport on the graph, which opens with one step in view. */
export function useGraphViewport(
  layout: GraphLayout,
  openingId: string | undefined
): GraphViewport {
  const frame = useFrame();
  const textScale = useTextScale();
  const stage = useMemo((): Stage => {
    const { width, height } = frame.size;
    const drawing = {
      width: layout.size.width * textScale,
      height: layout.size.height * textScale,
    };
    const minZoom = Math.min(
      1,
      (width - 2 * MARGIN) / drawing.width,
      (height - 2 * MARGIN) / drawing.height
    );
    return { frame: frame.size, drawing, zooms: 'both', minZoom, maxZoom: MAX_ZOOM };
  }, [frame.size, layout, textScale]);

  const [chosenZoom, setZoom] = useState(LEAST_OPENING_ZOOM);
  const zoom = clamp(chosenZoom, stage.minZoom, stage.maxZoom);
  const viewport = useViewport({ stage, zoom, onZoom: setZoom });
  const magnification = zoom * textScale;

  const showOpeningStep = useEffectEvent(() => {
    const node = layout.nodes.find(({ stepId }) => stepId === openingId);
    if (!node) return;
    const { x, y, width } = scaleBox(node, magnification);
    viewport.moveTo({ x: x + (width - stage.frame.width) / 2, y: y - stage.frame.height / 3 });
  });
  useEffect(() => {
    if (frame.isMeasured) showOpeningStep();
  }, [frame.isMeasured]);

  return { frame, viewport, magnification };
}
