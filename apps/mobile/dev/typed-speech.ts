import type { Listening, Speech, VoiceRefusal } from '../src/services/speech';

export type TypedSpeech = Speech & {
  /** What `prepare` answers. */
  readiness: 'ready' | VoiceRefusal;
  /** Every cue, in order. */
  spoken: string[];
  isListening: () => boolean;
  /** Hands the app a result, as a recognizer would. */
  hear: (transcript: string, options?: { isFinal: boolean }) => void;
  stopByItself: (refusal?: VoiceRefusal) => void;
};

/** Speech as text in both directions. It opens no microphone. */
export function createTypedSpeech(): TypedSpeech {
  let listening: Listening | undefined;

  const speech: TypedSpeech = {
    readiness: 'ready',
    spoken: [],
    isListening: () => listening !== undefined,
    hear: (transcript, { isFinal } = { isFinal: true }) => listening?.onResult(transcript, isFinal),
    stopByItself(refusal) {
      const stopped = listening;
      listening = undefined;
      stopped?.onEnd(refusal);
    },

    prepare: async () => speech.readiness,
    listen(handlers) {
      listening = handlers;
      return () => (listening = undefined);
    },
    async speak(text) {
      speech.spoken.push(text);
    },
  };
  return speech;
}
