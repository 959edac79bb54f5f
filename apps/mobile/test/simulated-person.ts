import {
  addStep,
  changeStep,
  type Conflict,
  deleteStep,
  dependencyOn,
  findCycle,
  type Schedule,
  type Step,
} from '@meanwhile/core';
import { newId } from '@meanwhile/core/test';
import { pickFrom, type Random } from '../../../packages/core/src/planning/optimize/random';
import { syncStateOf } from '../src/sync/sync-state';
import type { TestDevice } from './test-device';

/** Every edit leaves a mark of its own in some notes. Only a person's word may take one away. */
export type Ledger = { written: string[]; givenUp: Set<string>; seen: Set<string> };

const marksOf = (item?: { notes?: string }) => item?.notes?.split(' ') ?? [];

export const marksIn = (schedule: Schedule) => [schedule, ...schedule.steps].flatMap(marksOf);

const contestedMarks = (schedule: Schedule, conflicts: Conflict[]) =>
  conflicts.flatMap(({ part, id }) =>
    marksOf(part === 'header' ? schedule : schedule.steps.find((step) => step.id === id))
  );

/** Someone who edits at random as the Editor would, and answers sync's questions by a coin. */
export function simulatePerson(device: TestDevice, random: Random, ledger: Ledger) {
  const giveUp = (marks: string[]) => marks.forEach((mark) => ledger.givenUp.add(mark));

  function marked(item?: { notes?: string }) {
    const mark = `#${ledger.written.length}`;
    ledger.written.push(mark);
    return [...marksOf(item), mark].join(' ');
  }

  function changed(schedule: Schedule): Schedule {
    const step = pickFrom(schedule.steps, random);
    const dice = random(20);
    if (dice === 0) return { ...schedule, notes: marked(schedule) };
    if (dice === 1) return replaced(schedule, step);
    if (dice < 5) return relinked(schedule);
    return changeStep(schedule, step.id, { notes: marked(step) });
  }

  function replaced(schedule: Schedule, step: Step): Schedule {
    giveUp(marksOf(step));
    const newStep = { id: newId(), trackId: step.trackId, name: 'Stir', notes: marked() };
    return addStep(deleteStep(schedule, step.id), newStep);
  }

  // Among few steps, so that two people's links often make a cycle.
  function relinked(schedule: Schedule): Schedule {
    const few = schedule.steps.slice(0, 4);
    const step = pickFrom(few, random);
    const dependencies = [dependencyOn(pickFrom(few, random).id)];
    return withoutCycles(changeStep(schedule, step.id, { notes: marked(step), dependencies }));
  }

  async function saveDrafts() {
    const { library, local } = device;
    for (const { schedule, base } of local.drafts.all()) {
      await Promise.all([library.save(schedule, base), local.drafts.remove(schedule.id)]);
    }
  }

  async function edit(scheduleId: string) {
    const { drafts, schedules } = device.local;
    const { schedule: saved } = schedules.get(scheduleId)!;
    const { schedule, base } = drafts.get(scheduleId) ?? { schedule: saved, base: saved };
    await drafts.put(scheduleId, { schedule: changed(schedule), base });
    if (random(3) > 0) await saveDrafts();
  }

  async function answer(scheduleId: string) {
    const saved = device.local.schedules.get(scheduleId)!;
    const state = syncStateOf(saved);
    if (state === 'needsFixing') {
      ledger.seen.add('a cycle');
      await device.library.save(withoutCycles(saved.schedule));
    }
    if (state === 'conflict') {
      const { base, conflicts } = saved.queued!;
      const mine = contestedMarks(saved.schedule, conflicts);
      const theirs = contestedMarks(base!, conflicts);
      const keep = pickFrom(['mine', 'theirs'] as const, random);
      const [kept, dropped] = keep === 'mine' ? [mine, theirs] : [theirs, mine];
      giveUp(dropped.filter((mark) => !kept.includes(mark)));
      ledger.seen.add(`keeping ${keep}`);
      await device.library.settleConflicts(scheduleId, keep);
    }
  }

  return { edit, answer, saveDrafts };
}

function withoutCycles(schedule: Schedule): Schedule {
  const [step] = findCycle(schedule.steps);
  return step ? withoutCycles(changeStep(schedule, step.id, { dependencies: [] })) : schedule;
}
