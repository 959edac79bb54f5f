import { randomUUID } from 'node:crypto';
import { CATEGORIES, type OutlineStep, scheduleFromOutline } from '@meanwhile/core';
import { z } from 'zod';
import { describeIssues } from '../../http/parse-request';
import type { Attempt, Draft } from '../generator';

// Every field is required and no number is bounded: the part of JSON Schema that all three
// servers turn into a grammar. Validation checks the rest.
const stepSchema = z.object({
  key: z.string(),
  name: z.string(),
  track: z.string(),
  seconds: z.number(),
  variable: z.boolean(),
  after: z.array(z.string()),
  uses: z.array(z.object({ equipment: z.string(), setting: z.string().nullable() })),
});

export const answerSchema = z.object({
  title: z.string(),
  category: z.enum(CATEGORIES),
  timing: z.enum(['asap', 'together']),
  anchor: z.object({ kind: z.enum(['start', 'finish']), time: z.string() }).nullable(),
  equipment: z.array(z.object({ name: z.string(), capacity: z.number() })),
  steps: z.array(stepSchema),
  assumptions: z.array(z.string()),
  unrecognised: z.array(z.string()),
});

export type Answer = z.infer<typeof answerSchema>;

const CAUTION = 'A language model drafted these steps. Check their lengths and settings.';

/** Turns what the model wrote into a draft, or says what is wrong with it. */
export function readAnswer(content: string): Attempt {
  const parsed = answerSchema.safeParse(parseJson(content));
  if (!parsed.success) return { ok: false, faults: [describeIssues(parsed.error)] };
  const faults = keyFaults(parsed.data);
  return faults.length > 0 ? { ok: false, faults } : { ok: true, draft: draftOf(parsed.data) };
}

function parseJson(content: string): unknown {
  try {
    return JSON.parse(content);
  } catch {
    return content;
  }
}

function keyFaults({ steps }: Answer): string[] {
  const keys = new Set(steps.map((step) => step.key));
  if (keys.size < steps.length) return ['Two steps have the same key.'];
  return steps.flatMap(({ name, after }) =>
    after
      .filter((key) => !keys.has(key))
      .map((key) => `"${name}" comes after "${key}", which is no step's key.`)
  );
}

function draftOf(answer: Answer): Draft {
  const { title, category, timing, anchor, equipment, assumptions, unrecognised } = answer;
  const outline = {
    steps: answer.steps.map(outlineStep),
    capacities: Object.fromEntries(equipment.map(({ name, capacity }) => [name, capacity])),
  };
  const header = { title, category, timing, anchor: anchor ?? undefined };
  return {
    schedule: scheduleFromOutline(outline, header, randomUUID),
    assumptions: [CAUTION, ...assumptions],
    unrecognised,
  };
}

function outlineStep({ seconds, after, uses, ...step }: Answer['steps'][number]): OutlineStep {
  return {
    ...step,
    durationSec: Math.round(seconds),
    manualStart: false,
    after: after.map((key) => ({ key })),
    uses: uses.map(({ equipment, setting }) => ({
      resource: equipment,
      amount: 1,
      setting: setting || undefined,
    })),
  };
}
