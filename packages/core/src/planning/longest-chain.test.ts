import { buildSchedule, roastDinner, stepNamed } from '../../test';
import { byId, lookUp, type Schedule } from '../schedule';
import { longestChain } from './longest-chain';
import { planSchedule } from './plan-schedule';

function chainNames(schedule: Schedule, times = planSchedule(schedule).steps) {
  return longestChain(schedule, times).map((id) => lookUp(byId(schedule.steps), id).name);
}

test('the longest chain is listed from first step to last', () => {
  expect(chainNames(roastDinner())).toEqual(['Prep', 'Roast', 'Rest']);
});

test('a lag counts towards a chain’s length', () => {
  const schedule = buildSchedule({
    Mix: { minutes: 5 },
    Fry: { minutes: 5, after: ['Mix'], lag: 30 },
    Soup: { minutes: 25 },
  });
  expect(chainNames(schedule)).toEqual(['Mix', 'Fry']);
});

test('a closing milestone is part of the chain', () => {
  const schedule = buildSchedule({ Bake: { minutes: 30 }, Ready: { minutes: 0, after: ['Bake'] } });
  expect(chainNames(schedule)).toEqual(['Bake', 'Ready']);
});

test('a step that overruns can become the longest chain', () => {
  const schedule = buildSchedule({ Stew: { minutes: 30 }, Rice: { minutes: 15 } });
  const times = [
    { stepId: stepNamed(schedule, 'Stew').id, startSec: 0, endSec: 1800 },
    { stepId: stepNamed(schedule, 'Rice').id, startSec: 0, endSec: 2000 },
  ];
  expect(chainNames(schedule, times)).toEqual(['Rice']);
});

test('a schedule without steps has no chain', () => {
  expect(chainNames(buildSchedule({}))).toEqual([]);
});
