import type { Role } from '@meanwhile/contracts';
import type { Schedule } from '@meanwhile/core';
import type { LocalData } from '../../storage/local-data';
import type { SavedRun } from '../../storage/records';

/** One row of the Library. */
export type Entry = {
  schedule: Schedule;
  role: Role;
  /** A `new` schedule is a draft that has never been saved; an `edited` one has a draft besides. */
  state: 'new' | 'edited' | 'saved';
  /** None for a schedule that may not be valid. */
  totalSec?: number;
  lastRunAt?: number;
};

/** New drafts first, then the saved schedules by when they were last saved or run. */
export function listEntries({ schedules, drafts, runs }: LocalData): Entry[] {
  const lastRuns = lastRunTimes(runs.all());
  const unsaved = drafts
    .all()
    .filter(({ schedule }) => !schedules.get(schedule.id))
    .map(({ schedule }): Entry => ({ schedule, role: 'owner', state: 'new' }));
  const saved = schedules.all().map(({ schedule, role, totalSec, savedAt }) => {
    const lastRunAt = lastRuns.get(schedule.id);
    const state = drafts.get(schedule.id) ? 'edited' : 'saved';
    const entry: Entry = { schedule, role, state, totalSec, lastRunAt };
    return { entry, usedAt: Math.max(savedAt, lastRunAt ?? 0) };
  });
  saved.sort((a, b) => b.usedAt - a.usedAt);
  return [...unsaved, ...saved.map(({ entry }) => entry)];
}

export function isValid({ totalSec }: Entry): boolean {
  return totalSec !== undefined;
}

function lastRunTimes(runs: SavedRun[]): Map<string, number> {
  const times = new Map<string, number>();
  for (const { run } of runs.filter(({ outcome }) => outcome && outcome.elapsedSec > 0)) {
    times.set(run.schedule.id, Math.max(run.startedAt, times.get(run.schedule.id) ?? 0));
  }
  return times;
}
