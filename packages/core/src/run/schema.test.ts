import { atMinute, buildRun, newId } from '../../test';
import { runSchema } from './schema';

const run = buildRun({ Boil: { minutes: 8 }, Drain: { minutes: 2, after: ['Boil'] } });
const [first, second] = run.turns;

test.each([
  ['a step that has no turn', { turns: [first] }],
  ['a step that has two turns', { turns: [first, first] }],
  ['a turn later than any plan reaches', { turns: [first, { ...second, startSec: 9e15 }] }],
  ['a hold by an unknown step', { turns: [first, { ...second, heldBy: [newId()] }] }],
  ['a tap on an unknown step', { actions: [{ kind: 'done', at: atMinute(1), stepId: newId() }] }],
  ['an invalid schedule', { schedule: { ...run.schedule, tracks: [] } }],
  ['a start before 1970', { startedAt: -1 }],
])('a stored run with %s is refused', (_, damage) => {
  expect(runSchema.safeParse({ ...run, ...damage }).success).toBe(false);
});
