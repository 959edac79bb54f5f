import type { Schedule } from '@meanwhile/core';

export type OpenSheet =
  | { kind: 'menu' | 'timing' | 'resources' | 'notes' | 'optimize' | 'repeatSteps' }
  | { kind: 'step'; stepId: string }
  | { kind: 'track'; trackId: string; isNew?: boolean }
  | { kind: 'repeatTrack'; trackId: string }
  | { kind: 'startRun'; schedule: Schedule };
