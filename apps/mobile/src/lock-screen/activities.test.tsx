import { buildSchedule } from '@meanwhile/core/test';
import { act } from '@testing-library/react-native';
import { leaveApp, returnToApp, sleepMinutes } from '../../test/app-state';
import { refusal, SIGN_IN_REPLY } from '../../test/fake-server';
import { createFakeServices } from '../../test/fake-services';
import { answerDialog, LAUNCH_AT, launchApp, press, settle } from '../../test/launch-app';
import { launchRun, topCard } from '../../test/launch-run';
import { formatClock } from '../i18n/time';
import { createRuntime } from '../runtime/create-runtime';

const TWENTY_PAST = LAUNCH_AT + 20 * 60_000;

const dinner = buildSchedule({
  Prep: { minutes: 10, variable: true },
  Roast: { minutes: 20, variable: true, after: ['Prep'] },
});

const actionsOf = (runtime, runId) =>
  runtime.local.runs.get(runId).run.actions.map(({ kind, at }) => `${kind} ${formatClock(at)}`);
const alertTimes = ({ notifier }) => notifier.alerts().map(({ at }) => formatClock(at));

async function tapDoneAtSixWhileKilled() {
  const app = await launchRun(dinner);
  app.kill();
  jest.setSystemTime(LAUNCH_AT + 6 * 60_000);
  await app.services.lockScreen.tapButton();
  return app;
}

test('check 6: Done on the lock screen shows the step as done in the app', async () => {
  const { services, runtime, runId } = await launchRun(dinner);
  await leaveApp();
  sleepMinutes(6);

  await act(services.lockScreen.tapButton);
  await returnToApp();

  expect(actionsOf(runtime, runId)).toEqual(['done 17:06']);
  expect(topCard()).toHaveTextContent(/Roast/);
});

test('Done twice at 17:06 in a killed app, opened at 17:20, ends one step at 17:06', async () => {
  const { services, runId } = await tapDoneAtSixWhileKilled();
  await services.lockScreen.tapButton();

  const { runtime } = await launchApp({ services, now: TWENTY_PAST });

  expect(actionsOf(runtime, runId)).toEqual(['done 17:06']);
});

test('a tap moves the alerts and the activity on with no screen mounted', async () => {
  const { services } = await tapDoneAtSixWhileKilled();

  createRuntime(services);
  await jest.advanceTimersByTimeAsync(0);

  expect(alertTimes(services)).toEqual(['17:26']);
  expect(services.lockScreen.faces()).toMatchObject([{ button: { stepName: 'Roast' } }]);
});

test("a tap that can't be stored is kept for the next launch", async () => {
  const { services, runId } = await tapDoneAtSixWhileKilled();
  services.storage.full = true;
  (await launchApp({ services, now: TWENTY_PAST })).kill();
  services.storage.full = false;

  const { runtime } = await launchApp({ services, now: TWENTY_PAST });

  expect(actionsOf(runtime, runId)).toEqual(['done 17:06']);
});

test('the activity ends with its run', async () => {
  const { services } = await launchRun(dinner);
  await press('End run');
  await answerDialog('End run');
  expect(services.lockScreen.faces()).toEqual([]);
});

test('a restart takes over the activity that is showing', async () => {
  const { services, kill } = await launchRun(dinner);
  kill();
  await launchApp({ services });
  expect(await services.lockScreen.activeIds()).toEqual(['activity-1']);
});

test('an activity that the system has ended starts again on return', async () => {
  const { services } = await launchRun(dinner);
  await leaveApp();
  services.lockScreen.endBySystem();

  await returnToApp();

  expect(services.lockScreen.faces()).toHaveLength(1);
});

test('an activity that would look the same is not redrawn', async () => {
  const { services } = await launchRun(dinner);
  await press('Pause all');
  services.lockScreen.update.mockClear();

  await settle(25_000);

  expect(services.lockScreen.update).not.toHaveBeenCalled();
});

test('where the system has turned activities off, alerts remain', async () => {
  const services = createFakeServices();
  services.lockScreen.disabled = true;
  await launchRun(dinner, LAUNCH_AT, { services });
  expect(alertTimes(services)).toEqual(['17:10']);
});

test('signing out takes the alerts and the activity away', async () => {
  const { services, runtime } = await launchRun(dinner, LAUNCH_AT, { signedIn: true });

  await act(runtime.account.signOut);
  await settle();

  expect([...alertTimes(services), ...services.lockScreen.faces()]).toEqual([]);
});

describe('a run that an expired sign-in hides', () => {
  async function launchAndExpire() {
    const app = await launchRun(dinner, LAUNCH_AT, { signedIn: true });
    app.server.on('DELETE /account', refusal('signInNeeded'));
    await act(() => app.runtime.api.deleteAccount().catch(() => {}));
    await settle();
    return app;
  }

  test('keeps its alerts, but leaves the lock screen', async () => {
    const { services } = await launchAndExpire();

    expect(alertTimes(services)).toEqual(['17:10']);
    expect(services.lockScreen.faces()).toEqual([]);
  });

  test("gets an alert's Done, at the time of the tap, once its owner is back", async () => {
    const { services, runtime, runId } = await launchAndExpire();
    sleepMinutes(11);
    await act(() => services.notifier.tapButton(services.notifier.alerts()[0]));
    sleepMinutes(5);

    await act(() => runtime.account.signIn(SIGN_IN_REPLY));
    await settle();

    expect(actionsOf(runtime, runId)).toEqual(['done 17:11']);
  });
});
