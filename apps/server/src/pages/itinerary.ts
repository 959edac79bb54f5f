import {
  type Anchor,
  byId,
  DAY_SEC,
  formatLength,
  inOrder,
  lookUp,
  type Plan,
  planSchedule,
  type Resource,
  type Schedule,
  SECOND_MS,
  type Step,
  timesByStepId,
  type Track,
} from '@meanwhile/core';

type Moment = { time: string; day?: string };
type Row = Moment & { name: string; notes?: string; track: Track; details: string };
type Lane = { track: Track; bars: { leftPercent: number; widthPercent: number }[] };

/** A schedule in the words and measures that its web page shows. */
export type Itinerary = Pick<Schedule, 'title' | 'notes'> & {
  summary: string;
  lanes: Lane[];
  rows: Row[];
  start: Moment;
  end: Moment;
};

export function itineraryOf(schedule: Schedule): Itinerary {
  const plan = planSchedule(schedule);
  const times = timesByStepId(plan.steps);
  const tracks = byId(schedule.tracks);
  const resources = byId(schedule.resources);
  const startSecOf = (step: Step): number => lookUp(times, step.id).startSec;
  const momentAt = (offsetSec: number): Moment =>
    schedule.anchor ? clockTime(schedule.anchor, plan, offsetSec) : elapsedTime(offsetSec);

  const rows = inOrder(schedule.steps)
    .sort((a, b) => startSecOf(a) - startSecOf(b))
    .map((step) => ({
      ...momentAt(startSecOf(step)),
      name: step.name,
      notes: step.notes,
      track: lookUp(tracks, step.trackId),
      details: detailsOf(step, resources),
    }));

  return {
    title: schedule.title,
    notes: schedule.notes,
    summary: summaryOf(schedule, plan),
    lanes: lanesOf(schedule, plan),
    rows,
    start: momentAt(0),
    end: momentAt(plan.totalSec),
  };
}

function elapsedTime(offsetSec: number): Moment {
  return { time: offsetSec === 0 ? 'Start' : `+${formatLength(offsetSec)}` };
}

// The page knows neither the date nor the reader's zone, so it counts from a midnight in UTC.
function clockTime(anchor: Anchor, { totalSec }: Plan, offsetSec: number): Moment {
  const anchorSec = Date.parse(`1970-01-01T${anchor.time}Z`) / SECOND_MS;
  const startSec = anchor.kind === 'start' ? anchorSec : anchorSec - totalSec;
  const dayAt = (sec: number): number =>
    Math.floor((startSec + sec) / DAY_SEC) - Math.floor(startSec / DAY_SEC) + 1;

  const withSeconds = new Date((startSec + offsetSec) * SECOND_MS).toISOString().slice(11, 19);
  const time = withSeconds.replace(/:00$/, '');
  return dayAt(totalSec) > 1 ? { time, day: `Day ${dayAt(offsetSec)}` } : { time };
}

function summaryOf({ steps, anchor }: Schedule, { totalSec }: Plan): string {
  const parts = [formatLength(totalSec), steps.length === 1 ? '1 step' : `${steps.length} steps`];
  if (anchor) parts.push(`${anchor.kind === 'start' ? 'Starts' : 'Ready'} at ${anchor.time}`);
  return parts.join(' · ');
}

function detailsOf(step: Step, resources: Map<string, Resource>): string {
  const uses = step.resources.map(({ resourceId, amount, setting }) => {
    const { name } = lookUp(resources, resourceId);
    const counted = amount > 1 ? `${name} × ${amount}` : name;
    return setting ? `${counted} at ${setting}` : counted;
  });
  return [lengthInWords(step), ...uses].join(' · ');
}

function lengthInWords({ durationSec, variable, minSec, maxSec }: Step): string {
  if (!variable) return durationSec === 0 ? 'Milestone' : formatLength(durationSec);
  if (minSec && maxSec) return `${formatLength(minSec)} to ${formatLength(maxSec)}`;
  const estimate = `About ${formatLength(durationSec)}`;
  if (minSec) return `${estimate}, at least ${formatLength(minSec)}`;
  return maxSec ? `${estimate}, at most ${formatLength(maxSec)}` : estimate;
}

function lanesOf({ tracks, steps }: Schedule, plan: Plan): Lane[] {
  if (plan.totalSec === 0) return [];
  const times = timesByStepId(plan.steps);
  const percent = (sec: number): number => (100 * sec) / plan.totalSec;

  return inOrder(tracks).map((track) => ({
    track,
    bars: steps
      .filter((step) => step.trackId === track.id)
      .map((step) => {
        const { startSec, endSec } = lookUp(times, step.id);
        return { leftPercent: percent(startSec), widthPercent: percent(endSec - startSec) };
      }),
  }));
}
