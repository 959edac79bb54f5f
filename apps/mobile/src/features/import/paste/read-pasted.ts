import {
  guessCategory,
  type ReadStep,
  readSteps,
  type Schedule,
  separateTitle,
  type TextRefusal,
} from '@meanwhile/core';

export type Naming = Pick<Schedule, 'title' | 'category'>;

export type Reading = { instructions: string; steps: ReadStep[]; notes?: string; guessed: Naming };

export function readPasted(text: string): { reading: Reading } | { refusal: TextRefusal } {
  const { title = '', instructions } = separateTitle(text);
  const read = readSteps(instructions);
  if (!read.ok) return { refusal: read.refusal };
  const guessed = { title, category: guessCategory(text) };
  return { reading: { instructions, steps: read.steps, notes: read.notes, guessed } };
}
