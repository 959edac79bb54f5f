import type { Arrangement, Outline, OutlineStep } from '../../outline';
import { lookUp } from '../../schedule';

/** An entry's tracks, links and equipment, unless steps have been added, removed or moved. */
export function arrangeByEntry(steps: OutlineStep[], entry: Outline): Arrangement | undefined {
  if (steps.length !== entry.steps.length) return undefined;
  const stepIds = new Map<string, string>();
  for (const [index, original] of entry.steps.entries()) {
    const step = steps[index];
    if (!step || !isSameStep(step, original)) return undefined;
    stepIds.set(original.key, step.key);
  }

  const placings = entry.steps.map(({ key, track, after, uses }) => ({
    key: lookUp(stepIds, key),
    track,
    after: after.map((link) => ({ ...link, key: lookUp(stepIds, link.key) })),
    uses,
  }));
  return { placings, capacities: entry.capacities };
}

/** A renamed step is still known by its notes. */
function isSameStep({ name, notes }: OutlineStep, original: OutlineStep): boolean {
  return name === original.name || (notes !== undefined && notes === original.notes);
}
