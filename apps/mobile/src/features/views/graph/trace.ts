import { lookUp, reachable, type Step } from '@meanwhile/core';

/** A step, with all that it waits for and all that waits for it, however indirectly. */
export type Trace = { stepId: string; before: Set<string>; after: Set<string> };

/** Why a node or an edge stands out, or stands back. */
export type Emphasis = 'selected' | 'before' | 'after' | 'chain' | 'plain' | 'dimmed';

export function traceStep(steps: Step[], stepId: string): Trace {
  const earlier = new Map(steps.map((step): [string, string[]] => [step.id, []]));
  const later = new Map(steps.map((step): [string, string[]] => [step.id, []]));
  for (const step of steps) {
    for (const { fromStepId } of step.dependencies) {
      lookUp(earlier, step.id).push(fromStepId);
      lookUp(later, fromStepId).push(step.id);
    }
  }
  return { stepId, before: idsBeyond(earlier, stepId), after: idsBeyond(later, stepId) };
}

function idsBeyond(neighbours: Map<string, string[]>, stepId: string): Set<string> {
  return reachable(lookUp(neighbours, stepId), (id) => lookUp(neighbours, id));
}

/** A trace takes over from the longest chain for as long as a step is selected. */
export type Highlight = { chain: string[]; trace?: Trace };

export function nodeEmphasis({ chain, trace }: Highlight, stepId: string): Emphasis {
  if (!trace) return chain.includes(stepId) ? 'chain' : 'plain';
  if (trace.stepId === stepId) return 'selected';
  if (trace.before.has(stepId)) return 'before';
  return trace.after.has(stepId) ? 'after' : 'dimmed';
}

export function edgeEmphasis({ chain, trace }: Highlight, fromId: string, toId: string): Emphasis {
  if (!trace) return chain[chain.indexOf(toId) - 1] === fromId ? 'chain' : 'plain';
  if (trace.stepId === toId || trace.before.has(toId)) return 'before';
  return trace.stepId === fromId || trace.after.has(fromId) ? 'after' : 'dimmed';
}
