import { type OutlineLink, OVEN, type Placing, PREHEAT_SEC } from '../../outline';
import { USUAL_GUESS_SEC } from '../duration/read-length';
import type { Direction } from './directions';
import { onlyPreheats, preheats } from './oven';

/** For each step that is first into a heated oven, the step that heats it. */
export function findPreheats(directions: Direction[]): Map<Direction, Direction> {
  const inOven = directions.filter(({ equipment }) => equipment?.resource === OVEN);
  const found = new Map<Direction, Direction>();
  for (const [index, direction] of inOven.entries()) {
    const earlier = inOven[index - 1];
    if (earlier && preheats(earlier.sentence)) found.set(direction, earlier);
  }
  return found;
}

/** On the oven's own track, and as long as an oven takes if nobody has said otherwise. */
export function placePreheat({ step, equipment, isTimed }: Direction, after: Direction[]): Placing {
  const isGuessed = !isTimed && step.durationSec === USUAL_GUESS_SEC;
  return {
    key: step.key,
    track: OVEN,
    after: after.map((earlier) => ({ key: earlier.step.key })),
    uses: equipment ? [equipment] : [],
    manualStart: true,
    ...(isGuessed && { durationSec: PREHEAT_SEC, variable: false }),
  };
}

/** "Preheat the oven and grease a tin" is over before the oven is hot, so the dish waits longer. */
export function linkToPreheat({ step, sentence, isTimed }: Direction): OutlineLink {
  const lagSec =
    onlyPreheats(sentence) || isTimed ? 0 : Math.max(0, PREHEAT_SEC - step.durationSec);
  return { key: step.key, lagSec };
}
