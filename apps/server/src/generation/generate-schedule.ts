import { setImmediate } from 'node:timers/promises';
import type { GenerateReply, GenerateRequest } from '@meanwhile/contracts';
import {
  byId,
  formatLength,
  lookUp,
  MINUTE_SEC,
  minutesSinceMidnight,
  optimizeSchedule,
  parseSchedule,
  planSchedule,
  type Schedule,
} from '@meanwhile/core';
import { Refusal } from '../http/refusal';
import { type Attempt, type Draft, invalidAttempt, type ScheduleGenerator } from './generator';
import { timeOfDay } from './time-of-day';

/** For both attempts together. It leaves time to fall back within the app's 15 seconds. */
const MODEL_WAIT_MS = 12_000;

/** A try costs more the more steps there are, so this many step placings are shared out. */
const OPTIMIZE_PLACINGS = 20_000;

const STAYS_HOT_SEC = 20 * MINUTE_SEC;

/** Drafts a schedule, with one more attempt if the first is no good, and optimizes it. */
export async function generateSchedule(
  generator: ScheduleGenerator,
  { prompt, startTime }: GenerateRequest
): Promise<GenerateReply> {
  const deadline = AbortSignal.timeout(MODEL_WAIT_MS);
  const attempt = async (faults: string[]): Promise<Attempt> =>
    validated(await generator.draft({ prompt, faults, deadline }));

  const first = await attempt([]);
  const last = first.ok ? first : await attempt(first.faults);
  if (!last.ok) {
    const message = "Couldn't build a schedule from that, try rephrasing";
    throw new Refusal('notUnderstood', message, { problems: last.problems });
  }
  const schedule = await optimize(last.draft.schedule);
  return replyFor({ ...last.draft, schedule }, startTime);
}

function validated(attempt: Attempt): Attempt {
  if (!attempt.ok) return attempt;
  if (attempt.draft.schedule.steps.length === 0)
    return { ok: false, faults: ['There are no steps.'] };
  const parsed = parseSchedule({ ...attempt.draft.schedule, source: 'ai' });
  if (!parsed.ok) return invalidAttempt(parsed.problems);
  return { ok: true, draft: { ...attempt.draft, schedule: parsed.schedule } };
}

function optimize(schedule: Schedule): Promise<Schedule> {
  const tries = Math.floor(OPTIMIZE_PLACINGS / Math.max(schedule.steps.length, 30));
  // Other requests get their turn between tries.
  return optimizeSchedule(schedule, { tries, seed: 1, keepGoing: () => setImmediate(true) });
}

function replyFor(
  { wantedSec, anchoredStepId, openingStepId, servedHotIds = [], ...reply }: Draft,
  startTime?: string
): GenerateReply {
  const plan = planSchedule(reply.schedule);
  const startOf = (id?: string): number =>
    plan.steps.find(({ stepId }) => stepId === id)?.startSec ?? 0;
  const setUpSec = startOf(anchoredStepId);
  const runningSec = plan.totalSec - Math.max(setUpSec, startOf(openingStepId));
  const assumptions = [...reply.assumptions];
  let { anchor } = reply.schedule;

  if (anchor && setUpSec > 0) {
    const opening = reply.schedule.steps.find(({ id }) => id === anchoredStepId);
    const time = timeOfDay(minutesSinceMidnight(anchor.time) - setUpSec / MINUTE_SEC);
    assumptions.push(`Starts at ${time}, so that "${opening?.name}" is at ${anchor.time}.`);
    anchor = { kind: 'start', time };
  }
  if (!anchor && startTime) anchor = { kind: 'start', time: startTime };
  if (wantedSec && runningSec > wantedSec) {
    const [takes, wanted] = [runningSec, wantedSec].map(formatLength);
    assumptions.push(`This takes ${takes}, which is more than the ${wanted} that you have.`);
  }
  for (const { stepId, endSec } of plan.steps) {
    const standsSec = plan.totalSec - endSec;
    if (!servedHotIds.includes(stepId) || standsSec <= STAYS_HOT_SEC) continue;
    const { name } = lookUp(byId(reply.schedule.steps), stepId);
    assumptions.push(
      `"${name}" ends ${Math.round(standsSec / MINUTE_SEC)} min before the meal. Keep that dish warm.`
    );
  }
  return { ...reply, schedule: { ...reply.schedule, anchor }, assumptions };
}
