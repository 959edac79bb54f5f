import type { Outline, OutlineStep } from './schema';

/** The one track of a converted draft. */
export const FIRST_TRACK = 'Main';

/** The same steps on one track, each after the last and using no equipment: what Convert gives. */
export function inSingleLine({ steps }: Outline): Outline {
  return {
    steps: steps.map((step, index): OutlineStep => {
      const previous = steps[index - 1];
      const after = previous ? [{ key: previous.key }] : [];
      return { ...step, track: FIRST_TRACK, after, uses: [] };
    }),
  };
}
