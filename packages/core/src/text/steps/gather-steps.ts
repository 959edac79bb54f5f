import { LIMITS } from '../../schedule';
import type { Length } from '../duration/read-length';
import { hasWords } from './lines';
import type { Passage } from './passages';
import { nameFor } from './step-name';

export type ReadStep = { name: string; notes?: string; length: Length };

/** Remarks that overflow a step's notes take a step of their own, but no time. */
const NO_TIME: Length = { durationSec: 0, variable: false, guessed: false };

/**
 * Makes a step of each instruction. A remark joins the notes of the step before it; a heading,
 * and remarks under it, join those of the step after. Stops once there are too many steps.
 */
export function gatherSteps(passages: Iterable<Passage>): ReadStep[] {
  const steps: ReadStep[] = [];
  let waiting: Passage[] = [];

  for (const passage of passages) {
    const last = steps.at(-1);
    if (passage.role === 'step' || (passage.role === 'timing' && !last)) {
      addStep(steps, passage, waiting);
      waiting = [];
    } else if (passage.role === 'heading' || waiting.length > 0 || !last) {
      waiting.push(passage);
    } else {
      if (passage.role === 'timing' && last.length.guessed) last.length = passage.length;
      addNote(steps, passage);
    }
    if (steps.length > LIMITS.steps) return steps;
  }

  // With no instruction to be found, the writer's own lines are the best guess at steps.
  if (steps.length === 0) {
    return waiting
      .filter(({ text }) => hasWords(text))
      .map(({ text, length }) => stepOf(text, length));
  }
  for (const passage of waiting) addNote(steps, passage);
  return steps;
}

function stepOf(sentence: string, length: Length): ReadStep {
  const { name, isCut } = nameFor(sentence);
  return isCut ? { name, notes: sentence, length } : { name, length };
}

function addStep(steps: ReadStep[], { text, length }: Passage, introduction: Passage[]): void {
  const step = stepOf(text, length);
  const notes = joinNotes([...introduction.map(asNote), step.notes]);
  if (notes.length > LIMITS.notesChars) {
    for (const passage of introduction) addNote(steps, passage);
  } else if (notes) {
    step.notes = notes;
  }
  steps.push(step);
}

function addNote(steps: ReadStep[], passage: Passage): void {
  const last = steps.at(-1);
  const notes = joinNotes([last?.notes, asNote(passage)]);
  if (last && notes.length <= LIMITS.notesChars) last.notes = notes;
  else steps.push(stepOf(passage.text, NO_TIME));
}

/** A heading is a line of the notes that ends with a colon, which is how a split finds it again. */
function asNote({ role, text }: Passage): string {
  return role === 'heading' && !text.endsWith(':') ? `${text}:` : text;
}

function joinNotes(notes: (string | undefined)[]): string {
  return notes.filter(Boolean).join('\n');
}
