import { createStep, dependencyOn, type NewId, type Schedule } from '../../schedule';

/** Where a text ends with tracks still apart, adds a milestone that waits for them all. */
export function withFinish(schedule: Schedule, newId: NewId): Schedule {
  const { steps } = schedule;
  const awaited = new Set(
    steps.flatMap((step) => step.dependencies.map((link) => link.fromStepId))
  );
  const ends = steps.filter(({ id }) => !awaited.has(id));
  const [firstEnd] = ends;
  if (!firstEnd || ends.length === 1) return schedule;

  const finish = createStep({
    id: newId(),
    trackId: firstEnd.trackId,
    order: steps.length,
    name: 'Everything is ready',
    dependencies: ends.map(({ id }) => dependencyOn(id)),
  });
  return { ...schedule, steps: [...steps, finish] };
}
