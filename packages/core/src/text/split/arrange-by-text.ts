import { type Arrangement, HANDS, type OutlineStep, type Placing } from '../../outline';
import { lookUp } from '../../schedule';
import { type Direction, readDirections } from './directions';
import { onlyPreheats } from './oven';
import { findPreheats, linkToPreheat, placePreheat } from './preheats';
import { type Place, sortIntoStrands } from './strands';
import type { Workplace } from './workplace';

/** Tracks, links and equipment for a line of steps, as their wording suggests. */
export function arrangeByText(steps: OutlineStep[], workplace: Workplace): Arrangement {
  const directions = readDirections(steps, workplace);
  const preheats = findPreheats(directions);
  const aside = new Set([...preheats.values()].filter(({ sentence }) => onlyPreheats(sentence)));
  const places = sortIntoStrands(directions, aside, workplace);

  const placings = directions.map((direction): Placing => {
    const place = lookUp(places, direction);
    const placing = aside.has(direction)
      ? placePreheat(direction, place.after)
      : placingOf(direction, place);
    const preheat = preheats.get(direction);
    return preheat ? { ...placing, after: [...placing.after, linkToPreheat(preheat)] } : placing;
  });
  return { placings };
}

function placingOf(direction: Direction, place: Place): Placing {
  const { step, equipment, isWaiting } = direction;
  // A writer who says "meanwhile" has told us that the step before can be left alone.
  const needsHands = !isWaiting && !place.isLeftRunning;
  return {
    key: step.key,
    track: place.track,
    after: place.after.map((earlier) => ({ key: earlier.step.key })),
    uses: [
      ...(needsHands ? [{ resource: HANDS, amount: 1 }] : []),
      ...(equipment ? [equipment] : []),
    ],
    manualStart: step.manualStart || waitsForStart(direction, place),
  };
}

/** The plan may hold these steps back, and their Ready alert is what says that it is time. */
function waitsForStart({ equipment, isWaiting }: Direction, place: Place): boolean {
  if (place.opensStrand || place.isLeftRunning || place.after.length === 0) return true;
  const isAlreadyIn = place.after.some(
    (earlier) => earlier.equipment?.resource === equipment?.resource
  );
  return isWaiting && equipment !== undefined && !isAlreadyIn;
}
