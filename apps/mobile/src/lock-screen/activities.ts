import type { Run } from '@meanwhile/core';
import { z } from 'zod';
import type { LockScreen, LockScreenView } from '../services/lock-screen';
import type { Disk } from '../storage/disk';
import { createSingleRecord } from '../storage/single-record';
import { lockScreenView } from './view';

// An activity outlives the app, and iOS doesn't tell a later launch which run it is about.
const ACTIVITY_IDS = {
  name: 'activity-ids',
  format: 1,
  shape: z.object({ byRunId: z.record(z.string(), z.string()) }),
};

/** Keeps one lock-screen activity for each live run. Where the system refuses, alerts remain. */
export type Activities = {
  load: () => Promise<void>;
  /** Redraws an activity only if it would look different. */
  keepShowing: (live: Run[], now: number) => Promise<void>;
  /** Makes the next `keepShowing` redraw them all. */
  markStale: () => void;
};

export function createActivities(lockScreen: LockScreen, disk: Disk): Activities {
  const ids = createSingleRecord(disk, ACTIVITY_IDS, { byRunId: {} });
  const drawn = new Map<string, string>();

  async function show(view: LockScreenView, activeIds: string[]): Promise<string> {
    const picture = JSON.stringify(view);
    let id = ids.getState().byRunId[view.runId];
    if (id === undefined || !activeIds.includes(id)) id = await lockScreen.start(view);
    else if (drawn.get(id) !== picture) await lockScreen.update(id, view);
    drawn.set(id, picture);
    return id;
  }

  async function keepShowing(live: Run[], now: number): Promise<void> {
    const views = live.flatMap((run) => lockScreenView(run, now) ?? []);
    const activeIds = await lockScreen.activeIds();
    const before = ids.getState().byRunId;

    const wantedIds = new Set(views.map(({ runId }) => before[runId]));
    const knownIds = [...new Set([...activeIds, ...Object.values(before)])];
    await Promise.allSettled(knownIds.filter((id) => !wantedIds.has(id)).map(lockScreen.end));

    const byRunId: Record<string, string> = {};
    for (const view of views) {
      const id = await show(view, activeIds).catch(() => before[view.runId]);
      if (id !== undefined) byRunId[view.runId] = id;
    }
    if (JSON.stringify(byRunId) !== JSON.stringify(before)) await ids.change({ byRunId });
  }

  return {
    load: ids.load,
    keepShowing: (live, now) => keepShowing(live, now).catch(() => drawn.clear()),
    markStale: () => drawn.clear(),
  };
}
