import { atMinute, buildSchedule, stepNamed } from '@meanwhile/core/test';
import { createMemoryStorage } from '../../test/memory-storage';
import { createCollection } from '../storage/collection';
import { createDisk } from '../storage/disk';
import { RUN_RECORD } from '../storage/records';
import { createRuns, statusOf } from './runs';

const eggs = buildSchedule({ Boil: { minutes: 7 }, Cool: { minutes: 3, after: ['Boil'] } });

function startEggs() {
  jest.useFakeTimers({ now: atMinute(0) });
  const saved = createCollection(createDisk(createMemoryStorage()), RUN_RECORD);
  const runs = createRuns(saved);
  return { saved, runs, runId: runs.start(eggs, { at: atMinute(0) }) };
}

const passMinutes = (minutes: number) => jest.advanceTimersByTime(minutes * 60_000);

test('a schedule that is running keeps its run when it is started again', () => {
  const { runs, runId } = startEggs();

  expect(runs.start(eggs, { at: atMinute(0) })).toBe(runId);
});

test('a run is stored when a step changes, and not on the seconds in between', () => {
  const { saved } = startEggs();
  const onChange = jest.fn();
  saved.subscribe(onChange);

  passMinutes(8);

  expect(onChange).toHaveBeenCalledTimes(1);
});

test('a run that finishes with no screen up is given its outcome', () => {
  const { saved, runId } = startEggs();

  passMinutes(11);

  expect(saved.get(runId)?.outcome).toMatchObject({ finished: true, endAt: atMinute(10) });
});

test('a tap just after the clock is set back keeps the time that had passed', () => {
  const { saved, runs, runId } = startEggs();
  passMinutes(5);

  jest.setSystemTime(atMinute(-60));
  runs.act(runId, { kind: 'done', stepId: stepNamed(eggs, 'Boil').id, at: Date.now() });

  const [boil] = statusOf(saved.get(runId)!.run).steps;
  expect(boil).toMatchObject({ state: 'done', elapsedSec: 300 });
});
