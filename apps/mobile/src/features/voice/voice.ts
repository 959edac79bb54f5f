import { type Run, UTTERANCE_PAUSE_MS, UtteranceSplitter } from '@meanwhile/core';
import { AppState } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Overlays } from '../../components/overlays/overlay-store';
import type { Runs } from '../../runtime/runs';
import type { Speech, VoiceRefusal } from '../../services/speech';
import { takeTurns } from '../../storage/take-turns';
import { explainSilence } from './explain-silence';
import { keepListening } from './keep-listening';
import { type Heard, type Moment, obey } from './obey';

const COMMAND_WORDS = ['start', 'done', 'skip', 'next', 'pause', 'resume', 'undo'];

type VoiceState = {
  /** The run that the microphone is on for. */
  runId?: string;
  heard?: Heard;
};

/** The microphone and the speaker, together so that the app never obeys itself. */
export type Voice = StoreApi<VoiceState> & {
  turnOn: (runId: string) => Promise<void>;
  turnOff: () => void;
  say: (cue: string) => Promise<void>;
};

type Parts = { speech: Speech; runs: Runs; overlays: Overlays };

export function createVoice({ speech, runs, overlays }: Parts): Voice {
  const store = createStore<VoiceState>(() => ({}));
  const splitter = new UtteranceSplitter();
  const inTurn = takeTurns();
  let isPrepared = false;
  let stopListening: (() => void) | undefined;
  let pauseTimer: ReturnType<typeof setTimeout> | undefined;
  let spoken: Moment | undefined;

  const liveRun = (): Run | undefined =>
    runs.live().find(({ id }) => id === store.getState().runId);

  function onResult(transcript: string, isFinal: boolean): void {
    const run = liveRun();
    const at = Date.now();
    spoken ??= run && { run, at };
    const utterance = splitter.heard(transcript, { isFinal, at });
    clearTimeout(pauseTimer);
    if (isFinal) endUtterance(utterance);
    else pauseTimer = setTimeout(() => endUtterance(splitter.paused()), UTTERANCE_PAUSE_MS);
  }

  function endUtterance(words?: string): void {
    if (words !== undefined && spoken) store.setState({ heard: obey(words, spoken, runs) });
    clearTimeout(pauseTimer);
    spoken = undefined;
  }

  function listen(): void {
    const run = liveRun();
    if (!run || !isPrepared || stopListening) return;
    stopListening = keepListening(speech, {
      hints: [...new Set([...COMMAND_WORDS, ...run.schedule.steps.map(({ name }) => name)])],
      onResult,
      onBreak: () => endUtterance(splitter.stopped()),
      onGiveUp: giveUp,
    });
  }

  function rest(): void {
    stopListening?.();
    stopListening = undefined;
    splitter.stopped();
    endUtterance();
  }

  function turnOff(): void {
    rest();
    isPrepared = false;
    store.setState({ runId: undefined, heard: undefined });
  }

  function giveUp(refusal?: VoiceRefusal): void {
    turnOff();
    void explainSilence(overlays, refusal);
  }

  async function turnOn(runId: string): Promise<void> {
    store.setState({ runId });
    const answer = await speech.prepare().catch(() => 'unavailable' as const);
    if (store.getState().runId !== runId) return;
    if (answer !== 'ready') return giveUp(answer);
    isPrepared = true;
    listen();
  }

  async function say(cue: string): Promise<void> {
    if (AppState.currentState === 'background') return;
    splitter.cueStarted();
    await speech.speak(cue);
    splitter.cueEnded(Date.now());
  }

  // The system takes the microphone from an app that is out of sight.
  AppState.addEventListener('change', (state) => (state === 'background' ? rest() : listen()));

  return { ...store, turnOn, turnOff, say: (cue) => inTurn(() => say(cue)) };
}
