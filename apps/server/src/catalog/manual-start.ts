import { readLength } from '@meanwhile/core';
import type { EntryStep } from './entry';

/**
 * Whether a kitchen or lab step waits for Start, given the steps that it follows. No timer should
 * run before the food or sample is in, and nobody should tap twice where once will do.
 */
export function waitsForStart(step: EntryStep, before: EntryStep[]): boolean {
  // Its Ready alert is what says that the time has come to begin this strand.
  if (before.length === 0) return true;
  if (step.handsOn && endsWithTap(step)) return false;
  return movesToNewEquipment(step, before) || before.every(endsUnattended);
}

function endsWithTap(step: EntryStep): boolean {
  return readLength(step.length).variable;
}

function endsUnattended(step: EntryStep): boolean {
  return !step.handsOn && !endsWithTap(step);
}

function movesToNewEquipment(step: EntryStep, before: EntryStep[]): boolean {
  return step.uses.some((use) => !before.some((earlier) => earlier.uses.includes(use)));
}
