import { FIRST_TRACK } from '@meanwhile/core';
import { THEN } from '../clauses/clause';
import type { Task } from '../request';
import { involves, MACHINES } from '../words/housework';
import type { Place } from './strands';

const SWITCHES_ON = /^(?:put|start|throw|turn on) /i;

/** Each machine's steps are one job, so is each chore of the catalogue, and the rest are another. */
export function jobsOf(tasks: Task[]): Map<Task, string> {
  const inUse = MACHINES.filter(({ runs }) => tasks.some(({ name }) => runs.test(name)));
  const machineOf = ({ name }: Task): string | undefined =>
    inUse.find((machine) => involves(machine, name))?.track;
  return new Map(tasks.map((task) => [task, task.entry?.title ?? machineOf(task) ?? FIRST_TRACK]));
}

/** Nobody stands and waits for the dishwasher: a chore follows only the last of its own job. */
export function inJob(task: Task, lead: string, earlier: Task[], jobs: Map<Task, string>): Place {
  const track = jobs.get(task) ?? FIRST_TRACK;
  const lastOfJob = earlier.findLast((other) => jobs.get(other) === track);
  const previous = earlier.at(-1);
  const waits = THEN.test(lead) && !SWITCHES_ON.test(previous?.name ?? '');
  return {
    after: earlier.filter((other) => other === lastOfJob || (waits && other === previous)),
    track: lastOfJob?.track ?? track,
  };
}
