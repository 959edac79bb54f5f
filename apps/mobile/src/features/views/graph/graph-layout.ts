import { Graph, layout } from '@dagrejs/dagre';
import { inOrder, type Step } from '@meanwhile/core';
import { type Box, boxAround, type Point, type Size } from '../canvas/camera';

/** Past this, the picture is a tangle and takes seconds to lay out. */
const MOST_DRAWN_DEPENDENCIES = 600;

const LARGE_GRAPH_STEPS = 80;

const NODE: Size = { width: 148, height: 72 };

const ROW_GAP = 40;

/** The straight end of an edge, which carries its arrowhead. */
const SHAFT = 6;

export type GraphNode = Box & { stepId: string };
export type GraphEdge = Box & { fromId: string; toId: string; points: Point[] };
export type GraphLayout = { size: Size; nodes: GraphNode[]; edges: GraphEdge[] };

export function canDrawGraph(steps: Step[]): boolean {
  return steps.reduce((sum, step) => sum + step.dependencies.length, 0) <= MOST_DRAWN_DEPENDENCIES;
}

let latest: { structure: string; layout: GraphLayout } | undefined;

/** As `layOutGraph`, but only once for as long as the steps and their links stay the same. */
export function graphLayoutOf(steps: Step[]): GraphLayout {
  const structure = inOrder(steps)
    .map(({ id, dependencies }) => [id, ...dependencies.map((link) => link.fromStepId)])
    .join(';');
  if (latest?.structure !== structure) latest = { structure, layout: layOutGraph(steps) };
  return latest.layout;
}

/** Top to bottom, with each step below all that it waits for. */
export function layOutGraph(steps: Step[]): GraphLayout {
  const graph = new Graph();
  // Searching for the shortest edges and the fewest crossings would take seconds on a large graph.
  const isLarge = steps.length > LARGE_GRAPH_STEPS;
  const ranker = isLarge ? 'tight-tree' : 'network-simplex';
  graph.setGraph({ ranker, nodesep: 14, edgesep: 10, ranksep: ROW_GAP });
  for (const step of inOrder(steps)) graph.setNode(step.id, { ...NODE });
  for (const step of inOrder(steps)) {
    for (const { fromStepId } of step.dependencies) graph.setEdge(fromStepId, step.id, {});
  }
  layout(graph, { disableOptimalOrderHeuristic: isLarge });

  const { width, height } = graph.graph();
  return {
    size: { width, height },
    nodes: graph.nodes().map((stepId) => {
      const centre: Point = graph.node(stepId);
      return { stepId, x: centre.x - NODE.width / 2, y: centre.y - NODE.height / 2, ...NODE };
    }),
    edges: graph.edges().map((edge) => {
      const points = route(graph.node(edge.v), graph.edge(edge).points, graph.node(edge.w));
      return { fromId: edge.v, toId: edge.w, points, ...boxAround(points) };
    }),
  };
}

/** From the foot of one node to the head of another, bending only in the gaps between rows. */
function route(from: Point, via: Point[], to: Point): Point[] {
  const reach = NODE.height / 2;
  // Between its two ends, dagre gives a point in each gap and then one in each row that is passed.
  const passings = via.slice(1, -1).filter((_, index) => index % 2 === 1);
  return [
    { x: from.x, y: from.y + reach },
    ...passings.flatMap(({ x, y }) => [
      { x, y: y - reach },
      { x, y: y + reach },
    ]),
    { x: to.x, y: to.y - reach - SHAFT },
    { x: to.x, y: to.y - reach - 1 },
  ];
}
