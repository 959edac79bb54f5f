import type { Schedule } from '@meanwhile/core';

export type OpenSheet =
  | { kind: 'menu' | 'timing' | 'resources' | 'notes' | 'optimize' }
  | { kind: 'step'; stepId: string }
  | { kind: 'track'; trackId: string; isNew?: boolean }
  | { kind: 'repeat'; trackId?: string }
  | { kind: 'startRun'; schedule: Schedule };
