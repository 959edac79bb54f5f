import { atMinute, buildRun, minuteOf } from '../../test';
import { freeStretches } from './free-stretches';
import { runStatus } from './status';

function stretchesFrom(run, minute) {
  const { steps } = runStatus(run, atMinute(minute));
  return freeStretches(run.schedule, steps, atMinute(minute)).map(
    ({ fromAt, untilAt }) => `${minuteOf(fromAt)}-${minuteOf(untilAt)}`
  );
}

const stew = {
  Chop: { minutes: 25, uses: ['Hands'] },
  Simmer: { minutes: 15, after: ['Chop'] },
  Serve: { minutes: 5, after: ['Simmer'], uses: ['Hands'] },
};
const bread = { Knead: { minutes: 10 }, Prove: { minutes: 60, after: ['Knead'] } };

test('time is free while no step needs hands', () => {
  expect(stretchesFrom(buildRun(stew), 0)).toEqual(['25-40']);
});

test('a stretch that has begun counts from now', () => {
  expect(stretchesFrom(buildRun(stew), 30)).toEqual(['30-40']);
});

test('less than five minutes is no free stretch', () => {
  expect(stretchesFrom(buildRun(stew), 36)).toEqual([]);
});

test('the end of an unattended step breaks a stretch', () => {
  const run = buildRun({ ...stew, Rice: { minutes: 32 } });
  expect(stretchesFrom(run, 0)).toEqual(['25-32', '32-40']);
});

test('a schedule without Hands is free during its long steps', () => {
  expect(stretchesFrom(buildRun(bread), 0)).toEqual(['10-70']);
});

test('a long step of a workout is not free time', () => {
  expect(stretchesFrom(buildRun({ Jog: { minutes: 60 } }, { category: 'workout' }), 0)).toEqual([]);
});
