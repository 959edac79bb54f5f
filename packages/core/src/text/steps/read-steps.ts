import { LIMITS } from '../../schedule';
import { cleanText } from './clean-text';
import { gatherSteps, type ReadStep } from './gather-steps';
import { readLines } from './lines';
import { separateMaterials } from './materials';
import { readPassages } from './passages';
import { withListHeadings, withSubheadings } from './subheadings';

export const MAX_TEXT_CHARS = 50_000;

/** Why a text can't become a schedule. The app puts it in words. */
export type TextRefusal =
  | { code: 'empty' | 'noSteps' }
  | { code: 'tooLong' | 'tooManySteps' | 'materialsTooLong'; limit: number };

/** `notes` is the text's list of ingredients or materials. */
export type ReadText =
  | { ok: true; steps: ReadStep[]; notes?: string }
  | { ok: false; refusal: TextRefusal };

/** The steps of a recipe, protocol or any other instructions, as typed or pasted. */
export function readSteps(text: string): ReadText {
  if (isTooLong(text)) return refuse({ code: 'tooLong', limit: MAX_TEXT_CHARS });
  const clean = cleanText(text).trim();
  if (!clean) return refuse({ code: 'empty' });

  const { materials, method } = separateMaterials(withListHeadings(readLines(clean)));
  const notes = materials.join('\n');
  if (notes.length > LIMITS.scheduleNotesChars) {
    return refuse({ code: 'materialsTooLong', limit: LIMITS.scheduleNotesChars });
  }

  const steps = gatherSteps(readPassages(withSubheadings(method)));
  if (steps.length === 0) return refuse({ code: 'noSteps' });
  if (steps.length > LIMITS.steps) return refuse({ code: 'tooManySteps', limit: LIMITS.steps });
  return notes ? { ok: true, steps, notes } : { ok: true, steps };
}

/** A Windows line end counts as one character, as any other does. */
function isTooLong(text: string): boolean {
  return text.length > 2 * MAX_TEXT_CHARS || text.replaceAll('\r\n', '\n').length > MAX_TEXT_CHARS;
}

function refuse(refusal: TextRefusal): ReadText {
  return { ok: false, refusal };
}
