import { randomUUID } from 'node:crypto';
import {
  createStep,
  deleteStep,
  dependencyOn,
  HANDS,
  LIMITS,
  lookUp,
  type ParsedSchedule,
  repeatSteps,
  repeatTrack,
  type Schedule,
  type Step,
  withEnding,
} from '@meanwhile/core';
import type { Repeat, Request, Task } from '../request';

/** These go through each step one after another, even where no equipment is named. */
const TAKE_TURNS = /^(?:batch|load|tray|pizza|loaf|room|candidate)$/;
const NEEDS_NO_TURN = /\b(?:cool|rest|rise|chill)s?\b/i;
const NUMBERING = /(?: \((\d+ of [^()]+)\))? \((\d+)\)$/;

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
    const known = new Map(current.steps.map(({ id, name }) => [id, name]));
    const steps = repeated.schedule.steps.map((step) =>
      step.name === known.get(step.id) ? step : { ...step, name: relabelled(step.name, repeat) }
    );
    current = withOneInterval({ ...repeated.schedule, steps }, repeat);
    ids[0]?.push(...current.steps.map(({ id }) => id).filter((id) => !known.has(id)));
  }
  return { ok: true, schedule: current };
}

/** Says what a copy's number counts: "Wash (2 of 3)", "Fix (plate 1)", "Wash (2 of 3, plate 1)". */
function relabelled(name: string, { times, unit, copies }: Repeat): string {
  const [, inner, number] = NUMBERING.exec(name) ?? [];
  if (!number) return name;
  const counted = `${unit === 'x' ? 'round' : unit} ${number}`;
  const alone = copies ? counted : `${number} of ${times}`;
  const label = inner ? `${inner}, ${counted}` : alone;
  return withEnding(name.replace(NUMBERING, ''), ` (${label})`, LIMITS.stepNameChars);
}

/** Every round was written out with the interval, and all but one now lose it. */
function withOneInterval(schedule: Schedule, { interval }: Repeat): Schedule {
  if (!interval) return schedule;
  const { task, afterRound } = interval;
  const copies = schedule.steps.filter(({ name }) => name.startsWith(`${task.name} (`));
  const kept = copies[afterRound - 1] ?? copies.at(-1);
  const steps = schedule.steps.map((step) => (step === kept ? { ...step, name: task.name } : step));
  return copies
    .filter((step) => step !== kept)
    .reduce((result, { id }) => deleteStep(result, id), { ...schedule, steps });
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
  else if (TAKE_TURNS.test(unit)) {
    copies.forEach((later, index) => takeTurns(copies[index - 1] ?? [], later, schedule));
  }
  return copied;
}

function takeTurns(earlier: Step[], later: Step[], { resources }: Schedule): void {
  const handsId = resources.find(({ name }) => name === HANDS)?.id;
  for (const [index, step] of later.entries()) {
    const fromStepId = earlier[index]?.id;
    // Equipment decides for itself how many of its steps fit at once.
    const used = step.resources.map(({ resourceId }) => resourceId);
    const isUpToEquipment = used.length > 0 && used.every((id) => id !== handsId);
    const mayOverlap = isUpToEquipment || NEEDS_NO_TURN.test(step.name);
    if (fromStepId && !mayOverlap) step.dependencies.push(dependencyOn(fromStepId));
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
