import { z } from 'zod';

export const SECTIONS = [
  'meals',
  'drinks',
  'recipes',
  'protocols',
  'workouts',
  'events',
  'chores',
] as const;

const ROLES = [
  'main',
  'side',
  'sauce',
  'bread',
  'starter',
  'dessert',
  'breakfast',
  'drink',
] as const;

/** What fits on a lock screen beside other tracks. */
const STEP_NAME_CHARS = 48;

const text = z.string().trim().min(1);
const slug = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'Use lower-case words joined by hyphens');

const stepSchema = z.strictObject({
  id: slug,
  name: text.max(STEP_NAME_CHARS),
  text,
  length: z
    .string()
    .regex(/^(about |\d+ to )?\d+ (s|min|h)$/, 'Write "5 min", "about 5 min" or "5 to 8 min"'),
  handsOn: z.boolean().default(false),
  /** Equipment, with any setting after "at": "oven at 200 °C". */
  uses: z.array(text).default([]),
  /** Left out, the step follows the one listed before it. */
  after: z.array(slug).optional(),
  /** The longest wait after the first step that this one follows. */
  within: z
    .string()
    .regex(/^\d+ (s|min|h)$/, 'Write "0 min" or "5 min"')
    .optional(),
  track: text.optional(),
});

const repeatSchema = z.strictObject({
  steps: z.array(slug).min(1),
  times: z.int().min(2),
  /** False leaves the block's last step out of the last round. */
  lastRest: z.boolean().default(true),
});

/** One data file, with what it may leave out filled in. */
export const entrySchema = z.strictObject({
  title: text,
  otherNames: z.array(text).default([]),
  /** Names the picture. */
  kind: slug,
  role: z.enum(ROLES).optional(),
  tags: z.array(text).default([]),
  contains: z.array(text).default([]),
  goesWith: z.array(slug).default([]),
  makes: text.optional(),
  /** The step that an event's stated time refers to, where setting up comes before it. */
  opensWith: slug.optional(),
  materials: z.array(text).default([]),
  steps: z
    .array(stepSchema)
    .min(1)
    .transform((steps) =>
      steps.map((step, index) => {
        const previous = steps[index - 1];
        return { ...step, after: step.after ?? (previous ? [previous.id] : []) };
      })
    ),
  repeat: z
    .union([repeatSchema, z.array(repeatSchema)])
    .transform((blocks) => [blocks].flat())
    .default([]),
});

export type Section = (typeof SECTIONS)[number];
export type Entry = z.infer<typeof entrySchema> & { id: string; section: Section };
export type EntryStep = Entry['steps'][number];
