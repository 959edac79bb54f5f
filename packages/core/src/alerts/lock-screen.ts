import {
  type Run,
  runCards,
  type RunCards,
  runClock,
  runStatus,
  type RunStatus,
  SECOND_MS,
  type StepStatus,
} from '../run';
import { byId, lookUp } from '../schedule';
import { type RunAlert, type StepButton, upcomingAlerts } from './upcoming-alerts';

const MAX_TRACKS = 3;

/** A span that the system can draw as a countdown or a bar while the app is suspended. */
export type TimerInterval = { fromAt: number; untilAt: number };

export type LockScreenTrack = {
  name: string;
  color: string;
  stepName: string;
  state: 'overdue' | 'ready' | 'running' | 'upNext';
  /** Ends when a running step is due, or when any other may start. */
  interval: TimerInterval;
};

export type LockScreenContent = {
  runId: string;
  title: string;
  state: 'scheduled' | 'running' | 'paused';
  /** The instant that this describes. A paused run's timers stand still here. */
  at: number;
  progress: TimerInterval & { share: number };
  /** The current step of up to three tracks, the top card's first. */
  tracks: LockScreenTrack[];
  nextManualStep: { stepName: string; mayStart: boolean; startAt: number } | undefined;
  button: StepButton | undefined;
  /** From this instant `tracks` and `button` may be wrong, and `next` is shown in their place. */
  staleAt: number | undefined;
  next: RunAlert | undefined;
};

/** What the lock screen shows of a run at `now`. Nothing, once the run has ended. */
export function lockScreenContent(run: Run, now: number): LockScreenContent | undefined {
  const status = runStatus(run, now);
  const { state, at, startedAt, pausedSec, endAt } = status;
  if (state === 'finished' || state === 'abandoned') return undefined;

  const cards = runCards(status);
  const manual = cards.ready[0] ?? cards.upNext.find(({ step }) => step.manualStart);
  const [next] = upcomingAlerts([run], now);
  return {
    runId: run.id,
    title: run.schedule.title,
    state,
    at,
    progress: {
      fromAt: startedAt + pausedSec * SECOND_MS,
      untilAt: endAt,
      share: runClock(status, at).progress,
    },
    tracks: currentTracks(run, status, cards),
    nextManualStep: manual && {
      stepName: manual.step.name,
      mayStart: manual.mayStart,
      startAt: manual.startAt,
    },
    button: state === 'running' && cards.top ? topButton(run.id, cards.top) : undefined,
    staleAt: next?.at,
    next,
  };
}

function currentTracks(run: Run, status: RunStatus, cards: RunCards): LockScreenTrack[] {
  const { top, ready, running, upNext } = cards;
  const tracks = byId(run.schedule.tracks);
  const shown = new Map<string, LockScreenTrack>();
  for (const card of top ? [top, ...ready, ...running, ...upNext] : upNext) {
    if (shown.size === MAX_TRACKS) break;
    const { trackId, name: stepName } = card.step;
    if (shown.has(trackId)) continue;
    const { name, color } = lookUp(tracks, trackId);
    const interval = stepInterval(status, card);
    shown.set(trackId, { name, color, stepName, state: trackState(card), interval });
  }
  return [...shown.values()];
}

function trackState({ overdue, mayStart, state }: StepStatus): LockScreenTrack['state'] {
  if (overdue) return 'overdue';
  if (mayStart) return 'ready';
  return state === 'running' ? 'running' : 'upNext';
}

function stepInterval(
  { at }: RunStatus,
  { dueAt, startAt, elapsedSec }: StepStatus
): TimerInterval {
  const untilAt = dueAt ?? startAt;
  return { fromAt: Math.min(at - elapsedSec * SECOND_MS, untilAt), untilAt };
}

function topButton(runId: string, top: StepStatus): StepButton | undefined {
  const { step, mayStart, startedByHand } = top;
  if (!mayStart && !step.variable && !startedByHand) return undefined;
  return { kind: mayStart ? 'start' : 'done', runId, stepId: step.id, stepName: step.name };
}
