import { upcomingAlerts } from '@meanwhile/core';
import { AppState } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { type Alerts, createAlerts } from '../alerts/alerts';
import { type Banner, createBanner } from '../alerts/banner';
import { createTapInbox } from '../alerts/tap-inbox';
import type { Overlays } from '../components/overlays/overlay-store';
import { createCueWriter } from '../features/voice/cues';
import { createVoice, type Voice } from '../features/voice/voice';
import { createActivities } from '../lock-screen/activities';
import type { Services } from '../services';
import type { StepTap } from '../services/step-tap';
import { takeTurns } from '../storage/take-turns';
import type { DataLayer } from './data-layer';
import type { Runs } from './runs';

/** Carries live runs to alerts, the lock screen and the speaker, and taps and words back. */
export type HandsFree = {
  alerts: Alerts;
  banner: Banner;
  voice: Voice;
  /** The run whose alert or activity was tapped, until a screen is there to open it. */
  runToOpen: StoreApi<{ runId?: string }>;
  /** Asks the system afresh what it allows and shows, and puts that right. */
  rebuild: () => Promise<void>;
};

type Parts = DataLayer & {
  services: Services;
  overlays: Overlays;
  runs: Runs;
  loaded: Promise<void>;
};

export function createHandsFree(parts: Parts): HandsFree {
  const { services, disk, preferences, local, account, overlays, runs, loaded } = parts;
  const { notifier, lockScreen, speech } = services;

  // An expired sign-in hides its runs, but the oven is still on: they keep their alerts and taps.
  let hiddenRunIds: string[] = [];
  const isHidden = (runId: string): boolean => hiddenRunIds.includes(runId);
  const isSpared = (runId: string): boolean =>
    isHidden(runId) && preferences.getState().notifyEnabled;

  const alerts = createAlerts(notifier, isSpared);
  const banner = createBanner();
  const activities = createActivities(lockScreen, disk);
  const taps = createTapInbox({ disk, runs, isHidden });
  const voice = createVoice({ speech, runs, overlays });
  const nextCue = createCueWriter(local.runs);
  const runToOpen = createStore<{ runId?: string }>(() => ({}));
  const inTurn = takeTurns();
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function followRuns(): Promise<void> {
    await account.settled();
    const { expired } = account.getState();
    hiddenRunIds = expired ? await local.runIdsOf(expired.id) : [];
    taps.apply();
    runs.catchUp();
    clearTimeout(timer);

    const now = Date.now();
    const live = runs.live();
    const { notifyEnabled, spokenCuesEnabled } = preferences.getState();
    const upcoming = notifyEnabled ? upcomingAlerts(live, now) : [];
    const cue = nextCue(live);
    if (cue && spokenCuesEnabled) void voice.say(cue);
    banner.follow(upcoming, now);
    await alerts.keepPending(upcoming, now);
    await activities.keepShowing(live, now);
  }

  function followRunsSoon(): void {
    // After the screen has answered the tap, and once for a burst of changes.
    clearTimeout(timer);
    timer = setTimeout(() => void inTurn(followRuns));
  }

  function rebuild(): Promise<void> {
    return inTurn(async () => {
      activities.markStale();
      await alerts.recheck();
      await followRuns();
    });
  }

  async function takeTap(tap: StepTap): Promise<boolean> {
    taps.add(tap);
    await inTurn(followRuns);
    await disk.flush();
    return !disk.getState().writeFailed;
  }

  void inTurn(() => Promise.all([loaded, activities.load(), taps.load()]));
  void rebuild();

  for (const source of [notifier, lockScreen]) {
    source.onAction(takeTap);
    source.onOpen?.((runId) => runToOpen.setState({ runId }));
  }
  lockScreen.onStale?.(rebuild);
  local.runs.subscribe(followRunsSoon);
  preferences.subscribe(followRunsSoon);
  account.subscribe(() => void rebuild());
  AppState.addEventListener('change', () => void rebuild());

  return { alerts, banner, voice, runToOpen, rebuild };
}
