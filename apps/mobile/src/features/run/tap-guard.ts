const DOUBLE_TAP_MS = 500;

/** Whether a tap counts. Quick taps that share a `repeatKey` all do. */
export type TapGuard = (repeatKey?: string) => boolean;

/** A tap often puts another button under the finger, so the second of a double tap is dropped. */
export function createTapGuard(): TapGuard {
  let last: { ms: number; repeatKey?: string } = { ms: -Infinity };
  return (repeatKey) => {
    const ms = performance.now();
    const repeats = repeatKey !== undefined && repeatKey === last.repeatKey;
    if (!repeats && ms - last.ms < DOUBLE_TAP_MS) return false;
    last = { ms, repeatKey };
    return true;
  };
}
