import { BURNER, OVEN } from '@meanwhile/core';
import { stemsOf } from './words';

/** The words, besides its name, that say that a step uses a piece of equipment. */
const SIGNS = new Map(
  Object.entries({
    [OVEN]: 'bake roast broil preheat',
    [BURNER]: 'boil simmer fry saute sear steam poach parboil blanch hob stove',
    Pan: 'fry saute sear brown',
    Pot: 'boil simmer steam parboil blanch',
    Centrifuge: 'spin pellet',
    Thermocycler: 'pcr cycling',
    Incubator: 'incubate',
    Sonicator: 'sonicate sonication',
    'Gel tank': 'run',
    Imager: 'image',
    Microscope: 'image scope',
    'Plate reader': 'read',
    Washer: 'wash',
    Dryer: 'dry',
    Shower: '',
    Bathroom: 'shower bath',
    Treadmill: 'run jog sprint',
    Rower: 'row',
    'Squat rack': 'squat',
    Printer: 'print',
    Sprinkler: 'water',
    Grill: '',
  }).map(([name, words]) => [name, stemsOf(words)])
);

const NEARBY_WORDS = 10;

export function usesEquipment(text: string, name: string): boolean {
  const stems = stemsOf(text);
  const isNamed = stemsOf(name).every((stem) => stems.includes(stem));
  return isNamed || stems.some((stem) => SIGNS.get(name)?.includes(stem));
}

/** The equipment that a text speaks of last. */
export function equipmentUsedBy(text: string): string | undefined {
  const names = [...SIGNS.keys()];
  return stemsOf(text.split(' ').slice(-NEARBY_WORDS).join(' '))
    .map((stem) => names.find((name) => usesEquipment(stem, name)))
    .findLast(Boolean);
}
