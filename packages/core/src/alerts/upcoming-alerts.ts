import { comingEvents, type Run, SECOND_MS, STEP_EVENT_KINDS, type StepEvent } from '../run';

/** iOS keeps only an app's 64 soonest notifications. */
export const MAX_PENDING_ALERTS = 60;

/** A button outside the app. With the time of its tap added, it is an action for `applyAction`. */
export type StepButton = {
  kind: 'start' | 'done';
  runId: string;
  stepId: string;
  stepName: string;
};

export type RunAlert = {
  /** Equal for two alerts only if they come at the same time and say the same. */
  key: string;
  at: number;
  runId: string;
  title: string;
  /** Everything that happens then, most pressing first. Never empty. */
  events: StepEvent[];
  startsRun: boolean;
  finishesRun: boolean;
  button: StepButton | undefined;
  /** Later alerts didn't fit, so this one should ask the user to open the app. */
  moreFollow: boolean;
};

type EventGroup = { at: number; events: StepEvent[] };

/** The alerts to have pending for these runs: those that need no further tap, soonest first. */
export function upcomingAlerts(runs: readonly Run[], now: number): RunAlert[] {
  const alerts = runs.flatMap((run) => runAlerts(run, now)).sort((a, b) => a.at - b.at);
  const last = alerts[MAX_PENDING_ALERTS - 1];
  if (!last || alerts.length === MAX_PENDING_ALERTS) return alerts;
  return [
    ...alerts.slice(0, MAX_PENDING_ALERTS - 1),
    { ...last, key: `${last.key}/more`, moreFollow: true },
  ];
}

function runAlerts(run: Run, now: number): RunAlert[] {
  const coming = comingEvents(run, now);
  return simultaneous(coming.events).map(({ at, events }) => {
    const finishesRun = at === coming.finishAt;
    const content = events.map(({ kind, stepId }) => `${kind}:${stepId}`).join('/');
    return {
      key: `${run.id}/${at}/${content}${finishesRun ? '/finish' : ''}`,
      at,
      runId: run.id,
      title: run.schedule.title,
      events,
      startsRun: at === run.startedAt,
      finishesRun,
      button: events[0] && buttonFor(run.id, events[0]),
      moreFollow: false,
    };
  });
}

/** Groups the events of each second, at the time of its last, so that all of them are true then. */
function simultaneous(soonestFirst: StepEvent[]): EventGroup[] {
  const groups: EventGroup[] = [];
  for (const event of soonestFirst) {
    const group = groups.at(-1);
    if (group && Math.floor(group.at / SECOND_MS) === Math.floor(event.at / SECOND_MS)) {
      group.at = event.at;
      group.events.push(event);
    } else {
      groups.push({ at: event.at, events: [event] });
    }
  }
  for (const { events } of groups) {
    events.sort((a, b) => STEP_EVENT_KINDS.indexOf(a.kind) - STEP_EVENT_KINDS.indexOf(b.kind));
  }
  return groups;
}

function buttonFor(runId: string, { kind, stepId, stepName }: StepEvent): StepButton | undefined {
  if (kind === 'starts' || kind === 'ends') return undefined;
  return { kind: kind === 'ready' ? 'start' : 'done', runId, stepId, stepName };
}
