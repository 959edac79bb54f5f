import { lookUp, planSchedule, timesByStepId } from '@meanwhile/core';
import { loadEntries } from '../src/catalog/load-entries';
import { builtInGenerator } from '../src/generation/built-in-generator';
import { generateSchedule } from '../src/generation/generate-schedule';

export const builtIn = builtInGenerator(loadEntries());

/** The built-in generator's reply to a prompt, with its plan in minutes. */
export async function draftOf(prompt: string) {
  const reply = await generateSchedule(builtIn, { prompt });
  const plan = planSchedule(reply.schedule);
  const times = timesByStepId(plan.steps);
  const steps = reply.schedule.steps.map((planned) => {
    const { startSec, endSec } = lookUp(times, planned.id);
    return { ...planned, start: startSec / 60, end: endSec / 60 };
  });

  function step(words: string) {
    const found = steps.find(({ name }) => name.includes(words));
    if (!found) throw new Error(`No step has "${words}" in its name`);
    return found;
  }

  return {
    ...reply,
    step,
    minutes: plan.totalSec / 60,
    tracks: reply.schedule.tracks.map(({ name }) => name),
    names: steps.map(({ name }) => name),
    /** "Boil 0-10, Drain 10-11" */
    timeline: steps.map(({ name, start, end }) => `${name} ${start}-${end}`).join(', '),
  };
}
