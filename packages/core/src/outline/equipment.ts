import { MINUTE_SEC } from '../schedule';

/** The resource that stands for one person's whole attention. */
export const HANDS = 'Hands';
export const OVEN = 'Oven';
export const BURNER = 'Burner';

/** How long a usual oven takes to heat. */
export const PREHEAT_SEC = 15 * MINUTE_SEC;

/** How many steps each piece of equipment serves at once in a usual kitchen or lab. */
export const USUAL_EQUIPMENT: ReadonlyMap<string, number> = new Map([
  [HANDS, 1],
  [OVEN, 2],
  [BURNER, 4],
  ['Grill', 1],
  ['Microwave', 1],
  ['Blender', 1],
  ['Mixer', 1],
  ['Slow cooker', 1],
  ['Air fryer', 1],
  ['Shaker', 1],
  ['Centrifuge', 1],
  ['Thermocycler', 1],
  ['Incubator', 8],
  ['Shaking incubator', 8],
  ['Water bath', 4],
  ['Heat block', 4],
  ['Hood', 1],
  ['Gel tank', 1],
  ['Rocker', 4],
  ['Plate reader', 1],
  ['Imager', 1],
  ['Microscope', 1],
  ['Autoclave', 1],
]);

export function usualCapacity(resourceName: string): number {
  return USUAL_EQUIPMENT.get(resourceName) ?? 1;
}
