import type { Dependency, Schedule, Step } from './schema';

export const TRACK_COLORS = [
  '#60a5fa',
  '#34d399',
  '#fbbf24',
  '#f87171',
  '#a78bfa',
  '#22d3ee',
  '#f472b6',
  '#a3e635',
] as const;

/** The usual colour of the track at this place in the list. */
export function trackColor(index: number): string {
  return TRACK_COLORS[index % TRACK_COLORS.length] ?? TRACK_COLORS[0];
}

export function createSchedule(fields: Pick<Schedule, 'id'> & Partial<Schedule>): Schedule {
  return {
    title: '',
    category: 'other',
    source: 'manual',
    timing: 'asap',
    tracks: [],
    resources: [],
    steps: [],
    ...fields,
  };
}

export function createStep(fields: Pick<Step, 'id' | 'trackId' | 'order'> & Partial<Step>): Step {
  return {
    name: '',
    durationSec: 0,
    variable: false,
    manualStart: false,
    dependencies: [],
    resources: [],
    ...fields,
  };
}

export function dependencyOn(fromStepId: string): Dependency {
  return { fromStepId, lagSec: 0 };
}
