import {
  capitalised,
  cutAtWord,
  FIRST_TRACK,
  HANDS,
  LIMITS,
  lookUp,
  type OutlineLink,
  type OutlineStep,
} from '@meanwhile/core';
import type { Entry } from '../../catalog/entry';
import { entrySteps } from '../../catalog/entry-outline';
import type { Request, StepLength, Task } from '../request';
import { anyOf } from '../words/pattern';
import { EXACTLY } from '../words/vocabulary';
import { usesOf } from './equipment';

const URGENTLY = anyOf('immediately straight-away right-away');

/** The steps of each task, linked to those of the tasks that it waits for. */
export function stepsByTask(request: Request): Map<Task, OutlineStep[]> {
  const unlinked = new Map(
    request.tasks.map((task) => [
      task,
      task.entry
        ? catalogueSteps(task.entry, task, request)
        : [spelledOutStep(task.length, task, request)],
    ])
  );
  return new Map(
    [...unlinked].map(([task, steps]) => {
      const links = task.after
        .flatMap((earlier) => lookUp(unlinked, earlier).slice(-1))
        .map(({ key }): OutlineLink => ({
          key,
          lagSec: task.clause.relation?.lagSec,
          ...waitOf(task, request),
        }));
      return [
        task,
        steps.map((step) => (step.after.length > 0 ? step : { ...step, after: links })),
      ];
    })
  );
}

export function keyOf(task: Task, { tasks }: Request, stepId = ''): string {
  return `${tasks.indexOf(task)}:${stepId}`;
}

function catalogueSteps(entry: Entry, task: Task, request: Request): OutlineStep[] {
  const isAlone = request.tasks.length === 1 && request.repeats.length === 0;
  return entrySteps(entry).map((step) => ({
    ...step,
    key: keyOf(task, request, step.key),
    track: isAlone && step.track !== FIRST_TRACK ? step.track : (task.clause.owner ?? entry.title),
    after: step.after.map((link) => ({ ...link, key: keyOf(task, request, link.key) })),
  }));
}

function spelledOutStep(length: StepLength, task: Task, request: Request): OutlineStep {
  const name = cutAtWord(task.name, LIMITS.stepNameChars);
  return {
    key: keyOf(task, request),
    name,
    notes: name === task.name ? undefined : task.name,
    track: cutAtWord(trackOf(task, request), LIMITS.trackNameChars),
    ...length,
    // A dish that is held back needs its Ready alert to say when to begin.
    manualStart: request.together && task.after.length === 0,
    after: [],
    uses: usesOf(task, request.equipment),
  };
}

function trackOf(task: Task, { tasks, repeats, mainTrack }: Request): string {
  const copied = repeats.find((repeat) => repeat.copies && repeat.tasks.includes(task));
  if (copied) return capitalised(copied.unit);
  const isMain = task.track === FIRST_TRACK || tasks.every(({ track }) => track === task.track);
  return isMain ? mainTrack : task.track;
}

/** A sample that waited for free hands would be treated for longer than the others. */
function waitOf(
  { clause, after }: Task,
  { category, equipment }: Request
): Pick<OutlineLink, 'maxWaitSec'> {
  const sharesHands = category === 'lab' && equipment.some(({ name }) => name === HANDS);
  const isUrgent =
    URGENTLY.test(clause.text) || after.some((timed) => EXACTLY.test(timed.clause.text));
  return after.length === 1 && (isUrgent || sharesHands) ? { maxWaitSec: 0 } : {};
}
