import fc from 'fast-check';
import { anySchedule, newId } from '../../test';
import * as editing from '../editing';
import { byId, dependencyOn, findProblems, type Schedule, type Step } from '../schedule';
import { isSameItem } from './is-same';
import { mergeSchedules } from './merge-schedules';
import { reloadItems } from './reload-items';

const EDITS: ((schedule: Schedule, step: Step, other: Step) => Schedule)[] = [
  (schedule) => ({ ...schedule, title: newId() }),
  (schedule, { id }) => editing.changeStep(schedule, id, { name: newId() }),
  (schedule, { id }) => editing.deleteStep(schedule, id),
  (schedule, { id }, other) => editing.setDependency(schedule, id, dependencyOn(other.id)),
  (schedule, { trackId }) => editing.addStep(schedule, { id: newId(), trackId, name: newId() }),
  (schedule, { trackId }) => editing.changeTrack(schedule, trackId, { name: newId() }),
  (schedule, { trackId }) => editing.moveTrack(schedule, trackId, 'up'),
  (schedule, { trackId }) => editing.deleteTrack(schedule, trackId),
  (schedule, step) => editing.duplicateStep(schedule, { ...step, name: newId() }, newId()),
  (schedule, step) => editing.changeStep(schedule, step.id, { order: -1 - step.order }),
  (schedule, step) => editing.deleteResource(schedule, step.resources[0]?.resourceId ?? ''),
];

const anyEdits = fc.array(fc.tuple(fc.constantFrom(...EDITS), fc.nat(), fc.nat()), {
  maxLength: 5,
});

function afterEdits(base: Schedule, edits) {
  let schedule = base;
  for (const [edit, first, second] of edits) {
    const { steps } = schedule;
    if (steps.length === 0) break;
    schedule = edit(schedule, steps[first % steps.length], steps[second % steps.length]);
  }
  return schedule;
}

const anyVersions = fc.tuple(anySchedule, anyEdits, anyEdits).map(([base, my, their]) => ({
  base,
  mine: afterEdits(base, my),
  theirs: afterEdits(base, their),
}));

const namesIn = ({ title, tracks, steps }: Schedule) =>
  [title, ...[...tracks, ...steps].map(({ name }) => name)].sort();

const newNames = (base: Schedule, edited: Schedule) =>
  namesIn(edited).filter((name) => !namesIn(base).includes(name));

const problemsButCycles = (schedule: Schedule) =>
  findProblems(schedule).filter(({ code }) => code !== 'cycle');

test('a merge holds every name that I wrote', () => {
  fc.assert(
    fc.property(anyVersions, (versions) => {
      const written = newNames(versions.base, versions.mine);

      expect(namesIn(mergeSchedules(versions).schedule)).toEqual(expect.arrayContaining(written));
    })
  );
});

test('a reloaded merge holds every name that they wrote', () => {
  fc.assert(
    fc.property(anyVersions, (versions) => {
      const { schedule, conflicts } = mergeSchedules(versions);
      const reloaded = reloadItems(conflicts, schedule, versions.theirs).schedule;

      const written = newNames(versions.base, versions.theirs);
      expect(namesIn(reloaded)).toEqual(expect.arrayContaining(written));
    })
  );
});

test('neither a merge nor a reload breaks a link or repeats an item', () => {
  fc.assert(
    fc.property(anyVersions, (versions) => {
      const { schedule, conflicts } = mergeSchedules(versions);
      const reloaded = reloadItems(conflicts, schedule, versions.theirs).schedule;

      expect([schedule, reloaded].flatMap(problemsButCycles)).toEqual([]);
    })
  );
});

test('a deleted step comes back only if the other side changed it', () => {
  fc.assert(
    fc.property(anyVersions, ({ base, mine, theirs }) => {
      const merged = byId(mergeSchedules({ base, mine, theirs }).schedule.steps);
      const revived = base.steps.filter(({ id }) => merged.has(id) && !byId(theirs.steps).has(id));

      expect(revived.filter((step) => isSameItem(step, byId(mine.steps).get(step.id)))).toEqual([]);
    })
  );
});

test('both sides would find the same conflicts', () => {
  fc.assert(
    fc.property(anyVersions, ({ base, mine, theirs }) => {
      const conflictIds = (versions) => mergeSchedules(versions).conflicts.map(({ id }) => id);

      expect(new Set(conflictIds({ base, mine, theirs }))).toEqual(
        new Set(conflictIds({ base, mine: theirs, theirs: mine }))
      );
    })
  );
});
