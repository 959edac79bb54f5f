import {
  HANDS,
  type OutlineStep,
  type OutlineUse,
  OVEN,
  ovenTemperatureIn,
  temperatureIn,
  usualCapacity,
} from '@meanwhile/core';
import type { Equipment, Request, Task } from '../request';
import { isAction } from '../words/actions';
import { usesEquipment } from '../words/equipment-signs';
import { anyOf } from '../words/pattern';
import { EXACTLY } from '../words/vocabulary';
import { countShared, stemsOf } from '../words/words';

const UNATTENDED =
  stemsOf(`bake roast simmer boil steam preheat rise proof prove rest chill cool marinate
  soak wait let dry run incubate digest treat treatment block centrifuge spin fix stain develop ice
  laundry dishwasher dryer washer`);

const OVEN_FOOD =
  anyOf(`turkey chicken ham beef lamb pork salmon stuffing casserole lasagn[ae] pies?
  cakes? cookies brownies muffins rolls bread pizzas? (?<!mashed-)potatoes`);

/** What one of the user's own steps uses, out of the equipment that they named. */
export function usesOf({ name: stepName, clause }: Task, equipment: Equipment[]): OutlineUse[] {
  const machines = equipment.filter(({ name }) => name !== HANDS && needs(stepName, name));
  const isWait = EXACTLY.test(clause.text) || countShared(stemsOf(stepName), UNATTENDED) > 0;
  const isHandsOn = machines.length === 0 && !isWait;
  const hands = equipment.filter(({ name }) => name === HANDS && isHandsOn);
  return [...machines, ...hands].map(({ name }) => ({
    resource: name,
    amount: 1,
    setting: settingOf(name, stepName.toLowerCase()),
  }));
}

export function unusedEquipment({ equipment }: Request, steps: OutlineStep[]): string[] {
  const used = new Set(steps.flatMap(({ uses }) => uses.map(({ resource }) => resource)));
  return equipment
    .filter(({ name }) => name !== HANDS && !used.has(name))
    .map(({ name }) => `Found no step that uses the ${name.toLowerCase()}.`);
}

function needs(stepName: string, name: string): boolean {
  const isBareOvenDish = name === OVEN && !isAction(stepName) && OVEN_FOOD.test(stepName);
  return isBareOvenDish || usesEquipment(stepName, name);
}

/** Only an oven's is rounded, unless a bare figure such as "air fry at 400" is all there is. */
function settingOf(resource: string, text: string): string | undefined {
  if (resource === HANDS) return undefined;
  const exact = temperatureIn(text);
  const rounded = ovenTemperatureIn(text);
  return resource === OVEN ? (rounded ?? exact) : (exact ?? rounded);
}

/**
 * An oven has its usual shelves where temperatures keep its dishes apart. Otherwise, as with any
 * equipment, "one" means one thing at a time.
 */
export function capacitiesOf({ equipment }: Request, steps: OutlineStep[]): Record<string, number> {
  const hasTemperatures = temperaturesOf(steps).length > 0;
  return Object.fromEntries(
    equipment.flatMap(({ name, units, holds }) => {
      if (name !== OVEN || !hasTemperatures) return [[name, units * (holds ?? 1)]];
      const ovens = ovenNames(units, steps);
      const shelves = (holds ?? usualCapacity(OVEN)) * Math.floor(units / ovens.length);
      return ovens.map((oven) => [oven, shelves]);
    })
  );
}

/** One resource has one setting at a time, so each oven is its own, and takes some temperatures. */
export function spreadOverOvens(steps: OutlineStep[], { equipment }: Request): OutlineStep[] {
  const ovens = ovenNames(equipment.find(({ name }) => name === OVEN)?.units ?? 1, steps);
  const temperatures = temperaturesOf(steps);
  const ovenFor = ({ resource, setting = '' }: OutlineUse): string =>
    resource === OVEN
      ? (ovens[Math.min(temperatures.indexOf(setting), ovens.length - 1)] ?? OVEN)
      : resource;
  return steps.map((step) => ({
    ...step,
    uses: step.uses.map((use) => ({ ...use, resource: ovenFor(use) })),
  }));
}

function ovenNames(units: number, steps: OutlineStep[]): string[] {
  const length = Math.min(units, temperaturesOf(steps).length);
  return Array.from({ length }, (_, index) => (index === 0 ? OVEN : `${OVEN} ${index + 1}`));
}

/** The busiest first. */
function temperaturesOf(steps: OutlineStep[]): string[] {
  const secondsAt = new Map<string, number>();
  for (const { uses, durationSec } of steps) {
    const setting = uses.find(({ resource }) => resource === OVEN)?.setting;
    if (setting) secondsAt.set(setting, (secondsAt.get(setting) ?? 0) + durationSec);
  }
  return [...secondsAt].sort(([, a], [, b]) => b - a).map(([setting]) => setting);
}
