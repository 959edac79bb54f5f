import { BURNER, type OutlineUse } from '../../outline';
import { temperatureIn } from './temperature';
import type { Workplace } from './workplace';

/** `resource` is one of the usual equipment, so that combined schedules share it. */
type Sign = { resource: string; words: RegExp; hasTemperature?: true };

/** The first sign that fits decides. The oven, which keeps its setting between steps, is apart. */
const SIGNS: Record<Workplace, Sign[]> = {
  kitchen: [
    { resource: 'Microwave', words: /\bmicrowave\b(?![- ]safe)/ },
    {
      resource: 'Slow cooker',
      words: /\b(?:slow[- ]cooker|crock[- ]?pot)\b|\bcook on (?:low|high) for [^,]*hours/,
    },
    { resource: 'Air fryer', words: /\bair[- ]?fry(?:er)?\b/ },
    { resource: 'Grill', words: /\b(?:grill|broil|broiler|barbecue)\b(?! (?:pan|sauce))/ },
    {
      resource: BURNER,
      words: /\b(?:simmer|boil|parboil|fry|sear|poach|blanch)\b|\bsaut[eé](?!e?d)/,
    },
    { resource: BURNER, words: /\b(?:low|medium|high|moderate|gentle) (?:heat|flame)\b/ },
    {
      resource: BURNER,
      words: /(?:^|[,;] |\b(?:and|then|let|let it) )(?:cook|heat|melt|steam|brown(?! sugar))\b/,
    },
    { resource: 'Blender', words: /\b(?:blender|food processor)\b/ },
    { resource: 'Mixer', words: /\bmixer\b/ },
  ],
  lab: [
    {
      resource: 'Thermocycler',
      words: /\b(?:therm(?:o|al)[- ]?cycl|pcr (?:machine|program)|run (?:the )?pcr\b)/,
    },
    {
      resource: 'Centrifuge',
      words:
        /(?:centrifug(?:ed?|ation|ing)|microfuge|\bspin)\b(?!\W{1,2}(?:tube|bottle|column|filter))/,
      hasTemperature: true,
    },
    { resource: 'Water bath', words: /\bwater ?bath\b/, hasTemperature: true },
    {
      resource: 'Heat block',
      words: /\b(?:heat(?:ing)? ?block|thermomixer)\b/,
      hasTemperature: true,
    },
    { resource: 'Shaking incubator', words: /\bshaking incubator\b/, hasTemperature: true },
    { resource: 'Incubator', words: /\bincubator\b/, hasTemperature: true },
    { resource: 'Autoclave', words: /\bautoclave\b/ },
    { resource: 'Gel tank', words: /\brun (?:\S+ ){0,4}gel\b/ },
    { resource: 'Plate reader', words: /plate reader\b/ },
    { resource: 'Microscope', words: /\bmicroscope\b(?! slide)/ },
  ],
  elsewhere: [],
};

/** What a lower-case sentence needs, other than the oven. */
export function equipmentIn(sentence: string, workplace: Workplace): OutlineUse | undefined {
  const sign = SIGNS[workplace].find(({ words }) => words.test(sentence));
  if (!sign) return undefined;
  const setting = sign.hasTemperature && temperatureIn(sentence);
  return { resource: sign.resource, amount: 1, setting };
}
