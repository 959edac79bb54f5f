import { HOUR_SEC, type OutlineStep, type Schedule } from '@meanwhile/core';
import type { Entry } from '../../catalog/entry';
import { stepsNamed } from '../choosing/adjust-entry';
import { type Request, setsUp, type StatedTime, type Task } from '../request';
import { minutesAfter, timeOfDay } from '../time-of-day';
import { ARRIVAL, KICK_OFF, WARM_UP } from '../words/vocabulary';
import { countShared, stemsOf, wordsOf } from '../words/words';
import type { Appointment } from './appointments';
import { keyOf } from './task-steps';

const OVERNIGHT_SEC = 8 * HOUR_SEC;
const ANOTHER_DAY = /tomorrow|\w{3}day/i;

/** The stated times that belong to particular steps. */
export function appointmentsOf(
  request: Request,
  steps: OutlineStep[],
  idsByKey: Map<string | undefined, string>
): Appointment[] {
  const overnight = steps.find(({ durationSec }) => durationSec >= OVERNIGHT_SEC);
  return request.times.flatMap((time) => {
    // In a lab, "leave by 6" is when the overnight step must be under way.
    const endsTheDay =
      overnight &&
      request.category === 'lab' &&
      time.kind === 'finish' &&
      !ANOTHER_DAY.test(time.words);
    const stepId = idsByKey.get(endsTheDay ? overnight.key : keyAt(time, request));
    return stepId ? { kind: endsTheDay ? 'start' : time.kind, minutes: time.minutes, stepId } : [];
  });
}

/** A meal is anchored by its finish, and anything else by its start, where the prompt gives both. */
export function anchorOf(
  { times, category }: Request,
  appointments: Appointment[]
): Pick<Schedule, 'anchor'> & { anchoredStepId?: string } {
  const start = times.find(({ kind }) => kind === 'start');
  const finish = times.findLast(({ kind }) => kind === 'finish');
  const opening = appointments.find(({ kind }) => kind === 'start');
  const time =
    category === 'cooking' && !start?.task && finish ? finish : (opening ?? start ?? finish);
  return {
    anchor: time && { kind: time.kind, time: timeOfDay(time.minutes) },
    anchoredStepId: time === opening ? opening?.stepId : undefined,
  };
}

/** The step that an outline of the catalogue opens with, after its setting up. */
export function openingKey(request: Request): string | undefined {
  const [first] = request.tasks;
  return first?.entry?.opensWith && keyOf(first, request, first.entry.opensWith);
}

/** The step that a time is the time of: "guests arrive at 7" comes after the setting up. */
function keyAt(time: StatedTime, request: Request): string | undefined {
  const { tasks, times, category } = request;
  const [first] = tasks;
  if (time.task) return keyOf(time.task, request);
  if (time.kind === 'finish' || !first) return undefined;
  if (first.entry) {
    const stepId = entryStepAt(time, first.entry);
    return stepId && keyOf(first, request, stepId);
  }
  const leadsUp = (task: Task): boolean =>
    (category === 'event' && setsUp(task)) ||
    (KICK_OFF.test(time.words) && WARM_UP.test(task.name));
  const opening = tasks.find((task) => !leadsUp(task)) ?? first;
  const slots = times.filter(({ task, kind }) => task && kind === 'start');
  const opensAll =
    time === times[0] && slots.every(({ minutes }) => minutesAfter(time.minutes, minutes) > 0);
  const untimed = [opening, first].find((step) => !slots.some(({ task }) => task === step));
  return opensAll && untimed ? keyOf(untimed, request) : undefined;
}

function entryStepAt({ words }: StatedTime, entry: Entry): string | undefined {
  const names = stemsOf([entry.title, ...entry.otherNames].join(' '));
  const isOfTheWhole = countShared(stemsOf(words), names) > 0 || ARRIVAL.test(words);
  const named = isOfTheWhole ? [] : stepsNamed(entry, words);
  // "Ceremony at 2" is the ceremony itself, and not the journey to it.
  const step = named.find(({ id }) => wordsOf(words).includes(id)) ?? named[0];
  return step?.id ?? entry.opensWith;
}
