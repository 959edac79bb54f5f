import { findCycle } from './cycle';
import { fieldProblems } from './field-problems';
import { LIMITS } from './limits';
import { byId } from './lookup';
import type { NamedItem, Problem, ProblemCode } from './problem';
import { type Schedule, scheduleSchema, type Step } from './schema';

export type ParsedSchedule = { ok: true; schedule: Schedule } | { ok: false; problems: Problem[] };

/** Checks anything against every rule, and returns it tidied: text trimmed, unknown keys gone. */
export function parseSchedule(input: unknown): ParsedSchedule {
  const parsed = scheduleSchema.safeParse(input);
  if (!parsed.success) return { ok: false, problems: fieldProblems(input, parsed.error.issues) };
  const problems = structureProblems(parsed.data);
  return problems.length > 0 ? { ok: false, problems } : { ok: true, schedule: parsed.data };
}

// A draft is checked after every edit, and an edit leaves most steps as the very same objects.
const wellFormedSteps = new WeakSet<Step>();

/** All that is wrong with a draft, at once: an empty title doesn't hide a cycle. */
export function findProblems(draft: Schedule): Problem[] {
  const isOverLimit = draft.steps.length > LIMITS.steps;
  const steps = draft.steps.filter((step) => isOverLimit || !wellFormedSteps.has(step));
  const unchecked = { ...draft, steps };
  const issues = scheduleSchema.safeParse(unchecked).error?.issues ?? [];
  if (issues.every((issue) => issue.path[0] !== 'steps')) {
    for (const step of steps) wellFormedSteps.add(step);
  }
  return [...fieldProblems(unchecked, issues), ...structureProblems(draft)];
}

function structureProblems(schedule: Schedule): Problem[] {
  const cycle = findCycle(schedule.steps);
  return [
    ...sizeProblems(schedule),
    ...repeatedIds(schedule),
    ...linkProblems(schedule),
    ...capacityProblems(schedule),
    ...schedule.steps.flatMap(rangeProblems),
    ...(cycle.length > 0 ? [problem('cycle', 'dependencies', cycle)] : []),
  ];
}

function sizeProblems(schedule: Schedule): Problem[] {
  const links = schedule.steps.reduce((sum, step) => sum + step.dependencies.length, 0);
  if (links > LIMITS.dependencies) {
    return [problem('tooMany', 'dependencies', [], LIMITS.dependencies)];
  }
  if (new TextEncoder().encode(JSON.stringify(schedule)).length > LIMITS.bytes) {
    return [problem('oversized', '', [], LIMITS.bytes)];
  }
  return [];
}

function repeatedIds({ tracks, resources, steps }: Schedule): Problem[] {
  return [tracks, resources, steps].flatMap((items: NamedItem[]) => {
    const lastWithId = byId(items);
    const shadowed = items.filter((item) => lastWithId.get(item.id) !== item);
    return shadowed.map((item) => problem('repeated', 'id', [item]));
  });
}

function linkProblems(schedule: Schedule): Problem[] {
  const tracks = byId(schedule.tracks);
  const resources = byId(schedule.resources);
  const steps = byId(schedule.steps);
  const problems: Problem[] = [];

  function check(step: Step, field: string, ids: string[], known: Map<string, unknown>): void {
    if (ids.some((id) => !known.has(id))) problems.push(problem('brokenLink', field, [step]));
    if (new Set(ids).size < ids.length) problems.push(problem('repeated', field, [step]));
  }

  for (const step of schedule.steps) {
    const earlierIds = step.dependencies.map((dependency) => dependency.fromStepId);
    const resourceIds = step.resources.map((use) => use.resourceId);
    check(step, 'trackId', [step.trackId], tracks);
    check(step, 'dependencies', earlierIds, steps);
    check(step, 'resources', resourceIds, resources);
  }
  return problems;
}

function capacityProblems(schedule: Schedule): Problem[] {
  const resources = byId(schedule.resources);
  return schedule.steps.flatMap((step) =>
    step.resources.flatMap(({ resourceId, amount }) => {
      const resource = resources.get(resourceId);
      if (!resource || amount <= resource.capacity) return [];
      return [problem('overCapacity', 'resources', [step, resource], resource.capacity)];
    })
  );
}

function rangeProblems(step: Step): Problem[] {
  const { variable, durationSec, minSec = 0, maxSec = Infinity } = step;
  if (variable && durationSec < minSec) return [problem('belowMinimum', 'minSec', [step])];
  if (variable && durationSec > maxSec) return [problem('aboveMaximum', 'maxSec', [step])];
  return [];
}

function problem(code: ProblemCode, field: string, items: NamedItem[], limit?: number): Problem {
  return { code, field, items: items.map(({ id, name }) => ({ id, name })), limit };
}
