import { roleSchema } from '@meanwhile/contracts';
import {
  conflictSchema,
  type ConvertedEntry,
  type Run,
  type Schedule,
  scheduleSchema,
} from '@meanwhile/core';
import { z } from 'zod';
import type { RecordKind } from './disk';

// Content was validated before it was stored, and checking every step again would slow each start.
function outerShape<Value>(fields: z.ZodRawShape): z.ZodType<Value> {
  const shape = z.object(fields);
  return z.custom<Value>((value) => shape.safeParse(value).success);
}

const list = z.custom(Array.isArray);

const schedule = outerShape<Schedule>({
  id: z.string(),
  title: z.string(),
  category: scheduleSchema.shape.category,
  tracks: list,
  resources: list,
  steps: list,
});

const queuedEditsShape = z.object({
  /** The server's copy at `version`. None while the server has no copy. */
  base: schedule.optional(),
  /** The save whose reply hasn't come. It is repeated as it is until one does. */
  sent: z.object({ mutationId: z.string(), schedule }).optional(),
  /** Where the edits overwrite another's. They stay on the device until the user has chosen. */
  conflicts: z.array(conflictSchema),
});

// A schedule and its place in the queue share a record, so no write can store one without the other.
const savedScheduleShape = z.object({
  schedule,
  /** The planned length, kept so that the Library plans nothing. None if it needs fixing. */
  totalSec: z.number().optional(),
  savedAt: z.number(),
  role: roleSchema,
  /** The latest of the server's versions that is part of it; 0 before there is one. */
  version: z.int(),
  /** Set while the server lacks some edit. */
  queued: queuedEditsShape.optional(),
  /** News of a merge, until it is dismissed: the steps that lost a link to something deleted. */
  merged: z.object({ unlinked: z.array(z.string()) }).optional(),
  /** Deleted or unshared elsewhere, and kept only because it has edits. */
  gone: z.boolean().optional(),
});

const draftShape = z.object({
  /** May break any rule until it is saved. */
  schedule,
  /** The saved schedule that the edits began from. A new schedule has none. */
  base: schedule.optional(),
  /** What a generated draft assumed, and the words that it left out. */
  generated: z
    .object({ assumptions: z.array(z.string()), unrecognised: z.array(z.string()) })
    .optional(),
  /** Set while a converted draft can be split into tracks. Pasted text has no catalogue entry. */
  converted: z
    .object({
      entry: outerShape<ConvertedEntry>({ outline: z.object({ steps: list }) }).optional(),
    })
    .optional(),
});

const savedRunShape = z.object({
  run: outerShape<Run>({
    id: z.string(),
    startedAt: z.number(),
    schedule,
    turns: list,
    actions: list,
  }),
  /** Set once the run has ended, so that lists of past runs replay none of them. */
  outcome: z
    .object({
      finished: z.boolean(),
      endAt: z.number(),
      elapsedSec: z.number(),
      plannedSec: z.number(),
    })
    .optional(),
  /** Set once there is nothing of it left to upload. */
  synced: z.boolean().optional(),
});

const removalShape = z.object({ scheduleId: z.string(), role: roleSchema });

export type Removal = z.infer<typeof removalShape>;
export type SavedSchedule = z.infer<typeof savedScheduleShape>;
export type Draft = z.infer<typeof draftShape>;
export type SavedRun = z.infer<typeof savedRunShape>;

export const SCHEDULE_RECORD: RecordKind<SavedSchedule> = {
  name: 'schedule',
  format: 1,
  shape: savedScheduleShape,
};
export const DRAFT_RECORD: RecordKind<Draft> = { name: 'draft', format: 1, shape: draftShape };
export const RUN_RECORD: RecordKind<SavedRun> = { name: 'run', format: 1, shape: savedRunShape };
export const CURSOR_RECORD: RecordKind<number> = { name: 'cursor', format: 1, shape: z.int() };
export const REMOVAL_RECORD: RecordKind<Removal> = {
  name: 'removal',
  format: 1,
  shape: removalShape,
};
