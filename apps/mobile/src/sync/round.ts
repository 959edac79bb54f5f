import type { ScheduleList } from '../api/api';
import type { SyncContext } from './context';
import { pullSchedules } from './pull-schedules';
import { needsPush, pushRemoval, pushSchedule } from './push-schedules';
import { needsUpload, pullRuns, pushRun } from './sync-runs';
import { hasUnsyncedSettings, syncSettings } from './sync-settings';

/** One failure may be that item's own, and the rest go on. This many mean that the line is down. */
const MOST_FAILURES = 3;

/** One sign-in's sync: whose it is, and the last list that the server sent. */
export type SyncSession = { userId: string; list?: ScheduleList };

/** A `schedules` round pushes all that waits too, but asks for nothing besides the schedules. */
export type Scope = 'schedules' | 'everything';

type Job = () => Promise<void>;

export function hasWork({ local, preferences }: SyncContext): boolean {
  return (
    local.removals.all().length > 0 ||
    local.schedules.all().some(needsPush) ||
    local.runs.all().some(needsUpload) ||
    hasUnsyncedSettings(preferences.getState())
  );
}

/** Pulls, then pushes. Resolves to whether all of it worked. */
export async function playRound(
  context: SyncContext,
  session: SyncSession,
  scope: Scope
): Promise<boolean> {
  const list = await context.api.listSchedules(session.list).catch(() => undefined);
  if (!list) return false;
  session.list = list;

  const jobs = [() => pullSchedules(context, list.schedules), ...pushJobs(context, session)];
  if (scope === 'everything' || hasUnsyncedSettings(context.preferences.getState())) {
    jobs.push(() => syncSettings(context));
  }
  if (scope === 'everything') jobs.push(() => pullRuns(context));

  let failures = 0;
  for (const job of jobs) {
    await job().catch(() => (failures += 1));
    if (failures === MOST_FAILURES) break;
  }
  return failures === 0;
}

function pushJobs(context: SyncContext, { userId }: SyncSession): Job[] {
  const { removals, schedules, runs } = context.local;
  // Saves that have failed before go last, so that they can't starve the others.
  const queue = schedules.all().filter(needsPush);
  queue.sort((a, b) => Number(Boolean(a.queued?.sent)) - Number(Boolean(b.queued?.sent)));
  const ended = runs.all().filter(needsUpload);

  return [
    ...removals.all().map((removal) => () => pushRemoval(context, userId, removal)),
    ...queue.map((saved) => () => pushSchedule(context, saved.schedule.id)),
    ...ended.map((saved) => () => pushRun(context, saved)),
  ];
}
