import { z } from 'zod';

const seconds = z.int().min(0);
const amount = z.int().min(1);

const outlineStepSchema = z.object({
  /** What other steps of the same outline call this one in `after`. */
  key: z.string(),
  name: z.string(),
  notes: z.string().optional(),
  track: z.string(),
  durationSec: seconds,
  variable: z.boolean(),
  minSec: seconds.optional(),
  maxSec: seconds.optional(),
  manualStart: z.boolean(),
  after: z.array(
    z.object({ key: z.string(), lagSec: seconds.optional(), maxWaitSec: seconds.optional() })
  ),
  uses: z.array(z.object({ resource: z.string(), amount, setting: z.string().optional() })),
});

/** Steps as data, naming their tracks, links and equipment where a schedule has ids. */
export const outlineSchema = z.object({
  steps: z.array(outlineStepSchema),
  /** By resource name. A resource that isn't listed has its usual capacity. */
  capacities: z.record(z.string(), amount).optional(),
});

export type Outline = z.infer<typeof outlineSchema>;
export type OutlineStep = z.infer<typeof outlineStepSchema>;
export type OutlineLink = OutlineStep['after'][number];
export type OutlineUse = OutlineStep['uses'][number];
