import { scheduleSchema } from '@meanwhile/core';
import { z } from 'zod';

export const PROMPT_CHARS = { min: 10, max: 2000 } as const;

/** For each user, per UTC day. */
export const GENERATIONS_PER_DAY = 30;

/** Prompts that the built-in generator is tested to understand, to offer as a starting point. */
export const EXAMPLE_PROMPTS = [
  'Lasagne, garlic bread and a green salad, ready at 7:30 pm',
  'Warm up 5 min, then 6 rounds of 40 s burpees and 20 s rest, then stretch 5 min',
  '4 samples, each: digest 30 min, then centrifuge 2 min. One centrifuge.',
  'While the dishwasher runs for an hour, tidy up for 15 min, then iron for 25',
] as const;

/** `POST /ai/generate` */
export const generateRequestSchema = z.object({
  prompt: z.string().trim().min(PROMPT_CHARS.min).max(PROMPT_CHARS.max),
  /** "HH:MM". It becomes the draft's start anchor unless the prompt names a time. */
  startTime: z.iso.time({ precision: -1 }).optional(),
});

export const generateReplySchema = z.object({
  schedule: scheduleSchema,
  /** What was decided for the user, as sentences: "Chose roast potatoes and green beans." */
  assumptions: z.array(z.string()),
  /** The user's own words that the draft leaves out. */
  unrecognised: z.array(z.string()),
});

export type GenerateRequest = z.infer<typeof generateRequestSchema>;
export type GenerateReply = z.infer<typeof generateReplySchema>;
