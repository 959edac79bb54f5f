import type { OutlineStep, OutlineUse } from '../../outline';
import { USUAL_GUESS_SEC } from '../duration/read-length';
import { isWaiting } from './attention';
import { equipmentIn } from './equipment';
import { ovenUses } from './oven';
import { thingsIn } from './things';
import type { Workplace } from './workplace';

/** A step, and what its wording says about it. */
export type Direction = {
  step: OutlineStep;
  /** Whole, and in lower case. */
  sentence: string;
  /** The heading that it comes straight after. */
  heading?: string;
  /** The ingredients, samples and so on that it names. */
  things: string[];
  equipment?: OutlineUse;
  /** Its length came from the text or the user, and is not the usual guess. */
  isTimed: boolean;
  /** It runs by itself, leaving the person free. */
  isWaiting: boolean;
};

export function readDirections(steps: OutlineStep[], workplace: Workplace): Direction[] {
  const ovens = workplace === 'kitchen' ? ovenUses(steps.map(sentenceOf)) : [];
  return steps.map((step, index) => {
    const sentence = sentenceOf(step);
    const oven = ovens[index];
    const isTimed = !step.variable || step.durationSec !== USUAL_GUESS_SEC;
    return {
      step,
      sentence,
      heading: headingOf(step),
      things: thingsIn(sentence),
      equipment: oven ?? equipmentIn(sentence, workplace),
      isTimed,
      isWaiting: (isTimed && oven !== undefined) || isWaiting(sentence, step.durationSec),
    };
  });
}

/** A name that was cut short has its whole sentence among the notes. */
function sentenceOf({ name, notes = '' }: OutlineStep): string {
  const start = name.toLowerCase().replace(/…$/, '');
  if (!name.endsWith('…')) return start;
  const lines = notes.toLowerCase().split('\n');
  return lines.find((line) => line.startsWith(start)) ?? start;
}

function headingOf({ notes = '' }: OutlineStep): string | undefined {
  return notes
    .match(/^.{1,80}(?=:$)/gm)
    ?.at(-1)
    ?.toLowerCase();
}
