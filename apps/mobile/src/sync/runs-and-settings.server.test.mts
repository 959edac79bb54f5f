import { type Run, runStatus, undoLastAction } from '@meanwhile/core';
import { dinner, endedRun } from '../../../server/test/scenarios';
import { serverForTests } from '../../../server/test/server-for-tests';
import { offline, online, onlyFor, type TestDevice, twoDevices } from '../../test/test-device';
import { outcomeOf } from '../storage/run-outcome';

const server = serverForTests();

const store = ({ local }: TestDevice, run: Run) =>
  local.runs.put(run.id, { run, outcome: outcomeOf(runStatus(run, run.seenAt!)) });

async function syncInTurn(...devices: TestDevice[]) {
  for (const device of devices) await device.sync.now();
}

test('an ended run reaches the other device', async () => {
  const { phone, tablet } = await twoDevices(server, dinner());
  const run = endedRun();

  await store(phone, run);
  await syncInTurn(phone, tablet);

  expect(tablet.local.runs.get(run.id)?.outcome).toMatchObject({ elapsedSec: 15 * 60 });
});

test('a live run stays on its device', async () => {
  const { phone, tablet } = await twoDevices(server, dinner());

  await store(phone, undoLastAction(endedRun()));
  await syncInTurn(phone, tablet);

  expect(tablet.local.runs.all()).toEqual([]);
});

test("a run that Undo reopens during its upload isn't ended by the server's copy", async () => {
  const { phone } = await twoDevices(server, dinner());
  const run = endedRun();
  phone.network = onlyFor('PUT /runs', async (_route, send) => {
    await store(phone, undoLastAction(run));
    return send();
  });

  await store(phone, run);
  await phone.sync.now();

  expect(phone.local.runs.get(run.id)?.run.actions).toEqual([]);
});

test('settings changed on two devices both stand', async () => {
  const { phone, tablet } = await twoDevices(server, dinner());
  phone.network = offline;
  await phone.preferences.change({ voiceEnabled: false });
  await tablet.preferences.change({ notifyEnabled: false });
  await syncInTurn(phone, tablet);

  phone.network = online;
  await syncInTurn(phone, tablet);

  const bothOff = { voiceEnabled: false, notifyEnabled: false };
  expect(phone.preferences.getState()).toMatchObject(bothOff);
  expect(tablet.preferences.getState()).toMatchObject(bothOff);
});

test('a setting that is switched back while it is being sent ends up switched back', async () => {
  const { phone, user } = await twoDevices(server, dinner());
  phone.network = onlyFor('PATCH /account', async (_route, send) => {
    await phone.preferences.change({ voiceEnabled: true });
    return send();
  });

  await phone.preferences.change({ voiceEnabled: false });
  await phone.sync.now();

  expect((await user.api.get('/account')).body.user.voiceEnabled).toBe(true);
  expect(phone.preferences.getState().voiceEnabled).toBe(true);
});
