import { buildSchedule } from '../../test';
import { findProblems } from '../schedule';
import { canPlan } from './can-plan';

test('a draft without a title still has a plan', () => {
  expect(canPlan(findProblems(buildSchedule({ Bake: { minutes: 10 } }, { title: '' })))).toBe(true);
});

test('a draft with a cycle has no plan', () => {
  const draft = buildSchedule({ A: { minutes: 1, after: ['B'] }, B: { minutes: 1, after: ['A'] } });
  expect(canPlan(findProblems(draft))).toBe(false);
});

test('a draft that needs more of a resource than there is has no plan', () => {
  const draft = buildSchedule({ Bake: { minutes: 10, uses: ['Oven'], amount: 2 } });
  expect(canPlan(findProblems(draft))).toBe(false);
});
