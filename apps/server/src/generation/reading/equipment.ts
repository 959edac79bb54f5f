import { BURNER, capitalised, HANDS, USUAL_EQUIPMENT } from '@meanwhile/core';
import { CLAUSE_END } from '../marks/marks';
import type { Equipment } from '../request';
import { equipmentUsedBy } from '../words/equipment-signs';
import { anyOf, everywhere, pattern } from '../words/pattern';

const USUAL = [...USUAL_EQUIPMENT.keys()].filter((name) => name !== HANDS);
const NAME = anyOf(
  [...USUAL, 'washing machine', 'tumble dryer', 'air fryer', 'squat rack', 'pcr machine']
    .map((name) => `${name.replaceAll(' ', '-')}s?`)
    .join(' '),
  `hobs? (?:hob-)?rings? stoves? pans? pots? washers? dryers? (?<=1-)bathroom showers? treadmills? rowers?
  barbells? tanks? \\w+(?:ator|ometer|izer)s? projectors? printers?
  (?<=only-1-)(?!hour|min|day|person|cook|pair)\\w+(?=[,.]|$)`
);

const OTHER_NAMES: [RegExp, string][] = [
  [/^(?:hob|ring|stove)/, BURNER],
  [/^washing/, 'Washer'],
  [/^tumble/, 'Dryer'],
  [/^tank/, 'Gel tank'],
  [/^pcr/, 'Thermocycler'],
];

/** One of the words that lead up to a number of things: "we only have", "there are". */
export const HAVE = pattern`(?:${anyOf(`i've we've i we there's there is are have has got only just with using use
  share sharing on in and but all`)} )`;
const OPENING = pattern`(?:${HAVE}{1,6}|(?<=^|[,.;:(\n] ?|${NAME} ))`;
const CLOSING = pattern`(?: only| available| free| to share)?(?:${CLAUSE_END}|(?= (?:and|so|but|for|with|at|\d)))`;
const AT_A_TIME = / (?:at a time|at once)/;

/** "The dryer takes 60" is how long, and not how many. */
const BARE_MINUTES = pattern`(?<=takes )\d+[05]${CLAUSE_END}`;
const HOLDS = pattern`,?(?: ${anyOf('that which and but it can only will')})*
  [ ]${anyOf('fits? holds? takes? does spins? handles? has-room-for has with')}(?: only| up to)?
  [ ](?!${BARE_MINUTES})(?<holds>\d+)(?! ?(?:min|h|sec))(?: [a-z]+)??(?:${AT_A_TIME}|${CLAUSE_END})`;

const OWNED = pattern`${OPENING}(?:(?:the )?(?<units>\d+)|(?:an? |the )?(?:single|(?<double>double)))(?: shared| small| big)? (?<name>${NAME})`;

const STATEMENTS = [
  pattern`${HAVE}{0,6}(?<holds>\d+)(?: [a-z]+)? fits? (?:in|on) the (?<name>${NAME})${AT_A_TIME}?`,
  pattern`${OWNED}(?:${HOLDS}|${CLOSING})`,
  pattern`${HAVE}{0,6}(?:the |my |our )?(?<name>${NAME})${HOLDS}`,
  pattern`${HAVE}{0,6}(?:can only \w+ |room for )?(?<holds>\d+)(?: [a-z]+){1,4}? (?:in|on|use) the (?<name>${NAME})${AT_A_TIME}`,
  pattern`${HAVE}{0,6}(?:(?:it )?(?:only )?(?:fits|holds|takes) )?(?<holds>\d+)(?: [a-z]+)?${AT_A_TIME}`,
];

/** Takes what is said of equipment out of a tidied prompt. */
export function takeEquipment(prompt: string): { machines: Equipment[]; rest: string } {
  const found = new Map<string, Equipment>();
  let rest = prompt;
  for (const statement of STATEMENTS) {
    for (const { 0: words, index, input, groups = {} } of rest.matchAll(everywhere(statement))) {
      const name = groups.name
        ? usualName(groups.name)
        : (equipmentUsedBy(input.slice(0, index)) ?? [...found.keys()].at(-1));
      if (!name) continue;
      const known = found.get(name);
      const units = groups.double ? 2 : Number(groups.units) || (known?.units ?? 1);
      found.set(name, { name, units, holds: Number(groups.holds) || known?.holds });
      // "3 min on the one microscope" also says which step uses it.
      const [place] = /^(?:in|on) the /i.exec(words) ?? [];
      rest = rest.replace(words, place ? `${place}${groups.name}` : ' ');
    }
  }
  return { machines: [...found.values()], rest: rest.replace(/ +(?=[ ,.:])/g, '') };
}

function usualName(words: string): string {
  const name = words.toLowerCase().replace(/s$/, '');
  return OTHER_NAMES.find(([other]) => other.test(name))?.[1] ?? capitalised(name);
}
