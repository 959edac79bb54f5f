import { buildSchedule, stepNamed } from '@meanwhile/core/test';
import { edgeEmphasis, nodeEmphasis, traceStep } from './trace';

const schedule = buildSchedule({
  Shop: { minutes: 5 },
  Prep: { minutes: 5, after: ['Shop'] },
  Roast: { minutes: 5, after: ['Prep'] },
  Salad: { minutes: 5, after: ['Shop'] },
  Serve: { minutes: 5, after: ['Roast', 'Salad', 'Prep'] },
});
const id = (name: string) => stepNamed(schedule, name).id;
const chain = ['Shop', 'Prep', 'Roast', 'Serve'].map(id);
const roastSelected = { chain, trace: traceStep(schedule.steps, id('Roast')) };

test('a selected step lights all that it waits for and all that waits for it', () => {
  const emphases = schedule.steps.map((step) => [step.name, nodeEmphasis(roastSelected, step.id)]);

  expect(Object.fromEntries(emphases)).toEqual({
    Shop: 'before',
    Prep: 'before',
    Roast: 'selected',
    Salad: 'dimmed',
    Serve: 'after',
  });
});

test('an edge that goes round the selected step is dimmed', () => {
  expect(edgeEmphasis(roastSelected, id('Prep'), id('Serve'))).toBe('dimmed');
});

test('a short cut between two steps of the longest chain is no part of it', () => {
  expect(edgeEmphasis({ chain }, id('Prep'), id('Roast'))).toBe('chain');
  expect(edgeEmphasis({ chain }, id('Prep'), id('Serve'))).toBe('plain');
});
