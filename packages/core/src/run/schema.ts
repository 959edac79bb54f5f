import { z } from 'zod';
import { findProblems, LIMITS, scheduleSchema } from '../schedule';

export const SECOND_MS = 1000;

const instant = z.number().min(0).max(Date.UTC(9999, 0));
const id = z.guid().toLowerCase();

const turnSchema = z.object({
  stepId: id,
  /** The planned start, counted from the run's start. */
  startSec: z.int32().min(0),
  /** Set on a step that is held back: it keeps its planned distance from these steps' starts. */
  heldBy: z.array(id).optional(),
});

const stepActionSchema = z.object({
  kind: z.enum(['start', 'done', 'skip', 'extend']),
  at: instant,
  stepId: id,
  /** Lets a Start overbook a resource or cut a lag short. */
  force: z.boolean().optional(),
});

export const runActionSchema = z.discriminatedUnion('kind', [
  stepActionSchema,
  z.object({ kind: z.enum(['pause', 'resume', 'end']), at: instant }),
]);

const runFields = z.object({
  id,
  /** The schedule as it was when the run was made. */
  schedule: scheduleSchema,
  /** May be in the future. */
  startedAt: instant,
  /** When the user wants everything ready, if they said. */
  dueAt: instant.optional(),
  /** The latest time that the run has seen. It never goes back past this. */
  seenAt: instant.optional(),
  /** Every step, in the order in which they get resources. */
  turns: z.array(turnSchema).max(LIMITS.steps),
  /** Every action that changed something, oldest first. */
  actions: z.array(runActionSchema),
});

export type Run = z.infer<typeof runFields>;
export type Turn = z.infer<typeof turnSchema>;
export type StepAction = z.infer<typeof stepActionSchema>;
export type RunAction = z.infer<typeof runActionSchema>;

function namesItsOwnSteps({ schedule, turns, actions }: Run): boolean {
  const stepIds = new Set(turns.map((turn) => turn.stepId));
  return (
    turns.length === schedule.steps.length &&
    schedule.steps.every((step) => stepIds.has(step.id)) &&
    turns.flatMap((turn) => turn.heldBy ?? []).every((stepId) => stepIds.has(stepId)) &&
    actions.every((action) => !('stepId' in action) || stepIds.has(action.stepId))
  );
}

/** A run as it is stored and sent. `runStatus` works out everything else from it. */
export const runSchema = runFields
  .refine((run) => findProblems(run.schedule).length === 0, { path: ['schedule'] })
  .refine(namesItsOwnSteps, { error: 'Turns and actions must match the steps of the schedule' });
