import { anyOf, pattern } from './pattern';

/** A machine that works on while its owner does something else. */
export type Machine = {
  track: string;
  /** Names the step in which it runs. */
  runs: RegExp;
  /** Names a step that fills it, or deals with what comes out. */
  isServedBy: RegExp;
};

const LINEN = anyOf('laundry clothes sheets towels linens? bedding darks whites colou?rs');

export const WASHER: Machine = {
  track: 'Laundry',
  runs: pattern`^(?!fold|sort|iron|hang|.*away).*${anyOf('laundry washer dryer washing-machine in-the-machine wash-cycle')}
    |\bwash(?:ing)?(?: on)?$(?<!(?:car|power|pressure) wash(?:ing)?)|^(?:wash|dry) .*${LINEN}`,
  isServedBy: pattern`${LINEN}|^${anyOf('dry(?:-them)? drying sort hang(?:-(?:it-)?(?:out|up))?')}$
    |${anyOf('fold(?:ing)? iron(?:ing)? put-away back-on tumble to-dry dry-cycle (?:strip|remake|make)-(?:the-)?beds?')}`,
};

export const MACHINES: Machine[] = [
  WASHER,
  {
    track: 'Dishwasher',
    runs: /^(?!unload|empty|load (?!and)).*dishwasher/i,
    isServedBy: anyOf('dishwasher unload(?:-it)?$ empty-it'),
  },
  { track: 'Oven', runs: anyOf('self-clean(?:ing)?'), isServedBy: anyOf('oven') },
  { track: 'Sprinkler', runs: anyOf('sprinklers?'), isServedBy: anyOf('hose') },
  { track: 'Charger', runs: anyOf('charge charging'), isServedBy: anyOf('unplug') },
  { track: 'Robot vacuum', runs: anyOf('roomba robot'), isServedBy: anyOf('mop pick-up') },
];

export function involves({ runs, isServedBy }: Machine, stepName: string): boolean {
  return runs.test(stepName) || isServedBy.test(stepName);
}

/** A job that needs no other done first, unlike "second coat" or "rinse". */
export const SEPARATE_CHORE =
  anyOf(`(?:vacuum|hoover|dust|sweep|tidy|mow|weed)(?:s|ing)? mop(?:s|ping)? rake dishes kitchen
  bathrooms? bedrooms? living-room windows fridge pantry trash bins groceries hedges? plants`);

export const LEFT_TO_WORK = anyOf('soaks? defrosts? sits? and-leave');
export const FLOOR_JOB = anyOf('sweep mop vacuum hoover');
