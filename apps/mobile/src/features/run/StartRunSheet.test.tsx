import type { Anchor } from '@meanwhile/core';
import { buildSchedule } from '@meanwhile/core/test';
import { screen, within } from '@testing-library/react-native';
import * as keepAwake from 'expo-keep-awake';
import { answerDialog, launchApp, passMinutes, press, typeInto } from '../../../test/launch-app';
import { topCard } from '../../../test/launch-run';

const roast = (anchor?: Anchor) => buildSchedule({ Roast: { minutes: 105 } }, { anchor });
const forSeven = roast({ kind: 'finish', time: '19:00' });

/** It is 17:00. */
async function openSheet(schedule = roast()) {
  const app = await launchApp({ schedules: [schedule], url: `/schedule/${schedule.id}` });
  await press('Run');
  return app;
}

test('a schedule with no usual time starts now', async () => {
  await openSheet();

  await press('Start now');

  expect(topCard()).toHaveTextContent(/^RunningRoast.*1:45:00/);
});

test('a usual finish time picks the start, which is counted down to', async () => {
  await openSheet(forSeven);

  await press('Start at 17:15');

  expect(screen.getByText('Starts at 17:15')).toBeVisible();
  expect(screen.getByRole('timer')).toHaveTextContent('15:00');
});

test('a scheduled run starts by itself', async () => {
  await openSheet(forSeven);
  await press('Start at 17:15');

  await passMinutes(16);

  expect(topCard()).toHaveTextContent(/^RunningRoast.*1:44:00/);
});

test('the screen stays awake once the run has begun, but not for its countdown', async () => {
  const stayAwake = jest.spyOn(keepAwake, 'useKeepAwake');
  await openSheet(forSeven);
  await press('Start at 17:15');
  expect(stayAwake).not.toHaveBeenCalled();

  await passMinutes(15);

  expect(stayAwake).toHaveBeenCalled();
});

test('a scheduled run can be started early', async () => {
  await openSheet(forSeven);
  await press('Start at 17:15');

  await press('Start now');

  expect(screen.getByText('15 min ahead')).toBeVisible();
});

test('a run that is called off leaves nothing behind', async () => {
  const { runtime, pathname } = await openSheet(forSeven);
  await press('Start at 17:15');

  await press('Call off');
  await answerDialog('Call off');

  expect(pathname()).toBe(`/schedule/${forSeven.id}`);
  expect(runtime.local.runs.all()).toEqual([]);
});

test("a time that can't be met says so", async () => {
  await openSheet(roast({ kind: 'finish', time: '18:00' }));

  expect(screen.getByText("It takes 1 h 45, so it can't be ready by 18:00.")).toBeVisible();
});

test('a run that starts too late is behind from the outset', async () => {
  await openSheet(roast({ kind: 'finish', time: '18:00' }));

  await press('Start now, ready at 18:45');

  expect(screen.getByText('45 min behind')).toBeVisible();
});

test('the time can be moved to another day', async () => {
  await openSheet(forSeven);

  await typeInto('Ready by', '2027-03-02T13:00Z');
  await press('Start at 11:15 tomorrow');

  expect(screen.getByText('Starts at 11:15 tomorrow')).toBeVisible();
});

test('without a usual time, Ready by suggests the next quarter of an hour that can be met', async () => {
  await openSheet(buildSchedule({ Bake: { minutes: 40 } }));

  await press('Ready by', 'tab');

  expect(screen.getByLabelText('Ready by')).toHaveDisplayValue('2027-03-01T17:45:00.000Z');
});

test("a wait that the plan can't meet is named before the start", async () => {
  await openSheet(
    buildSchedule({
      Mix: { minutes: 5 },
      Cake: { minutes: 20, after: ['Mix'], maxWait: 0, uses: ['Oven'] },
      Buns: { minutes: 20, after: ['Mix'], maxWait: 0, uses: ['Oven'] },
    })
  );

  const sheet = within(screen.getByLabelText('Start a run'));
  expect(sheet.getByText(/“Buns” should follow “Mix” straight away/)).toBeVisible();
});
