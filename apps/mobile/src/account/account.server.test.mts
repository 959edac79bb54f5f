import { setImmediate } from 'node:timers/promises';
import { renamed, stepNames } from '@meanwhile/core/test';
import { dinner, saved } from '../../../server/test/scenarios';
import { serverForTests } from '../../../server/test/server-for-tests';
import type { TestUser } from '../../../server/test/test-server';
import { createMemoryStorage } from '../../test/memory-storage';
import {
  offline,
  online,
  onlyFor,
  signInReplyOf,
  startDevice,
  syncInTurn,
  type TestDevice,
  twoDevices,
} from '../../test/test-device';

const server = serverForTests();

const listOf = async (user: TestUser) => (await user.api.get('/schedules')).body.schedules;

async function everythingStored({ storage }: TestDevice) {
  const keys = await storage.getAllKeys();
  return [...keys, ...(await Promise.all(keys.map(storage.getItem)))].join();
}

test('a user is still signed in after a restart, offline too', async () => {
  const { phone, user } = await twoDevices(server, dinner({ title: 'Dinner' }));
  phone.network = offline;

  await phone.restart();

  expect(phone.account.getState().user?.id).toBe(user.id);
  expect(phone.titles()).toEqual(['Dinner']);
});

test('a token that outlives a reinstall signs nobody in', async () => {
  const { phone } = await twoDevices(server, dinner());

  phone.storage = createMemoryStorage();
  await phone.restart();

  expect(phone.account.getState().user).toBeUndefined();
  expect(await phone.tokenStore.read()).toBeNull();
});

test.each([0, 1, 2, 3, 4, 5])(
  "a guest's schedules go up once though the app is killed %i writes into signing in",
  async (writes) => {
    const phone = await startDevice(server);
    await phone.save(dinner());
    await phone.save(dinner());
    const user = await server.signIn();

    phone.writesLeft = writes;
    void phone.account.signIn(signInReplyOf(user));
    await setImmediate();
    await phone.restart();
    await phone.signIn(user.email);
    await phone.account.signOut();

    expect(await listOf(user)).toMatchObject([{ version: 1 }, { version: 1 }]);
    expect(phone.titles()).toEqual([]);
  }
);

describe('an offline edit that meets a 401', () => {
  async function expired() {
    const devices = await twoDevices(server, dinner());
    const { phone, user, schedule } = devices;
    phone.network = offline;
    await phone.save(renamed(schedule, 'Prep', 'Chop'));
    await phone.save(dinner({ title: 'Never uploaded' }));
    await user.api.post('/auth/sign-out');
    phone.network = online;
    await phone.sync.now();
    await setImmediate();
    return devices;
  }

  test('is hidden, and its user signed out', async () => {
    const { phone, user } = await expired();

    expect(phone.titles()).toEqual([]);
    expect(phone.account.getState()).toMatchObject({ user: undefined, expired: { id: user.id } });
  });

  test('uploads when the same user returns', async () => {
    const { phone, tablet, user, schedule } = await expired();

    await phone.restart();
    await phone.signIn(user.email);
    await tablet.sync.now();

    expect(stepNames(tablet.copyOf(schedule))).toEqual(['Chop', 'Roast']);
  });

  test('is never shown to another user, nor sent under their name', async () => {
    const { phone } = await expired();

    const another = await phone.signIn();

    expect([phone.titles(), await listOf(another)]).toEqual([[], []]);
  });

  test("outlives another user's sign-out", async () => {
    const { phone, user } = await expired();
    await phone.signIn();

    await phone.account.signOut();
    await phone.signIn(user.email);

    expect(phone.titles()).toContain('Never uploaded');
  });
});

describe('a new token for the same user, as after a change of password', () => {
  test('never shows them as signed out', async () => {
    const { phone, user } = await twoDevices(server, dinner());
    const shownIds = new Set();
    phone.account.subscribe((state) => shownIds.add(state.user?.id));

    await phone.signIn(user.email);

    expect([...shownIds]).toEqual([user.id]);
  });

  test('carries on with their queue, a restart included', async () => {
    const { phone, tablet, user, schedule } = await twoDevices(server, dinner());
    phone.network = offline;
    await phone.save(renamed(schedule, 'Prep', 'Chop'));
    await user.api.post('/auth/sign-out');

    await phone.signIn(user.email);
    phone.network = online;
    await phone.restart();
    await syncInTurn(phone, tablet);

    expect(stepNames(tablet.copyOf(schedule))).toEqual(['Chop', 'Roast']);
  });
});

test('a reply that is under way as accounts change is stored nowhere', async () => {
  const { phone, user } = await twoDevices(server, dinner());
  await saved(user, dinner({ title: 'Private' }));
  const another = await server.signIn();
  phone.network = onlyFor('POST /schedules/batch', async (_route, send) => {
    const reply = await send();
    void phone.account.signIn(signInReplyOf(another));
    await setImmediate();
    return reply;
  });

  await phone.sync.now();
  await setImmediate();

  expect(await phone.sync.now()).toBe(true);
  expect(phone.account.getState().user?.id).toBe(another.id);
  expect(await everythingStored(phone)).not.toContain('Private');
});

test("signing out leaves nothing of the user's on the device", async () => {
  const { phone, user } = await twoDevices(server, dinner());
  phone.network = offline;

  await phone.account.signOut();

  expect(await everythingStored(phone)).not.toContain(user.id);
  expect(await phone.tokenStore.read()).toBeNull();
});

test('signing out ends the token on the server', async () => {
  const { phone, user } = await twoDevices(server, dinner());
  const network = jest.fn(online);
  phone.network = network;

  await phone.account.signOut();
  await setImmediate();
  await network.mock.results[0]?.value;

  await user.api.get('/schedules').expect(401);
});

test('a wipe that a kill cuts short is finished at the next start', async () => {
  const { phone, user } = await twoDevices(server, dinner());
  phone.writesLeft = 1;
  void phone.account.signOut();
  await setImmediate();

  await phone.restart();

  expect(await everythingStored(phone)).not.toContain(user.id);
});

test("a wipe that failed doesn't take the edits that its user makes on returning", async () => {
  const { phone, user } = await twoDevices(server, dinner());
  phone.storage.stuck = true;
  await phone.account.signOut();
  phone.storage.stuck = false;
  await phone.signIn(user.email);
  phone.network = offline;
  await phone.save(dinner({ title: 'Never uploaded' }));

  await phone.restart();

  expect(phone.titles()).toContain('Never uploaded');
});

test('deleting the account wipes the device, and signing in again starts afresh', async () => {
  const { phone, user } = await twoDevices(server, dinner());

  await phone.account.deleteAccount();
  await phone.signIn(user.email);

  expect(phone.titles()).toEqual([]);
  expect(await everythingStored(phone)).not.toContain(user.id);
});

test("a deleted account's data leaves its other devices when its address signs in there", async () => {
  const { phone, tablet, user } = await twoDevices(server, dinner());
  await phone.account.deleteAccount();
  await tablet.sync.now();

  await tablet.signIn(user.email);

  expect(await everythingStored(tablet)).not.toContain(user.id);
});

test('deleting the account offline fails, and changes nothing', async () => {
  const { phone } = await twoDevices(server, dinner({ title: 'Dinner' }));
  phone.network = offline;

  await expect(phone.account.deleteAccount()).rejects.toMatchObject({ code: 'offline' });

  expect(phone.titles()).toEqual(['Dinner']);
});
