import { setImmediate } from 'node:timers/promises';
import { dinner } from '../../../server/test/scenarios';
import { serverForTests } from '../../../server/test/server-for-tests';
import { everythingStored, offline, online, twoDevices } from '../../test/test-device';

const server = serverForTests();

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
