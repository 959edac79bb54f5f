import { type Run, runSchema } from '@meanwhile/core';
import { z } from 'zod';

/** `PUT /runs` stores or replaces a run that has ended, and replies 204. */
export const saveRunRequestSchema = z.object({ run: z.custom<Run>() });

/** `GET /runs`. `after` is the `cursor` of the last reply. */
export const runFeedQuerySchema = z.object({
  after: z.coerce.number().pipe(z.int32().min(0)).default(0),
});

/** The user's own runs, in the order in which they were uploaded. */
export const runFeedReplySchema = z.object({
  runs: z.array(runSchema),
  cursor: z.int(),
  /** Some were held back to keep the reply small. Ask again from `cursor`. */
  hasMore: z.boolean(),
});

export type RunFeedReply = z.infer<typeof runFeedReplySchema>;
