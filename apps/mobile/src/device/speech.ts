import { getLocales } from 'expo-localization';
import { speak } from 'expo-speech';
import {
  type ExpoSpeechRecognitionErrorCode,
  ExpoSpeechRecognitionModule as recognizer,
  type ExpoSpeechRecognitionOptions,
} from 'expo-speech-recognition';
import { Platform } from 'react-native';
import { requireSpeechSupport } from '../../modules/speech-support';
import type { Listening, Speech, VoiceRefusal } from '../services/speech';

/** Apple's advice for `contextualStrings`. */
const MAX_HINTS = 100;

/** Android never answers if it has no speech engine, and the microphone ignores all until then. */
const MAX_CUE_MS = 20_000;

const OPTIONS: ExpoSpeechRecognitionOptions = {
  requiresOnDeviceRecognition: true,
  continuous: true,
  interimResults: true,
  maxAlternatives: 1,
  // The library's own choice would stop the user's music, and play cues and alerts very quietly.
  iosCategory: {
    category: 'playAndRecord',
    categoryOptions: ['defaultToSpeaker', 'allowBluetoothA2DP', 'mixWithOthers'],
    mode: 'default',
  },
};

const REFUSALS: Partial<Record<ExpoSpeechRecognitionErrorCode, VoiceRefusal>> = {
  'not-allowed': 'denied',
  'service-not-allowed': 'unavailable',
  'language-not-supported': 'unavailable',
};

export function createDeviceSpeech(): Speech {
  let language: string | undefined;

  return {
    async prepare() {
      language = await onDeviceEnglish();
      if (!language) return 'unavailable';
      if (!(await recognizer.requestPermissionsAsync()).granted) return 'denied';
      if (Platform.OS === 'ios') requireSpeechSupport().allowAlertsWhileRecording();
      return 'ready';
    },

    listen(listening) {
      if (!language) throw new Error('No language is known to be recognised on the device');
      return listenIn(language, listening);
    },

    speak: (text) =>
      new Promise((resolve) => {
        const over = (): void => resolve();
        setTimeout(over, MAX_CUE_MS);
        // The app's own audio session would obey the silent switch.
        const options = { useApplicationAudioSession: false, language: englishTags()[0] };
        speak(text, { ...options, onDone: over, onStopped: over, onError: over });
      }),
  };
}

function listenIn(lang: string, { hints, onResult, onEnd }: Listening): () => void {
  let refusal: VoiceRefusal | undefined;
  const subscriptions = [
    recognizer.addListener('result', ({ results, isFinal }) => {
      onResult(results[0]?.transcript ?? '', isFinal);
    }),
    recognizer.addListener('error', ({ error }) => (refusal = REFUSALS[error])),
    recognizer.addListener('end', () => {
      unsubscribe();
      onEnd(refusal);
    }),
  ];
  const unsubscribe = (): void => subscriptions.forEach((subscription) => subscription.remove());

  recognizer.start({ ...OPTIONS, lang, contextualStrings: hints.slice(0, MAX_HINTS) });
  return () => {
    unsubscribe();
    recognizer.abort();
  };
}

/**
 * `requiresOnDeviceRecognition` is only a wish: for a language that the device lacks, and before
 * Android 13, the library lets the system use its servers. So the language is checked first.
 */
async function onDeviceEnglish(): Promise<string | undefined> {
  if (Platform.OS === 'ios') {
    return englishTags().find((tag) => requireSpeechSupport().recognizesOnDevice(tag));
  }
  const { installedLocales } = await recognizer.getSupportedLocales({});
  const installed = installedLocales.filter(isEnglish);
  return englishTags().find((tag) => installed.includes(tag)) ?? installed[0];
}

/** The user's own kinds of English first. */
function englishTags(): string[] {
  const preferred = getLocales().map(({ languageTag }) => languageTag);
  return [...preferred.filter(isEnglish), 'en-US', 'en-GB'];
}

function isEnglish(languageTag: string): boolean {
  return languageTag.startsWith('en-');
}
