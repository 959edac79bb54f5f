import { type Run, runStatus, undoLastAction } from '@meanwhile/core';
import { dinner, endedRun } from '../../../server/test/scenarios';
import { serverForTests } from '../../../server/test/server-for-tests';
import { onlyFor, syncInTurn, type TestDevice, twoDevices } from '../../test/test-device';
import { outcomeOf } from '../storage/run-outcome';

const server = serverForTests();

const store = ({ local }: TestDevice, run: Run) =>
  local.runs.put(run.id, { run, outcome: outcomeOf(runStatus(run, run.seenAt!)) });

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

test("a run that is too large to upload doesn't keep sync failing", async () => {
  const { phone } = await twoDevices(server, dinner());
  const run = endedRun();

  await store(phone, { ...run, actions: Array(30_000).fill(run.actions[0]) });

  expect(await phone.sync.now()).toBe(true);
});
