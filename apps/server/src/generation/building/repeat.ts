import { randomUUID } from 'node:crypto';
import {
  createStep,
  lookUp,
  type ParsedSchedule,
  repeatSteps,
  repeatTrack,
  type Schedule,
  type Step,
} from '@meanwhile/core';
import type { Repeat, Request, Task } from '../request';

/** These go through each step one after another, even where no equipment is named. */
const TAKE_TURNS = /^(?:batch|load|tray|pizza|loaf|room|candidate)$/;

/** Writes out every repeat. `stepIds` gains the copies, so that an outer repeat takes them in. */
export function withRepeats(
  schedule: Schedule,
  { repeats, staggerSec }: Request,
  stepIds: Map<Task, string[]>
): ParsedSchedule {
  let current = schedule;
  for (const repeat of repeats) {
    const ids = repeat.tasks.map((task) => lookUp(stepIds, task));
    const repeated = repeat.copies
      ? copy(current, repeat, ids.flat(), staggerSec)
      : repeatSteps(current, { ...repeat, stepIds: ids.flat() }, randomUUID);
    if (!repeated.ok) return repeated;
    const known = new Set(current.steps.map(({ id }) => id));
    ids[0]?.push(...repeated.schedule.steps.map(({ id }) => id).filter((id) => !known.has(id)));
    current = repeated.schedule;
  }
  return { ok: true, schedule: current };
}

function copy(
  schedule: Schedule,
  { times, unit }: Repeat,
  ids: string[],
  staggerSec?: number
): ParsedSchedule {
  const trackId = schedule.steps.find(({ id }) => ids.includes(id))?.trackId ?? '';
  const copied = repeatTrack(schedule, { trackId, times }, randomUUID);
  if (!copied.ok) return copied;

  const { tracks, steps } = copied.schedule;
  const copies = tracks
    .filter(({ id }) => id === trackId || !schedule.tracks.some((track) => track.id === id))
    .map(({ id }) => steps.filter((step) => step.trackId === id));
  if (staggerSec) steps.push(stagger(copies, staggerSec, trackId));
  else if (TAKE_TURNS.test(unit))
    copies.forEach((later, index) => takeTurns(copies[index - 1] ?? [], later));
  return copied;
}

function takeTurns(earlier: Step[], later: Step[]): void {
  for (const [index, step] of later.entries()) {
    const fromStepId = earlier[index]?.id;
    const needsNoRoom =
      step.resources.length > 0 || /\b(?:cool|rest|rise|chill)\b/i.test(step.name);
    if (fromStepId && !needsNoRoom) step.dependencies.push({ fromStepId, lagSec: 0 });
  }
}

/** A lag counts from the end of a step, so the copies count from a milestone, which is returned. */
function stagger(copies: Step[][], staggerSec: number, trackId: string): Step {
  const dependencies = copies[0]?.[0]?.dependencies ?? [];
  const start = createStep({ id: randomUUID(), trackId, order: -1, name: 'Start', dependencies });
  for (const [index, [first]] of copies.entries()) {
    if (first) first.dependencies = [{ fromStepId: start.id, lagSec: index * staggerSec }];
  }
  return start;
}
