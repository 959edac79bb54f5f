import { z } from 'zod';
import type { Runs } from '../runtime/runs';
import type { StepTap } from '../services/step-tap';
import type { Disk } from '../storage/disk';
import { createSingleRecord } from '../storage/single-record';

const tapShape = z.object({
  kind: z.enum(['start', 'done']),
  runId: z.string(),
  stepId: z.string(),
  at: z.number(),
});

const HELD_TAPS = { name: 'held-taps', format: 1, shape: z.object({ taps: z.array(tapShape) }) };

/** Taps made outside the app. Those for a hidden run are stored until its owner signs in again. */
export type TapInbox = {
  load: () => Promise<void>;
  add: (tap: StepTap) => void;
  apply: () => void;
};

type Parts = { disk: Disk; runs: Runs; isHidden: (runId: string) => boolean };

export function createTapInbox({ disk, runs, isHidden }: Parts): TapInbox {
  const held = createSingleRecord(disk, HELD_TAPS, { taps: [] });
  const arrived: StepTap[] = [];

  function apply(): void {
    // Oldest first, because a Done is legal only after its Start.
    const taps = [...held.getState().taps, ...arrived.splice(0)].sort((a, b) => a.at - b.at);
    if (taps.length === 0) return;
    for (const { runId, ...action } of taps) runs.act(runId, action);
    void held.change({ taps: taps.filter(({ runId }) => isHidden(runId)) });
  }

  return { load: held.load, add: (tap) => void arrived.push(tap), apply };
}
