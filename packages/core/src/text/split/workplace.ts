import type { Schedule } from '../../schedule';

/** Decides what words mean: "boil" needs a burner in a kitchen, and "spin" a centrifuge in a lab. */
export type Workplace = 'kitchen' | 'lab' | 'elsewhere';

const LAB_WORDS =
  /\b(?:autoclav|buffer|centrifug|incubat|supernatant|pipet|resuspend|vortex|pcr\b)|\d ?[µμu]l\b/i;
const KITCHEN_WORDS = /\b(?:oven|bake|roast|cook|boil|simmer|fry|pan|whisk|whip|chop|dough)\b/i;

export function workplaceOf({ category, steps }: Schedule): Workplace {
  if (category === 'cooking') return 'kitchen';
  if (category === 'lab') return 'lab';
  if (category !== 'other') return 'elsewhere';
  if (steps.some(({ name }) => LAB_WORDS.test(name))) return 'lab';
  return steps.some(({ name }) => KITCHEN_WORDS.test(name)) ? 'kitchen' : 'elsewhere';
}
