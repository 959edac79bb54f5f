import { lookUp } from '../schedule';
import { hold, isHeld, type LiveStep, toLiveSteps } from './live-step';
import { type Claim, ResourceQueue } from './resource-queue';
import { type Run, SECOND_MS } from './schema';

type Alarm = { timerMs: number; live: LiveStep };

const isWaiting = (claim: Claim): boolean => claim.state === 'waiting';

/**
 * A run being played forward from its start. It jumps from one change to the next, so its cost
 * depends on the number of steps and not on how much time passes.
 */
export class Replay {
  readonly steps: Map<string, LiveStep>;
  readonly queues: Map<string, ResourceQueue>;
  /** Time since the start, without pauses. It is negative before the start and stops at the end. */
  timerMs = -Infinity;
  /** The instant that `timerMs` counts from. A pause moves it later. */
  originAt: number;
  state: 'running' | 'paused' | 'finished' | 'abandoned' = 'running';
  private stepsLeft: number;
  private assumesTaps = false;
  /** Latest first. */
  private readonly alarms: Alarm[] = [];

  constructor(run: Run) {
    this.originAt = run.startedAt;
    this.steps = toLiveSteps(run);
    this.stepsLeft = this.steps.size;
    this.queues = new Map(run.schedule.resources.map((each) => [each.id, new ResourceQueue(each)]));
    for (const live of this.steps.values()) {
      for (const claim of live.claims) this.queueOf(claim).waiting.push(claim);
      if (live.openDependencies === 0) this.setAlarm(live, 0);
    }
    for (const queue of this.queues.values()) queue.grantTurns();
    if (this.stepsLeft === 0) {
      this.timerMs = 0;
      this.state = 'finished';
    }
  }

  get at(): number {
    return this.originAt + this.timerMs;
  }

  get hasEnded(): boolean {
    return this.state === 'finished' || this.state === 'abandoned';
  }

  queueOf(claim: Claim): ResourceQueue {
    return lookUp(this.queues, claim.resourceId);
  }

  advanceTo(at: number): void {
    const targetMs = Math.max(at - this.originAt, this.timerMs);
    this.ringAlarmsUntil(targetMs);
    if (this.state === 'running') this.timerMs = targetMs;
    if (this.state === 'paused') this.originAt += targetMs - this.timerMs;
  }

  /** Plays everything that will happen if nobody taps again. */
  playWithoutTaps(): void {
    this.ringAlarmsUntil(Infinity);
  }

  /** Plays to the end, as if the run went on now and every tap came as soon as it was due. */
  playWithTapsOnTime(): void {
    if (this.state === 'finished') return;
    this.state = 'running';
    this.assumesTaps = true;
    for (const live of this.steps.values()) this.review(live);
    this.ringAlarmsUntil(Infinity);
  }

  /** Whether starting now would cut a lag short or take a resource out of turn. */
  needsForce(live: LiveStep): boolean {
    return live.lagOverMs > this.timerMs || live.claims.some(isWaiting);
  }

  start(live: LiveStep): void {
    const { durationSec, variable, maxSec = Infinity } = live.step;
    live.phase = 'running';
    live.startMs = this.timerMs;
    live.startAt = this.at;
    if (variable) live.maximumMs = this.timerMs + maxSec * SECOND_MS;
    for (const claim of live.claims) this.queueOf(claim).take(claim);
    this.setDue(live, this.timerMs + (live.skipped ? 0 : durationSec * SECOND_MS));

    for (const { to, gapMs } of live.heldSteps) {
      to.openHolds -= 1;
      to.holdOverMs = Math.max(to.holdOverMs, this.timerMs + gapMs);
      this.review(to);
    }
    this.review(live);
  }

  setDue(live: LiveStep, dueMs: number): void {
    live.dueMs = dueMs;
    live.maximumMs = Math.max(live.maximumMs, dueMs);
    this.setAlarm(live, dueMs);
  }

  finish(live: LiveStep): void {
    live.phase = 'over';
    live.endMs = this.timerMs;
    live.endAt = this.at;
    if (!live.skipped) this.countOff();
    this.releaseResources(live);
    this.releaseDependents(live, this.timerMs);
  }

  skip(live: LiveStep): void {
    live.skipped = true;
    this.countOff();
    if (live.phase === 'running') return this.finish(live);
    this.releaseResources(live);
    this.review(live);
  }

  /** Moves the step on if it can move without a tap. Called whenever that may have changed. */
  private review(live: LiveStep): void {
    if (live.phase === 'running') {
      const endsItself = !live.step.variable || live.skipped || this.assumesTaps;
      if (endsItself && live.dueMs <= this.timerMs) this.finish(live);
    } else if (live.phase === 'unstarted' && live.openDependencies === 0) {
      this.reviewReady(live);
    }
  }

  private reviewReady(live: LiveStep): void {
    const notBeforeMs = Math.max(live.lagOverMs, live.holdOverMs);
    if (live.openHolds > 0 || notBeforeMs > this.timerMs) {
      if (live.openHolds === 0) this.setAlarm(live, notBeforeMs);
      if (live.skipped) this.handOnWaits(live);
    } else if (!live.claims.some(isWaiting)) {
      const startsItself = !live.step.manualStart || live.skipped || this.assumesTaps;
      if (startsItself) this.start(live);
      else live.offeredMs ??= this.timerMs;
    }
  }

  /** Gives a skipped step's lag and hold to its dependents, which can then be started early. */
  private handOnWaits(live: LiveStep): void {
    if (isHeld(live, this.timerMs)) for (const link of live.dependents) hold(live, link);
    this.releaseDependents(live, Math.max(live.lagOverMs, this.timerMs));
  }

  private releaseDependents(live: LiveStep, endMs: number): void {
    for (const { to, gapMs } of live.dependents.splice(0)) {
      to.openDependencies -= 1;
      to.lagOverMs = Math.max(to.lagOverMs, endMs + gapMs);
      this.review(to);
    }
  }

  private releaseResources(live: LiveStep): void {
    for (const claim of live.claims.splice(0)) {
      const queue = this.queueOf(claim);
      queue.remove(claim);
      for (const granted of queue.grantTurns()) {
        const next = lookUp(this.steps, granted.step.id);
        // It may have been offered before, and lost its turn to a forced start.
        next.offeredMs = undefined;
        this.review(next);
      }
    }
  }

  private countOff(): void {
    this.stepsLeft -= 1;
    if (this.stepsLeft === 0) this.state = 'finished';
  }

  private setAlarm(live: LiveStep, timerMs: number): void {
    const sooner = this.alarms.findIndex((alarm) => alarm.timerMs <= timerMs);
    this.alarms.splice(sooner < 0 ? this.alarms.length : sooner, 0, { timerMs, live });
  }

  private ringAlarmsUntil(targetMs: number): void {
    while (this.state === 'running') {
      const alarm = this.alarms.at(-1);
      if (!alarm || alarm.timerMs > targetMs) return;
      this.alarms.pop();
      this.timerMs = alarm.timerMs;
      this.review(alarm.live);
    }
  }
}
