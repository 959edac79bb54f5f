import { BURNER, capitalised, type Category, HANDS, USUAL_EQUIPMENT } from '@meanwhile/core';
import { CLAUSE_END } from '../marks/marks';
import type { Equipment } from '../request';
import { equipmentUsedBy } from '../words/equipment-signs';
import { anyOf, everywhere, pattern } from '../words/pattern';

const USUAL = [...USUAL_EQUIPMENT.keys()].filter((name) => name !== HANDS);
const NAME = anyOf(
  [...USUAL, 'washing machine', 'tumble dryer', 'air fryer', 'squat rack', 'pcr machine']
    .map((name) => `${name.replaceAll(' ', '-')}s?`)
    .join(' '),
  `hobs? (?:hob-)?rings? stoves? pans? pots? washers? dryers? bathrooms? showers? treadmills? rowers?
  barbells? \\w+(?:ator|ometer|izer)s? projectors? printers?`
);

const OTHER_NAMES: [RegExp, string][] = [
  [/^(?:hob|ring|stove)/, BURNER],
  [/^washing/, 'Washer'],
  [/^tumble/, 'Dryer'],
  [/^pcr/, 'Thermocycler'],
];

const HAVE = pattern`(?:${anyOf(`i've we've i we there's there is are have has got only just with using use
  share sharing on in and but all`)} )`;
const OPENING = pattern`(?:${HAVE}{1,6}|(?<=^|[,.;:(\n] ?|${NAME} ))`;
const CLOSING = pattern`(?: only| available| free| to share)?(?:${CLAUSE_END}|(?= (?:and|so|but|for|with|at|\d)))`;
const AT_A_TIME = / (?:at a time|at once)/;

const HOLDS = pattern`,?(?: ${anyOf('that which and but it can only will')})*
  [ ]${anyOf('fits? holds? takes? does spins? handles? has-room-for has with')}(?: only| up to)?
  [ ](?<holds>\d+)(?! ?(?:min|h|sec))(?: [a-z]+)??(?:${AT_A_TIME}|${CLAUSE_END})`;

const OWNED = pattern`${OPENING}(?:(?<units>\d+)|(?:an? |the )?(?:single|(?<double>double)))(?: shared| small| big)? (?<name>${NAME})`;

const STATEMENTS = [
  pattern`${OWNED}(?:${HOLDS}|${CLOSING})`,
  pattern`${HAVE}{0,6}(?:the |my |our )?(?<name>${NAME})${HOLDS}`,
  pattern`${HAVE}{0,6}(?:can only \w+ |room for )?(?<holds>\d+)(?: [a-z]+){1,4}? (?:in|on|use) the (?<name>${NAME})${AT_A_TIME}`,
  pattern`${HAVE}{0,6}(?:(?:it )?(?:only )?(?:fits|holds|takes) )?(?<holds>\d+)(?: [a-z]+)?${AT_A_TIME}`,
];

const WORKERS = anyOf(`cooks? chefs? bakers? techs? technicians? cleaners? pairs?-of-hands
  (?:people|person|of-us|adults)(?:-are)?-(?:cooking|working|cleaning|helping|in-the-kitchen)`);
const PEOPLE = anyOf('people person of-us adults');
const ALONE = anyOf(
  `(?:it's-)?(?:just|only)-me(?:-cooking)? (?:i'm-)?(?:cooking-|working-)?(?:by-myself|on-my-own|alone|solo)`
);
const HELPERS = pattern`${HAVE}{0,6}(?:(?<helpers>\d+) helpers?|a helper|my \w+ (?:is |can |will )?help(?:s|ing)?\b)`;

/** Takes what is said of equipment and workers out of a tidied prompt. */
export function takeEquipment(
  prompt: string,
  category: Category
): { equipment: Equipment[]; rest: string } {
  const found = new Map<string, Equipment>();
  const note = (name: string, facts: Partial<Equipment>): string => {
    const { units = found.get(name)?.units ?? 1, holds = found.get(name)?.holds } = facts;
    found.set(name, { name, units, holds });
    return ' ';
  };

  let rest = prompt;
  for (const statement of STATEMENTS) {
    for (const { 0: words, index, input, groups = {} } of rest.matchAll(everywhere(statement))) {
      const name = groups.name
        ? usualName(groups.name)
        : (equipmentUsedBy(input.slice(0, index)) ?? [...found.keys()].at(-1));
      const units = groups.double ? 2 : positive(groups.units);
      if (name) rest = rest.replace(words, note(name, { units, holds: positive(groups.holds) }));
    }
  }

  // At a meal or an event, people are guests; at a workout they all join in.
  const workers = ['lab', 'other'].includes(category) ? pattern`${WORKERS}|${PEOPLE}` : WORKERS;
  rest = rest
    .replace(pattern`${HAVE}{0,6}(?:for )?(?:the )?(\d+) ${workers}`, (_words, count: string) =>
      note(HANDS, { units: positive(count) })
    )
    .replace(HELPERS, (_words, helpers = '1') => note(HANDS, { units: Number(helpers) + 1 }))
    .replace(pattern`${ALONE}${CLAUSE_END}`, () => note(HANDS, {}));
  return { equipment: [...found.values()], rest: rest.replace(/ +(?=[ ,.:])/g, '') };
}

function usualName(words: string): string {
  const name = words.toLowerCase().replace(/s$/, '');
  return OTHER_NAMES.find(([other]) => other.test(name))?.[1] ?? capitalised(name);
}

function positive(digits?: string): number | undefined {
  return Number(digits) || undefined;
}
