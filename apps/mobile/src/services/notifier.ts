import type { StepButton } from '@meanwhile/core';
import type { TapListener } from './step-tap';

/** What the system lets alerts do. `silent` ones make no sound, and `inexact` ones may be late. */
export type AlertAccess = 'granted' | 'silent' | 'inexact' | 'unasked' | 'denied';

export type AlertDetails = { id: string; runId: string; button: StepButton | undefined };

export type PendingAlert = { id: string; runId: string; at: number };

/** Local notifications, which the system delivers whether or not the app is running. */
export type Notifier = {
  /** Replaces a pending alert with the same id. */
  schedule: (at: number, title: string, body: string, details: AlertDetails) => Promise<void>;
  cancel: (id: string) => Promise<void>;
  pending: () => Promise<PendingAlert[]>;
  /** Clears away all but the latest few of the alerts that have been delivered. */
  dismissOld: () => Promise<void>;
  access: () => Promise<AlertAccess>;
  /** Shows the system's prompt, or else the page of its settings that lifts this limit. */
  requestAccess: (present: AlertAccess) => Promise<void>;
  onAction: (listener: TapListener) => void;
  /** Reports a tap on an alert itself, including the one that launched the app. */
  onOpen: (listener: (runId: string) => void) => void;
};
