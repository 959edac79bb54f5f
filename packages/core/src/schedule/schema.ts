import { z } from 'zod';
import { LIMITS } from './limits';

export const CATEGORIES = ['cooking', 'lab', 'workout', 'event', 'other'] as const;
export const SOURCES = ['manual', 'ai', 'mealdb', 'drinkdb', 'recipe', 'protocol'] as const;

// NUL and halves of surrogate pairs come with pasted text, show as nothing and can't be stored.
function withoutUnstorable(value: string): string {
  return value.replaceAll('\0', '').replace(/\p{Cs}/gu, '');
}

function text(maxChars: number): z.ZodString {
  return z.string().overwrite(withoutUnstorable).trim().max(maxChars);
}

/** Counted before it is read, so that a huge list is refused at once. */
function listOf<Item>(item: z.ZodType<Item>, most: number): z.ZodType<Item[]> {
  return z.array(z.unknown()).max(most).pipe(z.array(item));
}

const id = z.guid().toLowerCase();
const order = z.int32();
const seconds = z.int().min(0).max(LIMITS.lengthSec);
const amount = z.int().min(1).max(LIMITS.capacity);

const anchorSchema = z.object({
  kind: z.enum(['start', 'finish']),
  time: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/),
});

const trackSchema = z.object({
  id,
  name: text(LIMITS.trackNameChars).min(1),
  color: z
    .string()
    .toLowerCase()
    .regex(/^#[0-9a-f]{6}$/),
  order,
});

const resourceSchema = z.object({
  id,
  name: text(LIMITS.resourceNameChars).min(1),
  capacity: amount,
});

const dependencySchema = z.object({
  fromStepId: id,
  /** The least wait after that step ends. */
  lagSec: seconds.default(0),
  /** The longest wait after the lag; 0 is "straight away". */
  maxWaitSec: seconds.optional(),
});

const resourceUseSchema = z.object({
  resourceId: id,
  amount,
  /** Steps share a resource only at one setting, such as "180 °C". None matches any. */
  setting: text(LIMITS.settingChars).min(1).optional(),
});

const stepSchema = z.object({
  id,
  trackId: id,
  name: text(LIMITS.stepNameChars).min(1),
  notes: text(LIMITS.notesChars).optional(),
  /** An estimate when the step is variable; 0 makes a milestone. */
  durationSec: seconds,
  variable: z.boolean(),
  minSec: seconds.optional(),
  maxSec: seconds.optional(),
  manualStart: z.boolean(),
  /** Who goes first, across the whole schedule, when steps compete for a resource. */
  order,
  dependencies: z.array(dependencySchema),
  resources: z.array(resourceUseSchema),
});

/** The shape of a schedule, field by field. `parseSchedule` adds the rules between fields. */
export const scheduleSchema = z.object({
  id,
  title: text(LIMITS.titleChars).min(1),
  category: z.enum(CATEGORIES),
  source: z.enum(SOURCES),
  sourceRef: text(LIMITS.sourceRefChars).optional(),
  /** What to have at hand for the whole job, such as ingredients or materials. */
  notes: text(LIMITS.scheduleNotesChars).optional(),
  timing: z.enum(['asap', 'together']),
  anchor: anchorSchema.optional(),
  tracks: listOf(trackSchema, LIMITS.tracks),
  resources: listOf(resourceSchema, LIMITS.resources),
  // Steps are nearly all of the work, and are read four times as fast once compiled.
  steps: listOf(z.compile(stepSchema), LIMITS.steps),
});

export type Schedule = z.infer<typeof scheduleSchema>;
export type Anchor = z.infer<typeof anchorSchema>;
export type Track = z.infer<typeof trackSchema>;
export type Resource = z.infer<typeof resourceSchema>;
export type Step = z.infer<typeof stepSchema>;
export type Dependency = z.infer<typeof dependencySchema>;
export type ResourceUse = z.infer<typeof resourceUseSchema>;
export type Category = Schedule['category'];
export type Source = Schedule['source'];

/** Makes a UUID. Core has no randomness of its own, so callers hand this in. */
export type NewId = () => string;
