import { byId, lookUp, type Schedule, type Step, type Track } from '@meanwhile/core';

export function trackOf(schedule: Schedule, step: Step): Track {
  return lookUp(byId(schedule.tracks), step.trackId);
}
