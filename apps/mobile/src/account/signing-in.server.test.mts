import { setImmediate } from 'node:timers/promises';
import { renamed, stepNames } from '@meanwhile/core/test';
import { dinner, saved } from '../../../server/test/scenarios';
import { serverForTests } from '../../../server/test/server-for-tests';
import type { TestUser } from '../../../server/test/test-server';
import { createMemoryStorage } from '../../test/memory-storage';
import {
  everythingStored,
  offline,
  online,
  onlyFor,
  signInReplyOf,
  startDevice,
  syncInTurn,
  twoDevices,
} from '../../test/test-device';

const server = serverForTests();

const listOf = async (user: TestUser) => (await user.api.get('/schedules')).body.schedules;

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
