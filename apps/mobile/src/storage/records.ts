import { roleSchema } from '@meanwhile/contracts';
import { type ConvertedEntry, type Run, type Schedule, scheduleSchema } from '@meanwhile/core';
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

const savedScheduleShape = z.object({
  schedule,
  /** The planned length, kept so that the Library plans nothing. None if it can't be planned. */
  totalSec: z.number().optional(),
  savedAt: z.number(),
  role: roleSchema,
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
});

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
