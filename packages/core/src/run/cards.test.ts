import { afterTaps, atMinute, buildRun } from '../../test';
import { runCards, stepButtons, waitReason } from './cards';
import { runStatus } from './status';

const cardsAt = (run, minute) => runCards(runStatus(run, atMinute(minute)));
const names = (cards) => cards.map(({ step }) => step.name);

function reasonAt(run, minute, name) {
  const status = runStatus(run, atMinute(minute));
  const card = runCards(status).upNext.find(({ step }) => step.name === name);
  return waitReason(status, card);
}

describe('the top card', () => {
  const busy = buildRun({
    Bake: { minutes: 9 },
    Steep: { minutes: 4 },
    Simmer: { minutes: 10, variable: true },
    Sear: { minutes: 5, manual: true },
  });

  test('is an overdue step before all else', () => {
    expect(cardsAt(busy, 11).top.step.name).toBe('Simmer');
  });

  test('is otherwise a manual step that may start', () => {
    expect(cardsAt(busy, 1).top.step.name).toBe('Sear');
  });

  test('is otherwise a running variable step', () => {
    expect(cardsAt(afterTaps(busy, [1, 'skip', 'Sear']), 1).top.step.name).toBe('Simmer');
  });

  test('is otherwise the fixed step that is due soonest', () => {
    const run = afterTaps(busy, [1, 'skip', 'Sear'], [1, 'done', 'Simmer']);
    expect(cardsAt(run, 1).top.step.name).toBe('Steep');
  });

  test('is the manual step that has waited longest, of several', () => {
    const run = buildRun({
      Boil: { minutes: 5 },
      Drain: { minutes: 1, manual: true, after: ['Boil'] },
      Grate: { minutes: 1, manual: true },
    });
    expect(cardsAt(run, 6).top.step.name).toBe('Grate');
  });
});

describe('the sections', () => {
  const run = buildRun({
    Roast: { minutes: 20, uses: ['Oven'] },
    Carve: { minutes: 5, after: ['Roast'], lag: 15 },
    Bread: { minutes: 10, uses: ['Oven'], manual: true },
    Salad: { minutes: 5, manual: true },
  });

  test('Ready holds only the manual steps that may start now', () => {
    expect(names(cardsAt(run, 1).ready)).toEqual(['Salad']);
  });

  test('Up next holds every other unstarted step, soonest first', () => {
    expect(names(cardsAt(run, 1).upNext)).toEqual(['Bread', 'Carve']);
  });

  test('each card has the buttons that apply to it', () => {
    const [roast, carve, bread] = runStatus(run, atMinute(1)).steps.map(stepButtons);
    expect({ roast, carve, bread }).toEqual({
      roast: ['done', 'extend', 'skip'],
      carve: ['skip'],
      bread: ['start', 'skip'],
    });
  });

  test('an abandoned run has no cards', () => {
    expect(cardsAt(afterTaps(run, [1, 'end']), 2)).toEqual({ running: [], ready: [], upNext: [] });
  });
});

describe('the reason why a step waits', () => {
  const cake = buildRun({
    Bake: { minutes: 20, uses: ['Oven'] },
    Whip: { minutes: 5 },
    Ice: { minutes: 5, after: ['Whip', 'Bake'], lag: 30 },
    Serve: { minutes: 1, after: ['Ice'] },
    Toast: { minutes: 5, uses: ['Oven'] },
  });

  test('is the dependency that will end last', () => {
    expect(reasonAt(cake, 1, 'Ice')).toMatchObject({ kind: 'dependency', step: { name: 'Bake' } });
  });

  test('looks past a skipped dependency', () => {
    const run = afterTaps(cake, [1, 'skip', 'Ice']);
    expect(reasonAt(run, 1, 'Serve')).toMatchObject({ step: { name: 'Bake' } });
  });

  test('is a lag, with its end', () => {
    expect(reasonAt(cake, 21, 'Ice')).toEqual({ kind: 'lag', untilAt: atMinute(50) });
  });

  test('is a busy resource, with the time when it is free', () => {
    expect(reasonAt(cake, 1, 'Toast')).toMatchObject({
      resources: [{ name: 'Oven' }],
      untilAt: atMinute(20),
    });
  });

  test('is the start of a run that is counting down', () => {
    expect(reasonAt(cake, -5, 'Bake')).toEqual({ kind: 'runStart', untilAt: atMinute(0) });
  });

  test('is the resource that it queues for, during the countdown too', () => {
    expect(reasonAt(cake, -5, 'Toast')).toMatchObject({ resources: [{ name: 'Oven' }] });
  });

  test('is being held back to finish with the rest', () => {
    const run = buildRun({ Roast: { minutes: 60 }, Peas: { minutes: 5 } }, { timing: 'together' });
    expect(reasonAt(run, 1, 'Peas')).toEqual({ kind: 'heldBack', untilAt: atMinute(55) });
  });
});
