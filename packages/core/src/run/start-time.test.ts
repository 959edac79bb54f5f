/** @jest-environment ./core/test/new-york-environment.cjs */
import { buildSchedule, newId } from '../../test';
import { startRun } from './start-run';
import { anchorTarget, offerStart } from './start-time';
import { runStatus } from './status';

const local = (dayAndTime) => new Date(`2027-${dayAndTime.replace(' ', 'T')}`).getTime();

function offer(anchor, minutes, openedAt) {
  const now = local(openedAt);
  return offerStart(anchorTarget(anchor, minutes * 60, now), minutes * 60, now);
}

const dinner = { kind: 'finish', time: '19:00' };
const workout = { kind: 'start', time: '07:00' };

test('a 105-minute dinner for 19:00 starts at 17:15', () => {
  expect(offer(dinner, 105, '01-07 12:00')).toMatchObject({
    at: local('01-07 17:15'),
    meetsTarget: true,
  });
});

test('opened at 18:00, that dinner starts now and is ready at 19:45', () => {
  expect(offer(dinner, 105, '01-07 18:00')).toEqual({
    at: local('01-07 18:00'),
    dueAt: local('01-07 19:00'),
    endAt: local('01-07 19:45'),
    meetsTarget: false,
  });
});

test('a usual start that has just passed means now', () => {
  expect(offer(workout, 30, '01-07 07:05').at).toBe(local('01-07 07:05'));
});

test('a usual start that passed hours ago means tomorrow', () => {
  expect(offer(workout, 30, '01-31 21:00').at).toBe(local('02-01 07:00'));
});

test("a 16-hour roast opened at 18:00 is for tomorrow's dinner", () => {
  expect(offer(dinner, 16 * 60, '01-07 18:00').at).toBe(local('01-08 03:00'));
});

test('a three-day cure is for the first dinner that it can reach', () => {
  expect(offer(dinner, 72 * 60, '01-07 12:00').endAt).toBe(local('01-10 19:00'));
});

test('a usual time keeps its hour when the clocks go forward overnight', () => {
  expect(offer(workout, 30, '03-13 21:00').at).toBe(Date.parse('2027-03-14T07:00-04:00'));
});

test('a usual time that the clocks skip comes an hour later', () => {
  const anchor = { kind: 'start', time: '02:30' };
  expect(offer(anchor, 30, '03-13 21:00').at).toBe(Date.parse('2027-03-14T03:30-04:00'));
});

test('a finish counts the extra hour of the night when the clocks go back', () => {
  const anchor = { kind: 'finish', time: '08:00' };
  expect(offer(anchor, 10 * 60, '11-06 20:00').at).toBe(local('11-06 23:00'));
});

test('60 minutes from 01:30 end at 03:30 on the night when the clocks go forward', () => {
  const at = local('03-14 01:30');
  const run = startRun(buildSchedule({ Prove: { minutes: 60 } }), { id: newId(), at });
  expect(runStatus(run, at).endAt).toBe(local('03-14 03:30'));
});
