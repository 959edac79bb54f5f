import { type Schedule, scheduleSchema } from '@meanwhile/core';
import { z } from 'zod';

export const MAX_BATCH_IDS = 200;

export const roleSchema = z.enum(['owner', 'edit', 'view']);

const standing = { version: z.int(), role: roleSchema, updatedAt: z.number() };

/** `GET /schedules/:id` and `POST /share/:id/join` */
export const storedScheduleSchema = z.object({ schedule: scheduleSchema, ...standing });

const scheduleSummarySchema = z.object({ id: z.string(), title: z.string(), ...standing });

/** `GET /schedules`: all that the user can open. One that is missing was deleted or unshared. */
export const scheduleListReplySchema = z.object({ schedules: z.array(scheduleSummarySchema) });

/** `POST /schedules/batch` */
export const scheduleBatchRequestSchema = z.object({ ids: z.array(z.guid()).max(MAX_BATCH_IDS) });

/** Leaves out what the user can't open. */
export const scheduleBatchReplySchema = z.object({
  schedules: z.array(storedScheduleSchema),
  /** Held back to keep the reply small. Ask for them again. */
  remainingIds: z.array(z.string()),
});

/** `PUT /schedules`. The schedule itself goes through `parseSchedule`, which names its problems. */
export const saveScheduleRequestSchema = z.object({
  schedule: z.custom<Schedule>(),
  /** The version that was edited; 0 creates version 1. */
  baseVersion: z.int32().min(0),
  /** The same for every retry of one save. */
  mutationId: z.string().regex(/^[!-~]{1,100}$/),
});

export const saveScheduleReplySchema = z.object({ version: z.int() });

export type Role = z.infer<typeof roleSchema>;
export type StoredSchedule = z.infer<typeof storedScheduleSchema>;
export type ScheduleSummary = z.infer<typeof scheduleSummarySchema>;
export type ScheduleListReply = z.infer<typeof scheduleListReplySchema>;
export type ScheduleBatchReply = z.infer<typeof scheduleBatchReplySchema>;
export type SaveScheduleRequest = z.infer<typeof saveScheduleRequestSchema>;
export type SaveScheduleReply = z.infer<typeof saveScheduleReplySchema>;
