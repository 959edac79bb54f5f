import type { Schedule } from '../schedule';

type Category = Schedule['category'];

/** Words that belong to one kind of work alone, so not "mix", "rest" or "run". */
const SIGNS: [Category, RegExp[]][] = [
  [
    'lab',
    [
      /\b(?:aliquot|antibod|aspirat|autoclav|centrifug|incubat|inoculat|pipet|resuspend|vortex)/g,
      /\b(?:agar|buffer|cells|dna|m?ethanol|membrane|pbs|pcr|reagent|rna|sample|supernatant)/g,
      /\d ?[µμu]l\b|\bph \d/g,
    ],
  ],
  [
    'cooking',
    [
      /\b(?:bake|boil|chop|cook|fry|garnish|grill|knead|roast|serve|simmer|whip|whisk)\b/g,
      /\b(?:blender|cocktail|oven|pan|saucepan|shaker|skillet|t(?:able|ea)spoons?|tb?sp)\b/g,
      /\b(?:butter|dough|eggs?|flour|garlic|juice|lemon|lime|onions?|sauce|sugar|syrup)\b/g,
    ],
  ],
  [
    'workout',
    [
      /\b(?:burpees?|deadlifts?|jog|lunges?|plank|reps|sprints?|squats?|stretch|workout)\b/g,
      /\b(?:push|pull|press|sit)[ -]?ups\b/g,
    ],
  ],
  [
    'event',
    [/\b(?:audience|ceremony|doors open|guests|keynote|q&a|reception|sound ?check|speech)/g],
  ],
];

/** The kind of work that a text has most signs of. A tie goes to the kind that is listed first. */
export function guessCategory(text: string): Category {
  const words = text.toLowerCase();
  let best: { category: Category; count: number } = { category: 'other', count: 0 };
  for (const [category, signs] of SIGNS) {
    const count = signs.flatMap((sign) => words.match(sign) ?? []).length;
    if (count > best.count) best = { category, count };
  }
  return best.category;
}
