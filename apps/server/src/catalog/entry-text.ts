import {
  HOUR_SEC,
  MINUTE_SEC,
  type Outline,
  type OutlineStep,
  readDuration,
} from '@meanwhile/core';
import type { Entry } from './entry';

/** What to have at hand, as a schedule's `notes`. */
export function entryNotes({ makes, materials }: Entry): string {
  const lines = materials.map((material) => `• ${material}`);
  return (makes ? [`Makes ${makes}`, ...lines] : lines).join('\n');
}

/** Numbered lines that core's reader turns back into as many steps, of the same lengths. */
export function numberedInstructions({ steps }: Outline): string {
  return steps.map((step, index) => `${index + 1}. ${instruction(step)}`).join('\n');
}

function instruction(step: OutlineStep): string {
  const directions = asOneSentence(step.notes ?? step.name);
  const total = readDuration(directions) ? ' in total' : '';
  return `${directions} (${lengthInWords(step)}${total}).`;
}

/** The reader starts a new step at each sentence. */
function asOneSentence(text: string): string {
  return text
    .replace(/[.!?]$/, '')
    .replace(/(?<=[.!?] )\p{Lu}(?=[\p{Ll} ])/gu, (capital) => capital.toLowerCase())
    .replace(/(?<!\b\p{Lu}(?<!°.))[.!?] /gu, '; ');
}

function lengthInWords({ durationSec, variable, minSec, maxSec }: OutlineStep): string {
  if (minSec !== undefined && maxSec !== undefined) return inLargestUnit([minSec, maxSec]);
  return `${variable ? 'about ' : ''}${inLargestUnit([durationSec])}`;
}

function inLargestUnit(lengthsSec: number[]): string {
  const fits = (unitSec: number): boolean => lengthsSec.every((sec) => sec % unitSec === 0);
  const figures = (unitSec: number): string => lengthsSec.map((sec) => sec / unitSec).join(' to ');
  if (fits(HOUR_SEC)) return `${figures(HOUR_SEC)} h`;
  if (fits(MINUTE_SEC)) return `${figures(MINUTE_SEC)} min`;
  return `${figures(1)} s`;
}
