import { byId, lookUp, type Run, type Step, type Track } from '@meanwhile/core';

export function trackOf(run: Run, step: Step): Track {
  return lookUp(byId(run.schedule.tracks), step.trackId);
}
