import { planSchedule, type Schedule } from '@meanwhile/core';
import type { LocalData } from './local-data';

/** Every change to the saved schedules. Each resolves to whether the device has stored it. */
export type Library = {
  /** Takes a valid schedule, and the saved one that the edits began from. */
  save: (schedule: Schedule, base?: Schedule) => Promise<boolean>;
  remove: (scheduleId: string) => Promise<boolean>;
};

export function createLibrary({ schedules, drafts }: LocalData): Library {
  return {
    save: (schedule) =>
      schedules.put(schedule.id, {
        role: 'owner',
        ...schedules.get(schedule.id),
        schedule,
        totalSec: planSchedule(schedule).totalSec,
        savedAt: Date.now(),
      }),
    remove(scheduleId) {
      void drafts.remove(scheduleId);
      return schedules.remove(scheduleId);
    },
  };
}
