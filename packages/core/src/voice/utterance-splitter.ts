import { spokenWords } from './spoken-words';

/** A silence this long ends an utterance. */
export const UTTERANCE_PAUSE_MS = 900;

/** How long after the app stops speaking its words may still come out of the recognizer. */
const ECHO_MS = 1000;

/**
 * Turns a recognizer's stream of results into whole utterances, each given out once. A result
 * repeats all that was said since the last final one, and iOS marks none final while it keeps
 * listening. Each method that can end an utterance returns it.
 */
export class UtteranceSplitter {
  private givenOut: string[] = [];
  private pending: string[] = [];
  private pendingHoldsCue = false;
  private cueHeardUntilAt = -Infinity;

  heard(transcript: string, { isFinal, at }: { isFinal: boolean; at: number }): string | undefined {
    const words = transcript.split(/\s+/).filter((word) => word !== '');
    if (soundAlike(this.givenOut, words.slice(0, this.givenOut.length))) {
      this.pending = words.slice(this.givenOut.length);
    } else {
      // A final result that follows no new speech only rewords what was given out.
      this.pending = isFinal && this.pending.length === 0 ? [] : words;
      this.givenOut = [];
    }
    if (this.pending.length > 0 && at <= this.cueHeardUntilAt) this.pendingHoldsCue = true;
    return isFinal ? this.stopped() : undefined;
  }

  /** Call when no result has come for `UTTERANCE_PAUSE_MS`. */
  paused(): string | undefined {
    const utterance = this.pendingHoldsCue ? '' : this.pending.join(' ');
    this.givenOut = [...this.givenOut, ...this.pending];
    this.pending = [];
    this.pendingHoldsCue = false;
    return utterance === '' ? undefined : utterance;
  }

  /** Call when the recognizer stops. Its next result starts a new transcript. */
  stopped(): string | undefined {
    const utterance = this.paused();
    this.givenOut = [];
    return utterance;
  }

  /** Call when the app starts to speak, so that it doesn't obey itself. */
  cueStarted(): void {
    this.cueHeardUntilAt = Infinity;
  }

  cueEnded(at: number): void {
    this.cueHeardUntilAt = at + ECHO_MS;
  }
}

function soundAlike(some: string[], others: string[]): boolean {
  return spokenWords(some.join(' ')).join(' ') === spokenWords(others.join(' ')).join(' ');
}
