import { type KeptTap, requireStepTaps } from '../../modules/step-taps';
import type { TapListener } from '../services/step-tap';
import { tapOn } from './tap-target';

/** Hands over the taps that iOS has kept, and each new one. A tap is forgotten only once stored. */
export function followKeptTaps(source: KeptTap['source'], listener: TapListener): void {
  const stepTaps = requireStepTaps();

  async function deliver(kept: KeptTap): Promise<void> {
    if (kept.source !== source) return;
    const tap = tapOn(kept.target, kept.at);
    if (!tap || (await listener(tap))) await stepTaps.forget(kept.id);
  }

  stepTaps.addListener('onTap', (kept) => void deliver(kept));
  for (const kept of stepTaps.kept()) void deliver(kept);
}
