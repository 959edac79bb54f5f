import { type Dependency, inOrder, LIMITS, type NewId, renumber, type Step } from '../schedule';
import { numbered } from './names';

/** The id of each step's copy, by the step's own id. A step that isn't listed stands for itself. */
export type CopyIds = ReadonlyMap<string, string>;

/** Ids for each of `times` copies. The first copy is the steps themselves, so they keep theirs. */
export function idsForCopies(steps: Step[], times: number, newId: NewId): CopyIds[] {
  return Array.from(
    { length: times },
    (_, index) => new Map(index === 0 ? [] : steps.map((step) => [step.id, newId()]))
  );
}

/** Numbered copies that link to each other as the steps do, and to the same steps outside. */
export function copySteps(steps: Step[], ids: CopyIds, number: number): Step[] {
  return steps.map((step) => ({
    ...step,
    id: ids.get(step.id) ?? step.id,
    name: numbered(step.name, number, LIMITS.stepNameChars),
    dependencies: step.dependencies.map((dependency) => onCopy(dependency, ids)),
  }));
}

export function onCopy(dependency: Dependency, ids: CopyIds): Dependency {
  return { ...dependency, fromStepId: ids.get(dependency.fromStepId) ?? dependency.fromStepId };
}

/** Keeps the first dependency on each step. */
export function withoutRepeats(dependencies: Dependency[]): Dependency[] {
  const firsts = new Map<string, Dependency>();
  for (const dependency of dependencies) {
    if (!firsts.has(dependency.fromStepId)) firsts.set(dependency.fromStepId, dependency);
  }
  return [...firsts.values()];
}

/** One list of steps. The first copy keeps its places, and the rest follow its last step. */
export function withCopies(others: Step[], [first = [], ...later]: Step[][]): Step[] {
  const steps = inOrder([...others, ...first]);
  const lastPlace = Math.max(-1, ...first.map((step) => steps.indexOf(step)));
  steps.splice(lastPlace + 1, 0, ...later.flat());
  return renumber(steps);
}
