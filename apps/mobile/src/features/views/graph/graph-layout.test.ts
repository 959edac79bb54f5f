import { anySchedule, buildSchedule } from '@meanwhile/core/test';
import fc from 'fast-check';
import { overlaps } from '../canvas/camera';
import { graphLayoutOf, layOutGraph } from './graph-layout';

const anyGraph = anySchedule.map((schedule) => layOutGraph(schedule.steps));
const { steps } = buildSchedule({ Prep: { minutes: 10 }, Roast: { minutes: 20, after: ['Prep'] } });

test('no node overlaps another', () => {
  fc.assert(
    fc.property(anyGraph, ({ nodes }) =>
      nodes.every((a) => nodes.every((b) => a === b || !overlaps(a, b)))
    )
  );
});

test('every edge only ever runs downwards', () => {
  fc.assert(
    fc.property(anyGraph, ({ edges }) =>
      edges.every(({ points }) =>
        points.slice(1).every((point, index) => point.y > points[index].y)
      )
    )
  );
});

test('new names and lengths keep the layout', () => {
  const edited = steps.map((step) => ({ ...step, name: 'Renamed', durationSec: 1 }));

  expect(graphLayoutOf(edited)).toBe(graphLayoutOf(steps));
});

test('a change of dependencies lays the graph out again', () => {
  graphLayoutOf(steps);

  const unlinked = graphLayoutOf(steps.map((step) => ({ ...step, dependencies: [] })));

  expect(unlinked.edges).toEqual([]);
});
