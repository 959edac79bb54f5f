import { anySchedule, buildSchedule } from '@meanwhile/core/test';
import fc from 'fast-check';
import { overlaps } from '../canvas/camera';
import { planTimetable } from '../timetable';
import { arrowsIn, rangeOf } from './connector-routes';
import { layOutOverview, layOutTimeline } from './timeline-layout';

const WIDTH = 330;
const EVERYWHERE = { x: -1e6, y: -1e6, width: 2e6, height: 2e6 };

function fitted(schedule, { width = WIDTH, textScale = 1 } = {}) {
  const timetable = planTimetable(schedule);
  const scale = { pointsPerSec: width / Math.max(1, timetable.totalSec), textScale };
  const { lanes, bars } = layOutTimeline(timetable, scale);
  const named = Object.fromEntries(bars.map((bar) => [bar.slot.step.name, bar]));
  return { timetable, scale, lanes, bars, named };
}

describe('bars', () => {
  test('steps that follow each other share a row', () => {
    const { named } = fitted(
      buildSchedule({ Prep: { minutes: 10 }, Roast: { minutes: 20, after: ['Prep'] } })
    );

    expect(named.Roast.y).toBe(named.Prep.y);
    expect(named.Roast.x).toBeCloseTo(WIDTH / 3);
  });

  test('steps that overlap in a lane stack', () => {
    const { named } = fitted(buildSchedule({ Boil: { minutes: 10 }, Fry: { minutes: 20 } }));

    expect(named.Fry.y - named.Boil.y).toBe(44);
  });

  test('two-minute washes beside a 16-hour incubation are named beside their bars', () => {
    const { named } = fitted(
      buildSchedule({
        'First wash': { minutes: 2 },
        Incubate: { minutes: 960, after: ['First wash'] },
        'Last wash': { minutes: 2, after: ['Incubate'] },
      })
    );

    expect(named['First wash'].label.side).toBe('after');
    expect(named.Incubate.label.side).toBe('inside');
    expect(named['Last wash'].label.side).toBe('before');
  });

  test('a track with no steps has no lane', () => {
    const schedule = buildSchedule({
      Roast: { minutes: 5, track: 'Meat' },
      Boil: { minutes: 5, track: 'Veg' },
    });

    const { lanes } = fitted({ ...schedule, steps: schedule.steps.slice(1) });

    expect(lanes.map((lane) => lane.name)).toEqual(['Veg']);
  });

  test('the overview fits lanes into a frame that their named rows overflow', () => {
    const steps = Array.from({ length: 10 }, (_, n) => [
      `Step ${n}`,
      { minutes: 5, track: `Track ${n}` },
    ]);
    const { timetable, scale } = fitted(buildSchedule(Object.fromEntries(steps)));

    const last = layOutOverview(timetable, scale, 500).lanes.at(-1);

    expect(last.y + last.height).toBeLessThanOrEqual(500);
  });
});

describe('at any zoom and text size', () => {
  const anyLayout = fc
    .tuple(anySchedule, fc.integer({ min: 280, max: 5000 }), fc.constantFrom(1, 1.15, 1.4))
    .map(([schedule, width, textScale]) => ({
      width,
      bars: fitted(schedule, { width, textScale }).bars,
    }));

  test('no bar or label overlaps another', () => {
    fc.assert(
      fc.property(anyLayout, ({ bars }) => {
        const cells = bars.map(({ cell }) => ({ ...cell, width: cell.width - 0.01 }));
        return cells.every((a) => cells.every((b) => a === b || !overlaps(a, b)));
      })
    );
  });

  test('no bar or label leaves the chart', () => {
    fc.assert(
      fc.property(anyLayout, ({ bars, width }) =>
        bars.every(({ cell }) => cell.x >= 0 && cell.x + cell.width <= width + 0.01)
      )
    );
  });

  test('every step is named, and large enough to tap', () => {
    fc.assert(
      fc.property(anyLayout, ({ bars }) =>
        bars.every(
          ({ cell, label }) => label.nameLines > 0 && Math.min(cell.width, cell.height) >= 44
        )
      )
    );
  });
});

describe('connectors', () => {
  test('an arrow ends at the start of the step that waits', () => {
    const { bars, named } = fitted(
      buildSchedule({
        Roast: { minutes: 20 },
        Gravy: { minutes: 10, after: ['Roast'], lag: 5, track: 'Sauce' },
      })
    );

    const [arrow] = arrowsIn(EVERYWHERE, bars);

    expect(arrow.points.at(-1)).toEqual({ x: named.Gravy.x + 3, y: named.Gravy.y });
  });

  test('bars that touch need no arrow', () => {
    const { bars } = fitted(
      buildSchedule({ Prep: { minutes: 10 }, Roast: { minutes: 20, after: ['Prep'] } })
    );

    expect(arrowsIn(EVERYWHERE, bars)).toEqual([]);
  });

  test("a variable step's range runs from its earliest end to its latest", () => {
    const schedule = buildSchedule({ Simmer: { minutes: 10, variable: true, least: 5, most: 20 } });
    const { named } = fitted(schedule, { width: 600 });

    expect(rangeOf(named.Simmer, 1)).toMatchObject({ x: 300, width: 900 });
  });
});
