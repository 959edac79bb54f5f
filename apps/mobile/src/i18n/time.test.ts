import { formatClock, formatDay, formatMoment, formatPeriod, formatTimer } from './time';

const inMarch = (day: number, hour: number, minute = 0) =>
  new Date(2027, 2, day, hour, minute).getTime();
const now = inMarch(1, 17);

test('a time of day never looks like a timer', () => {
  expect([formatClock(inMarch(1, 7, 5)), formatTimer(425)]).toEqual(['07:05', '7:05']);
});

test('a day that stands alone begins with a capital', () => {
  expect(formatDay(inMarch(2, 1), now)).toBe('Tomorrow');
});

test("today's times go without their day", () => {
  expect(formatMoment(inMarch(1, 19), now)).toBe('19:00');
});

test("tomorrow's times fit into a sentence", () => {
  expect(formatMoment(inMarch(2, 1, 2), now)).toBe('01:02 tomorrow');
});

test('a time further off has its date', () => {
  expect(formatMoment(inMarch(5, 9), now)).toMatch(/^09:00 on Fri/);
});

test('a period within one day names the day once', () => {
  expect(formatPeriod(inMarch(2, 17, 10), inMarch(2, 19), now)).toBe('17:10 to 19:00 tomorrow');
});

test('a period over midnight gives each end its own day', () => {
  const period = formatPeriod(inMarch(2, 23), inMarch(3, 1), now);
  expect(period).toMatch(/^23:00 tomorrow to 01:00 on Wed/);
});
