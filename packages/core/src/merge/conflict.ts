import { z } from 'zod';
import { type Schedule, scheduleSchema } from '../schedule';
import { isSameItem } from './is-same';

const headerFieldSchema = scheduleSchema
  .omit({ id: true, tracks: true, resources: true, steps: true })
  .keyof();

export const HEADER_FIELDS = headerFieldSchema.options;

/** Something that both sides changed, each in their own way. */
export const conflictSchema = z.discriminatedUnion('part', [
  z.object({ part: z.literal('header'), id: headerFieldSchema }),
  z.object({ part: z.enum(['tracks', 'resources', 'steps']), id: z.string(), name: z.string() }),
]);

export type Conflict = z.infer<typeof conflictSchema>;

/** The conflicts on which two schedules still differ, each once. */
export function openConflicts(conflicts: Conflict[], mine: Schedule, theirs: Schedule): Conflict[] {
  const distinct = new Map(conflicts.map((conflict) => [conflict.part + conflict.id, conflict]));
  return [...distinct.values()].filter(
    (conflict) => !isSameItem(subjectOf(conflict, mine), subjectOf(conflict, theirs))
  );
}

function subjectOf(conflict: Conflict, schedule: Schedule): unknown {
  if (conflict.part === 'header') return schedule[conflict.id];
  return schedule[conflict.part].find(({ id }) => id === conflict.id);
}
