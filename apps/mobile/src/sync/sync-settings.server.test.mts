import { dinner } from '../../../server/test/scenarios';
import { serverForTests } from '../../../server/test/server-for-tests';
import { offline, online, onlyFor, syncInTurn, twoDevices } from '../../test/test-device';

const server = serverForTests();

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

test("one user's settings don't become the next one's", async () => {
  const { phone } = await twoDevices(server, dinner());
  phone.network = offline;
  await phone.preferences.change({ notifyEnabled: false });
  await phone.account.signOut();

  phone.network = online;
  const another = await phone.signIn();

  expect((await another.api.get('/account')).body.user.notifyEnabled).toBe(true);
});

describe('an offline change of a setting that meets a 401', () => {
  async function expired() {
    const { phone, user } = await twoDevices(server, dinner());
    phone.network = offline;
    await phone.preferences.change({ notifyEnabled: false });
    await user.api.post('/auth/sign-out');
    phone.network = online;
    await phone.sync.now();
    await phone.account.settled();
    return { phone, user };
  }

  test('uploads when the same user returns', async () => {
    const { phone, user } = await expired();

    const returned = await phone.signIn(user.email);

    expect((await returned.api.get('/account')).body.user.notifyEnabled).toBe(false);
  });

  test("doesn't become another user's", async () => {
    const { phone } = await expired();

    const another = await phone.signIn();

    expect((await another.api.get('/account')).body.user.notifyEnabled).toBe(true);
  });
});

test("a setting doesn't become another user's after the keychain has lost the token", async () => {
  const { phone } = await twoDevices(server, dinner());
  phone.network = offline;
  await phone.preferences.change({ notifyEnabled: false });
  await phone.tokenStore.clear();
  await phone.restart();

  phone.network = online;
  const another = await phone.signIn();

  expect((await another.api.get('/account')).body.user.notifyEnabled).toBe(true);
});
