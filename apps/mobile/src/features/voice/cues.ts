import type { Run, RunStatus, StepStatus } from '@meanwhile/core';
import { describeEvents, type NamedEvent } from '../../alerts/wording';
import { t } from '../../i18n';
import { statusOf } from '../../runtime/runs';
import type { Collection } from '../../storage/collection';
import type { SavedRun } from '../../storage/records';

/** Returns a function that takes the live runs, and words what has changed since its last call. */
export function createCueWriter(saved: Collection<SavedRun>): (live: Run[]) => string {
  let earlier: Map<string, RunStatus> | undefined;

  return (live) => {
    const before = earlier;
    earlier = new Map(live.map((run) => [run.id, statusOf(run)]));
    if (!before) return '';
    const runIds = new Set([...before.keys(), ...earlier.keys()]);
    return [...runIds]
      .flatMap((runId) => saved.get(runId)?.run ?? [])
      .flatMap((run) => describeChange(before.get(run.id), statusOf(run)))
      .join('. ');
  };
}

function describeChange(before: RunStatus | undefined, after: RunStatus): string[] {
  if (after.state === 'finished') return [t('handsFree.cue.finished')];
  if (after.state !== 'running') return [];

  const events = after.steps.flatMap((status, index) => {
    const kind = latestEvent(status);
    const earlier = before?.steps[index];
    const isNew = !earlier || latestEvent(earlier) !== kind;
    return kind && isNew ? { kind, stepName: status.step.name } : [];
  });
  // What has ended goes without saying when there is something to do next.
  const toDo = events.filter(({ kind }) => kind !== 'ends');
  return describeEvents(toDo.length > 0 ? toDo : events, 'cue');
}

function latestEvent(status: StepStatus): NamedEvent['kind'] | undefined {
  if (status.pastMaximum) return 'maximum';
  if (status.overdue) return 'estimate';
  if (status.mayStart) return 'ready';
  if (status.state === 'running') return 'starts';
  return status.state === 'done' ? 'ends' : undefined;
}
