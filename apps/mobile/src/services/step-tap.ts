import type { StepButton } from '@meanwhile/core';

/** A tap on an alert's or the lock screen's button, with the time when it was made. */
export type StepTap = Omit<StepButton, 'stepName'> & { at: number };

/**
 * Resolves, to whether the tap is stored, once the next alerts are scheduled. The system must keep
 * the app awake until then.
 */
export type TapListener = (tap: StepTap) => Promise<boolean>;
