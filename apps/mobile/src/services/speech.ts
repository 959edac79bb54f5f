/** `unavailable` means that the device can't recognise English without sending audio away. */
export type VoiceRefusal = 'denied' | 'unavailable';

export type Listening = {
  /** Words that are likely to be said. */
  hints: string[];
  /** A transcript repeats all that was said since the last final one. */
  onResult: (transcript: string, isFinal: boolean) => void;
  /** The recognizer has stopped by itself. */
  onEnd: (refusal?: VoiceRefusal) => void;
};

/** Hearing and speaking. No audio leaves the device. */
export type Speech = {
  /** Comes before `listen`, and asks for permission if need be. */
  prepare: () => Promise<'ready' | VoiceRefusal>;
  /** Returns the way to stop, after which nothing more is reported. */
  listen: (listening: Listening) => () => void;
  /** Resolves once the words are over, spoken or not. */
  speak: (text: string) => Promise<void>;
};
