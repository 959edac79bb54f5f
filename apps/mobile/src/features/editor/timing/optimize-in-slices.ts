import { optimizeSchedule, type Schedule } from '@meanwhile/core';

const TRIES = 5000;
const SEED = 1;
const MOST_MS = 3000;
/** How long the search keeps the thread before the screen gets a turn. */
const SLICE_MS = 12;
/** Redrawing the progress after every slice would take the time that the search needs. */
const PROGRESS_STEPS = 30;

type Watcher = { signal: AbortSignal; onProgress: (share: number) => void };

const nextTurn = (): Promise<void> => new Promise((resolve) => setTimeout(resolve));

/** The best order that three seconds can find, searched for without freezing the screen. */
export async function optimizeInSlices(
  schedule: Schedule,
  { signal, onProgress }: Watcher
): Promise<Schedule> {
  const beganMs = performance.now();
  await nextTurn();
  let sliceBeganMs = performance.now();

  async function keepGoing(triesDone: number): Promise<boolean> {
    const nowMs = performance.now();
    if (nowMs - sliceBeganMs < SLICE_MS) return true;
    const share = Math.max(triesDone / TRIES, (nowMs - beganMs) / MOST_MS);
    onProgress(Math.floor(share * PROGRESS_STEPS) / PROGRESS_STEPS);
    await nextTurn();
    sliceBeganMs = performance.now();
    return share < 1 && !signal.aborted;
  }

  return optimizeSchedule(schedule, { tries: TRIES, seed: SEED, keepGoing });
}
