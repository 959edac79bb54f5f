import type { Entry, EntryStep } from './entry';

/** What is wrong with how an entry's steps point at each other, in words for its author. */
export function linkFaults({
  steps,
  repeat,
  opensWith,
}: Pick<Entry, 'steps' | 'repeat' | 'opensWith'>): string[] {
  const ids = steps.map((step) => step.id);
  const awaited = new Set(steps.flatMap((step) => step.after));
  const looseEnds = ids.slice(0, -1).filter((id) => !awaited.has(id));
  const strangers = repeat.flatMap((block) => block.steps).filter((id) => !ids.includes(id));
  return [
    ...steps.flatMap((step, index) => stepFaults(step, ids.slice(0, index))),
    // Finishing together would move a loose end to the very end of the schedule.
    ...looseEnds.map((id) => `No step waits for "${id}"`),
    ...strangers.map((id) => `The repeated step "${id}" doesn't exist`),
    ...(opensWith && !ids.includes(opensWith)
      ? [`The opening step "${opensWith}" doesn't exist`]
      : []),
  ];
}

function stepFaults({ id, after, within }: EntryStep, earlierIds: string[]): string[] {
  const faults = after
    .filter((other) => !earlierIds.includes(other))
    .map((other) => `"${id}" follows "${other}", which is not an earlier step`);
  if (earlierIds.includes(id)) faults.push(`Two steps have the id "${id}"`);
  if (within && after.length === 0) faults.push(`"${id}" has a longest wait but follows nothing`);
  return faults;
}
