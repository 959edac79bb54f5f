import fc from 'fast-check';
import {
  areaAround,
  keepOnStage,
  MARGIN,
  nearestStop,
  nextZoom,
  type Stage,
  zoomAbout,
} from './camera';

const frame = { width: 400, height: 600 };
const chart: Stage = {
  frame,
  drawing: { width: 1000, height: 2000 },
  zooms: 'width',
  minZoom: 1,
  maxZoom: 8,
};

test('a pan stops a margin past the end of the drawing', () => {
  expect(keepOnStage(chart, { x: 5000, y: 5000, zoom: 1 })).toEqual({
    x: 600 + MARGIN,
    y: 1400,
    zoom: 1,
  });
});

test('a graph that is smaller than its frame stays in the middle', () => {
  const graph: Stage = { ...chart, zooms: 'both', drawing: { width: 200, height: 200 } };

  expect(keepOnStage(graph, { x: 50, y: 50, zoom: 1 })).toEqual({ x: -100, y: -200, zoom: 1 });
});

test('a pinch keeps the time under the fingers where it is', () => {
  const zoomed = zoomAbout(chart, { x: 100, y: 70, zoom: 1 }, 2, { x: 50, y: 300 });

  expect(zoomed).toEqual({ x: 250, y: 70, zoom: 2 });
});

test('a pinch stops at the closest zoom', () => {
  expect(zoomAbout(chart, { x: 0, y: 0, zoom: 4 }, 10, { x: 0, y: 0 }).zoom).toBe(8);
});

test('the zoom buttons stop at 1 from either side', () => {
  expect([nextZoom(chart, 0.99, 'in'), nextZoom(chart, 1.7, 'out')]).toEqual([1, 1]);
});

test('what is drawn always covers the frame', () => {
  fc.assert(
    fc.property(fc.integer({ min: -500, max: 1_000_000 }), (x) => {
      const area = areaAround({ x: nearestStop(x, frame.width), y: 0 }, frame);
      return area.x < x && x + frame.width < area.x + area.width;
    })
  );
});
