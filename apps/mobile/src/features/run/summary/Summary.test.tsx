import { buildSchedule } from '@meanwhile/core/test';
import { act, screen } from '@testing-library/react-native';
import {
  answerDialog,
  LAUNCH_AT,
  launchApp,
  passMinutes,
  press,
} from '../../../../test/launch-app';
import { launchRun, topCard } from '../../../../test/launch-run';
import type { Runtime } from '../../../runtime/create-runtime';

const DAY_MS = 86_400_000;

const dinner = buildSchedule({
  Prep: { minutes: 10, variable: true },
  Roast: { minutes: 20, variable: true, after: ['Prep'] },
});

/** Prep takes 6 minutes and Roast 25. */
async function finishDinner() {
  const app = await launchRun(dinner);
  await passMinutes(6);
  await press('Done: Prep');
  await passMinutes(25);
  await press('Done: Roast');
  await passMinutes(1);
  return app;
}

const savedMinutes = ({ local }: Runtime) =>
  local.schedules.get(dinner.id)!.schedule.steps.map((step) => step.durationSec / 60);

const button = (name: string | RegExp) => screen.queryByRole('button', { name });

test('a finished run sets actual against planned in total', async () => {
  await finishDinner();

  for (const total of ['Actual 31 min', 'Planned 30 min', 'Difference +1 min']) {
    expect(screen.getByLabelText(total)).toBeVisible();
  }
});

test('a finished run sets actual against planned for each step', async () => {
  await finishDinner();

  const [prep, roast] = screen.getAllByRole('listitem');
  expect(prep).toHaveTextContent(/^PrepPlanned 10 min.*6 min−4 min$/);
  expect(roast).toHaveTextContent(/^RoastPlanned 20 min.*25 min\+5 min$/);
});

test('a late run names the step that overran most', async () => {
  await finishDinner();

  expect(screen.getByText('“Roast” overran most, by 5 min')).toBeVisible();
});

test("a finished run's Timeline shows when each step really ran", async () => {
  await finishDinner();

  await press('Timeline', 'tab');

  expect(button(/^Roast, 17:06 to 17:31/)).toBeOnTheScreen();
});

test('a step of an ended run opens without its buttons', async () => {
  await launchRun(dinner);
  await passMinutes(3);
  await press('End run');
  await answerDialog('End run');
  await press('Itinerary', 'tab');

  await press(/^Prep/);

  expect(screen.getByLabelText('Step')).toHaveTextContent(/Not finishedPrep/);
  expect(button('Done: Prep')).toBeNull();
});

test('End run asks, and then shows how far the run got', async () => {
  await launchRun(dinner);
  await passMinutes(3);

  await press('End run');
  await answerDialog('End run');

  expect(screen.getByText('Ended early')).toBeVisible();
  const [prep, roast] = screen.getAllByRole('listitem');
  expect(prep).toHaveTextContent(/3 minNot finished$/);
  expect(roast).toHaveTextContent(/Not started$/);
});

test('a run that was ended by mistake carries on as if it never had been', async () => {
  await launchRun(dinner);
  await press('End run');
  await answerDialog('End run');
  await passMinutes(2);

  await press('Undo End run');
  await passMinutes(1);

  expect(topCard()).toHaveTextContent(/^RunningPrep.*7:00/);
});

test('a last Done can be taken back from the summary', async () => {
  await finishDinner();

  await press('Undo Done: Roast');

  expect(topCard()).toHaveTextContent(/^Check nowRoast/);
});

test('a run that ended a while ago stays ended', async () => {
  await finishDinner();

  await passMinutes(15);

  expect(button(/^Undo/)).toBeNull();
});

test('an ended run is not revived beside a new run of its schedule', async () => {
  const { runtime } = await finishDinner();

  await act(async () => runtime.runs.start(dinner, { at: Date.now() }));

  expect(button(/^Undo/)).toBeNull();
});

test('Use these times writes back the ticked lengths only', async () => {
  const { runtime } = await finishDinner();

  await press('Use these times');
  await press('Roast', 'checkbox');
  await press('Update 1 step');

  expect(savedMinutes(runtime)).toEqual([6, 20]);
});

test('lengths that were written back can be undone', async () => {
  const { runtime } = await finishDinner();
  await passMinutes(15);
  await press('Use these times');
  await press('Update 2 steps');

  await press('Undo');

  expect(savedMinutes(runtime)).toEqual([10, 20]);
});

test('a deleted schedule keeps its summary, without Use these times', async () => {
  const { runtime } = await finishDinner();

  await act(() => runtime.library.remove(dinner.id));

  expect(screen.getByText('Finished')).toBeVisible();
  expect(button('Use these times')).toBeNull();
});

test('a viewer is not offered Use these times', async () => {
  const { schedules } = (await finishDinner()).runtime.local;

  await act(() => schedules.put(dinner.id, { ...schedules.get(dinner.id)!, role: 'view' }));

  expect(button('Use these times')).toBeNull();
});

describe('with 300 past runs', () => {
  const eggs = buildSchedule({ Boil: { minutes: 7 } });

  beforeEach(() =>
    launchApp({
      schedules: [eggs],
      url: `/schedule/${eggs.id}`,
      prepare({ runs }) {
        for (let days = 300; days > 0; days--) runs.start(eggs, { at: LAUNCH_AT - days * DAY_MS });
      },
    })
  );

  test('the Editor lists the latest few', () => {
    expect(screen.getAllByText('Took 7 min, planned 7 min')).toHaveLength(3);
  });

  test('earlier ones are listed on request', async () => {
    await press('Show earlier runs');

    expect(screen.getAllByText('Took 7 min, planned 7 min')).toHaveLength(23);
  });

  test('each opens its summary', async () => {
    await press('Yesterday 17:00');

    expect(screen.getByText('17:00 to 17:07 yesterday')).toBeVisible();
  });
});
