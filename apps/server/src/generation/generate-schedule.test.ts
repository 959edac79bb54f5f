import { planSchedule, type Schedule } from '@meanwhile/core';
import { buildSchedule } from '@meanwhile/core/test';
import { fakeGenerator, twoTrackAttempt } from '../../test/fake-generator';
import { generateSchedule } from './generate-schedule';

const prompt = 'Roast chicken and beans';

const attemptAt = (schedule: Schedule) => ({
  ok: true as const,
  draft: { schedule, assumptions: [], unrecognised: [] },
});

const drafting = (schedule: Schedule) => ({ draft: async () => attemptAt(schedule) });

const circular = buildSchedule({
  A: { minutes: 1, after: ['B'] },
  B: { minutes: 1, after: ['A'] },
});

const badlyOrdered = buildSchedule({
  Bread: { minutes: 10, uses: ['Oven'] },
  Roast: { minutes: 20, uses: ['Oven'] },
  Rest: { minutes: 10, after: ['Roast'] },
});

test('an invalid draft is tried again, and the generator is told what was wrong', async () => {
  const draft = jest
    .fn()
    .mockResolvedValueOnce(attemptAt(circular))
    .mockResolvedValue(twoTrackAttempt());

  await generateSchedule({ draft }, { prompt });

  expect(draft.mock.lastCall[0].faults).toEqual([expect.stringContaining('cycle')]);
});

test('a second invalid draft is the last', async () => {
  const draft = jest.fn().mockResolvedValue(attemptAt(circular));

  await expect(generateSchedule({ draft }, { prompt })).rejects.toThrow('try rephrasing');
  expect(draft).toHaveBeenCalledTimes(2);
});

test('a draft is optimized', async () => {
  const { schedule } = await generateSchedule(drafting(badlyOrdered), { prompt });

  expect(planSchedule(schedule).totalSec).toBe(30 * 60);
});

test('other work gets a turn while a draft is optimized', async () => {
  const otherWork = jest.fn();
  setImmediate(() => otherWork());

  await generateSchedule(drafting(badlyOrdered), { prompt });

  expect(otherWork).toHaveBeenCalled();
});

test('a draft is marked as generated', async () => {
  const { schedule } = await generateSchedule(fakeGenerator, { prompt });

  expect(schedule.source).toBe('ai');
});

test('the chosen start time becomes the anchor', async () => {
  const { schedule } = await generateSchedule(fakeGenerator, { prompt, startTime: '17:30' });

  expect(schedule.anchor).toEqual({ kind: 'start', time: '17:30' });
});

test("the prompt's own time wins over the chosen start time", async () => {
  const anchor = { kind: 'finish', time: '19:00' } as const;
  const generator = drafting({ ...badlyOrdered, anchor });

  const { schedule } = await generateSchedule(generator, { prompt, startTime: '17:30' });

  expect(schedule.anchor).toEqual(anchor);
});
