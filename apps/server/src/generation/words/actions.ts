import { type Category, MINUTE_SEC, PREHEAT_SEC, startsWithAction } from '@meanwhile/core';
import type { StepLength } from '../request';
import { SEPARATE_CHORE, WASHER } from './housework';
import { anyOf, pattern } from './pattern';
import {
  ACTIVITY,
  EXERCISE,
  FILLER,
  KICK_OFF,
  LOOSE_VERB,
  MEAL,
  PREHEAT,
  SPORT,
  WARM_UP,
  WIND_DOWN,
} from './vocabulary';

const DISTANCE = /([\d.]+) ?(metres|meters|km|k|miles?)\b/i;
const OPENS_WITH_ACTIVITY = pattern`^(?:\d+ )?${ACTIVITY}|^${SEPARATE_CHORE}|${EXERCISE}|${DISTANCE}`;
const SAYS_NO_MORE = pattern`^(?:${LOOSE_VERB}|${MEAL})`;
const MOMENT = pattern`^${anyOf('serve eat enjoy leave go bed lights-out adjourn')}$|${anyOf('arrives? arriving')}|${KICK_OFF}$`;
const BRIEF = pattern`^${anyOf('add drain rinse aspirate discard decant vortex flip season')}`;

/** Only a verb comes straight before these: "degrease the hob", "drop off the keys". */
const TAKES_AN_OBJECT = pattern`^(?!${FILLER}|\w+s )[a-z]+ ${anyOf('the my our up out off down')}`;

const CHORE_MINUTES: [RegExp, number][] = [
  [anyOf('trash bins? rubbish garbage recycling teeth feed shoes litter make-(?:the-|my-)?bed'), 5],
  [anyOf('water wipe sweep shower dress(?:ed)?'), 10],
  [anyOf('vacuum(?:ing)? hoover(?:ing)? fridge'), 20],
  [anyOf('walk weed(?:ing)? rake windows iron(?:ing)? homework'), 30],
  [anyOf('mow(?:ing)? hedges? gutters declutter organi[sz]e'), 45],
  [anyOf('groceries grocery shopping paint meal-prep gym'), 60],
  [WASHER.runs, 50],
];

const USUAL_MINUTES = { cooking: 5, lab: 5, workout: 1, event: 30, other: 15 };
const SEC_PER_METRE = { run: 0.36, swim: 1.2 };
const SEC_PER_REP = 3;

/** Whether a name says what to do, rather than what to make. */
export function isAction(name: string): boolean {
  return isActivity(name) && (!SAYS_NO_MORE.test(name) || DISTANCE.test(name));
}

export function isActivity(name: string): boolean {
  return OPENS_WITH_ACTIVITY.test(name) || TAKES_AN_OBJECT.test(name) || startsWithAction(name);
}

/** A length for a step that was given none. It is variable, so the run waits for Done. */
export function guessLength(name: string, category: Category): StepLength {
  if (MOMENT.test(name)) return { durationSec: 0, variable: false };
  if (BRIEF.test(name)) return { durationSec: MINUTE_SEC, variable: true };
  const likelySec = likelySecOf(name, category) ?? USUAL_MINUTES[category] * MINUTE_SEC;
  return { durationSec: Math.round(likelySec), variable: true };
}

function likelySecOf(name: string, category: Category): number | undefined {
  if (PREHEAT.test(name)) return PREHEAT_SEC;
  if (category === 'workout') return guessEffortSec(name);
  const [, minutes] = CHORE_MINUTES.find(([chore]) => chore.test(name)) ?? [];
  return minutes && category === 'other' ? minutes * MINUTE_SEC : undefined;
}

function guessEffortSec(name: string): number | undefined {
  const [, amount, unit = ''] = DISTANCE.exec(name) ?? [];
  if (amount) {
    const metres =
      Number(amount) * ({ k: 1000, km: 1000, mi: 1609 }[unit.toLowerCase().slice(0, 2)] ?? 1);
    return metres * SEC_PER_METRE[/swim|free|stroke|kick|pull/i.test(name) ? 'swim' : 'run'];
  }
  if (WARM_UP.test(name) || WIND_DOWN.test(name)) return 5 * MINUTE_SEC;
  if (SPORT.test(name)) return 20 * MINUTE_SEC;
  const reps = /\b\d+\b(?! ?(?:kg|lb))/i.exec(name)?.[0];
  return reps ? Math.max(Number(reps) * SEC_PER_REP, 30) : undefined;
}
