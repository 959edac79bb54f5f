import { randomUUID } from 'node:crypto';
import { cutAtWord, LIMITS, lookUp, type OutlineStep, scheduleFromOutline } from '@meanwhile/core';
import { entryNotes } from '../../catalog/entry-text';
import { withPreheats } from '../../catalog/preheat';
import { type Attempt, invalidAttempt } from '../generator';
import type { Remarks, Request, Task } from '../request';
import { keepAppointments } from './appointments';
import { capacitiesOf, spreadOverOvens, unusedEquipment } from './equipment';
import { asMeal, assumedKitchen, servedHot } from './meal';
import { withRepeats } from './repeat';
import { anchorOf, appointmentsOf, openingKey } from './stated-times';
import { stepsByTask } from './task-steps';

export function buildDraft(request: Request, remarks: Remarks): Attempt {
  const taskSteps = stepsByTask(request);
  const steps = inOneList(taskSteps);
  const outline = {
    steps: spreadOverOvens(steps, request),
    capacities: capacitiesOf(request, steps),
  };
  const single = scheduleFromOutline(
    asMeal(outline, request, remarks),
    {
      title: cutAtWord(request.title, LIMITS.titleChars),
      category: request.category,
      notes: notesOf(request.tasks),
      timing: request.together ? 'together' : 'asap',
    },
    randomUUID
  );

  const idsByKey = new Map(single.steps.map(({ id }, index) => [steps[index]?.key, id]));
  const stepIds = new Map(
    [...taskSteps].map(([task, own]) => [task, own.map(({ key }) => lookUp(idsByKey, key))])
  );
  const repeated = withRepeats(single, request, stepIds);
  if (!repeated.ok) return invalidAttempt(repeated.problems);

  const appointments = appointmentsOf(request, steps, idsByKey);
  const { anchor, anchoredStepId } = anchorOf(request, appointments);
  const schedule = keepAppointments({ ...repeated.schedule, anchor }, appointments, remarks);
  remarks.assumptions.push(...assumedKitchen(request, steps), ...unusedEquipment(request, steps));
  return {
    ok: true,
    draft: {
      schedule,
      assumptions: [...new Set(remarks.assumptions)],
      unrecognised: [...new Set(remarks.unrecognised)],
      wantedSec: request.wantedSec,
      anchoredStepId,
      openingStepId: idsByKey.get(openingKey(request)),
      servedHotIds: servedHot(request).flatMap((task) => lookUp(stepIds, task).slice(-1)),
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

function notesOf(tasks: Task[]): string | undefined {
  const lists = tasks.flatMap(({ entry }) => (entry ? `${entry.title}\n${entryNotes(entry)}` : []));
  return lists.join('\n\n') || undefined;
}
