import type { Point } from '../canvas/camera';

const HEAD = 4;

/** A smooth line down through the points, upright at each of them, with an arrowhead at the last. */
export function edgePath(points: Point[]): string {
  const line = points.map(({ x, y }, index) => {
    const before = points[index - 1];
    if (!before) return `M${x} ${y}`;
    const middleY = (before.y + y) / 2;
    return `C${before.x} ${middleY} ${x} ${middleY} ${x} ${y}`;
  });
  return `${line.join('')}m${-HEAD} ${-HEAD}l${HEAD} ${HEAD}l${HEAD} ${-HEAD}`;
}
