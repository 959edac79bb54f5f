import { MINUTE_SEC } from '@meanwhile/core';
import type { Entry, EntryStep } from '../../catalog/entry';
import { lengthSec } from './adjust-entry';

const WEIGHT = /(\d+(?:\.\d+)?)[ -]?(kg|kilos?|lbs?|pounds?)\b/i;
const KG_PER_POUND = 0.4536;

/** A shorter spell in the oven browns the outside, whatever the size. */
const COOKS_THROUGH_SEC = 30 * MINUTE_SEC;

/** A roast with its oven times reckoned for the weight in `words`, if they give a likely one. */
export function atWeight(roast: Entry, words: string): Entry | undefined {
  const [joint = '', ...otherMaterials] = roast.materials;
  const [asked, usual] = [WEIGHT.exec(words), WEIGHT.exec(joint)];
  if (!asked || !usual || roast.role !== 'main' || !roast.tags.includes('roast')) return undefined;
  const ratio = kilos(asked) / kilos(usual);
  if (ratio < 0.5 || ratio > 3) return undefined;

  // Heat takes time with the square of the thickness, and weight goes with its cube.
  const factor = ratio ** (2 / 3);
  return {
    ...roast,
    makes: undefined,
    materials: [joint.replace(WEIGHT, asked[0]), ...otherMaterials],
    steps: roast.steps.map((step) => (cooksThrough(step) ? scaled(step, factor) : step)),
  };
}

function kilos([, amount, unit = '']: RegExpExecArray): number {
  return Number(amount) * (/^k/i.test(unit) ? 1 : KG_PER_POUND);
}

function cooksThrough(step: EntryStep): boolean {
  return step.uses.some((use) => use.startsWith('oven')) && lengthSec(step) >= COOKS_THROUGH_SEC;
}

function scaled(step: EntryStep, factor: number): EntryStep {
  return { ...step, length: `about ${Math.ceil((lengthSec(step) * factor) / MINUTE_SEC)} min` };
}
