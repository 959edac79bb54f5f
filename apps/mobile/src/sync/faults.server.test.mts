import { renamed, stepNames } from '@meanwhile/core/test';
import type { AxiosResponse } from 'axios';
import { dinner } from '../../../server/test/scenarios';
import { serverForTests } from '../../../server/test/server-for-tests';
import { losingReplies, offline, online, onlyFor, twoDevices } from '../../test/test-device';

const server = serverForTests();

test('an edit whose reply is lost survives a stale read that follows', async () => {
  const { phone, tablet, schedule } = await twoDevices(server, dinner());
  const oldReplies = new Map<string, AxiosResponse>();
  phone.network = async (route, send) => oldReplies.set(route, await send()).get(route)!;
  await tablet.save(renamed(schedule, 'Roast', 'Bake'));
  await phone.sync.now();
  phone.network = onlyFor('PUT /schedules', losingReplies);
  await phone.save(renamed(phone.copyOf(schedule), 'Prep', 'Chop'));

  phone.network = async (route, send) => oldReplies.get(route) ?? send();
  await phone.sync.now();
  await phone.sync.now();

  expect(stepNames(phone.copyOf(schedule))).toEqual(['Chop', 'Bake']);
  expect(phone.stateOf(schedule)).toBe('synced');
});

test('a save whose reply is lost is applied once, though the app is killed', async () => {
  const { phone, user, schedule } = await twoDevices(server, dinner());
  phone.network = onlyFor('PUT /schedules', losingReplies);
  await phone.save(renamed(schedule, 'Prep', 'Chop'));

  phone.network = online;
  await phone.restart();
  await phone.sync.now();

  expect((await user.api.get(`/schedules/${schedule.id}`)).body.version).toBe(2);
  expect(phone.stateOf(schedule)).toBe('synced');
});

test("editing a step again after a lost reply is no conflict with one's own save", async () => {
  const { phone, tablet, schedule } = await twoDevices(server, dinner());
  phone.network = onlyFor('PUT /schedules', losingReplies);
  await phone.save(renamed(schedule, 'Prep', 'Chop'));

  phone.network = online;
  await phone.save(renamed(schedule, 'Prep', 'Dice'));
  await tablet.sync.now();

  expect(stepNames(tablet.copyOf(schedule))).toEqual(['Dice', 'Roast']);
});

test('a new schedule that is deleted after a lost reply stays deleted', async () => {
  const { phone, tablet } = await twoDevices(server, dinner({ title: 'Dinner' }));
  phone.network = onlyFor('PUT /schedules', losingReplies);
  const lunch = await phone.save(dinner({ title: 'Lunch' }));

  phone.network = online;
  await phone.library.remove(lunch.id);
  await phone.sync.now();
  await tablet.sync.now();

  expect([phone.titles(), tablet.titles()]).toEqual([['Dinner'], ['Dinner']]);
});

test.each([200, 401, 404])(
  "a Wi-Fi portal's page with status %i changes nothing",
  async (status) => {
    const { phone, user, schedule } = await twoDevices(server, dinner());
    const page = { status, data: '<h1>Accept our terms</h1>', headers: {} } as AxiosResponse;
    phone.network = onlyFor('PUT /schedules', async () => page);

    await phone.save(renamed(schedule, 'Prep', 'Chop'));

    expect(await phone.sync.now()).toBe(false);
    expect(phone.account.getState().user?.id).toBe(user.id);
    expect(phone.stateOf(schedule)).toBe('queued');
  }
);

test("a save that keeps failing doesn't hold up the next", async () => {
  const { phone, schedule } = await twoDevices(server, dinner());
  phone.network = offline;
  await phone.save(renamed(schedule, 'Prep', 'Chop'));
  const lunch = await phone.save(dinner());

  phone.network = onlyFor('PUT /schedules', jest.fn(online).mockImplementationOnce(offline));
  await phone.sync.now();

  expect([phone.stateOf(schedule), phone.stateOf(lunch)]).toEqual(['queued', 'synced']);
});

test('an edit reaches the server though the device is full', async () => {
  const { phone, tablet, schedule } = await twoDevices(server, dinner());
  phone.storage.full = true;

  await phone.save(renamed(schedule, 'Prep', 'Chop'));
  await tablet.sync.now();

  expect(stepNames(tablet.copyOf(schedule))).toEqual(['Chop', 'Roast']);
});

test('a poll that finds nothing new is one request with an empty reply', async () => {
  const { tablet } = await twoDevices(server, dinner());
  const statuses: number[] = [];
  tablet.network = async (_route, send) => {
    const response = await send();
    statuses.push(response.status);
    return response;
  };

  await tablet.sync.now('schedules');

  expect(statuses).toEqual([304]);
});
