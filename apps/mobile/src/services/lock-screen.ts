import type { StepButton, TimerInterval } from '@meanwhile/core';
import type { TapListener } from './step-tap';

export type LockScreenLine = {
  color: string;
  stepName: string;
  /** "Ready", "Until 18:20". */
  status: string;
  needsTap: boolean;
  /** Set while the step counts down. */
  timer: TimerInterval | undefined;
};

/** A run on the lock screen, in words and spans that stay true while the app is suspended. */
export type LockScreenFace = {
  title: string;
  /** "Ready at 19:00", "Paused". */
  summary: string;
  /** The system moves the bar along `timer`, where it can. */
  progress: { share: number; timer: TimerInterval | undefined };
  lines: LockScreenLine[];
  footer: string | undefined;
  button: (StepButton & { label: string }) | undefined;
};

export type LockScreenView = {
  runId: string;
  current: LockScreenFace;
  /** What the system shows by itself from the run's next change. */
  stale: { at: number; face: LockScreenFace } | undefined;
};

/** One activity for each live run. */
export type LockScreen = {
  /** Resolves to the activity's id. Fails if the system has turned activities off. */
  start: (view: LockScreenView) => Promise<string>;
  update: (id: string, view: LockScreenView) => Promise<void>;
  end: (id: string) => Promise<void>;
  /** Includes those of earlier launches, and leaves out those that the system has ended. */
  activeIds: () => Promise<string[]>;
  onAction: (listener: TapListener) => void;
  /** For a system that opens the app at no particular address when an activity is tapped. */
  onOpen?: (listener: (runId: string) => void) => void;
  /** For a system that wakes the app when an activity goes stale. */
  onStale?: (listener: () => Promise<void>) => void;
};
