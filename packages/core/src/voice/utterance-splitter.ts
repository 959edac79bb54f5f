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
    const repeated = repeatedWordCount(this.givenOut, words);
    if (repeated !== undefined) {
      this.givenOut = words.slice(0, repeated);
      this.pending = words.slice(repeated);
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

/**
 * How many of the words repeat what was given out. A recognizer rewords, joins and splits earlier
 * words as it hears more, so this looks only for the last of them, near its old place.
 */
function repeatedWordCount(givenOut: string[], words: string[]): number | undefined {
  if (givenOut.length === 0) return 0;
  const lastSound = soundOf(givenOut.at(-1));
  return [0, -1, 1, -2, 2]
    .map((shift) => givenOut.length + shift)
    .find((count) => count > 0 && soundOf(words[count - 1]) === lastSound);
}

function soundOf(word = ''): string {
  return spokenWords(word).join(' ');
}
