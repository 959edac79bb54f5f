import {
  byId,
  type LockScreenContent,
  lockScreenContent,
  type LockScreenTrack,
  lookUp,
  type Run,
  type RunAlert,
  type StepButton,
  trackOf,
} from '@meanwhile/core';
import { t } from '../i18n';
import { formatLastingMoment } from '../i18n/time';
import type { LockScreenFace, LockScreenLine, LockScreenView } from '../services/lock-screen';

const MAX_LINES = 3;

/** More wouldn't fit on a line, and iOS takes only 4 KB for a whole activity. */
const MAX_NAME_CHARS = 40;

/** A live run in words, as it is now and as it will be after its next change. */
export function lockScreenView(run: Run, now: number): LockScreenView | undefined {
  const content = lockScreenContent(run, now);
  if (!content) return undefined;
  const { runId, next } = content;
  const current = currentFace(content);
  const stale = next && { at: next.at, face: staleFace(run, current, next) };
  return { runId, current, stale };
}

function currentFace(content: LockScreenContent): LockScreenFace {
  const { state, at, tracks, nextManualStep, button } = content;
  const { fromAt, untilAt, share } = content.progress;
  const phase = state === 'running' && tracks.some(needsTap) ? 'waiting' : state;
  const time = formatLastingMoment(state === 'scheduled' ? fromAt : untilAt, at);
  const isOnTheClock = phase === 'running' || phase === 'scheduled';
  const nextManual = button?.kind === 'start' ? undefined : nextManualStep;
  return {
    title: clip(content.title),
    summary: t(`handsFree.lockScreen.summary.${phase}`, { time }),
    progress: { share: wholePercent(share), timer: isOnTheClock ? { fromAt, untilAt } : undefined },
    lines: tracks.map((track) => trackLine(track, phase, at)),
    footer: nextManual && t('handsFree.lockScreen.nextManual', { step: clip(nextManual.stepName) }),
    button: labelled(button),
  };
}

function trackLine(
  track: LockScreenTrack,
  phase: LockScreenContent['state'] | 'waiting',
  now: number
): LockScreenLine {
  const { color, stepName, interval } = track;
  // While the run waits for a tap, later times slide, and the lock screen can't follow them.
  const unpaused = phase === 'waiting' && track.state === 'upNext' ? 'later' : track.state;
  const state = phase === 'paused' ? phase : unpaused;
  const time = formatLastingMoment(interval.untilAt, now);
  return {
    color,
    stepName: clip(stepName),
    status: t(`handsFree.lockScreen.line.${state}`, { time }),
    needsTap: phase === 'waiting' && needsTap(track),
    timer: state === 'running' || state === 'upNext' ? interval : undefined,
  };
}

/** It may be up for hours, so it has no countdown and says only what stays true without a tap. */
function staleFace(run: Run, current: LockScreenFace, next: RunAlert): LockScreenFace {
  const { at, events, finishesRun } = next;
  const time = formatLastingMoment(at, at);
  const steps = byId(run.schedule.steps);
  const eventLines = events.slice(0, MAX_LINES).map(({ kind, stepId, stepName }) => ({
    color: trackOf(run.schedule, lookUp(steps, stepId)).color,
    stepName: clip(stepName),
    status: t(`handsFree.lockScreen.event.${kind}`, { time }),
    needsTap: kind !== 'starts' && kind !== 'ends',
    timer: undefined,
  }));
  const stillWaiting = current.lines.filter(
    (line) => line.needsTap && !eventLines.some(({ stepName }) => stepName === line.stepName)
  );
  const buttonLasts = !events.some(({ stepId }) => stepId === current.button?.stepId);
  return {
    title: current.title,
    summary: t(`handsFree.lockScreen.summary.${finishesRun ? 'finished' : 'stale'}`, { time }),
    progress: { share: shareAt(current.progress, at), timer: undefined },
    lines: [...eventLines, ...stillWaiting]
      .sort((a, b) => Number(b.needsTap) - Number(a.needsTap))
      .slice(0, MAX_LINES),
    footer: finishesRun ? undefined : t('handsFree.lockScreen.openForLatest'),
    button: labelled(next.button) ?? (buttonLasts ? current.button : undefined),
  };
}

function needsTap({ state }: LockScreenTrack): boolean {
  return state === 'overdue' || state === 'ready';
}

function labelled(button: StepButton | undefined): LockScreenFace['button'] {
  if (!button) return undefined;
  return { ...button, stepName: clip(button.stepName), label: t(`run.action.${button.kind}`) };
}

function shareAt({ share, timer }: LockScreenFace['progress'], at: number): number {
  if (!timer) return share;
  if (at >= timer.untilAt) return 1;
  return wholePercent((at - timer.fromAt) / (timer.untilAt - timer.fromAt));
}

function wholePercent(share: number): number {
  return Math.round(share * 100) / 100;
}

function clip(name: string): string {
  const characters = Array.from(name);
  if (characters.length <= MAX_NAME_CHARS) return name;
  return `${characters.slice(0, MAX_NAME_CHARS - 1).join('')}…`;
}
