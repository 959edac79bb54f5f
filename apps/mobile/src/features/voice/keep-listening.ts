import type { Listening, Speech, VoiceRefusal } from '../../services/speech';

const RESTART_MS = 300;

/** A recognizer that stops this soon after starting, this often in a row, won't recover. */
const FALSE_START_MS = 2000;
const MAX_FALSE_STARTS = 3;

type Options = Pick<Listening, 'hints' | 'onResult'> & {
  /** The recognizer has stopped, so its next result begins a new transcript. */
  onBreak: () => void;
  onGiveUp: (refusal?: VoiceRefusal) => void;
};

/** Listens, and restarts the recognizer whenever it stops by itself. Returns the way to stop. */
export function keepListening(speech: Speech, options: Options): () => void {
  const { hints, onResult, onBreak, onGiveUp } = options;
  let stop: () => void;
  let startedAt = 0;
  let falseStarts = 0;

  function start(): void {
    startedAt = Date.now();
    stop = speech.listen({ hints, onResult, onEnd });
  }

  function onEnd(refusal?: VoiceRefusal): void {
    const restart = setTimeout(start, RESTART_MS);
    stop = () => clearTimeout(restart);
    falseStarts = Date.now() - startedAt < FALSE_START_MS ? falseStarts + 1 : 0;
    onBreak();
    if (!refusal && falseStarts < MAX_FALSE_STARTS) return;
    stop();
    onGiveUp(refusal);
  }

  start();
  return () => stop();
}
