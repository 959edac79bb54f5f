import { type Collection, createCollection } from './collection';
import type { Disk } from './disk';
import {
  type Draft,
  DRAFT_RECORD,
  RUN_RECORD,
  type SavedRun,
  type SavedSchedule,
  SCHEDULE_RECORD,
} from './records';

export const GUEST_FOLDER = 'guest';

/** What the device holds for the person using it. A guest has a folder, and so has each account. */
export type LocalData = {
  schedules: Collection<SavedSchedule>;
  /** Unsaved edits, by the id of their schedule. */
  drafts: Collection<Draft>;
  runs: Collection<SavedRun>;
  open: (folder: string) => Promise<void>;
};

export function createLocalData(disk: Disk): LocalData {
  const schedules = createCollection(disk, SCHEDULE_RECORD);
  const drafts = createCollection(disk, DRAFT_RECORD);
  const runs = createCollection(disk, RUN_RECORD);

  async function open(folder: string): Promise<void> {
    await Promise.all([schedules, drafts, runs].map((collection) => collection.open(folder)));
  }

  return { schedules, drafts, runs, open };
}
