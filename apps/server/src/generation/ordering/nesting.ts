import type { Repeat } from '../request';

const NARROWEST_FIRST = ['round', 'set', 'circuit'];

/** Of two counts of the same steps, as in "3 sets of 8 rounds", the broader or earlier is the outer. */
export function isInside(inner: Repeat, outer: Repeat, repeats: Repeat[]): boolean {
  if (!inner.tasks.every((task) => outer.tasks.includes(task))) return false;
  const margin =
    outer.tasks.length - inner.tasks.length ||
    breadth(outer) - breadth(inner) ||
    repeats.indexOf(inner) - repeats.indexOf(outer);
  return margin > 0;
}

export function innerFirst(repeats: Repeat[]): Repeat[] {
  const depth = (repeat: Repeat): number =>
    repeats.filter((other) => isInside(repeat, other, repeats)).length;
  return repeats.toSorted((a, b) => depth(b) - depth(a));
}

function breadth({ copies, unit }: Repeat): number {
  return copies ? NARROWEST_FIRST.length : NARROWEST_FIRST.indexOf(unit);
}
