import { setImmediate } from 'node:timers/promises';
import { largeSchedule } from '@meanwhile/core/test';
import { pickFrom, seededRandom } from '../../../../packages/core/src/planning/optimize/random';
import { join, linkTo, saved } from '../../../server/test/scenarios';
import { serverForTests } from '../../../server/test/server-for-tests';
import { type Ledger, marksIn, simulatePerson } from '../../test/simulated-person';
import { losingReplies, type Network, offline, online, startDevice } from '../../test/test-device';

const EDITS = 1000;
const random = seededRandom(Number(process.env.SEED ?? 1));

const server = serverForTests();
const ledger: Ledger = { written: [], givenUp: new Set(), seen: new Set() };

/** A person on a device whose connection comes and goes, and fails in every way while it is up. */
async function startPlayer(email: string, scheduleIds: string[]) {
  const device = await startDevice(server);
  const person = simulatePerson(device, random, ledger);
  let user = await device.signIn(email);
  let onKilled = () => {};

  const faults: Record<string, Network> = {
    'a dropped request': offline,
    'a lost reply': losingReplies,
    async 'an edit during a request'(_route, send) {
      await person.edit(pickFrom(scheduleIds, random));
      return send();
    },
    async 'a kill'(_route, send) {
      if (random(2) === 0) await send();
      return new Promise(() => onKilled());
    },
    async 'a 401'(_route, send) {
      await user.api.post('/auth/sign-out');
      return send();
    },
  };

  const flaky: Network = (route, send) => {
    if (random(route === 'PUT /schedules' ? 3 : 10) > 0) return send();
    const [name, fault] = pickFrom(Object.entries(faults), random);
    ledger.seen.add(name);
    return fault(route, send);
  };

  async function syncOver(network: Network) {
    await setImmediate();
    device.network = network;
    const killed = new Promise((resolve) => (onKilled = () => resolve('killed')));
    const ending = await Promise.race([device.sync.now('schedules'), killed]);
    device.network = offline;

    if (ending === 'killed') await device.restart();
    await setImmediate();
    if (!device.account.getState().user) user = await device.signIn(email);
  }

  async function play() {
    await person.edit(pickFrom(scheduleIds, random));
    if (device.local.drafts.all().length === 0) await person.answer(pickFrom(scheduleIds, random));
    if (random(3) === 0) await syncOver(flaky);
  }

  async function finish() {
    await person.saveDrafts();
    do {
      for (const id of scheduleIds) await person.answer(id);
      await syncOver(online);
    } while (device.local.schedules.all().some(({ queued }) => queued));
  }

  device.network = offline;
  const copies = () => scheduleIds.map((id) => device.local.schedules.get(id)?.schedule);
  return { play, finish, copies };
}

test('three devices converge through every kind of fault, and no edit vanishes unasked', async () => {
  const [owner, friend] = [await server.signIn(), await server.signIn()];
  const ids: string[] = [];
  for (const steps of [12, 24]) {
    const schedule = await saved(owner, largeSchedule({ steps, tracks: 3 }));
    await join(friend, await linkTo(owner, schedule, 'edit'));
    ids.push(schedule.id);
  }
  const players = [];
  for (const { email } of [owner, owner, friend]) players.push(await startPlayer(email, ids));

  while (ledger.written.length < EDITS) await pickFrom(players, random).play();
  for (const player of [...players, ...players]) await player.finish();

  const replies = await Promise.all(ids.map((id) => owner.api.get(`/schedules/${id}`)));
  const onServer = replies.map(({ body }) => body.schedule);
  for (const player of players) expect(player.copies()).toEqual(onServer);

  const kept = new Set(onServer.flatMap(marksIn));
  expect(ledger.written.filter((mark) => !kept.has(mark) && !ledger.givenUp.has(mark))).toEqual([]);
  expect([...ledger.seen].sort()).toEqual([
    'a 401',
    'a cycle',
    'a dropped request',
    'a kill',
    'a lost reply',
    'an edit during a request',
    'keeping mine',
    'keeping theirs',
  ]);
}, 180_000);
