import {
  FIRST_TRACK,
  inSingleLine,
  type OutlineStep,
  scheduleFromOutline,
  type ScheduleHeader,
} from '../outline';
import type { NewId, Schedule } from '../schedule';
import type { ReadStep } from './steps/gather-steps';
import { readSteps, type TextRefusal } from './steps/read-steps';

export class TextRefusedError extends Error {
  readonly refusal: TextRefusal;

  constructor(refusal: TextRefusal) {
    const limit = 'limit' in refusal ? ` (the limit is ${refusal.limit})` : '';
    super(`The text can't become a schedule: ${refusal.code}${limit}`);
    this.refusal = refusal;
  }
}

/** A draft with one track, each step after the last. Throws where `readSteps` would refuse. */
export function scheduleFromText(
  { instructions, ...header }: ScheduleHeader & { instructions: string },
  newId: NewId
): Schedule {
  const read = readSteps(instructions);
  if (!read.ok) throw new TextRefusedError(read.refusal);
  const outline = inSingleLine({ steps: read.steps.map(outlineStepOf) });
  return scheduleFromOutline(outline, { notes: read.notes, ...header }, newId);
}

function outlineStepOf({ length, ...words }: ReadStep, index: number): OutlineStep {
  const { guessed: _guessed, ...timing } = length;
  const placing = { track: FIRST_TRACK, after: [], uses: [] };
  return { key: String(index), ...words, ...timing, manualStart: false, ...placing };
}
