import { type Run, runStatus } from '@meanwhile/core';
import { errorCodeOf } from '../api/api-error';
import type { LocalData } from '../storage/local-data';
import type { SavedRun } from '../storage/records';
import { outcomeOf } from '../storage/run-outcome';
import type { SyncContext } from './context';

const FEED = 'runs';

export function needsUpload({ outcome, synced }: SavedRun): boolean {
  return outcome !== undefined && !synced;
}

export async function pushRun({ api, local }: SyncContext, { run }: SavedRun): Promise<void> {
  await api.saveRun(run).catch((error: unknown) => {
    // Sending it again wouldn't help, so it stays on this device only.
    const code = errorCodeOf(error);
    if (code !== 'invalidRun' && code !== 'tooLarge') throw error;
  });
  // An Undo may have reopened it meanwhile.
  await local.runs.update(run.id, (now) => ({ ...now, synced: now.run === run }));
}

export async function pullRuns({ api, local }: SyncContext): Promise<void> {
  let hasMore = true;
  while (hasMore) {
    const page = await api.readRuns(local.cursors.get(FEED) ?? 0);
    if (page.runs.length === 0) return;
    // The cursor never passes a run that the device couldn't store.
    for (const run of page.runs) if (!(await receiveRun(local, run))) return;
    await local.cursors.put(FEED, page.cursor);
    hasMore = page.hasMore;
  }
}

async function receiveRun({ runs }: LocalData, run: Run): Promise<boolean> {
  const own = runs.get(run.id);
  const outcome = outcomeOf(runStatus(run, run.seenAt ?? run.startedAt));
  const isChangedHere = own !== undefined && !own.synced;
  return isChangedHere || !outcome || runs.put(run.id, { run, outcome, synced: true });
}
