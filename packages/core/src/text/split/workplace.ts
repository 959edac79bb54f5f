import type { Schedule } from '../../schedule';
import { guessCategory } from '../guess-category';

/** Decides what words mean: "boil" needs a burner in a kitchen, and "spin" a centrifuge in a lab. */
export type Workplace = 'kitchen' | 'lab' | 'elsewhere';

export function workplaceOf({ category, steps }: Schedule): Workplace {
  const kind =
    category === 'other' ? guessCategory(steps.map(({ name }) => name).join('\n')) : category;
  if (kind === 'cooking') return 'kitchen';
  return kind === 'lab' ? 'lab' : 'elsewhere';
}
