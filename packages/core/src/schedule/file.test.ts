import fc from 'fast-check';
import { anySchedule, buildSchedule } from '../../test';
import { parseScheduleFile, toScheduleFile } from './file';

const dinner = buildSchedule({ Roast: { minutes: 75 } });

test('any schedule comes back from its file unchanged', () => {
  fc.assert(
    fc.property(anySchedule, (schedule) => {
      expect(parseScheduleFile(toScheduleFile(schedule).text)).toEqual({ ok: true, schedule });
    })
  );
});

test('a file saved by a Windows editor reads the same', () => {
  const text = `\uFEFF${toScheduleFile(dinner).text.replaceAll('\n', '\r\n')}`;

  expect(parseScheduleFile(text)).toEqual({ ok: true, schedule: dinner });
});

test('null stands for a field that is left out', () => {
  const text = JSON.stringify({ ...dinner, anchor: null });

  expect(parseScheduleFile(text)).toEqual({ ok: true, schedule: dinner });
});

test('a file that is cut short gives the parser’s complaint', () => {
  expect(parseScheduleFile(toScheduleFile(dinner).text.slice(0, 100))).toEqual({
    syntaxError: expect.stringContaining('JSON'),
  });
});

test('a file with too many steps is refused for that alone', () => {
  const text = JSON.stringify({ ...dinner, steps: Array.from({ length: 301 }, () => ({})) });

  expect(parseScheduleFile(text)).toMatchObject({ problems: [{ code: 'tooMany', limit: 300 }] });
});

test.each([
  ['Crème brûlée', 'Crème brûlée.json'],
  ['../Fish & chips: 50/50?', 'Fish chips 50 50.json'],
  ['???', 'Schedule.json'],
])('the title %s makes the file name %s', (title, name) => {
  expect(toScheduleFile({ ...dinner, title }).name).toBe(name);
});
