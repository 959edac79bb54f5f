import { OVEN } from '../outline';
import { planSchedule, settingKey, timesByStepId } from '../planning';
import { dependencyOn, inOrder, lookUp, type Schedule, type Step } from '../schedule';
import { onlyPreheats } from '../text';
import { nameKey } from './names';

/** One dish's time in the oven. Its steps include its preheat. */
type Baking = { preheat: Step; steps: Step[]; afterwardsSec: number };

/**
 * Makes the dishes agree on the dial. Those at one temperature wait for one preheat, and the next
 * temperature is set only once they are out, so that no dish goes in at another's.
 */
export function shareOven(dishes: Schedule[]): Schedule[] {
  const preheats = new Map<string, Step>();
  let earlierSteps: Step[] = [];
  for (const batch of inBatches(dishes.flatMap((dish) => bakingOf(dish) ?? []))) {
    const [{ preheat: first }] = batch;
    const shared = {
      ...first,
      durationSec: Math.max(...batch.map(({ preheat }) => preheat.durationSec)),
      dependencies: [...first.dependencies, ...earlierSteps.map(({ id }) => dependencyOn(id))],
    };
    for (const { preheat } of batch) preheats.set(preheat.id, shared);
    earlierSteps = batch.flatMap(({ preheat, steps }) => steps.filter((step) => step !== preheat));
  }
  return dishes.map((dish) => withSharedPreheats(dish, preheats));
}

function bakingOf(dish: Schedule): Baking | undefined {
  const oven = dish.resources.find(({ name }) => nameKey(name) === nameKey(OVEN));
  const steps = inOrder(dish.steps).filter((step) =>
    step.resources.some((use) => use.resourceId === oven?.id)
  );
  const preheat = steps.find(({ name }) => onlyPreheats(name.toLowerCase()));
  if (!preheat || steps.length === 1) return undefined;

  const plan = planSchedule(dish);
  const times = timesByStepId(plan.steps);
  const outSec = Math.max(...steps.map(({ id }) => lookUp(times, id).endSec));
  return { preheat, steps, afterwardsSec: plan.totalSec - outSec };
}

/** What can go in together. A dish that must rest or cool goes before one that is served at once. */
function inBatches(bakings: Baking[]): [Baking, ...Baking[]][] {
  const batches: [Baking, ...Baking[]][] = [];
  for (const baking of [...bakings].sort((a, b) => b.afterwardsSec - a.afterwardsSec)) {
    const batch = batches.find(([first]) => canSharePreheat(first, baking));
    if (batch) batch.push(baking);
    else batches.push([baking]);
  }
  return batches;
}

function canSharePreheat(a: Baking, b: Baking): boolean {
  const uses = [...a.steps, ...b.steps].flatMap((step) => step.resources);
  const settings = new Set(uses.flatMap(({ setting }) => settingKey(setting) ?? []));
  const waitsForNothing = [a, b].every(({ preheat }) => preheat.dependencies.length === 0);
  const isSameStep = nameKey(a.preheat.name) === nameKey(b.preheat.name);
  return settings.size <= 1 && waitsForNothing && isSameStep;
}

/** A preheat that another dish stands in for goes, and so does a track that held nothing else. */
function withSharedPreheats(dish: Schedule, preheats: Map<string, Step>): Schedule {
  const steps = dish.steps.flatMap((step) => {
    const shared = preheats.get(step.id);
    if (shared) return shared.id === step.id ? shared : [];
    const dependencies = step.dependencies.map((link) => {
      const preheat = preheats.get(link.fromStepId);
      return preheat ? { fromStepId: preheat.id, lagSec: link.lagSec } : link;
    });
    return { ...step, dependencies };
  });
  const isOn = (trackId: string, among: Step[]): boolean =>
    among.some((step) => step.trackId === trackId);
  const tracks = dish.tracks.filter(({ id }) => isOn(id, steps) || !isOn(id, dish.steps));
  return { ...dish, steps, tracks };
}
