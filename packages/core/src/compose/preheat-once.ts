import type { Schedule, Step } from '../schedule';
import { onlyPreheats } from '../text/split/oven';
import { withoutRepeats } from './copy-steps';

/** Dishes that all bake at one temperature wait for one preheat, the first dish's. */
export function preheatOnce(dishes: Schedule[]): Schedule[] {
  const steps = dishes.flatMap((dish) => dish.steps);
  const [kept, ...others] = steps.filter(isOpeningPreheat);
  const oven = kept?.resources[0];
  if (!kept || !oven) return dishes;

  const ovenUses = steps
    .flatMap((step) => step.resources)
    .filter((use) => use.resourceId === oven.resourceId);
  if (ovenUses.some(({ setting = oven.setting }) => setting !== oven.setting)) return dishes;

  const spare = others.filter((step) => step.resources[0]?.resourceId === oven.resourceId);
  const spareIds = new Set(spare.map(({ id }) => id));
  const durationSec = Math.max(...[kept, ...spare].map((step) => step.durationSec));
  return dishes.map((dish) => withPreheat(dish, { ...kept, durationSec }, spareIds));
}

function isOpeningPreheat({ name, dependencies, resources }: Step): boolean {
  return dependencies.length === 0 && resources.length === 1 && onlyPreheats(name.toLowerCase());
}

/** The dish with `preheat` in place of the spare ones, and without empty tracks. */
function withPreheat(dish: Schedule, preheat: Step, spareIds: Set<string>): Schedule {
  const steps = dish.steps
    .filter(({ id }) => !spareIds.has(id))
    .map((step) => {
      if (step.id === preheat.id) return preheat;
      const links = step.dependencies.map((link) =>
        spareIds.has(link.fromStepId) ? { fromStepId: preheat.id, lagSec: link.lagSec } : link
      );
      return { ...step, dependencies: withoutRepeats(links) };
    });
  const tracks = dish.tracks.filter(({ id }) => steps.some(({ trackId }) => trackId === id));
  return { ...dish, steps, tracks };
}
