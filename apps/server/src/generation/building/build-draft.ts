import { randomUUID } from 'node:crypto';
import {
  cutAtWord,
  HANDS,
  LIMITS,
  lookUp,
  type OutlineStep,
  OVEN,
  scheduleFromOutline,
} from '@meanwhile/core';
import { entryNotes } from '../../catalog/entry-text';
import { withPreheats } from '../../catalog/preheat';
import { stepsNamed } from '../choosing/adjust-entry';
import { type Attempt, invalidAttempt } from '../generator';
import type { Remarks, Request, StatedTime, Task } from '../request';
import { timeOfDay } from '../time-of-day';
import { countShared, inWords, stemsOf } from '../words/words';
import { capacitiesOf, spreadOverOvens } from './equipment';
import { withRepeats } from './repeat';
import { keepAppointments } from './stated-times';
import { keyOf, stepsByTask } from './task-steps';

export function buildDraft(request: Request, remarks: Remarks): Attempt {
  const taskSteps = stepsByTask(request);
  const steps = spreadOverOvens(inOneList(taskSteps), request);
  const time = anchoringTime(request);
  const single = scheduleFromOutline(
    { steps, capacities: capacitiesOf(request, steps) },
    {
      title: cutAtWord(request.title, LIMITS.titleChars),
      category: request.category,
      notes: notesOf(request.tasks),
      timing: request.together ? 'together' : 'asap',
      anchor: time && { kind: time.kind, time: timeOfDay(time.minutes) },
    },
    randomUUID
  );

  const idsByKey = new Map(single.steps.map(({ id }, index) => [steps[index]?.key, id]));
  const stepIds = new Map(
    [...taskSteps].map(([task, own]) => [task, own.map(({ key }) => lookUp(idsByKey, key))])
  );
  const repeated = withRepeats(single, request.repeats, stepIds);
  if (!repeated.ok) return invalidAttempt(repeated.problems);

  const appointments = request.times.flatMap((stated) => {
    const stepId = idsByKey.get(keyAt(stated, request));
    return stepId ? { stepId, minutes: stated.minutes } : [];
  });
  const schedule = keepAppointments(repeated.schedule, appointments, remarks);
  return {
    ok: true,
    draft: {
      schedule,
      assumptions: [...new Set([...remarks.assumptions, ...assumedKitchen(request, steps)])],
      unrecognised: [...new Set(remarks.unrecognised)],
      wantedSec: request.wantedSec,
      anchoredStepId:
        time?.kind === 'finish'
          ? undefined
          : (appointments[0]?.stepId ?? idsByKey.get(openingKey(request))),
    },
  };
}

/** Only the catalogue's dishes are given a preheat: the user's own steps stay as they are. */
function inOneList(taskSteps: Map<Task, OutlineStep[]>): OutlineStep[] {
  const own = new Map(
    [...taskSteps].flatMap(([task, steps]) =>
      task.entry ? [] : steps.map((step) => [step.key, step])
    )
  );
  const steps = [...taskSteps.values()].flat();
  if (own.size === steps.length) return steps;
  const withoutOwnUses = steps.map((step) => (own.has(step.key) ? { ...step, uses: [] } : step));
  return withPreheats(withoutOwnUses).map((step) => own.get(step.key) ?? step);
}

function anchoringTime({ times, category }: Request): StatedTime | undefined {
  const usualKind = category === 'cooking' && !times[0]?.task ? 'finish' : 'start';
  return times.find(({ kind }) => kind === usualKind) ?? times[0];
}

/** The step that a start time is the time of: "guests arrive at 7" comes after the setting up. */
function keyAt({ kind, task, words }: StatedTime, request: Request): string | undefined {
  const [first] = request.tasks;
  if (kind === 'finish' || !first) return undefined;
  if (task || !first.entry) return keyOf(task ?? first, request);
  const { title, otherNames } = first.entry;
  const namesTheWhole = countShared(stemsOf(words), stemsOf([title, ...otherNames].join(' '))) > 0;
  const [step] = namesTheWhole ? [] : stepsNamed(first.entry, words);
  return step ? keyOf(first, request, step.id) : openingKey(request);
}

function openingKey(request: Request): string | undefined {
  const [first] = request.tasks;
  return first?.entry?.opensWith && keyOf(first, request, first.entry.opensWith);
}

function notesOf(tasks: Task[]): string | undefined {
  const lists = tasks.flatMap(({ entry }) => (entry ? `${entry.title}\n${entryNotes(entry)}` : []));
  return lists.join('\n\n') || undefined;
}

function assumedKitchen({ tasks, equipment }: Request, steps: OutlineStep[]): string[] {
  const assumed = Object.entries({ [HANDS]: 'one cook', [OVEN]: 'one oven with two shelves' })
    .filter(([resource]) => steps.some(({ uses }) => uses.some((use) => use.resource === resource)))
    .filter(([resource]) => !equipment.some(({ name }) => name === resource))
    .map(([, words]) => words);
  const isMeal = tasks.filter(({ entry }) => entry?.role).length > 1;
  return isMeal && assumed.length > 0 ? [`Planned for ${inWords(assumed)}.`] : [];
}
