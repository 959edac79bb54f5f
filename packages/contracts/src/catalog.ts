import { outlineSchema, scheduleSchema, type Source } from '@meanwhile/core';
import { z } from 'zod';

export const IMPORT_TABS = ['meals', 'drinks', 'recipes', 'protocols'] as const;

export type ImportTab = (typeof IMPORT_TABS)[number];

/** The `source` of a schedule converted from each tab. */
export const TAB_SOURCES: Record<ImportTab, Source> = {
  meals: 'mealdb',
  drinks: 'drinkdb',
  recipes: 'recipe',
  protocols: 'protocol',
};

export const SEARCH_QUERY_CHARS = 100;

/** `GET /import/search`. An empty `q` lists the whole tab. */
export const importSearchQuerySchema = z.object({
  tab: z.enum(IMPORT_TABS),
  q: z.string().trim().max(SEARCH_QUERY_CHARS).default(''),
});

/** All that the phone needs to preview and convert an entry, with no further request. */
const importResultSchema = z.object({
  id: z.string(),
  title: z.string(),
  /** The path of a square SVG on the server, which holds at whatever address a phone reaches it. */
  image: z.string(),
  /** Whom to credit. */
  source: z.string(),
  /** The outline's steps as numbered lines. */
  instructions: z.string(),
  outline: outlineSchema,
  /** The yield and the ingredients or materials, for the schedule's `notes`. */
  notes: z.string(),
  category: scheduleSchema.shape.category,
  /** What suits the outline once it is split into parallel tracks. */
  timing: scheduleSchema.shape.timing,
  /** From start to finish, with the outline's tracks running in parallel. */
  totalSec: z.int(),
});

export const importSearchReplySchema = z.object({ results: z.array(importResultSchema) });

export type ImportResult = z.infer<typeof importResultSchema>;
export type ImportSearchReply = z.infer<typeof importSearchReplySchema>;
