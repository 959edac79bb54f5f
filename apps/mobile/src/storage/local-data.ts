import { type Collection, createCollection } from './collection';
import type { Disk } from './disk';
import {
  CURSOR_RECORD,
  type Draft,
  DRAFT_RECORD,
  type Removal,
  REMOVAL_RECORD,
  RUN_RECORD,
  type SavedRun,
  type SavedSchedule,
  SCHEDULE_RECORD,
} from './records';

const GUEST_FOLDER = 'guest';
const folderOf = (userId: string): string => `account/${userId}`;

/** What the device holds for the person using it. A guest has a folder, and so has each account. */
export type LocalData = {
  schedules: Collection<SavedSchedule>;
  /** Unsaved edits, by the id of their schedule. */
  drafts: Collection<Draft>;
  runs: Collection<SavedRun>;
  /** Schedules that were deleted or left here, until the server knows. */
  removals: Collection<Removal>;
  /** How far each of the server's feeds has been read. */
  cursors: Collection<number>;
  openGuest: () => Promise<void>;
  /** Goes from the guest's folder to an account's, and takes what the guest made along. */
  openAccount: (userId: string) => Promise<void>;
  /** The runs in an account's folder, whether or not it is open. */
  runIdsOf: (userId: string) => Promise<string[]>;
  /** Resolves to whether all of it went. */
  wipeAccount: (userId: string) => Promise<boolean>;
};

export function createLocalData(disk: Disk): LocalData {
  const schedules = createCollection(disk, SCHEDULE_RECORD);
  const drafts = createCollection(disk, DRAFT_RECORD);
  const runs = createCollection(disk, RUN_RECORD);
  const removals = createCollection(disk, REMOVAL_RECORD);
  const cursors = createCollection(disk, CURSOR_RECORD);
  const collections = [schedules, drafts, runs, removals, cursors];

  return {
    schedules,
    drafts,
    runs,
    removals,
    cursors,
    async openGuest() {
      await Promise.all(collections.map((collection) => collection.open(GUEST_FOLDER)));
    },
    async openAccount(userId) {
      await Promise.all(collections.map((collection) => collection.moveTo(folderOf(userId))));
    },
    async runIdsOf(userId) {
      const prefix = `${folderOf(userId)}/${RUN_RECORD.name}/`;
      return (await disk.keys(prefix)).map((key) => key.slice(prefix.length));
    },
    async wipeAccount(userId) {
      const keys = await disk.keys(`${folderOf(userId)}/`);
      return (await Promise.all(keys.map(disk.remove))).every(Boolean);
    },
  };
}
