import { hasRight } from '@meanwhile/contracts';
import type { Schedule } from '@meanwhile/core';
import type { Draft, SavedSchedule } from '../../../storage/records';

type Sources = { draft?: Draft; saved?: SavedSchedule; blank?: Schedule };

/** What the Editor shows: the draft if there is one, so that no change from elsewhere replaces it. */
export type Content = Omit<Sources, 'blank'> & { schedule: Schedule; canEdit: boolean };

export function contentOf({ draft, saved, blank }: Sources): Content | undefined {
  const schedule = draft?.schedule ?? saved?.schedule ?? blank;
  const canEdit = hasRight(saved?.role ?? 'owner', 'edit') && !isGone({ draft, saved });
  return schedule && { schedule, draft, saved, canEdit };
}

/** Whether the schedule was deleted or unshared, and only edits to it are left. */
export function isGone({ draft, saved }: Sources): boolean {
  return saved ? saved.gone === true : draft?.base !== undefined;
}
