import fc from 'fast-check';

const PHRASES = `Ingredients | Method | Notes | For the sauce: | Dough: | 200 g flour | STEP 2 | 3. | -
  | Meanwhile, | While the pasta cooks, | For the glaze, | In a separate pan, | After | Serve
  | Preheat the oven to 200 °C | Roast the squash | Boil the pasta | Whisk the cream
  | Centrifuge at 4 °C | It should be golden | This takes | keeps for | or | then | ( | )
  | at least | up to | about | per side | 3 x | overnight | repeat 9 times | in total`;

const phrase = fc.constantFrom(...PHRASES.split('|').map((words) => words.trim()));
const length = fc
  .tuple(fc.nat(99), fc.constantFrom('s', ' min', '-45 minutes', '½ hours', ' days', ' weeks'))
  .map((parts) => parts.join(''));
const piece = fc.oneof(
  { arbitrary: phrase, weight: 8 },
  { arbitrary: length, weight: 3 },
  { arbitrary: fc.string({ unit: 'binary', maxLength: 4 }), weight: 1 }
);
const gap = fc.constantFrom(' ', ' ', '. ', '. ', ', ', '\n', '.\n', '\n\n');

/** Jumbles of the wording that the reader acts on, with stray characters among it. */
export const anyInstructions = fc
  .array(fc.tuple(piece, gap), { maxLength: 40, size: 'max' })
  .map((pieces) => pieces.flat().join(''));
