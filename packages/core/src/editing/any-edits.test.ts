import fc from 'fast-check';
import {
  addStep,
  deleteResource,
  deleteStep,
  deleteTrack,
  type Direction,
  duplicateStep,
  moveStep,
  moveTrack,
} from '.';
import { anySchedule, newId } from '../../test';
import { findProblems, type Schedule, type Step } from '../schedule';

type Edit = (schedule: Schedule, step: Step) => Schedule;

const moving =
  (direction: Direction): Edit =>
  (schedule, step) => {
    const moved = moveStep(schedule, step, direction);
    return moved.ok ? moved.schedule : schedule;
  };

const EDITS: Edit[] = [
  moving('up'),
  moving('down'),
  (schedule, { trackId }) => addStep(schedule, { id: newId(), trackId, name: 'New' }),
  (schedule, step) => duplicateStep(schedule, step, newId()),
  (schedule, { id }) => deleteStep(schedule, id),
  (schedule, { trackId }) => moveTrack(schedule, trackId, 'up'),
  (schedule, { trackId }) => deleteTrack(schedule, trackId),
  (schedule, { resources: [use] }) => (use ? deleteResource(schedule, use.resourceId) : schedule),
];

const anyEditedSchedule = fc
  .tuple(anySchedule, fc.array(fc.tuple(fc.constantFrom(...EDITS), fc.nat())))
  .map(([original, edits]) => {
    let schedule = original;
    for (const [edit, pick] of edits) {
      const step = schedule.steps[pick % schedule.steps.length];
      if (step) schedule = edit(schedule, step);
    }
    return schedule;
  });

test('adding, moving, duplicating and deleting never make a valid schedule invalid', () => {
  fc.assert(
    fc.property(anyEditedSchedule, (schedule) => {
      expect(findProblems(schedule)).toEqual([]);
    }),
    { numRuns: 300 }
  );
});

test('no edit gives two steps the same order', () => {
  fc.assert(
    fc.property(anyEditedSchedule, ({ steps }) => {
      expect(new Set(steps.map((step) => step.order)).size).toBe(steps.length);
    })
  );
});
